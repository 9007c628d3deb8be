import { normalizeTypedAnswer } from '../../src/modules/scoring/typedAnswer';
import { sumBy } from '../../src/modules/math';
import type { PartSource, RowSource, TaskSource } from './taskSchema';

/** The field that decides a part's kind, and the other fields that the kind allows. */
const FIELDS_BY_KIND = {
  options: ['correct', 'partial', 'wrong', 'why'],
  accept: ['matchCase', 'why'],
  criteria: ['maxCharacters'],
};
const COMMON_FIELDS = ['number', 'points', 'intro', 'text'];

export interface SubjectRules {
  topicIds: string[];
  sections: string[];
}

function sumPoints(entries: { points: number }[]): number {
  return sumBy(entries, entry => entry.points);
}

function* findRowFaults({ points, items, levels }: RowSource): Generator<string> {
  if (items && levels) {
    yield 'items: a row has items or levels, not both';
  }
  if (items && sumPoints(items) < points) {
    yield `items: the items add up to ${sumPoints(items)}, below the row's ${points} points`;
  }
  if (levels && Math.max(...levels.map(level => level.points)) !== points) {
    yield `levels: the highest level must equal the row's ${points} points`;
  }
}

function* findChoiceFaults(part: PartSource, options: Record<string, string>): Generator<string> {
  const texts = Object.values(options);
  if (texts.length < 2 || new Set(texts).size < texts.length) {
    yield 'options: expected at least two options, all different';
  }
  for (const field of ['correct', 'why'] as const) {
    if (!part[field]) {
      yield `${field}: required field is missing`;
    }
  }
  for (const id of part.correct ?? []) {
    if (!(id in options)) {
      yield `correct: "${id}" names no option`;
    }
  }
  for (const [id, points] of Object.entries(part.partial ?? {})) {
    if (!(id in options)) {
      yield `partial: "${id}" names no option`;
    }
    if (points > part.points) {
      yield `partial: ${points} exceeds the part's ${part.points} points`;
    }
  }
}

function* findTypedFaults(part: PartSource, accept: Record<string, number>): Generator<string> {
  if (Math.max(...Object.values(accept)) !== part.points) {
    yield `accept: the best answer must equal the part's ${part.points} points`;
  }
  const pointsByAnswer = new Map<string, number>();
  for (const [answer, points] of Object.entries(accept)) {
    const normalized = normalizeTypedAnswer(answer, part.matchCase ?? false);
    if ((pointsByAnswer.get(normalized) ?? points) !== points) {
      yield `accept: "${answer}" equals another answer after normalisation but has other points`;
    }
    pointsByAnswer.set(normalized, points);
  }
}

function* findPartFaults(part: PartSource): Generator<string> {
  const [kind, ...otherKinds] = Object.entries(FIELDS_BY_KIND).filter(([field]) => field in part);
  if (!kind || otherKinds.length > 0) {
    yield 'criteria: a part has exactly one of options, accept and criteria';
    return;
  }
  const [kindField, kindFields] = kind;
  for (const field of Object.keys(part)) {
    if (![...COMMON_FIELDS, kindField, ...kindFields].includes(field)) {
      yield `${field}: not allowed in a part with ${kindField}`;
    }
  }
  if (part.options) {
    yield* findChoiceFaults(part, part.options);
  }
  if (part.accept) {
    yield* findTypedFaults(part, part.accept);
  }
  if (part.criteria && sumPoints(part.criteria) !== part.points) {
    yield `criteria: the rows add up to ${sumPoints(part.criteria)}, expected ${part.points}`;
  }
  for (const [index, row] of (part.criteria ?? []).entries()) {
    yield* [...findRowFaults(row)].map(fault => `criteria.${index}.${fault}`);
  }
}

/** Yields one `FIELD: message` string per fault. */
export function* findTaskFaults(task: TaskSource, rules: SubjectRules): Generator<string> {
  const { parts, choose } = task;
  if (!rules.sections.includes(task.section)) {
    yield `section: unknown section "${task.section}", expected one of ${rules.sections.join(', ')}`;
  }
  for (const topic of task.topics.filter(id => !rules.topicIds.includes(id))) {
    yield `topics: unknown topic "${topic}"`;
  }
  if (new Set(task.topics).size < task.topics.length) {
    yield 'topics: a topic is listed twice';
  }
  const numbers = new Set(parts.map(part => part.number));
  if (parts.length > 1 && (numbers.has(undefined) || numbers.size < parts.length)) {
    yield 'parts: every part needs a unique number';
  }
  if (choose && (choose >= parts.length || new Set(parts.map(part => part.points)).size > 1)) {
    yield `choose: expected more than ${choose} parts, all of equal points`;
  }
  const partPoints = sumPoints(parts.slice(0, choose));
  if (partPoints !== task.points) {
    yield `parts: the parts add up to ${partPoints}, expected ${task.points}`;
  }
  for (const [index, part] of parts.entries()) {
    yield* [...findPartFaults(part)].map(fault => `parts.${index}.${fault}`);
  }
}
