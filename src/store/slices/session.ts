import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  progressReset,
  ratingUndone,
  simulationFinished,
  taskRated,
  type RatedDraft,
} from '../actions';
import { draftEdited } from './work';

/** State that lasts until the app is closed. */
interface SessionState {
  /** The list that "previous" and "next" follow, as it was when a task was opened from it. */
  listedTaskIds: string[];
  undoableRating?: RatedDraft;
}

const initialState: SessionState = { listedTaskIds: [] };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    taskListOpened(session, { payload: taskIds }: PayloadAction<string[]>): void {
      session.listedTaskIds = taskIds;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(taskRated, (session, { payload }) => {
        session.undoableRating = payload;
      })
      .addCase(ratingUndone, session => {
        delete session.undoableRating;
      })
      .addCase(simulationFinished, session => {
        delete session.undoableRating;
      })
      .addCase(draftEdited, (session, { payload }) => {
        // Undo would put the rated draft back beside the new one.
        if (session.undoableRating?.draft.taskId === payload.key.taskId) {
          delete session.undoableRating;
        }
      })
      .addCase(progressReset, () => initialState);
  },
});

export const { taskListOpened } = sessionSlice.actions;
