import { createChoicePart } from '../../../test/support/tasks';
import { scoreChoicePart, toggleChoice } from './choices';

test.each([
  [['a'], 2],
  [['b'], 1],
  [['c'], -1],
  [[], 0],
])('a single choice %j scores %i', (selectedIds, expected) => {
  const part = createChoicePart({ partialPoints: { b: 1 }, wrongPoints: -1 });
  expect(scoreChoicePart(part, selectedIds)).toBe(expected);
});

test.each([
  [['c', 'a'], 2],
  [['a'], 0],
  [['a', 'b', 'c'], 0],
])('a list must match exactly: %j scores %i', (selectedIds, expected) => {
  expect(scoreChoicePart(createChoicePart({ correctChoiceIds: ['a', 'c'] }), selectedIds)).toBe(
    expected,
  );
});

test('selecting every option earns no partial credit', () => {
  const part = createChoicePart({ correctChoiceIds: ['a', 'c'], partialPoints: { a: 1, c: 1 } });
  expect(scoreChoicePart(part, ['a', 'b', 'c', 'd'])).toBe(0);
});

test('a new single choice replaces the old one', () => {
  expect(toggleChoice(createChoicePart(), ['a'], 'b')).toEqual(['b']);
});

test('selecting a selected choice clears it', () => {
  expect(toggleChoice(createChoicePart(), ['a'], 'a')).toEqual([]);
});
