import { SESSIONS, type ExamSession } from './types';

/** Sorts oldest first. Autumn follows spring. */
export function compareSessions(first: ExamSession, second: ExamSession): number {
  return (
    first.year - second.year || SESSIONS.indexOf(first.session) - SESSIONS.indexOf(second.session)
  );
}

export function getSessionId({ year, session }: ExamSession): string {
  return `${year}-${session}`;
}

export function getPaperId(paper: ExamSession & { subjectId: string }): string {
  return `${paper.subjectId}-${getSessionId(paper)}`;
}
