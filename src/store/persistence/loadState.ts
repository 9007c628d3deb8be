import { SUBJECT_IDS } from '../../modules/content/types';
import {
  attemptSchema,
  draftSchema,
  finishedSimulationSchema,
  runSchema,
  type Settings,
} from '../../modules/records/schemas';
import { indexLatestAttempts, type Segment } from '../slices/history';
import { RecordReader } from './RecordReader';
import { filterKeys, getRowId, getRowKey, isProgressKey, RESET_MARKER_KEY } from './rowKeys';
import { answersRowSchema, historyRowSchema, settingsRowSchema } from './rowSchemas';
import type { RowStore } from './RowStore';
import type { LoadResult } from './types';

const LOAD_TIMEOUT_MS = 8000;

/** Two rows exist if the student onboarded again during a read fault. `rows` is newest first. */
function mergeSettings(rows: Settings[], defaults: Settings): Settings {
  return {
    ...(rows.find(row => row.onboarded) ?? rows[0] ?? defaults),
    subjectIds: SUBJECT_IDS.filter(id => rows.some(row => row.subjectIds.includes(id))),
    adsRemoved: rows.some(row => row.adsRemoved),
  };
}

/** Adds the id of every attempt and simulation to `recordIds`, and skips a repeated one. */
async function readSegments(
  reader: RecordReader,
  keys: string[],
  recordIds: Set<string>,
): Promise<Segment[]> {
  function isFirstOccurrence({ id }: { id: string }): boolean {
    const isFirst = !recordIds.has(id);
    recordIds.add(id);
    return isFirst;
  }
  const historyKeys = filterKeys(keys, 'history');
  const lastAnswersKeys = historyKeys.slice(-1).map(key => getRowKey('answers', getRowId(key)));
  const [rows, [lastAnswers]] = await Promise.all([
    reader.readRows(historyKeys, historyRowSchema),
    reader.readRows(lastAnswersKeys, answersRowSchema),
  ]);

  return rows.map(({ key, data }) => {
    const id = getRowId(key);
    const attempts = reader
      .validateRecords(key, data.attempts, attemptSchema)
      .filter(isFirstOccurrence);
    const simulations = reader
      .validateRecords(key, data.simulations, finishedSimulationSchema)
      .filter(isFirstOccurrence);
    // Only the last segment takes new records, and only if writing it again would drop nothing.
    const isComplete =
      attempts.length === data.attempts.length && simulations.length === data.simulations.length;
    const answers =
      isComplete && lastAnswers?.key === getRowKey('answers', id) ? lastAnswers.data : undefined;
    // Frozen, so that Immer does not traverse the whole history on the first update.
    return Object.freeze({
      id,
      attempts: answers
        ? attempts.map(attempt => ({ ...attempt, answerText: answers[attempt.id] }))
        : attempts,
      simulations,
      isSealed: !answers,
    });
  });
}

function indexById<Item extends { id: string }>(rows: { data: Item }[]): Record<string, Item> {
  return Object.fromEntries(rows.map(({ data }) => [data.id, data]));
}

async function readState(
  rowStore: RowStore,
  allKeys: string[],
  defaults: Settings,
): Promise<LoadResult> {
  const isResetPending = allKeys.includes(RESET_MARKER_KEY);
  const keys = isResetPending ? allKeys.filter(key => !isProgressKey(key)) : allKeys;
  const reader = new RecordReader(rowStore);
  const closedIds = new Set<string>();
  const [settingsRows, segments, runRows, draftRows] = await Promise.all([
    reader.readRows(filterKeys(keys, 'settings'), settingsRowSchema),
    readSegments(reader, keys, closedIds),
    reader.readRows(filterKeys(keys, 'run'), runSchema),
    reader.readRows(filterKeys(keys, 'draft'), draftSchema),
  ]);

  settingsRows.sort(
    (first, second) => Date.parse(second.data.savedAt) - Date.parse(first.data.savedAt),
  );
  const settingsKey = settingsRows.length === 1 ? settingsRows[0]?.key : undefined;
  runRows
    .filter(({ data }) => data.state === 'abandoned')
    .forEach(({ data }) => closedIds.add(data.id));
  const obsoleteKeys = [
    ...draftRows.filter(({ data }) => closedIds.has(data.id) || closedIds.has(data.scope)),
    ...runRows.filter(({ data }) => closedIds.has(data.id)),
    ...settingsRows.filter(({ key }) => key !== settingsKey),
  ].map(row => row.key);
  const isCurrent = ({ key }: { key: string }): boolean => !obsoleteKeys.includes(key);

  return {
    state: {
      settings: mergeSettings(
        settingsRows.map(row => row.data.settings),
        defaults,
      ),
      history: { segments, latestAttempts: indexLatestAttempts(segments), resetCount: 0 },
      work: {
        drafts: indexById(draftRows.filter(isCurrent)),
        runs: indexById(runRows.filter(isCurrent)),
      },
    },
    faults: reader.faults,
    settingsKey,
    obsoleteKeys,
    isResetPending,
  };
}

/** Reads the stored state and writes nothing. If the storage fails or hangs, the state is empty. */
export async function loadState(rowStore: RowStore, defaults: Settings): Promise<LoadResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Load exceeded ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([
      rowStore.listKeys().then(keys => readState(rowStore, keys, defaults)),
      timeout,
    ]);
  } catch {
    const empty = await readState(rowStore, [], defaults);
    return { ...empty, faults: [{ key: '*', kind: 'unreadable' }], isResetPending: undefined };
  } finally {
    clearTimeout(timer);
  }
}

/** Reads one attempt's text from a sealed segment. Rejects if the row cannot be read. */
export async function loadAnswerText(
  rowStore: RowStore,
  segmentId: string,
  attemptId: string,
): Promise<string | undefined> {
  const key = getRowKey('answers', segmentId);
  const [row] = await new RecordReader(rowStore).readRows([key], answersRowSchema);
  if (!row) {
    throw new Error(`Row "${key}" could not be read`);
  }
  return row.data[attemptId];
}
