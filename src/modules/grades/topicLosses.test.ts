import fc from 'fast-check';
import { sumBy } from '../math';
import { getTopicLosses } from './topicLosses';

test("a task's lost points are shared equally among its topics, most lost first", () => {
  const losses = getTopicLosses([
    { topicIds: ['FY1', 'FY2'], points: 10, maxPoints: 15 },
    { topicIds: ['FY2'], points: 14, maxPoints: 15 },
    { topicIds: ['FY3'], points: 15, maxPoints: 15 },
  ]);
  expect(losses).toEqual([
    { topicId: 'FY2', points: 3.5 },
    { topicId: 'FY1', points: 2.5 },
  ]);
});

test('the rounded rows add up to the points lost, for any scores', () => {
  const taskScore = fc.record({
    topicIds: fc.subarray([...'ABCDEFG'], { minLength: 1 }),
    points: fc.nat(20),
    maxPoints: fc.constant(20),
  });
  fc.assert(
    fc.property(fc.array(taskScore), scores => {
      expect(sumBy(getTopicLosses(scores), loss => loss.points)).toBeCloseTo(
        sumBy(scores, score => score.maxPoints - score.points),
        6,
      );
    }),
  );
});
