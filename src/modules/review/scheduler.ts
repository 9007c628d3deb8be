import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import type { Rating, ReviewCard } from '../records/schemas';
import { clamp } from '../math';
import { countStudyDays, getStudyDay, getStudyDayStart } from './studyDay';

const NEW_CARD = { ease: 2.5, intervalDays: 1, lapses: 0 };
const MIN_EASE = 1.3;
const MAX_EASE = 2.8;
const LAPSE_INTERVAL_DAYS = 1;
const MIN_PASS_INTERVAL_DAYS = 2;
const MAX_INTERVAL_DAYS = 365;
const MASTERED_INTERVAL_DAYS = 21;
const EASY_INTERVAL_FACTOR = 1.3;
const EASE_CHANGES: Record<Rating, number> = { hard: -0.2, ok: 0, easy: 0.1 };

interface Score {
  points: number;
  maxPoints: number;
}

export function isBelowHalf({ points, maxPoints }: Score): boolean {
  return points * 2 < maxPoints;
}

export function isDue(card: ReviewCard, now: Date): boolean {
  return Date.parse(card.dueAt) <= now.getTime();
}

export function isMastered(card: ReviewCard): boolean {
  return card.intervalDays >= MASTERED_INTERVAL_DAYS;
}

/** 0 if the card is due, otherwise at least 1. */
export function countDaysUntilDue(card: ReviewCard, now: Date): number {
  return isDue(card, now) ? 0 : Math.max(1, countStudyDays(now, new Date(card.dueAt)));
}

/** The earlier of 04:00 on the due study day and now + days × 24 h. */
function getDueAt(now: Date, intervalDays: number): string {
  const days = Math.floor(intervalDays);
  return min([getStudyDayStart(now, days), addHours(now, days * 24)]).toISOString();
}

function getNextInterval({ intervalDays, ease }: typeof NEW_CARD, rating: Rating): number {
  if (rating === 'hard') {
    return LAPSE_INTERVAL_DAYS;
  }
  const factor = rating === 'easy' ? ease * EASY_INTERVAL_FACTOR : ease;
  return clamp(intervalDays * factor, MIN_PASS_INTERVAL_DAYS, MAX_INTERVAL_DAYS);
}

/** SM-2 with one growth and one lapse per study day at most. A score below half is a lapse. */
export function scheduleCard(
  card: ReviewCard | undefined,
  chosenRating: Rating,
  score: Score,
  now: Date,
): ReviewCard {
  const rating = isBelowHalf(score) ? 'hard' : chosenRating;
  // Tomorrow counts as today: a flight west or a clock set back must not give a second growth.
  const wasRatedToday = [now, getStudyDayStart(now, 1)].some(
    day => card?.ratedOn === getStudyDay(day),
  );
  // On the 25-hour day of the autumn clock change, a card can fall due on the day it was rated.
  if (card && wasRatedToday && !isDue(card, now)) {
    const hasLapsedToday = card.intervalDays === LAPSE_INTERVAL_DAYS;
    if (rating !== 'hard' || hasLapsedToday) {
      return card;
    }
  }
  const previous = card ?? NEW_CARD;
  const intervalDays = getNextInterval(previous, rating);
  const ease = Math.round((previous.ease + EASE_CHANGES[rating]) * 100) / 100;
  return {
    ease: clamp(ease, MIN_EASE, MAX_EASE),
    intervalDays,
    dueAt: getDueAt(now, intervalDays),
    lapses: previous.lapses + (rating === 'hard' ? 1 : 0),
    ratedOn: getStudyDay(now),
  };
}
