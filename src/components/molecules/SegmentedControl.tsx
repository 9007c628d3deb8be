import type { ReactElement } from 'react';
import { View } from 'react-native';
import { brand } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';

const LABEL_COLORS = {
  plain: { selected: 'onPrimary', unselected: 'neutral' },
  onNavy: { selected: 'navy', unselected: 'white' },
} as const;

export interface SingleChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  variant?: keyof typeof LABEL_COLORS;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'plain',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, styles[variant]]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles[`${variant}Selected`]]}
          >
            <AppText
              variant="label"
              color={LABEL_COLORS[variant][isSelected ? 'selected' : 'unselected']}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: 25 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: 22,
  },
  plain: { backgroundColor: palette.track },
  plainSelected: { backgroundColor: palette.primary },
  onNavy: { backgroundColor: brand.onNavyFill },
  onNavySelected: { backgroundColor: brand.white },
}));
