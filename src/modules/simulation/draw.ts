import type { TaskSummary } from '../content/types';
import type { SimulationPlan } from './plan';

/**
 * Draws each group's tasks: unattempted first, then an unused main topic, then by chance.
 * `random` returns a number in [0, 1).
 */
export function drawTasks(
  plan: SimulationPlan,
  isAttempted: (taskId: string) => boolean,
  random: () => number,
): TaskSummary[] {
  const usedTopicIds = new Set<string | undefined>();
  const getRank = (task: TaskSummary): number =>
    (isAttempted(task.id) ? 2 : 0) + (usedTopicIds.has(task.topicIds[0]) ? 1 : 0);

  return plan.groups.flatMap(({ pool, count }) => {
    const drawn: TaskSummary[] = [];
    while (drawn.length < count) {
      const remaining = pool.filter(task => !drawn.includes(task));
      const bestRank = Math.min(...remaining.map(getRank));
      const candidates = remaining.filter(task => getRank(task) === bestRank);
      const task = candidates[Math.floor(random() * candidates.length)] as TaskSummary;
      usedTopicIds.add(task.topicIds[0]);
      drawn.push(task);
    }
    return drawn.sort((first, second) => Number(first.number) - Number(second.number));
  });
}
