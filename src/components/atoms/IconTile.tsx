import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import type { Icon } from '../../theme/icons';
import { layout, radii } from '../../theme/metrics';
import { usePalette } from '../../theme/useTheme';
import { AppIcon } from './AppIcon';

export interface IconTileProps {
  icon: Icon;
  tone: Tone;
  size?: 'large' | 'huge';
}

export function IconTile({ icon, tone, size = 'large' }: IconTileProps): ReactElement {
  return (
    <View
      style={[
        layout.center,
        styles[size],
        { backgroundColor: usePalette().tones[tone].background },
      ]}
    >
      <AppIcon icon={icon} size={size} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  large: { width: 44, height: 44, borderRadius: radii.button },
  huge: { width: 76, height: 76, borderRadius: radii.sheet },
});
