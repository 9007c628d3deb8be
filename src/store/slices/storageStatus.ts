import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { progressReset } from '../actions';
import type { ReadFault, StoredState } from '../persistence/types';

export interface StorageStatus {
  /** The rows that could not be loaded at launch. */
  readFaults: ReadFault[];
  isWriteFailing: boolean;
  /** The newest state that is known to be on disk. */
  savedState?: StoredState;
}

const initialState: StorageStatus = { readFaults: [], isWriteFailing: false };

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    saveSucceeded(status, { payload }: PayloadAction<StoredState>): void {
      status.savedState = payload;
      status.isWriteFailing = false;
    },
    saveFailed(status): void {
      status.isWriteFailing = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(progressReset, status => {
      status.readFaults = [];
    });
  },
});

export const { saveSucceeded, saveFailed } = storageStatusSlice.actions;
