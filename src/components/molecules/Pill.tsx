import type { ReactElement } from 'react';
import type { AccessibilityProps } from 'react-native';
import type { Icon } from '../../theme/icons';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { AppIcon } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';

interface PillProps extends AccessibilityProps {
  label: string;
  isActive: boolean;
  onPress(): void;
  trailingIcon?: Icon;
}

export function Pill({
  label,
  isActive,
  trailingIcon,
  ...touchableProps
}: PillProps): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'onPrimary' : 'text';
  return (
    <Touchable {...touchableProps} style={[styles.pill, isActive && styles.active]}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {trailingIcon && <AppIcon icon={trailingIcon} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  active: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
