import type { AppThunk } from '../createStore';
import { selectIsEverythingSaved } from '../selectors';

const POLL_INTERVAL_MS = 20;

/** Resolves to true once the current state is on disk, or to false after `timeoutMs`. */
export function waitUntilSaved(timeoutMs: number): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState) => {
    for (
      let waitedMs = 0;
      waitedMs < timeoutMs && !selectIsEverythingSaved(getState());
      waitedMs += POLL_INTERVAL_MS
    ) {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return selectIsEverythingSaved(getState());
  };
}
