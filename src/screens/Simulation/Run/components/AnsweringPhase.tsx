import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { ConfirmDialog } from '../../../../components/organisms/ConfirmDialog';
import { Countdown, CountdownBar } from '../../../../components/organisms/Countdown';
import { TaskLayout } from '../../../../components/templates/TaskLayout';
import { TaskFooter } from '../../../../components/templates/TaskLayout/TaskFooter';
import { useEnvironment } from '../../../../hooks/useEnvironment';
import { useLocale } from '../../../../i18n/useLocale';
import { getAnswerState } from '../../../../modules/scoring/answers';
import { useAppDispatch } from '../../../../store/hooks';
import { submitRun } from '../../../../store/thunks/simulation';
import { CheckIcon, PenLineIcon } from '../../../../theme/icons';
import { layout } from '../../../../theme/metrics';
import { useRunValues } from '../hooks/useRunValues';
import type { PhaseProps } from '../types';
import { BackgroundWarning } from './BackgroundWarning';
import { RunHeader } from './RunHeader';
import { TaskTabs } from './TaskTabs';

const STATE_ICONS = { blank: undefined, partial: PenLineIcon, complete: CheckIcon };

export function AnsweringPhase({ run, tasks, currentTask, pager }: PhaseProps): ReactElement {
  const { t, language, formatMinutes } = useLocale();
  const dispatch = useAppDispatch();
  const subject = useEnvironment().catalog.getSubject(run.subjectId);
  const answerStates = useRunValues(run.id, tasks, getAnswerState);
  const [isConfirming, setIsConfirming] = useState(false);
  const blankTaskNames = tasks.flatMap((task, index) =>
    answerStates[index] === 'blank' ? `${index + 1}. ${task.title.text}` : [],
  );

  function askToSubmit(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <View style={layout.fill}>
      <RunHeader
        title={<Countdown run={run} variant="header" />}
        subtitle={`${subject.names[language]} · ${formatMinutes(run.minutes)}`}
        action={<Button label={t('run.submit')} variant="lime" onPress={askToSubmit} />}
      >
        <CountdownBar run={run} />
        <TaskTabs
          pager={pager}
          tabs={answerStates.map(state => ({
            stateLabel: t(`run.answerState.${state}`),
            icon: STATE_ICONS[state],
          }))}
        />
      </RunHeader>
      <BackgroundWarning />
      <TaskLayout
        key={currentTask.id}
        task={currentTask}
        scope={run.id}
        isRevealed={false}
        hidesTopics
        renderFooter={() => (
          <TaskFooter pager={pager}>
            <AppText
              variant="label"
              color="textMuted"
              isCentered
            >{`${pager.index + 1} / ${pager.count}`}</AppText>
          </TaskFooter>
        )}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('run.submitTitle')}
          body={t('run.submitBody')}
          confirmLabel={t('run.submitConfirm')}
          onConfirm={() => dispatch(submitRun(run.id))}
          onCancel={() => setIsConfirming(false)}
        >
          {blankTaskNames.length > 0 && (
            <View>
              <AppText variant="strong" color="amber">
                {t('run.blankTasks')}
              </AppText>
              <AppText variant="small">{blankTaskNames.join('\n')}</AppText>
            </View>
          )}
        </ConfirmDialog>
      )}
    </View>
  );
}
