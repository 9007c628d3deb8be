import fc from 'fast-check';
import {
  createAnswers,
  createChoicePart,
  createOpenPart,
  createTask,
  createTypedPart,
} from '../../../test/support/tasks';
import { getPointStep, scoreTask } from './taskScore';

const MIXED_TASK = createTask([createChoicePart(), createOpenPart(2, 4)]);
const CORRECT_CHOICE = { '1.1': ['a'] };

test('an open task starts unscored, not at 0', () => {
  expect(scoreTask(MIXED_TASK, createAnswers({ choiceIds: CORRECT_CHOICE }))).toBeUndefined();
});

test('rows and choice points add up', () => {
  const marks = { '1.2/0': { points: 2 }, '1.2/1': { points: 1 } };
  expect(scoreTask(MIXED_TASK, createAnswers({ choiceIds: CORRECT_CHOICE, marks }))).toBe(5);
});

test('the stepper scores a blank answer on its own', () => {
  expect(scoreTask(MIXED_TASK, createAnswers({ manualPoints: 7 }))).toBe(7);
});

test('the stepper never drops below the choice points', () => {
  expect(scoreTask(MIXED_TASK, createAnswers({ choiceIds: CORRECT_CHOICE, manualPoints: 0 }))).toBe(
    2,
  );
});

test("deductions for wrong choices never take other parts' points", () => {
  const task = createTask([createChoicePart({ wrongPoints: -1 }), createTypedPart({ five: 2 })]);
  expect(
    scoreTask(task, createAnswers({ choiceIds: { '1.1': ['b'] }, texts: { '1.2': 'five' } })),
  ).toBe(2);
});

test("the student can change a typed part's points", () => {
  const answers = createAnswers({ texts: { '1.1': '5' }, marks: { '1.1/0': { points: 2 } } });
  expect(scoreTask(createTask([createTypedPart({ five: 2 })]), answers)).toBe(2);
});

test('only the chosen number of parts counts', () => {
  const task = createTask([createOpenPart(4), createOpenPart(4), createOpenPart(4)], {
    chooseCount: 2,
  });
  const marks = { '1.1/0': { points: 1 }, '1.2/0': { points: 3 }, '1.3/0': { points: 4 } };
  expect(scoreTask(task, createAnswers({ texts: { '1.1': 'answered' }, marks }))).toBe(5);
});

test('a mark made on an earlier pack is capped at the row as it is now', () => {
  expect(
    scoreTask(
      MIXED_TASK,
      createAnswers({ marks: { '1.2/0': { points: 9 }, '1.2/7': { points: 3 } } }),
    ),
  ).toBe(2);
});

test.each([
  [[1, 2], 1],
  [[0.5, 2.5], 0.5],
])('rows of %j points give a step of %d', (rowPoints, expected) => {
  expect(getPointStep(createTask([createOpenPart(...rowPoints)]))).toBe(expected);
});

describe('for any task and answers', () => {
  const rowPoints = fc.integer({ min: 1, max: 12 }).map(halves => halves / 2);
  const part = fc.oneof(
    fc
      .constantFrom(0, -1)
      .map(wrongPoints => createChoicePart({ wrongPoints, partialPoints: { b: 1 } })),
    fc.constant(createTypedPart({ a: 2, b: 1 })),
    fc.array(rowPoints, { minLength: 1, maxLength: 2 }).map(points => createOpenPart(...points)),
  );
  const partId = fc.constantFrom('1.1', '1.2', '1.3', '1.4');
  const letter = fc.constantFrom('a', 'b', 'c');
  const task = fc.array(part, { minLength: 1, maxLength: 4 }).map(parts => createTask(parts));
  const answers = fc.record({
    texts: fc.dictionary(partId, letter),
    choiceIds: fc.dictionary(partId, fc.array(letter, { maxLength: 1 })),
    marks: fc.dictionary(
      fc.tuple(partId, fc.nat(1)).map(key => key.join('/')),
      fc.record({ points: fc.nat(9) }),
    ),
    manualPoints: fc.option(fc.nat(99), { nil: undefined, freq: 2 }),
  });

  test('the score is a step from 0 to the maximum', () => {
    fc.assert(
      fc.property(task, answers, (someTask, someAnswers) => {
        const points = scoreTask(someTask, someAnswers) ?? 0;
        expect(
          points >= 0 && points <= someTask.maxPoints && points % getPointStep(someTask) === 0,
        ).toBe(true);
      }),
    );
  });

  test('correcting a choice never lowers the score', () => {
    fc.assert(
      fc.property(task, answers, partId, (someTask, someAnswers, id) => {
        const corrected = { ...someAnswers, choiceIds: { ...someAnswers.choiceIds, [id]: ['a'] } };
        expect(scoreTask(someTask, corrected) ?? 0).toBeGreaterThanOrEqual(
          scoreTask(someTask, someAnswers) ?? 0,
        );
      }),
    );
  });
});
