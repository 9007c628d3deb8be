import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

const DAY_START_HOUR = 4;

/** Returns 04:00 local time on the study day that is `dayOffset` days after the one of `time`. */
export function getStudyDayStart(time: Date, dayOffset = 0): Date {
  const day = time.getDate() - (time.getHours() < DAY_START_HOUR ? 1 : 0) + dayOffset;
  return new Date(time.getFullYear(), time.getMonth(), day, DAY_START_HOUR);
}

/** Returns yyyy-MM-dd. */
export function getStudyDay(time: Date): string {
  return formatISO(getStudyDayStart(time), { representation: 'date' });
}

export function countStudyDays(from: Date, to: Date): number {
  return differenceInCalendarDays(getStudyDayStart(to), getStudyDayStart(from));
}
