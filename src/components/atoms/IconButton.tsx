import type { ReactElement } from 'react';
import type { Icon } from '../../theme/icons';
import { layout, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  label: string;
  /** The button is disabled without it. */
  onPress?(): void;
  variant?: 'plain' | 'outlined' | 'filled' | 'onNavy';
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isRepeatable,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress?.()}
      disabled={!onPress}
      isRepeatable={isRepeatable}
      style={[layout.center, styles[variant], !onPress && styles.disabled]}
    >
      <AppIcon icon={icon} size="large" color={variant === 'onNavy' ? 'white' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  plain: {},
  onNavy: {},
  outlined: {
    width: 48,
    height: 48,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.border,
  },
  filled: { borderRadius: radii.button, backgroundColor: palette.fill },
  disabled: { opacity: 0.35 },
}));
