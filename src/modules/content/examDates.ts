import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ExamDate, SubjectId } from './types';

/** 0 all through the day of the exam, and negative after it. */
export function countDaysUntilExam(exam: ExamDate, now: Date): number {
  return differenceInCalendarDays(parseISO(exam.date), now);
}

export function sortByDate(exams: ExamDate[]): ExamDate[] {
  return [...exams].sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

/** The first exam in any of `subjectIds` that is today or later. */
export function findNextExam(
  exams: ExamDate[],
  subjectIds: readonly SubjectId[],
  now: Date,
): ExamDate | undefined {
  const today = formatISO(now, { representation: 'date' });
  return sortByDate(
    exams.filter(exam => subjectIds.includes(exam.subjectId) && exam.date >= today),
  )[0];
}
