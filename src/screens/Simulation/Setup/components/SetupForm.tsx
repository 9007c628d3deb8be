import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { Pill } from '../../../../components/molecules/Pill';
import { SectionHeading } from '../../../../components/molecules/SectionHeading';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { useEnvironment } from '../../../../hooks/useEnvironment';
import { useSubjects, useSubjectSelection } from '../../../../hooks/useSubjects';
import { useLocale } from '../../../../i18n/useLocale';
import { SIMULATION_LENGTHS, type SimulationLength } from '../../../../modules/records/schemas';
import { planSimulation } from '../../../../modules/simulation/plan';
import { useAppDispatch } from '../../../../store/hooks';
import { startSimulation } from '../../../../store/thunks/simulation';
import { PlayIcon } from '../../../../theme/icons';
import { layout } from '../../../../theme/metrics';

export function SetupForm(): ReactElement {
  const { t, language, formatMinutes } = useLocale();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { catalog } = useEnvironment();
  const { ownSubjects } = useSubjects();
  const [subject, selectSubject] = useSubjectSelection(ownSubjects);
  const [minutes, setMinutes] = useState<SimulationLength>(60);
  const { taskCount, realMinutes } = planSimulation(
    subject,
    catalog.getSubjectTasks(subject.id),
    minutes,
  );

  function describePace(): string {
    if (taskCount === 0) {
      return t('simulation.noTasks');
    }
    if (realMinutes !== undefined) {
      return t('simulation.slowPace', { minutes: realMinutes });
    }
    return t(
      taskCount === subject.fullExamTaskCount ? 'simulation.fullPaper' : 'simulation.realPace',
    );
  }

  function startRun(): void {
    dispatch(startSimulation(subject.id, minutes));
    navigation.navigate('SimulationRun');
  }

  return (
    <>
      <Card>
        <SectionHeading title={t('simulation.subject')} />
        <View role="radiogroup" aria-label={t('simulation.subject')} style={layout.wrap}>
          {ownSubjects.map(({ id, names }) => (
            <Pill
              key={id}
              role="radio"
              aria-checked={id === subject.id}
              isActive={id === subject.id}
              label={names[language]}
              onPress={() => selectSubject(id)}
            />
          ))}
        </View>
        <SectionHeading title={t('simulation.length')} />
        <SegmentedControl
          label={t('simulation.length')}
          options={SIMULATION_LENGTHS.map(value => ({ value, label: formatMinutes(value) }))}
          value={minutes}
          onChange={setMinutes}
        />
      </Card>
      <Card variant="feature">
        <View aria-live="polite" style={layout.stackTight}>
          <View>
            <AppText
              variant="small"
              color="limeLight"
            >{`${subject.names[language]} · ${formatMinutes(minutes)}`}</AppText>
            <AppText variant="title" color="white">
              {t('common.tasks', { count: taskCount })}
            </AppText>
          </View>
          <AppText
            variant="small"
            color="onNavyMuted"
          >{`${describePace()} ${t('simulation.noPause')}`}</AppText>
        </View>
        <Button
          label={t('simulation.start')}
          icon={PlayIcon}
          variant="lime"
          isDisabled={taskCount === 0}
          onPress={startRun}
        />
      </Card>
    </>
  );
}
