import type { Part, Task } from '../content/types';
import type { Attempt, Draft } from '../records/schemas';

export const MAX_ANSWER_LENGTH = 20000;

/** The fields of a draft that scoring reads. */
export type Answers = Pick<Draft, 'texts' | 'choiceIds' | 'marks' | 'manualPoints'>;

export const BLANK_ANSWERS: Answers = { texts: {}, choiceIds: {}, marks: {} };

function countCodePoints(text: string): number {
  return text.replace(/[\uDC00-\uDFFF]/g, '').length;
}

/** Counts as the exam does: without white space. */
export function countCharacters(text: string): number {
  return countCodePoints(text.normalize('NFC').replace(/\s+/g, ''));
}

export function exceedsAnswerLength(text: string): boolean {
  return text.length > MAX_ANSWER_LENGTH && countCodePoints(text) > MAX_ANSWER_LENGTH;
}

export function isPartAnswered(part: Part, answers: Answers): boolean {
  return Boolean(
    part.kind === 'choice' ? answers.choiceIds[part.id]?.length : answers.texts[part.id]?.trim(),
  );
}

/** True if there is neither an answer nor a score, which may be for work done on paper. */
export function isBlank(answers: Answers): boolean {
  return (
    answers.manualPoints === undefined &&
    Object.values(answers.marks).every(mark => mark.points === 0) &&
    Object.values(answers.texts).every(text => !text.trim()) &&
    Object.values(answers.choiceIds).every(ids => ids.length === 0)
  );
}

export type AnswerState = 'blank' | 'partial' | 'complete';

export function getAnswerState(task: Task, answers: Answers): AnswerState {
  const answeredCount = task.parts.filter(part => isPartAnswered(part, answers)).length;
  if (answeredCount === 0) {
    return 'blank';
  }
  return answeredCount < (task.chooseCount ?? task.parts.length) ? 'partial' : 'complete';
}

/** True for the remaining parts of a `chooseCount` task once enough parts have an answer. */
export function isPartExcluded(task: Task, part: Part, answers: Answers): boolean {
  return (
    task.chooseCount !== undefined &&
    !isPartAnswered(part, answers) &&
    getAnswerState(task, answers) === 'complete'
  );
}

/** Joins the texts under their part numbers. Keeps a text whose part has left the pack. */
export function serializeAnswers(
  task: Task,
  { texts, choiceIds }: Answers,
): Pick<Attempt, 'answerText' | 'choiceIds'> {
  const partIds = [...new Set([...task.parts.map(part => part.id), ...Object.keys(texts)])];
  const answerText = partIds
    .filter(id => texts[id]?.trim())
    .map(id => (partIds.length > 1 ? `${id}\n${texts[id]}` : texts[id]))
    .join('\n\n');
  const selections = Object.entries(choiceIds).flatMap(([partId, ids]) =>
    ids.map(id => `${partId}:${id}`),
  );
  return {
    ...(answerText ? { answerText } : {}),
    ...(selections.length > 0 ? { choiceIds: selections } : {}),
  };
}

/** Returns the ids of the choices that `attempt` selected in one part. */
export function getAttemptChoiceIds(attempt: Attempt, partId: string): string[] {
  const prefix = `${partId}:`;
  return (attempt.choiceIds ?? [])
    .filter(id => id.startsWith(prefix))
    .map(id => id.slice(prefix.length));
}
