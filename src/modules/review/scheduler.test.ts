import fc from 'fast-check';
import { RATINGS } from '../records/schemas';
import { countDaysUntilDue, isDue, isMastered, scheduleCard } from './scheduler';
import { countStudyDays } from './studyDay';

const FULL_SCORE = { points: 12, maxPoints: 12 };
const NOON = new Date('2027-01-08T12:00:00+02:00');
const DAY_MS = 24 * 3600 * 1000;

const rateCard = (card, rating, now = NOON) => scheduleCard(card, rating, FULL_SCORE, now);
const createOldCard = (fields = {}) => ({
  ease: 2.5,
  intervalDays: 10,
  lapses: 0,
  dueAt: '2027-01-01T02:00:00.000Z',
  ratedOn: '2026-12-22',
  ...fields,
});

describe('intervals', () => {
  test.each([
    ['hard', 1],
    ['ok', 2],
    ['easy', 3],
  ])('a first "%s" is due in %i days', (rating, expectedDays) => {
    expect(countDaysUntilDue(rateCard(undefined, rating), NOON)).toBe(expectedDays);
  });

  test('all-OK falls on days 0, 2, 8 and 23, and is then mastered', () => {
    const reviewDays = [0];
    let card = rateCard(undefined, 'ok');
    while (!isMastered(card)) {
      reviewDays.push(countStudyDays(NOON, new Date(card.dueAt)));
      card = rateCard(card, 'ok', new Date(card.dueAt));
    }
    expect(reviewDays).toEqual([0, 2, 8, 23]);
  });

  test('"easy" multiplies by the old ease and then raises it', () => {
    expect(rateCard(createOldCard(), 'easy')).toMatchObject({ intervalDays: 32.5, ease: 2.6 });
  });

  test('"hard" resets the interval, lowers the ease and counts a lapse', () => {
    expect(rateCard(createOldCard(), 'hard')).toMatchObject({
      intervalDays: 1,
      ease: 2.3,
      lapses: 1,
    });
  });

  test.each(['ok', 'easy'])('"%s" gives at least two days', rating => {
    expect(rateCard(createOldCard({ ease: 1.3, intervalDays: 1 }), rating).intervalDays).toBe(2);
  });

  test('the interval stops at 365 days', () => {
    expect(rateCard(createOldCard({ intervalDays: 300 }), 'ok').intervalDays).toBe(365);
  });

  test('the ease is rounded to two decimals', () => {
    expect(rateCard(createOldCard({ ease: 2.3 }), 'hard').ease).toBe(2.1);
  });

  test.each([
    [5, 1],
    [6, 0],
  ])('%i of 12 points rated "easy" counts %i lapses', (points, expectedLapses) => {
    expect(scheduleCard(undefined, 'easy', { points, maxPoints: 12 }, NOON).lapses).toBe(
      expectedLapses,
    );
  });
});

describe('several ratings in one study day', () => {
  test('three times "easy" equals once', () => {
    const card = rateCard(undefined, 'easy');
    expect(rateCard(rateCard(card, 'easy'), 'easy')).toEqual(card);
  });

  test('setting the clock back a day gives no second growth', () => {
    const card = rateCard(undefined, 'easy');
    expect(rateCard(card, 'easy', new Date(NOON.getTime() - DAY_MS))).toEqual(card);
  });

  test('a card lapses once at most', () => {
    const card = ['ok', 'hard', 'easy', 'hard'].reduce(
      (previous, rating) => rateCard(previous, rating),
      undefined,
    );
    expect(card).toMatchObject({ lapses: 1, ease: 2.3, intervalDays: 1 });
  });

  test('a card that falls due within the 25-hour autumn day leaves the queue when rated', () => {
    const card = rateCard(undefined, 'hard', new Date('2027-10-30T04:10:00+03:00'));
    const now = new Date('2027-10-31T03:30:00+02:00');
    expect([isDue(card, now), isDue(rateCard(card, 'ok', now), now)]).toEqual([true, false]);
  });
});

describe('due times', () => {
  test.each([
    ['00:05', false],
    ['08:00', true],
  ])('"hard" at 23:50 is due at %s: %s', (time, expected) => {
    const card = rateCard(undefined, 'hard', new Date('2027-01-08T23:50:00+02:00'));
    expect(isDue(card, new Date(`2027-01-09T${time}:00+02:00`))).toBe(expected);
  });

  test.each([
    ['after midnight', '2027-01-09T01:00:00+02:00', '2027-01-09T04:00:00+02:00'],
    ['before the spring clock change', '2027-03-27T23:50:00+02:00', '2027-03-28T04:00:00+03:00'],
    ['before the autumn clock change', '2027-10-30T23:50:00+03:00', '2027-10-31T04:00:00+02:00'],
    ['at the start of the 25-hour day', '2027-10-30T04:10:00+03:00', '2027-10-31T03:10:00+02:00'],
  ])('"hard" %s', (_, ratedAt, expectedDueAt) => {
    expect(rateCard(undefined, 'hard', new Date(ratedAt)).dueAt).toBe(
      new Date(expectedDueAt).toISOString(),
    );
  });
});

describe('for any sequence of ratings and clock moves', () => {
  const steps = fc.array(
    fc.record({
      rating: fc.constantFrom(...RATINGS),
      points: fc.nat(12),
      offsetMinutes: fc.integer({ min: -3000, max: 60000 }),
    }),
    { maxLength: 40, size: 'max' },
  );

  function assertAfterEveryRating(assertCard) {
    fc.assert(
      fc.property(steps, sequence => {
        let card;
        let now = NOON;
        for (const { rating, points, offsetMinutes } of sequence) {
          now = new Date(now.getTime() + offsetMinutes * 60000);
          card = scheduleCard(card, rating, { points, maxPoints: 12 }, now);
          assertCard(card, now);
        }
      }),
    );
  }

  test('the ease stays within 1.3 and 2.8', () => {
    assertAfterEveryRating(card => expect(card.ease >= 1.3 && card.ease <= 2.8).toBe(true));
  });

  test('a rated card is not due', () => {
    assertAfterEveryRating((card, now) => expect(isDue(card, now)).toBe(false));
  });

  test('"hard" on a due card brings it back within 24 hours', () => {
    assertAfterEveryRating(card => {
      const now = new Date(card.dueAt);
      expect(isDue(rateCard(card, 'hard', now), new Date(now.getTime() + DAY_MS))).toBe(true);
    });
  });

  test('an easier rating is never due sooner', () => {
    assertAfterEveryRating(card => {
      const dueTimes = RATINGS.map(rating => rateCard(card, rating, new Date(card.dueAt)).dueAt);
      expect(dueTimes).toEqual([...dueTimes].sort());
    });
  });
});
