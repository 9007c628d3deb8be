import { createAnswers, createOpenPart, createTask } from '../../../test/support/tasks';
import { countCharacters, exceedsAnswerLength, isPartExcluded, serializeAnswers } from './answers';

const TASK = createTask([createOpenPart(2), createOpenPart(2)]);

test('characters are counted without white space, and an emoji counts once', () => {
  expect(countCharacters(' ab\n c\u00A0🙂\t')).toBe(4);
});

test.each([
  ['a', 20000, false],
  ['a', 20001, true],
  ['🙂', 20000, false],
])('"%s" × %i exceeds the box: %s', (character, count, expected) => {
  expect(exceedsAnswerLength(character.repeat(count))).toBe(expected);
});

test("answerText joins the texts under their numbers, in the paper's order", () => {
  const answers = createAnswers({ texts: { '1.2': 'second', '1.1': ' first ' } });
  expect(serializeAnswers(TASK, answers).answerText).toBe('1.1\n first \n\n1.2\nsecond');
});

test('answerText keeps the text of a part that the pack no longer has', () => {
  expect(serializeAnswers(TASK, createAnswers({ texts: { '1.9': 'kept' } })).answerText).toBe(
    '1.9\nkept',
  );
});

test('once the chosen number of parts is answered, the others are excluded', () => {
  const task = { ...TASK, chooseCount: 1 };
  const answers = createAnswers({ texts: { '1.2': 'chosen' } });
  expect(task.parts.map(part => isPartExcluded(task, part, answers))).toEqual([true, false]);
});
