import type { TaskSummary } from '../content/types';
import type { LatestAttempts } from '../records/schemas';
import { getStudyDayStart } from './studyDay';

const FORECAST_DAYS = 7;

export interface ReviewQueue {
  /** Oldest first. */
  dueTaskIds: string[];
  /** When the next card that is not due yet falls due. */
  nextDueAt?: Date;
  /** Cards per study day. The first entry is today and holds the due ones. */
  forecast: { day: Date; count: number }[];
}

/** Considers the cards of `tasks` only. */
export function getReviewQueue(
  tasks: TaskSummary[],
  latestAttempts: LatestAttempts,
  now: Date,
): ReviewQueue {
  const cards = tasks
    .flatMap(({ id }) => {
      const card = latestAttempts[id]?.card;
      return card ? [{ taskId: id, dueTime: Date.parse(card.dueAt) }] : [];
    })
    .sort((first, second) => first.dueTime - second.dueTime);
  const countDueBy = (time: number): number => cards.filter(card => card.dueTime <= time).length;
  const cumulativeCounts = Array.from({ length: FORECAST_DAYS }, (_, offset) =>
    countDueBy(offset === 0 ? now.getTime() : getStudyDayStart(now, offset + 1).getTime() - 1),
  );
  const [dueCount = 0] = cumulativeCounts;
  const nextCard = cards[dueCount];
  return {
    dueTaskIds: cards.slice(0, dueCount).map(card => card.taskId),
    nextDueAt: nextCard && new Date(nextCard.dueTime),
    forecast: cumulativeCounts.map((count, offset) => ({
      day: getStudyDayStart(now, offset),
      count: count - (cumulativeCounts[offset - 1] ?? 0),
    })),
  };
}
