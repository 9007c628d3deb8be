import type { ReactElement } from 'react';
import { brand } from '../../theme/colors';
import type { Icon } from '../../theme/icons';
import { radii, shadows, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { AppIcon } from './AppIcon';
import { AppText, type TextColor } from './AppText';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  lime: 'navy',
  glowing: 'navy',
  onNavy: 'white',
  danger: 'red',
} satisfies Record<string, TextColor>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: Icon;
  isDisabled?: boolean;
  /** Shares the free width of a row. */
  fillsRow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  fillsRow,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        styles[variant],
        fillsRow && styles.fillsRow,
        isDisabled && styles.disabled,
      ]}
    >
      {variant === 'glowing' && (
        <Gradient colors={brand.limeGradient} direction="right" borderRadius={radii.button} />
      )}
      <AppText variant={variant === 'glowing' ? 'heading' : 'strong'} color={color} isCentered>
        {label}
      </AppText>
      {icon && <AppIcon icon={icon} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  fillsRow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.4 },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.track },
  lime: { backgroundColor: brand.limeLight },
  glowing: { minHeight: 56, backgroundColor: brand.lime, boxShadow: shadows.glow },
  onNavy: { backgroundColor: brand.onNavyFill },
  danger: { backgroundColor: palette.tones.red.background },
}));
