import { useState, type ReactElement } from 'react';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { StackScreen } from '../../../components/templates/StackScreen';
import { TaskPractice } from '../../../components/templates/TaskPractice';
import { PracticeEnd } from '../../../components/templates/TaskPractice/PracticeEnd';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useReviewQueue } from '../../../hooks/useReviewQueue';
import { useLocale } from '../../../i18n/useLocale';
import type { StackProps } from '../../../navigation/routes';
import { CircleCheckIcon, RepeatIcon } from '../../../theme/icons';

function EmptyQueue({ nextDueAt }: { nextDueAt?: Date }): ReactElement {
  const { t, formatDate } = useLocale();
  const openTab = useOpenTab();
  const action = { actionLabel: t('review.practise'), onAction: (): void => openTab('Practice') };
  if (!nextDueAt) {
    return (
      <EmptyState
        {...action}
        icon={RepeatIcon}
        title={t('review.noCardsTitle')}
        body={t('review.noCardsBody')}
      />
    );
  }
  return (
    <EmptyState
      {...action}
      icon={CircleCheckIcon}
      tone="lime"
      title={t('review.nothingDue', { date: formatDate(nextDueAt, 'full') })}
      body={t('review.nothingDueBody')}
    />
  );
}

export function ReviewScreen({ route }: StackProps<'Review'>): ReactElement {
  const { t } = useLocale();
  const { catalog } = useEnvironment();
  const { dueTaskIds, nextDueAt } = useReviewQueue();
  const [selectedTaskId, setSelectedTaskId] = useState(route.params?.taskId);
  const [doneCount, setDoneCount] = useState(0);
  const index = Math.max(0, dueTaskIds.indexOf(selectedTaskId ?? ''));
  const summary = catalog.findTask(dueTaskIds[index] ?? '');
  const totalCount = doneCount + dueTaskIds.length;

  function handleRated(): void {
    setDoneCount(doneCount + 1);
    setSelectedTaskId(dueTaskIds[index + 1]);
  }

  function handleUndone(taskId: string): void {
    setDoneCount(Math.max(0, doneCount - 1));
    setSelectedTaskId(taskId);
  }

  return (
    <StackScreen
      title={t('review.title')}
      counter={summary && `${doneCount + index + 1} / ${totalCount}`}
    >
      {totalCount > 0 && (
        <ProgressBar fraction={doneCount / totalCount} label={t('review.progress')} />
      )}
      {summary ? (
        <TaskPractice
          summary={summary}
          scope="review"
          pager={{
            index,
            count: dueTaskIds.length,
            onSelect: selectedIndex => setSelectedTaskId(dueTaskIds[selectedIndex]),
          }}
          onRated={handleRated}
          onUndone={handleUndone}
        />
      ) : (
        <PracticeEnd scope="review" onUndone={handleUndone}>
          <EmptyQueue nextDueAt={nextDueAt} />
        </PracticeEnd>
      )}
    </StackScreen>
  );
}
