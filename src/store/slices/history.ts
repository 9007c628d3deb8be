import { createSlice, original } from '@reduxjs/toolkit';
import type { Attempt, FinishedSimulation, LatestAttempts } from '../../modules/records/schemas';
import { sumBy } from '../../modules/math';
import { progressReset, ratingUndone, simulationFinished, taskRated } from '../actions';

const MAX_SEGMENT_ATTEMPTS = 100;
const MAX_SEGMENT_TEXT_LENGTH = 100000;
const SEQUENCE_DIGITS = 14;

/** A stretch of history that is stored in one row, so an append never rewrites the rest. */
export interface Segment {
  /** `SEQUENCE-UUID`. Ids sort in order of creation, and are never reused. */
  id: string;
  attempts: Attempt[];
  simulations: FinishedSimulation[];
  /** A sealed segment is never written again, and its `answerText`s are not in memory. */
  isSealed: boolean;
}

export interface HistoryState {
  /** Oldest first. */
  segments: Segment[];
  /** An index over `segments`. */
  latestAttempts: LatestAttempts;
  /** Resets since launch. Tells persistence to also delete the rows that it could not read. */
  resetCount: number;
}

export function indexLatestAttempts(segments: Segment[]): LatestAttempts {
  const latestAttempts: LatestAttempts = {};
  for (const segment of segments) {
    for (const attempt of segment.attempts) {
      latestAttempts[attempt.taskId] = attempt;
    }
  }
  return latestAttempts;
}

function hasRoom({ attempts, isSealed }: Segment): boolean {
  return (
    !isSealed &&
    attempts.length < MAX_SEGMENT_ATTEMPTS &&
    sumBy(attempts, attempt => attempt.answerText?.length ?? 0) < MAX_SEGMENT_TEXT_LENGTH
  );
}

/** The sequence is a timestamp, so it also follows the segments that could not be read. */
function createSegment(firstAttempt: Attempt, previous: Segment | undefined): Segment {
  const previousSequence = Number(previous?.id.slice(0, SEQUENCE_DIGITS) ?? 0);
  const sequence = Math.max(Date.parse(firstAttempt.createdAt), previousSequence + 1);
  const id = `${String(sequence).padStart(SEQUENCE_DIGITS, '0')}-${firstAttempt.id}`;
  return { id, attempts: [], simulations: [], isSealed: false };
}

/** Appends to a single segment, so the records are stored by one atomic write. */
function appendRecords(
  history: HistoryState,
  attempts: Attempt[],
  simulations: FinishedSimulation[],
): void {
  const [firstAttempt] = attempts;
  if (!firstAttempt) {
    return;
  }
  const lastSegment = original(history.segments)?.at(-1);
  if (!lastSegment || !hasRoom(lastSegment)) {
    history.segments.push(createSegment(firstAttempt, lastSegment));
  }
  history.segments.at(-1)?.attempts.push(...attempts);
  history.segments.at(-1)?.simulations.push(...simulations);
  for (const attempt of attempts) {
    history.latestAttempts[attempt.taskId] = attempt;
  }
}

const initialState: HistoryState = { segments: [], latestAttempts: {}, resetCount: 0 };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(taskRated, (history, { payload }) => appendRecords(history, [payload.attempt], []))
      .addCase(simulationFinished, (history, { payload }) =>
        appendRecords(history, payload.attempts, [payload.simulation]),
      )
      .addCase(ratingUndone, (history, { payload }) => {
        const attempts = history.segments.at(-1)?.attempts;
        if (attempts?.at(-1)?.id !== payload.attempt.id) {
          return;
        }
        attempts.pop();
        if (payload.previousAttempt) {
          history.latestAttempts[payload.attempt.taskId] = payload.previousAttempt;
        } else {
          delete history.latestAttempts[payload.attempt.taskId];
        }
      })
      .addCase(progressReset, ({ resetCount }) => ({
        ...initialState,
        resetCount: resetCount + 1,
      }));
  },
});
