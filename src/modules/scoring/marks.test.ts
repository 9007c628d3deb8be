import { parsePoints, toggleRowEntry } from './marks';

const ENTRIES = [{ points: 2 }, { points: 3 }, { points: 4 }];
const toggleEntries = (row, indexes) =>
  indexes.reduce((mark, index) => toggleRowEntry(row, mark, index), undefined);

test("items add up to the row's cap", () => {
  expect(toggleEntries({ points: 6, items: ENTRIES }, [0, 1, 2]).points).toBe(6);
});

test('clearing an item takes its points away', () => {
  expect(toggleEntries({ points: 6, items: ENTRIES }, [0, 1, 2, 2]).points).toBe(5);
});

test('a level replaces the one before', () => {
  expect(toggleEntries({ points: 4, levels: ENTRIES }, [2, 0])).toEqual({
    points: 2,
    selectedIndexes: [0],
  });
});

test.each([
  ['7', 7],
  [' 7,5 ', 7.5],
  ['7.5', 7.5],
  ['7,', 7],
  ['0', 0],
])('the typed score "%s" is %d', (text, expected) => {
  expect(parsePoints(text, { min: 0, max: 12, step: 0.5 })).toBe(expected);
});

test.each(['', '13', '1', '-3', '7,5', '1e1', 'seven'])(
  'the typed score "%s" is refused for whole points from 2 to 12',
  text => {
    expect(parsePoints(text, { min: 2, max: 12, step: 1 })).toBeUndefined();
  },
);
