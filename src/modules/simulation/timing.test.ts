import { formatCountdown, getRemainingMs } from './timing';

const RUN = { minutes: 30, endsAt: '2027-01-08T10:30:00.000Z' };

test.each([
  ['during the run', '2027-01-08T10:29:00Z', 60000],
  ['after the end', '2027-01-08T11:00:00Z', 0],
  ['with the clock set back', '2027-01-01T10:00:00Z', 1800000],
])('time left %s', (_, now, expectedMs) => {
  expect(getRemainingMs(RUN, new Date(now))).toBe(expectedMs);
});

test.each([
  [6137, '1:42:17'],
  [3600, '1:00:00'],
  [3599, '59:59'],
  [0, '00:00'],
])('%i seconds read %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
