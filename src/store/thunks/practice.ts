import { v4 as createUuid } from 'uuid';
import type { Task } from '../../modules/content/types';
import type { Attempt, Rating } from '../../modules/records/schemas';
import { scheduleCard } from '../../modules/review/scheduler';
import { serializeAnswers } from '../../modules/scoring/answers';
import { scoreTask } from '../../modules/scoring/taskScore';
import { ratingUndone, taskRated } from '../actions';
import type { AppThunk } from '../createStore';
import { loadAnswerText } from '../persistence/loadState';
import { selectDraft, selectLockedTaskIds } from '../selectors';
import { draftEdited, type DraftEdit, type DraftKey } from '../slices/work';

export function editDraft(key: DraftKey, edit: DraftEdit): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (edit.kind === 'reveal' && selectLockedTaskIds(getState()).includes(key.taskId)) {
      return;
    }
    dispatch(draftEdited({ key, edit, now: clock.now().toISOString(), newDraftId: createUuid() }));
  };
}

/** Turns a revealed and scored draft into an attempt. Returns false if there is no such draft. */
export function rateTask(task: Task, scope: string, rating: Rating): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const draft = selectDraft(getState(), { taskId: task.id, scope });
    const points = draft?.isRevealed ? scoreTask(task, draft) : undefined;
    if (!draft || points === undefined) {
      return false;
    }
    const now = clock.now();
    const score = { points, maxPoints: task.maxPoints };
    const previousAttempt = getState().history.latestAttempts[task.id];
    const attempt: Attempt = {
      id: draft.id,
      taskId: task.id,
      ...serializeAnswers(task, draft),
      ...score,
      rating,
      createdAt: now.toISOString(),
      card: scheduleCard(previousAttempt?.card, rating, score, now),
    };
    const reviewDraft = selectDraft(getState(), { taskId: task.id, scope: 'review' });
    dispatch(taskRated({ attempt, draft, previousAttempt, reviewDraft }));
    return true;
  };
}

export function undoRating(): AppThunk {
  return (dispatch, getState) => {
    const { undoableRating } = getState().session;
    if (undoableRating) {
      dispatch(ratingUndone(undoableRating));
    }
  };
}

/** Resolves to the attempt's text, reading it from storage if its segment is sealed. */
export function fetchAnswerText(attempt: Attempt): AppThunk<Promise<string | undefined>> {
  return async (_dispatch, getState, { rowStore }) => {
    const segment = getState().history.segments.find(({ attempts }) => attempts.includes(attempt));
    return segment?.isSealed
      ? loadAnswerText(rowStore, segment.id, attempt.id)
      : attempt.answerText;
  };
}
