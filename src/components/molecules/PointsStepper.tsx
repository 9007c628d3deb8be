import { useRef, useState, type ReactElement } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { parsePoints, type PointsRange } from '../../modules/scoring/marks';
import { clamp } from '../../modules/math';
import { MinusIcon, PlusIcon } from '../../theme/icons';
import { layout, spacing, TOUCH_TARGET } from '../../theme/metrics';
import { fonts } from '../../theme/typography';
import { createThemedStyles, usePalette } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';

interface PointsStepperProps {
  label: string;
  /** Undefined while unset. From there, minus gives the minimum. */
  value: number | undefined;
  range: PointsRange;
  onChange(points: number): void;
  /** Called instead of `onChange` when typing into an unset stepper is refused. */
  onUnset?(): void;
}

export function PointsStepper({
  label,
  value,
  range,
  onChange,
  onUnset,
}: PointsStepperProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState<string>();
  const valueBeforeTypingRef = useRef(value);
  const isInvalid = Boolean(typedText?.trim()) && parsePoints(typedText ?? '', range) === undefined;

  function stepBy(change: number): void {
    setTypedText(undefined);
    onChange(clamp((value ?? range.min) + change, range.min, range.max));
  }

  function handleTyping(text: string): void {
    if (typedText === undefined) {
      valueBeforeTypingRef.current = value;
    }
    setTypedText(text);
    // A refused "16" must not leave behind the 1 that its first digit gave.
    const points = parsePoints(text, range) ?? valueBeforeTypingRef.current;
    if (points === undefined) {
      onUnset?.();
    } else {
      onChange(points);
    }
  }

  return (
    <View style={layout.stackTight}>
      <View style={layout.rowBetween}>
        <AppText variant="label">{label}</AppText>
        <View style={styles.controls}>
          <IconButton
            icon={MinusIcon}
            label={t('solution.decrease', { label })}
            variant="filled"
            isRepeatable
            onPress={value === range.min ? undefined : () => stepBy(-range.step)}
          />
          <TextInput
            aria-label={label}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            placeholder="–"
            placeholderTextColor={palette.textMuted}
            value={typedText ?? (value === undefined ? '' : t('common.number', { value }))}
            onChangeText={handleTyping}
            onBlur={() => setTypedText(undefined)}
            style={[styles.input, { width: TOUCH_TARGET * Math.max(1, fontScale) }]}
          />
          <AppText
            variant="small"
            color="textMuted"
            sizing="fixed"
          >{`/ ${t('common.number', { value: range.max })} `}</AppText>
          <IconButton
            icon={PlusIcon}
            label={t('solution.increase', { label })}
            variant="filled"
            isRepeatable
            onPress={value === range.max ? undefined : () => stepBy(range.step)}
          />
        </View>
      </View>
      {isInvalid && (
        <AppText role="alert" variant="caption" color="red">
          {t('solution.invalidPoints', { ...range })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
  input: {
    minHeight: TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: 20,
    color: palette.text,
  },
}));
