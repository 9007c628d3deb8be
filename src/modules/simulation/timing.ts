import { millisecondsInMinute } from 'date-fns/constants';
import type { Run } from '../records/schemas';
import { clamp } from '../math';

export function getDurationMs(run: Run): number {
  return run.minutes * millisecondsInMinute;
}

/** Never more than the run's length, even if the clock was set back. */
export function getRemainingMs(run: Run, now: Date): number {
  return clamp(Date.parse(run.endsAt) - now.getTime(), 0, getDurationMs(run));
}

export function acceptsAnswers(run: Run, now: Date): boolean {
  return run.state === 'running' && getRemainingMs(run, now) > 0;
}

export function hasExpired(run: Run, now: Date): boolean {
  return run.state === 'running' && getRemainingMs(run, now) === 0;
}

/** `H:MM:SS`, or `MM:SS` under an hour. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
