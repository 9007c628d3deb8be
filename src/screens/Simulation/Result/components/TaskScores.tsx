import type { ReactElement } from 'react';
import { AppText } from '../../../../components/atoms/AppText';
import { FallbackTag } from '../../../../components/molecules/FallbackTag';
import { ListRow } from '../../../../components/molecules/ListRow';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { useEnvironment } from '../../../../hooks/useEnvironment';
import { useOpenTask } from '../../../../hooks/useOpenTask';
import { useLocale } from '../../../../i18n/useLocale';
import { getTaskTitle } from '../../../../modules/content/Catalog';
import type { FinishedSimulation } from '../../../../modules/records/schemas';

export function TaskScores({ simulation }: { simulation: FinishedSimulation }): ReactElement {
  const { t, language, formatSession } = useLocale();
  const { catalog } = useEnvironment();
  const openTask = useOpenTask();
  const rows = simulation.taskScores.flatMap(({ taskId, points, maxPoints }) => {
    const task = catalog.findTask(taskId);
    return task
      ? [{ task, title: getTaskTitle(task, language), score: { points, maxPoints } }]
      : [];
  });
  return (
    <RowGroup title={t('result.tasksTitle')}>
      {rows.map(({ task, title, score }) => (
        <ListRow
          key={task.id}
          title={`${task.number}. ${title.text}`}
          subtitle={formatSession(task)}
          details={<FallbackTag texts={[title]} />}
          trailing={
            <AppText variant="label" sizing="fixed">
              {t('common.score', score)}
            </AppText>
          }
          onPress={() =>
            openTask(
              task.id,
              rows.map(row => row.task),
            )
          }
        />
      ))}
    </RowGroup>
  );
}
