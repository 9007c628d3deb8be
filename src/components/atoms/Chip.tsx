import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import type { Icon } from '../../theme/icons';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/useTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: usePalette().tones[tone].background }]}>
      {icon && <AppIcon icon={icon} size="small" color={tone} />}
      <AppText variant="chip" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
});
