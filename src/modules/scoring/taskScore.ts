import type { Part, Task } from '../content/types';
import { clamp, sumBy } from '../math';
import { isPartAnswered, isPartExcluded, type Answers } from './answers';
import { scoreChoicePart } from './choices';
import { getMarkKey, listCriteria, type PointsRange } from './marks';
import { scoreTypedAnswer } from './typedAnswer';

export function scorePart(part: Part, { texts, choiceIds, marks }: Answers): number {
  switch (part.kind) {
    case 'choice':
      return scoreChoicePart(part, choiceIds[part.id] ?? []);
    case 'typed':
      return Math.min(
        part.points,
        marks[getMarkKey(part)]?.points ?? scoreTypedAnswer(part, texts[part.id] ?? ''),
      );
    case 'open':
      return sumBy([...part.pointsSplit.entries()], ([index, row]) =>
        Math.min(row.points, marks[getMarkKey(part, index)]?.points ?? 0),
      );
  }
}

/** With `chooseCount`, the answered parts count first, then the best of those done on paper. */
function getCountedParts(task: Task, answers: Answers): Part[] {
  if (!task.chooseCount) {
    return task.parts;
  }
  const answered = task.parts.filter(part => isPartAnswered(part, answers));
  const unanswered = task.parts
    .filter(part => !answered.includes(part))
    .sort((first, second) => scorePart(second, answers) - scorePart(first, answers));
  return [...answered, ...unanswered].slice(0, task.chooseCount);
}

function getChoicePoints(task: Task, answers: Answers): number {
  const parts = getCountedParts(task, answers).filter(part => part.kind === 'choice');
  return Math.max(
    0,
    sumBy(parts, part => scorePart(part, answers)),
  );
}

/** Returns undefined while the task has an open part and the student has scored nothing. */
export function scoreTask(task: Task, answers: Answers): number | undefined {
  const choicePoints = getChoicePoints(task, answers);
  if (task.type === 'open' && answers.manualPoints !== undefined) {
    return clamp(answers.manualPoints, choicePoints, task.maxPoints);
  }
  const rowKeys = task.parts.flatMap(part =>
    part.kind === 'open' && !isPartExcluded(task, part, answers)
      ? part.pointsSplit.map((_, index) => getMarkKey(part, index))
      : [],
  );
  if (rowKeys.length > 0 && !rowKeys.some(key => key in answers.marks)) {
    return undefined;
  }
  const selfScoredParts = getCountedParts(task, answers).filter(part => part.kind !== 'choice');
  return choicePoints + sumBy(selfScoredParts, part => scorePart(part, answers));
}

function listPointValues(part: Part): number[] {
  switch (part.kind) {
    case 'choice':
      return [part.points, part.wrongPoints, ...Object.values(part.partialPoints)];
    case 'typed':
      return part.acceptedAnswers.map(answer => answer.points);
    case 'open':
      return listCriteria(part).map(entry => entry.points);
  }
}

/** 0.5 if the task's points split uses halves, otherwise 1. */
export function getPointStep(task: Task): number {
  return task.parts.flatMap(listPointValues).every(Number.isInteger) ? 1 : 0.5;
}

export function getSelfScoreRange(task: Task, answers: Answers): PointsRange {
  return { min: getChoicePoints(task, answers), max: task.maxPoints, step: getPointStep(task) };
}

export type Verdict = 'correct' | 'partial' | 'wrong' | 'blank';

/** The outcome of a choice or typed part. */
export function getVerdict(part: Part, answers: Answers): Verdict {
  const points = scorePart(part, answers);
  if (points > 0) {
    return points === part.points ? 'correct' : 'partial';
  }
  return isPartAnswered(part, answers) ? 'wrong' : 'blank';
}
