import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { NotFoundScreen } from '../../../components/templates/NotFoundScreen';
import { StackScreen } from '../../../components/templates/StackScreen';
import { TaskPractice } from '../../../components/templates/TaskPractice';
import { PracticeEnd } from '../../../components/templates/TaskPractice/PracticeEnd';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useLocale } from '../../../i18n/useLocale';
import { getPaperId } from '../../../modules/content/sessions';
import type { StackProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { CircleCheckIcon } from '../../../theme/icons';

export function TaskScreen({ route, navigation }: StackProps<'Task'>): ReactElement {
  const { t, language } = useLocale();
  const { catalog } = useEnvironment();
  const listedTaskIds = useAppSelector(state => state.session.listedTaskIds);
  const [isListDone, setIsListDone] = useState(false);
  const summary = catalog.findTask(route.params.taskId);
  if (!summary) {
    return <NotFoundScreen />;
  }
  const taskIds = listedTaskIds.includes(summary.id)
    ? listedTaskIds
    : catalog.getPaperTasks(getPaperId(summary)).map(task => task.id);
  const index = taskIds.indexOf(summary.id);

  function showTask(taskId: string | undefined): void {
    setIsListDone(taskId === undefined);
    if (taskId !== undefined) {
      navigation.setParams({ taskId });
    }
  }

  return (
    <StackScreen
      title={catalog.getSubject(summary.subjectId).names[language]}
      counter={`${index + 1} / ${taskIds.length}`}
    >
      {isListDone ? (
        <PracticeEnd scope="practice" onUndone={showTask}>
          <EmptyState
            icon={CircleCheckIcon}
            tone="lime"
            title={t('task.listDoneTitle')}
            body={t('task.listDoneBody')}
            actionLabel={t('task.backToList')}
            onAction={() => navigation.goBack()}
          />
        </PracticeEnd>
      ) : (
        <TaskPractice
          summary={summary}
          scope="practice"
          pager={{
            index,
            count: taskIds.length,
            onSelect: selectedIndex => showTask(taskIds[selectedIndex]),
          }}
          onRated={() => showTask(taskIds[index + 1])}
          onUndone={showTask}
        />
      )}
    </StackScreen>
  );
}
