import { createAction } from '@reduxjs/toolkit';
import type { Attempt, Draft } from '../modules/records/schemas';
import type { SimulationOutcome } from '../modules/simulation/finish';

// Actions that more than one slice handles.

export interface RatedDraft {
  attempt: Attempt;
  draft: Draft;
  /** The latest attempt at the task before `attempt`. */
  previousAttempt?: Attempt;
  /** An unfinished review of the task, which `attempt` makes obsolete. */
  reviewDraft?: Draft;
}

export const taskRated = createAction<RatedDraft>('taskRated');
export const ratingUndone = createAction<RatedDraft>('ratingUndone');
export const simulationFinished = createAction<SimulationOutcome>('simulationFinished');
export const progressReset = createAction('progressReset');
