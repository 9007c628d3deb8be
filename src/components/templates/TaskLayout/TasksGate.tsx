import type { ReactElement, ReactNode } from 'react';
import { useTasks } from '../../../hooks/useTasks';
import { useLocale } from '../../../i18n/useLocale';
import type { Task, TaskSummary } from '../../../modules/content/types';
import { TriangleAlertIcon } from '../../../theme/icons';
import { EmptyState } from '../../molecules/EmptyState';
import { LoadingState } from '../../molecules/LoadingState';
import { ScrollColumn } from '../ScrollColumn';

interface TasksGateProps {
  /** Must be memoised. */
  summaries: TaskSummary[];
  /** Wraps the loading and error states. */
  renderFrame?(content: ReactElement): ReactElement;
  children(tasks: Task[]): ReactNode;
}

/** Shows the loading or error state until the tasks are loaded. */
export function TasksGate({
  summaries,
  renderFrame = content => content,
  children,
}: TasksGateProps): ReactElement {
  const { t } = useLocale();
  const state = useTasks(summaries);
  switch (state.status) {
    case 'loading':
      return renderFrame(<LoadingState />);
    case 'failed':
      return renderFrame(
        <ScrollColumn>
          <EmptyState
            icon={TriangleAlertIcon}
            tone="amber"
            title={t('errors.loadTitle')}
            body={t('errors.loadBody')}
            actionLabel={t('common.retry')}
            onAction={state.retry}
          />
        </ScrollColumn>,
      );
    case 'loaded':
      return <>{children(state.tasks)}</>;
  }
}
