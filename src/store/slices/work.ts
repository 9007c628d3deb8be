import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft, Mark, Run } from '../../modules/records/schemas';
import { isBelowHalf } from '../../modules/review/scheduler';
import { exceedsAnswerLength } from '../../modules/scoring/answers';
import { acceptsAnswers, hasExpired } from '../../modules/simulation/timing';
import { progressReset, ratingUndone, simulationFinished, taskRated } from '../actions';

/** Work in progress, by id. */
export interface WorkState {
  drafts: Record<string, Draft>;
  runs: Record<string, Run>;
}

export type DraftKey = Pick<Draft, 'taskId' | 'scope'>;

export type DraftEdit =
  | { kind: 'text'; partId: string; text: string }
  | { kind: 'choices'; partId: string; choiceIds: string[] }
  | { kind: 'reveal' }
  | { kind: 'mark'; markKey: string; mark: Mark }
  | { kind: 'points'; points: number | undefined };

interface DraftEditPayload {
  key: DraftKey;
  edit: DraftEdit;
  now: string;
  /** Used if the task has no draft in this scope yet. */
  newDraftId: string;
}

/** A key has two drafts only after a read fault has passed. The older one is shown second. */
export function findDraft(work: WorkState, { taskId, scope }: DraftKey): Draft | undefined {
  return Object.values(work.drafts)
    .filter(draft => draft.taskId === taskId && draft.scope === scope)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))[0];
}

export function isPracticeOrReview({ scope }: Draft): boolean {
  return scope === 'practice' || scope === 'review';
}

function isEditAllowed(draft: Draft, run: Run | undefined, edit: DraftEdit, now: Date): boolean {
  const canAnswer = run ? acceptsAnswers(run, now) : isPracticeOrReview(draft) && !draft.isRevealed;
  switch (edit.kind) {
    case 'text':
      return canAnswer && !exceedsAnswerLength(edit.text);
    case 'choices':
      return canAnswer;
    case 'reveal':
      return isPracticeOrReview(draft);
    case 'mark':
    case 'points':
      return run ? run.state === 'scoring' : draft.isRevealed;
  }
}

function applyEdit(draft: Draft, edit: DraftEdit): void {
  switch (edit.kind) {
    case 'text':
      draft.texts[edit.partId] = edit.text;
      break;
    case 'choices':
      draft.choiceIds[edit.partId] = edit.choiceIds;
      break;
    case 'reveal':
      draft.isRevealed = true;
      break;
    case 'mark':
      draft.marks[edit.markKey] = edit.mark;
      delete draft.manualPoints;
      break;
    case 'points':
      draft.manualPoints = edit.points;
      break;
  }
}

function deleteRunDrafts(work: WorkState, runId: string): void {
  for (const draft of Object.values(work.drafts).filter(({ scope }) => scope === runId)) {
    delete work.drafts[draft.id];
  }
}

/** Called when the task is rescheduled, so that its next review starts blank. */
function deleteReviewDraft(work: WorkState, taskId: string): void {
  const draft = findDraft(work, { taskId, scope: 'review' });
  if (draft) {
    delete work.drafts[draft.id];
  }
}

const initialState: WorkState = { drafts: {}, runs: {} };

export const workSlice = createSlice({
  name: 'work',
  initialState,
  reducers: {
    draftEdited(work, { payload }: PayloadAction<DraftEditPayload>): void {
      const { key, edit, now, newDraftId } = payload;
      const draft = findDraft(work, key) ?? {
        ...key,
        id: newDraftId,
        texts: {},
        choiceIds: {},
        marks: {},
        isRevealed: false,
        updatedAt: now,
      };
      if (isEditAllowed(draft, work.runs[key.scope], edit, new Date(now))) {
        applyEdit(draft, edit);
        // Never decreases, so a clock set back does not switch `findDraft` to another draft.
        draft.updatedAt = now > draft.updatedAt ? now : draft.updatedAt;
        work.drafts[draft.id] = draft;
      }
    },
    draftDiscarded(work, { payload: draftId }: PayloadAction<string>): void {
      delete work.drafts[draftId];
    },
    runStarted(work, { payload: run }: PayloadAction<Run>): void {
      if (Object.values(work.runs).every(({ state }) => state === 'abandoned')) {
        work.runs[run.id] = run;
      }
    },
    runTaskSelected(work, { payload }: PayloadAction<{ runId: string; index: number }>): void {
      const run = work.runs[payload.runId];
      if (run) {
        run.currentIndex = payload.index;
      }
    },
    runSubmitted(work, { payload }: PayloadAction<{ runId: string; now: string }>): void {
      const run = work.runs[payload.runId];
      if (run?.state === 'running') {
        run.submittedAt = hasExpired(run, new Date(payload.now)) ? run.endsAt : payload.now;
        run.state = 'scoring';
        run.currentIndex = 0;
      }
    },
    runAbandoned(work, { payload: runId }: PayloadAction<string>): void {
      const run = work.runs[runId];
      if (run) {
        run.state = 'abandoned';
        deleteRunDrafts(work, runId);
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(taskRated, (work, { payload }) => {
        delete work.drafts[payload.draft.id];
        deleteReviewDraft(work, payload.attempt.taskId);
      })
      .addCase(ratingUndone, (work, { payload }) => {
        work.drafts[payload.draft.id] = payload.draft;
        if (payload.reviewDraft) {
          work.drafts[payload.reviewDraft.id] = payload.reviewDraft;
        }
      })
      .addCase(simulationFinished, (work, { payload }) => {
        deleteRunDrafts(work, payload.simulation.id);
        payload.attempts
          .filter(isBelowHalf)
          .forEach(({ taskId }) => deleteReviewDraft(work, taskId));
        delete work.runs[payload.simulation.id];
      })
      .addCase(progressReset, () => initialState);
  },
});

export const {
  draftEdited,
  draftDiscarded,
  runStarted,
  runTaskSelected,
  runSubmitted,
  runAbandoned,
} = workSlice.actions;
