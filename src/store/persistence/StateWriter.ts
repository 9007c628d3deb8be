import { v4 as createUuid } from 'uuid';
import type { Clock } from '../../services/Clock';
import type { Segment } from '../slices/history';
import { getRowKey, isProgressKey, RESET_MARKER_KEY } from './rowKeys';
import type { RowStore } from './RowStore';
import type { LoadResult, StoredState } from './types';

interface WritableRow {
  key: string;
  /** The state object that the row holds. */
  object: unknown;
  write(): Promise<void>;
}

/**
 * Writes the rows that differ from the stored ones. The order of the writes keeps the rows
 * consistent if the app is killed between any two; see docs/storage.md.
 */
export class StateWriter {
  /** Row key to the state object that the row holds. State is immutable, so identity suffices. */
  private readonly storedObjects: Map<string, unknown>;
  private readonly settingsKey: string;
  private readonly invalidKeys: string[];
  private completedResetCount = 0;
  private isResetPending: boolean | undefined;

  constructor(
    private readonly rowStore: RowStore,
    private readonly clock: Clock,
    loaded: LoadResult,
  ) {
    this.settingsKey = loaded.settingsKey ?? getRowKey('settings', createUuid());
    this.invalidKeys = loaded.faults.filter(({ kind }) => kind === 'invalid').map(({ key }) => key);
    this.isResetPending = loaded.isResetPending;
    this.storedObjects = new Map<string, unknown>(loaded.obsoleteKeys.map(key => [key, undefined]));
    for (const { key, object } of this.listRows(loaded.state)) {
      this.storedObjects.set(key, object);
    }
    if (!loaded.settingsKey && loaded.obsoleteKeys.length > 0) {
      // Settings that were merged from several rows are written before those rows are deleted.
      this.storedObjects.delete(this.settingsKey);
    }
  }

  /** Rejects on a failed write. Calling it again continues from there. */
  async save(state: StoredState): Promise<void> {
    this.isResetPending ??= (await this.rowStore.listKeys()).includes(RESET_MARKER_KEY);
    if (this.isResetPending || state.history.resetCount !== this.completedResetCount) {
      await this.deleteProgress();
      this.completedResetCount = state.history.resetCount;
      this.isResetPending = false;
    }
    const rows = this.listRows(state);
    for (const row of rows.filter(({ key, object }) => this.storedObjects.get(key) !== object)) {
      await row.write();
      this.storedObjects.set(row.key, row.object);
    }
    const currentKeys = new Set(rows.map(row => row.key));
    // Sorted, so a run's drafts go before the run row that marks them as obsolete.
    await this.removeRows(
      [...this.storedObjects.keys()].filter(key => !currentKeys.has(key)).sort(),
    );
  }

  /** The writable rows of `state`, in write order. */
  private listRows({ settings, work, history }: StoredState): WritableRow[] {
    const describeRow = (key: string, object: unknown, data: unknown = object): WritableRow => ({
      key,
      object,
      write: () => this.rowStore.write(key, data),
    });
    return [
      describeRow(this.settingsKey, settings, {
        settings,
        savedAt: this.clock.now().toISOString(),
      }),
      ...Object.values(work.runs).map(run => describeRow(getRowKey('run', run.id), run)),
      ...Object.values(work.drafts).map(draft => describeRow(getRowKey('draft', draft.id), draft)),
      ...history.segments
        .filter(segment => !segment.isSealed)
        .map(segment => ({
          key: getRowKey('history', segment.id),
          object: segment,
          write: () => this.writeSegment(segment),
        })),
    ];
  }

  private async writeSegment({ id, attempts, simulations }: Segment): Promise<void> {
    await this.rowStore.write(
      getRowKey('answers', id),
      Object.fromEntries(
        // An undone attempt keeps its text until the history row has dropped it.
        [...this.getStoredAttempts(id), ...attempts].map(attempt => [
          attempt.id,
          attempt.answerText,
        ]),
      ),
    );
    await this.rowStore.write(getRowKey('history', id), {
      attempts: attempts.map(({ answerText: _answerText, ...attempt }) => attempt),
      simulations,
    });
  }

  private getStoredAttempts(segmentId: string): Segment['attempts'] {
    const segment = this.storedObjects.get(getRowKey('history', segmentId)) as Segment | undefined;
    return segment?.attempts ?? [];
  }

  private async deleteProgress(): Promise<void> {
    await this.rowStore.write(RESET_MARKER_KEY, true);
    const keys = await this.rowStore.listKeys({ includeIncomplete: true });
    await this.removeRows(keys.filter(key => isProgressKey(key) || this.invalidKeys.includes(key)));
    await this.rowStore.remove([RESET_MARKER_KEY]);
  }

  private async removeRows(keys: string[]): Promise<void> {
    await this.rowStore.remove(keys);
    keys.forEach(key => this.storedObjects.delete(key));
  }
}
