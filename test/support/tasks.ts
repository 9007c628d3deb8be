import pack from '../../generated/pack/pack.json';
import { Catalog } from '../../src/modules/content/Catalog';
import { BLANK_ANSWERS } from '../../src/modules/scoring/answers';

export const catalog = new Catalog(pack);

const createMarkdown = text => ({ blocks: [text], isFallback: false });

export function createChoicePart(fields = {}) {
  return {
    kind: 'choice',
    points: 2,
    choices: ['a', 'b', 'c', 'd'].map(id => ({ id, text: createMarkdown(id) })),
    correctChoiceIds: ['a'],
    partialPoints: {},
    wrongPoints: 0,
    ...fields,
  };
}

export function createTypedPart(pointsByAnswer, fields = {}) {
  return {
    kind: 'typed',
    points: Math.max(...Object.values(pointsByAnswer)),
    acceptedAnswers: Object.entries(pointsByAnswer).map(([text, points]) => ({ text, points })),
    matchCase: false,
    ...fields,
  };
}

export function createOpenPart(...rowPoints) {
  return {
    kind: 'open',
    points: rowPoints.reduce((total, points) => total + points),
    pointsSplit: rowPoints.map(points => ({ points, criterion: createMarkdown('Criterion') })),
  };
}

/** The parts get the ids "1.1", "1.2" and so on. */
export function createTask(parts, fields = {}) {
  return {
    id: 'physics-2025-spring-1',
    topicIds: ['FY1'],
    type: parts.every(part => part.kind === 'choice') ? 'choice' : 'open',
    maxPoints: parts.slice(0, fields.chooseCount).reduce((total, part) => total + part.points, 0),
    parts: parts.map((part, index) => ({ ...part, id: `1.${index + 1}` })),
    ...fields,
  };
}

export function createAnswers(fields = {}) {
  return { ...BLANK_ANSWERS, ...fields };
}
