import type { UnknownAction } from '@reduxjs/toolkit';
import type { PersistConfig } from 'redux-persist';
import type { Settings } from '../../modules/records/schemas';
import type { Clock } from '../../services/Clock';
import { saveFailed, saveSucceeded, type StorageStatus } from '../slices/storageStatus';
import { loadState } from './loadState';
import type { RowStore } from './RowStore';
import { SaveQueue } from './SaveQueue';
import { StateWriter } from './StateWriter';
import type { StoredState } from './types';

interface PersistOptions {
  rowStore: RowStore;
  clock: Clock;
  defaultSettings: Settings;
  dispatch(action: UnknownAction): void;
}

/**
 * By default redux-persist keeps the whole state in one row, and writes the initial state over it
 * after a failed or slow read. This storage engine spreads the state over rows instead.
 */
export function createPersistConfig<State extends StoredState>({
  rowStore,
  clock,
  defaultSettings,
  dispatch,
}: PersistOptions): PersistConfig<State> & { deserialize: false } {
  let queue: SaveQueue | undefined;
  return {
    key: 'root',
    whitelist: ['settings', 'history', 'work'],
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: {
      async getItem(): Promise<StoredState & { storageStatus: StorageStatus }> {
        const loaded = await loadState(rowStore, defaultSettings);
        const writer = new StateWriter(rowStore, clock, loaded);
        queue = new SaveQueue({
          save: state => writer.save(state),
          onSaved: state => dispatch(saveSucceeded(state)),
          onFailed: () => dispatch(saveFailed()),
        });
        const storageStatus = {
          readFaults: loaded.faults,
          isWriteFailing: false,
          savedState: loaded.state,
        };
        return { ...loaded.state, storageStatus };
      },
      async setItem(_key: string, { settings, history, work }: StoredState): Promise<void> {
        queue?.enqueue({ settings, history, work });
      },
      removeItem(): Promise<void> {
        return Promise.reject(new Error('purge() is not supported; dispatch progressReset'));
      },
    },
  };
}
