import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Persistor } from 'redux-persist';
import { useAppDispatch } from '../store/hooks';
import { submitExpiredRuns } from '../store/thunks/simulation';
import { subscribeToTicks } from './useClock';

/** Work that goes on whichever screen is open. */
export function useBackgroundWork(persistor: Persistor): void {
  const dispatch = useAppDispatch();

  useEffect(() => subscribeToTicks(() => dispatch(submitExpiredRuns())), [dispatch]);

  useEffect(() => {
    // redux-persist writes from a timer, and timers stop in the background.
    const subscription = AppState.addEventListener('change', () => void persistor.flush());
    return () => subscription.remove();
  }, [persistor]);
}
