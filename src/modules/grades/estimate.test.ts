import fc from 'fast-check';
import { catalog } from '../../../test/support/tasks';
import { GRADES } from '../content/types';
import { getPercentage } from '../math';
import { estimateGrade, getGradePosition, getNextGrade } from './estimate';

const E_AT_72 = { maxPoints: 100, minPoints: { L: 90, E: 72, M: 60, C: 45, B: 30, A: 20, I: 0 } };

test.each([
  [30, 40, 'E'],
  [43, 60, 'M'],
  [18, 25, 'E'],
  [7, 40, 'I'],
  [0, 40, 'I'],
])('with E at 0.72, %i of %i is %s', (totalPoints, maxPoints, expected) => {
  expect(estimateGrade({ totalPoints, maxPoints, boundaries: E_AT_72 })).toBe(expected);
});

test('43 of 60 shows as 71 %', () => {
  expect(getPercentage(43, 60)).toBe(71);
});

test('the newest table is the autumn one of the last year', () => {
  expect(catalog.getGradeBoundaries('physics')[0]).toMatchObject({ year: 2026, session: 'autumn' });
});

test.each([
  [68, 'E'],
  [67, 'M'],
])('physics %i of 120 is %s on the real table', (totalPoints, expected) => {
  const [boundaries] = catalog.getGradeBoundaries('physics');
  expect(estimateGrade({ totalPoints, maxPoints: 120, boundaries })).toBe(expected);
});

describe('for any score on any real table', () => {
  const anyScore = fc.integer({ min: 1, max: 320 }).chain(maxPoints =>
    fc.record({
      maxPoints: fc.constant(maxPoints),
      totalPoints: fc.nat(maxPoints),
      boundaries: fc.constantFrom(...catalog.pack.gradeBoundaries),
    }),
  );
  const getRank = (score, extraPoints = 0) =>
    GRADES.indexOf(estimateGrade({ ...score, totalPoints: score.totalPoints + extraPoints }));

  test('one more point never lowers the grade', () => {
    fc.assert(
      fc.property(anyScore, score => {
        expect(getRank(score, 1)).toBeGreaterThanOrEqual(getRank(score));
      }),
    );
  });

  test('the points to the next grade are the fewest that raise it', () => {
    fc.assert(
      fc.property(anyScore.filter(getNextGrade), score => {
        const { missingPoints } = getNextGrade(score);
        expect(getRank(score, missingPoints - 1)).toBe(getRank(score));
        expect(getRank(score, missingPoints)).toBeGreaterThan(getRank(score));
      }),
    );
  });

  test("the chart position lies in the grade's band", () => {
    fc.assert(
      fc.property(anyScore, score => {
        expect(Math.min(GRADES.length - 1, Math.floor(getGradePosition(score)))).toBe(
          getRank(score),
        );
      }),
    );
  });
});
