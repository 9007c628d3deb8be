import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InfoIcon, type Icon } from '../../theme/icons';
import { layout, radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/useTheme';
import { AppIcon } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';

const TONES = { info: 'violet', warning: 'amber', error: 'red' } as const;

interface BannerProps extends PropsWithChildren {
  text: string;
  variant?: keyof typeof TONES;
  icon?: Icon;
}

export function Banner({
  text,
  variant = 'info',
  icon = InfoIcon,
  children,
}: BannerProps): ReactElement {
  const tone = TONES[variant];
  return (
    <View
      role={variant === 'info' ? 'note' : 'alert'}
      style={[styles.banner, { backgroundColor: usePalette().tones[tone].background }]}
    >
      <AppIcon icon={icon} color={tone} />
      <View style={[layout.fill, layout.stackTight]}>
        <AppText variant="caption" color={tone}>
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.ms,
    borderRadius: radii.button,
  },
});
