import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useEnvironment } from './useEnvironment';

/** Shorter than a second, so that timer drift never makes a countdown skip one. */
const TICK_INTERVAL_MS = 250;

/** Calls `onTick` at intervals and when the app returns. Returns the unsubscribe function. */
export function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Re-renders only when the value that `select` derives from the time changes. */
export function useClockValue<Value extends number | string>(select: (now: Date) => Value): Value {
  const { clock } = useEnvironment();
  return useSyncExternalStore(subscribeToTicks, () => select(clock.now()));
}

/** The time, read again each minute. */
export function useNow(): Date {
  const { clock } = useEnvironment();
  const minute = useClockValue(now => Math.floor(now.getTime() / millisecondsInMinute));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `minute` is the invalidation key.
  return useMemo(() => clock.now(), [clock, minute]);
}
