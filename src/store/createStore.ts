import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { Catalog } from '../modules/content/Catalog';
import type { Language } from '../modules/content/types';
import type { Clock } from '../services/Clock';
import type { Services } from '../services/Services';
import { createPersistConfig } from './persistence/createPersistConfig';
import { RowStore } from './persistence/RowStore';
import { historySlice } from './slices/history';
import { sessionSlice } from './slices/session';
import { DEFAULT_SETTINGS, settingsSlice } from './slices/settings';
import { storageStatusSlice } from './slices/storageStatus';
import { workSlice } from './slices/work';
import { submitExpiredRuns } from './thunks/simulation';

const rootReducer = combineSlices(
  settingsSlice,
  historySlice,
  workSlice,
  sessionSlice,
  storageStatusSlice,
);

interface ThunkDependencies {
  catalog: Catalog;
  clock: Clock;
  random(): number;
  rowStore: RowStore;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface PersistedStore {
  store: AppStore;
  persistor: Persistor;
}

interface StoreOptions extends Pick<Services, 'clock' | 'random' | 'storage'> {
  catalog: Catalog;
  /** The language until the student picks one. */
  deviceLanguage: Language;
}

export function createStore({
  catalog,
  clock,
  random,
  storage,
  deviceLanguage,
}: StoreOptions): PersistedStore {
  const rowStore = new RowStore(storage);
  const persistConfig = createPersistConfig<RootState>({
    rowStore,
    clock,
    defaultSettings: { ...DEFAULT_SETTINGS, language: deviceLanguage },
    dispatch: action => store.dispatch(action),
  });
  const store: AppStore = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { catalog, clock, random, rowStore } },
        // Both checks walk the whole history on every keystroke in a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return { store, persistor: persistStore(store, null, () => store.dispatch(submitExpiredRuns())) };
}
