import type { TaskSummary } from '../content/types';
import type { Attempt, LatestAttempts } from '../records/schemas';
import { isMastered } from '../review/scheduler';
import { getPercentage } from '../math';

export const TASK_STATUSES = ['new', 'attempted', 'mastered'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export function getTaskStatus(latestAttempt: Attempt | undefined): TaskStatus {
  if (!latestAttempt) {
    return 'new';
  }
  return latestAttempt.card && isMastered(latestAttempt.card) ? 'mastered' : 'attempted';
}

export interface Completion {
  doneCount: number;
  totalCount: number;
  percentage: number;
}

export function getCompletion(tasks: TaskSummary[], latestAttempts: LatestAttempts): Completion {
  const doneCount = tasks.filter(task => task.id in latestAttempts).length;
  return {
    doneCount,
    totalCount: tasks.length,
    percentage: getPercentage(doneCount, tasks.length),
  };
}

/** The tasks not yet done in the least complete subject that has any. */
export function suggestNewTasks(
  tasksBySubject: TaskSummary[][],
  latestAttempts: LatestAttempts,
): TaskSummary[] {
  const [leastComplete] = tasksBySubject
    .map(tasks => ({ tasks, ...getCompletion(tasks, latestAttempts) }))
    .filter(({ doneCount, totalCount }) => doneCount < totalCount)
    .sort((first, second) => first.percentage - second.percentage);
  return leastComplete?.tasks.filter(task => !(task.id in latestAttempts)) ?? [];
}
