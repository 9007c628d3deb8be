import { catalog } from '../../../test/support/tasks';
import { countDaysUntilExam, findNextExam } from './examDates';

const findPhysicsExam = now => findNextExam(catalog.pack.examDates, ['physics'], now);

test('an exam is today all that day', () => {
  const now = new Date('2027-03-30T23:59:00+03:00');
  expect(countDaysUntilExam(findPhysicsExam(now), now)).toBe(0);
});

test("after midnight, the next session's exam follows", () => {
  expect(findPhysicsExam(new Date('2027-03-31T00:01:00+03:00'))).toMatchObject({
    date: '2027-09-22',
    isPreliminary: true,
  });
});

test('after the last date there is no next exam', () => {
  expect(findPhysicsExam(new Date('2040-01-01T12:00:00Z'))).toBeUndefined();
});
