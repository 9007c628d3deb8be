import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../src/components/atoms/AppText';
import { Button } from '../src/components/atoms/Button';
import { SegmentedControl } from '../src/components/molecules/SegmentedControl';
import { subscribeToTicks } from '../src/hooks/useClock';
import type { Clock } from '../src/services/Clock';
import { layout, spacing } from '../src/theme/metrics';
import { OUTCOME_OPTIONS, type Controls, type OutcomeName } from './fakes/controls';

const CLOCK_STEPS = {
  '+10 min': 10 * millisecondsInMinute,
  '+1 hour': millisecondsInHour,
  '+1 day': millisecondsInDay,
  '+7 days': 7 * millisecondsInDay,
  '−1 day': -millisecondsInDay,
};
const OUTCOME_LABELS: [OutcomeName, string][] = [
  ['adResult', 'Ad network'],
  ['trackingConsent', 'Tracking consent (asked at launch)'],
  ['storeResult', 'Store response'],
  ['ownership', 'Store account'],
];

interface DevPanelProps {
  controls: Controls;
  clock: Clock;
  /** Erases the app's storage and restarts it. The store account is kept. */
  onReinstall(): void;
}

export function DevPanel({ controls, clock, onReinstall }: DevPanelProps): ReactElement {
  const values = useSyncExternalStore(controls.subscribe, () => controls.values);
  const time = useSyncExternalStore(subscribeToTicks, () =>
    lightFormat(clock.now(), 'yyyy-MM-dd HH:mm'),
  );
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <AppText variant="title">Dev panel</AppText>
      <AppText variant="label">{`Clock: ${time}`}</AppText>
      <View style={layout.wrap}>
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            onPress={() => controls.update({ clockOffsetMs: values.clockOffsetMs + stepMs })}
          />
        ))}
        <Button
          label="Real time"
          variant="secondary"
          onPress={() => controls.update({ clockOffsetMs: 0 })}
        />
      </View>
      {OUTCOME_LABELS.map(([name, label]) => (
        <View key={name} style={layout.stackTight}>
          <AppText variant="label">{label}</AppText>
          <SegmentedControl
            label={label}
            options={OUTCOME_OPTIONS[name].map(value => ({ value, label: value }))}
            value={values[name]}
            onChange={value => controls.update({ [name]: value })}
          />
        </View>
      ))}
      <Button label="Reinstall the app" variant="danger" onPress={onReinstall} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md, padding: spacing.md } });
