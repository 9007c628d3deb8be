import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ScrollColumn } from '../../../components/templates/ScrollColumn';
import { StackScreen } from '../../../components/templates/StackScreen';
import { TasksGate } from '../../../components/templates/TaskLayout/TasksGate';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useLocale } from '../../../i18n/useLocale';
import type { Task } from '../../../modules/content/types';
import type { Run } from '../../../modules/records/schemas';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectActiveRun } from '../../../store/selectors';
import { runTaskSelected } from '../../../store/slices/work';
import { TimerIcon } from '../../../theme/icons';
import { AnsweringPhase } from './components/AnsweringPhase';
import { ScoringPhase } from './components/ScoringPhase';

/** The phases are separate components, so a time-out unmounts any open dialog or sheet. */
function RunPhase({ run, tasks }: { run: Run; tasks: Task[] }): ReactElement {
  const dispatch = useAppDispatch();
  const index = Math.min(run.currentIndex, tasks.length - 1);
  const Phase = run.state === 'running' ? AnsweringPhase : ScoringPhase;
  return (
    <Phase
      run={run}
      tasks={tasks}
      currentTask={tasks[index] as Task}
      pager={{
        index,
        count: tasks.length,
        onSelect: selectedIndex =>
          dispatch(runTaskSelected({ runId: run.id, index: selectedIndex })),
      }}
    />
  );
}

export function SimulationRunScreen(): ReactElement {
  const { t } = useLocale();
  const openTab = useOpenTab();
  const { catalog } = useEnvironment();
  const run = useAppSelector(selectActiveRun);
  const taskIds = run?.taskIds;
  const summaries = useMemo(
    () => (taskIds ?? []).flatMap(id => catalog.findTask(id) ?? []),
    [catalog, taskIds],
  );
  const renderFrame = (content: ReactElement): ReactElement => (
    <StackScreen title={t('simulation.title')}>{content}</StackScreen>
  );

  if (!run || summaries.length === 0) {
    return renderFrame(
      <ScrollColumn>
        <EmptyState
          icon={TimerIcon}
          title={t('simulation.noRunTitle')}
          body={t('simulation.noRunBody')}
          actionLabel={t('simulation.title')}
          onAction={() => openTab('SimulationSetup')}
        />
      </ScrollColumn>,
    );
  }
  return (
    <TasksGate summaries={summaries} renderFrame={renderFrame}>
      {tasks => <RunPhase run={run} tasks={tasks} />}
    </TasksGate>
  );
}
