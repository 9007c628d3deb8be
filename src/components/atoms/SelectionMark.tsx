import type { ReactElement } from 'react';
import { View } from 'react-native';
import { brand } from '../../theme/colors';
import { CheckIcon } from '../../theme/icons';
import { layout, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { AppIcon } from './AppIcon';

interface SelectionMarkProps {
  shape: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** The drawing of a radio button or check box. The row around it is the control. */
export function SelectionMark({ shape, isSelected }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[layout.center, styles.mark, styles[shape], isSelected && styles[`${shape}Selected`]]}
    >
      {isSelected && shape === 'checkbox' && <AppIcon icon={CheckIcon} color="navy" />}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  mark: { width: 22, height: 22, borderWidth: 2, borderColor: palette.controlBorder },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: radii.chip },
  radioSelected: { borderWidth: 7, borderColor: palette.primary },
  checkboxSelected: { borderColor: brand.lime, backgroundColor: brand.lime },
}));
