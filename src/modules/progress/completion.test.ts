import { getCompletion, getTaskStatus, suggestNewTasks } from './completion';

const TASKS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

test('completion is rounded down and ignores attempts at unknown tasks', () => {
  expect(getCompletion(TASKS, { a: {}, b: {}, unknown: {} })).toEqual({
    doneCount: 2,
    totalCount: 3,
    percentage: 66,
  });
});

test.each([
  [undefined, 'new'],
  [{}, 'attempted'],
  [{ card: { intervalDays: 20.9 } }, 'attempted'],
  [{ card: { intervalDays: 21 } }, 'mastered'],
])('the latest attempt %j gives the status %s', (attempt, expected) => {
  expect(getTaskStatus(attempt)).toBe(expected);
});

test('new tasks are suggested from the least complete subject', () => {
  expect(suggestNewTasks([[{ id: 'x' }, { id: 'y' }], TASKS], { x: {}, a: {} })).toEqual([
    { id: 'b' },
    { id: 'c' },
  ]);
});
