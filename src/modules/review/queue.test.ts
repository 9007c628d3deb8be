import { getReviewQueue } from './queue';

const NOW = new Date('2027-01-08T12:00:00+02:00');
const createAttempt = dueDate => ({ card: { dueAt: `${dueDate}T02:00:00.000Z` } });
const LATEST_ATTEMPTS = {
  today: createAttempt('2027-01-08'),
  overdue: createAttempt('2027-01-02'),
  tomorrow: createAttempt('2027-01-09'),
  inSixDays: createAttempt('2027-01-14'),
  inSevenDays: createAttempt('2027-01-15'),
  withoutCard: {},
};
const TASKS = Object.keys(LATEST_ATTEMPTS).map(id => ({ id }));

test('the queue is oldest first', () => {
  expect(getReviewQueue(TASKS, LATEST_ATTEMPTS, NOW).dueTaskIds).toEqual(['overdue', 'today']);
});

test('a card whose task is not listed stays out of the queue', () => {
  expect(getReviewQueue([{ id: 'today' }], LATEST_ATTEMPTS, NOW).dueTaskIds).toEqual(['today']);
});

test('the forecast counts seven study days, with overdue cards under today', () => {
  const { forecast } = getReviewQueue(TASKS, LATEST_ATTEMPTS, NOW);
  expect(forecast.map(day => day.count)).toEqual([2, 1, 0, 0, 0, 0, 1]);
});

test('the next date is that of the first card that is not due', () => {
  expect(getReviewQueue(TASKS, LATEST_ATTEMPTS, NOW).nextDueAt).toEqual(
    new Date('2027-01-09T04:00:00+02:00'),
  );
});

test('without cards there is no next date', () => {
  expect(getReviewQueue(TASKS, {}, NOW).nextDueAt).toBeUndefined();
});
