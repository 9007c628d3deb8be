import type { Settings } from '../../modules/records/schemas';
import type { HistoryState } from '../slices/history';
import type { WorkState } from '../slices/work';

export interface StoredState {
  settings: Settings;
  history: HistoryState;
  work: WorkState;
}

export type ReadFaultKind = 'unreadable' | 'invalid' | 'newerFormat';

export interface ReadFault {
  key: string;
  kind: ReadFaultKind;
}

export interface LoadResult {
  state: StoredState;
  faults: ReadFault[];
  /** The row that `state.settings` came from, if exactly one valid row held settings. */
  settingsKey?: string;
  /** Rows that an interrupted save left behind, in the order in which to delete them. */
  obsoleteKeys: string[];
  /** True if a reset was interrupted. Undefined if the keys could not be listed. */
  isResetPending: boolean | undefined;
}
