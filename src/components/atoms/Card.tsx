import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Palette } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';
import { createThemedStyles, usePalette } from '../../theme/useTheme';
import { Gradient } from './Gradient';

interface CardProps extends PropsWithChildren {
  /** `list` has no vertical padding or gap, for rows that bring their own. */
  variant?: 'plain' | 'list' | 'feature' | 'warning';
}

export function getCardSurface(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  };
}

export function Card({ variant = 'plain', children }: CardProps): ReactElement {
  const styles = useStyles();
  const { featureGradient } = usePalette();
  return (
    <View style={[styles.plain, styles[variant]]}>
      {variant === 'feature' && (
        <Gradient colors={featureGradient} direction="diagonal" borderRadius={radii.card} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  plain: { ...getCardSurface(palette), padding: spacing.md, gap: spacing.ms },
  list: { paddingVertical: 0, gap: 0 },
  feature: {
    backgroundColor: palette.featureGradient[0],
    borderWidth: 0,
    padding: 20,
    gap: spacing.md,
  },
  warning: {
    backgroundColor: palette.tones.amber.background,
    borderColor: `${palette.tones.amber.text}33`,
  },
}));
