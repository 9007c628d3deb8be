import type { TaskScore } from '../records/schemas';
import { sumBy } from '../math';

export interface TopicLoss {
  topicId: string;
  points: number;
}

/**
 * Shares each task's lost points equally among its topics, most lost first. Rounds to tenths by
 * the largest remainder method, so the rows add up to the points lost.
 */
export function getTopicLosses(taskScores: TaskScore[]): TopicLoss[] {
  const exactTenths = new Map<string, number>();
  for (const { topicIds, points, maxPoints } of taskScores) {
    for (const topicId of topicIds) {
      const share = ((maxPoints - points) * 10) / topicIds.length;
      exactTenths.set(topicId, (exactTenths.get(topicId) ?? 0) + share);
    }
  }
  const rows = [...exactTenths]
    .map(([topicId, tenths]) => ({ topicId, tenths: Math.floor(tenths), remainder: tenths % 1 }))
    .sort((first, second) => second.remainder - first.remainder);
  const roundUpCount = Math.round(sumBy(rows, row => row.remainder));
  return rows
    .map(({ topicId, tenths }, index) => ({
      topicId,
      points: (index < roundUpCount ? tenths + 1 : tenths) / 10,
    }))
    .filter(loss => loss.points > 0)
    .sort((first, second) => second.points - first.points);
}
