import type { ReactElement } from 'react';
import { View } from 'react-native';
import { brand } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  variant?: 'plain' | 'onNavy' | 'loss';
}

export function ProgressBar({
  fraction,
  label,
  variant = 'plain',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.plain, styles[variant]]}
    >
      <View
        style={[
          styles.value,
          variant === 'loss' && styles.lossValue,
          { width: `${fraction * 100}%` },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  plain: { height: 4, borderRadius: radii.pill, backgroundColor: palette.track },
  onNavy: { backgroundColor: brand.onNavyFill },
  loss: { height: 8, backgroundColor: palette.fill },
  value: { height: '100%', borderRadius: radii.pill, backgroundColor: brand.lime },
  lossValue: { backgroundColor: palette.loss },
}));
