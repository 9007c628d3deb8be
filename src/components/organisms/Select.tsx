import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChevronDownIcon } from '../../theme/icons';
import { spacing } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { SelectionMark } from '../atoms/SelectionMark';
import { Touchable } from '../atoms/Touchable';
import { Pill } from '../molecules/Pill';
import type { SingleChoiceProps } from '../molecules/SegmentedControl';
import { Sheet } from './Sheet';

/** A pill that opens its options in a sheet. It is highlighted unless `value` is undefined. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find(option => option.value === value)?.label ?? label;

  function selectOption(optionValue: Value): void {
    setIsOpen(false);
    onChange(optionValue);
  }

  return (
    <>
      <Pill
        label={value === undefined ? label : valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        isActive={value !== undefined}
        trailingIcon={ChevronDownIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ScrollView>
            <View role="radiogroup" aria-label={label} style={styles.options}>
              {options.map(option => (
                <Touchable
                  key={option.label}
                  role="radio"
                  aria-checked={option.value === value}
                  style={styles.option}
                  onPress={() => selectOption(option.value)}
                >
                  <SelectionMark shape="radio" isSelected={option.value === value} />
                  <AppText>{option.label}</AppText>
                </Touchable>
              ))}
            </View>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { paddingVertical: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
});
