import { useMemo, type ReactElement } from 'react';
import { useLocale } from '../../../i18n/useLocale';
import type { Task, TaskSummary } from '../../../modules/content/types';
import { isBlank } from '../../../modules/scoring/answers';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDraft, selectLockedTaskIds } from '../../../store/selectors';
import { draftDiscarded } from '../../../store/slices/work';
import { LockIcon } from '../../../theme/icons';
import { Button } from '../../atoms/Button';
import { Banner } from '../../molecules/Banner';
import { TaskLayout } from '../TaskLayout';
import { TasksGate } from '../TaskLayout/TasksGate';
import { EarlierAttempts } from './EarlierAttempts';
import { PracticeFooter, type PracticeProps } from './PracticeFooter';

function LoadedTaskPractice({
  task,
  ...practiceProps
}: PracticeProps & { task: Task }): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const draftKey = { taskId: task.id, scope: practiceProps.scope };
  const isLocked = useAppSelector(state => selectLockedTaskIds(state).includes(task.id));
  const isRevealed = useAppSelector(
    state => !isLocked && (selectDraft(state, draftKey)?.isRevealed ?? false),
  );
  const blankDraftId = useAppSelector(state => {
    const draft = selectDraft(state, draftKey);
    return draft?.isRevealed && isBlank(draft) ? draft.id : undefined;
  });

  return (
    <TaskLayout
      task={task}
      scope={practiceProps.scope}
      isRevealed={isRevealed}
      isReadOnly={isLocked}
      header={isLocked && <Banner variant="warning" icon={LockIcon} text={t('task.locked')} />}
      trailer={
        !isLocked && (
          <>
            <EarlierAttempts task={task} />
            {blankDraftId !== undefined && (
              <Button
                label={t('solution.hide')}
                variant="secondary"
                onPress={() => dispatch(draftDiscarded(blankDraftId))}
              />
            )}
          </>
        )
      }
      renderFooter={({ scrollToRubric }) => (
        <PracticeFooter
          {...practiceProps}
          isLocked={isLocked}
          isRevealed={isRevealed}
          onScore={scrollToRubric}
        />
      )}
    />
  );
}

/** The loop of answer, explanation, score and rating, for the Task and Review screens. */
export function TaskPractice({
  summary,
  ...practiceProps
}: PracticeProps & { summary: TaskSummary }): ReactElement {
  const summaries = useMemo(() => [summary], [summary]);
  return (
    <TasksGate summaries={summaries}>
      {tasks =>
        tasks.map(task => <LoadedTaskPractice key={task.id} task={task} {...practiceProps} />)
      }
    </TasksGate>
  );
}
