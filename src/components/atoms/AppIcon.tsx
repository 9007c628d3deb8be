import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Icon } from '../../theme/icons';
import { usePalette } from '../../theme/useTheme';
import { resolveColor, type TextColor } from './AppText';

const SIZES = { small: 14, medium: 18, large: 22, huge: 32 };

interface AppIconProps {
  icon: Icon;
  size?: keyof typeof SIZES;
  color?: TextColor;
}

/** Decorative: the control or text beside it carries the meaning. */
export const AppIcon = memo(function AppIcon({
  icon: IconComponent,
  size = 'medium',
  color = 'text',
}: AppIconProps): ReactElement {
  return (
    <View aria-hidden>
      <IconComponent size={SIZES[size]} color={resolveColor(usePalette(), color)} />
    </View>
  );
});
