import { createSelector } from '@reduxjs/toolkit';
import type { SubjectId } from '../modules/content/types';
import type {
  Attempt,
  Draft,
  FinishedSimulation,
  LatestAttempts,
  Run,
} from '../modules/records/schemas';
import { BLANK_ANSWERS, isBlank, type Answers } from '../modules/scoring/answers';
import type { RootState } from './createStore';
import type { Segment } from './slices/history';
import { findDraft, isPracticeOrReview, type DraftKey } from './slices/work';

export const selectSubjectIds = (state: RootState): SubjectId[] => state.settings.subjectIds;

export const selectLatestAttempts = (state: RootState): LatestAttempts =>
  state.history.latestAttempts;

const selectSegments = (state: RootState): Segment[] => state.history.segments;

/** Newest first. */
export const selectTaskAttempts = createSelector(
  [selectSegments, (_: RootState, taskId: string): string => taskId],
  (segments, taskId): Attempt[] =>
    segments
      .flatMap(({ attempts }) => attempts.filter(attempt => attempt.taskId === taskId))
      .reverse(),
);

/** Oldest first. */
export const selectFinishedSimulations = createSelector(
  [selectSegments],
  (segments): FinishedSimulation[] => segments.flatMap(segment => segment.simulations),
);

/** The one unfinished run. If a read fault let a second one start, the newer is first. */
export function selectActiveRun(state: RootState): Run | undefined {
  return Object.values(state.work.runs)
    .filter(run => run.state !== 'abandoned')
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt))[0];
}

const NO_TASK_IDS: string[] = [];

/** The tasks of the running simulation, whose explanations are out of reach. */
export function selectLockedTaskIds(state: RootState): string[] {
  const run = selectActiveRun(state);
  return run?.state === 'running' ? run.taskIds : NO_TASK_IDS;
}

/** Memoised: every control of a task selects its draft on every update. */
export const selectDraft = createSelector(
  [
    (state: RootState): RootState['work'] => state.work,
    (_: RootState, key: DraftKey): string => key.taskId,
    (_: RootState, key: DraftKey): string => key.scope,
  ],
  (work, taskId, scope): Draft | undefined => findDraft(work, { taskId, scope }),
);

export function selectAnswers(state: RootState, key: DraftKey): Answers {
  return selectDraft(state, key) ?? BLANK_ANSWERS;
}

/** Practice and review drafts that hold an answer, newest first. */
export const selectResumableDrafts = createSelector(
  [(state: RootState): Record<string, Draft> => state.work.drafts],
  (drafts): Draft[] =>
    Object.values(drafts)
      .filter(draft => isPracticeOrReview(draft) && !isBlank(draft))
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
);

export function selectIsTextSaved(state: RootState, key: DraftKey, partId: string): boolean {
  const draft = selectDraft(state, key);
  const savedDraft = draft && state.storageStatus.savedState?.work.drafts[draft.id];
  return savedDraft !== undefined && savedDraft.texts[partId] === draft?.texts[partId];
}

export function selectIsEverythingSaved({
  settings,
  history,
  work,
  storageStatus,
}: RootState): boolean {
  const saved = storageStatus.savedState;
  return saved?.settings === settings && saved.history === history && saved.work === work;
}
