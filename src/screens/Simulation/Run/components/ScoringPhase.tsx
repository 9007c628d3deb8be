import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Banner } from '../../../../components/molecules/Banner';
import { TaskLayout } from '../../../../components/templates/TaskLayout';
import { TaskFooter } from '../../../../components/templates/TaskLayout/TaskFooter';
import { useLocale } from '../../../../i18n/useLocale';
import { getAnswerState } from '../../../../modules/scoring/answers';
import { scoreTask } from '../../../../modules/scoring/taskScore';
import { useAppDispatch } from '../../../../store/hooks';
import { editDraft } from '../../../../store/thunks/practice';
import { finishSimulation } from '../../../../store/thunks/simulation';
import { waitUntilSaved } from '../../../../store/thunks/storage';
import { CheckIcon, TimerIcon } from '../../../../theme/icons';
import { layout } from '../../../../theme/metrics';
import { useInterstitial } from '../hooks/useInterstitial';
import { useRunValues } from '../hooks/useRunValues';
import type { PhaseProps } from '../types';
import { RunHeader } from './RunHeader';
import { TaskTabs } from './TaskTabs';

/** If the result takes longer to save, Result is already in view and the ad is skipped. */
const SAVE_TIMEOUT_MS = 1000;

export function ScoringPhase({ run, tasks, currentTask, pager }: PhaseProps): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showInterstitial = useInterstitial();
  const scoredFlags = useRunValues(
    run.id,
    tasks,
    (task, answers) => scoreTask(task, answers) !== undefined,
  );
  const answerStates = useRunValues(run.id, tasks, getAnswerState);
  const scoredCount = scoredFlags.filter(Boolean).length;
  const unscoredBlankTasks = tasks.filter(
    (_, index) => !scoredFlags[index] && answerStates[index] === 'blank',
  );
  const progress = t('scoring.progress', { scoredCount, totalCount: tasks.length });

  function zeroBlankTasks(): void {
    for (const task of unscoredBlankTasks) {
      dispatch(editDraft({ taskId: task.id, scope: run.id }, { kind: 'points', points: 0 }));
    }
  }

  async function finishRun(): Promise<void> {
    if (!dispatch(finishSimulation(run.id, tasks))) {
      return;
    }
    navigation.dispatch(StackActions.replace('Result', { simulationId: run.id }));
    if (await dispatch(waitUntilSaved(SAVE_TIMEOUT_MS))) {
      showInterstitial();
    }
  }

  function renderAction(scrollToRubric: () => void): ReactElement {
    if (scoredCount === tasks.length) {
      return <Button label={t('scoring.finish')} onPress={() => void finishRun()} />;
    }
    if (!scoredFlags[pager.index]) {
      return <Button label={t('solution.scoreAnswer')} onPress={scrollToRubric} />;
    }
    return (
      <Button
        label={t('scoring.nextUnscored')}
        onPress={() => pager.onSelect(scoredFlags.indexOf(false))}
      />
    );
  }

  return (
    <View style={layout.fill}>
      <RunHeader
        title={
          <AppText role="heading" variant="title" color="white" isCentered>
            {t('scoring.title')}
          </AppText>
        }
        subtitle={progress}
      >
        <ProgressBar fraction={scoredCount / tasks.length} label={progress} variant="onNavy" />
        <TaskTabs
          pager={pager}
          tabs={scoredFlags.map(isScored =>
            isScored
              ? { stateLabel: t('scoring.scored'), icon: CheckIcon }
              : { stateLabel: t('scoring.unscored') },
          )}
        />
      </RunHeader>
      <TaskLayout
        key={currentTask.id}
        task={currentTask}
        scope={run.id}
        isRevealed
        header={
          <>
            {run.submittedAt === run.endsAt && pager.index === 0 && (
              <Banner variant="warning" icon={TimerIcon} text={t('scoring.timeUp')} />
            )}
            {unscoredBlankTasks.length > 0 && (
              <Button label={t('scoring.zeroBlank')} variant="secondary" onPress={zeroBlankTasks} />
            )}
          </>
        }
        renderFooter={({ scrollToRubric }) => (
          <TaskFooter pager={pager}>{renderAction(scrollToRubric)}</TaskFooter>
        )}
      />
    </View>
  );
}
