import { useEffect, useState } from 'react';
import { useLocale } from '../i18n/useLocale';
import type { Language, Task, TaskSummary } from '../modules/content/types';
import { useEnvironment } from './useEnvironment';

export type TasksState =
  { status: 'loading' } | { status: 'failed'; retry(): void } | { status: 'loaded'; tasks: Task[] };

interface SettledLoad {
  summaries: TaskSummary[];
  language: Language;
  state: TasksState;
}

/** Loads tasks in the current language. `summaries` must be memoised. */
export function useTasks(summaries: TaskSummary[]): TasksState {
  const { taskLoader } = useEnvironment();
  const { language } = useLocale();
  const [settled, setSettled] = useState<SettledLoad>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    function settle(state: TasksState): void {
      if (isCurrent) {
        setSettled({ summaries, language, state });
      }
    }
    Promise.all(summaries.map(summary => taskLoader.loadTask(summary, language))).then(
      tasks => settle({ status: 'loaded', tasks }),
      () => settle({ status: 'failed', retry: () => setRetryCount(retryCount + 1) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [taskLoader, summaries, language, retryCount]);

  if (settled?.summaries === summaries && settled.language === language) {
    return settled.state;
  }
  const cachedTasks = summaries.flatMap(({ id }) => taskLoader.getCachedTask(id, language) ?? []);
  return cachedTasks.length === summaries.length
    ? { status: 'loaded', tasks: cachedTasks }
    : { status: 'loading' };
}
