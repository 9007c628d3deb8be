const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;
const MAX_QUERY_VARIABLES = 999;

/** Behaves like AsyncStorage on Android, with faults that a test can switch on. */
export class FakeStorage {
  /** Every `setItem` that went through, as `{ key, bytes }`. */
  writes = [];
  /** The app dies at the write after this many: that call and all later ones never settle. */
  writesUntilKill = Infinity;
  isDiskFull = false;
  isListingFailing = false;
  readDelayMs = 0;
  /** Maps a stored value to what a read returns. It may throw. */
  transformRead = (_key, value) => value;

  constructor(rows = []) {
    this.rows = new Map(rows);
  }

  async getAllKeys() {
    if (this.isListingFailing) {
      throw new Error('database is locked');
    }
    return [...this.rows.keys()];
  }

  async getMany(keys) {
    if (this.readDelayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.readDelayMs));
    }
    this.assertQuerySize(keys);
    return Object.fromEntries(keys.map(key => [key, this.readRow(key)]));
  }

  async setItem(key, value) {
    await this.beginWrite();
    if (this.isDiskFull) {
      throw new Error('database or disk is full');
    }
    // The round trip through UTF-8 destroys an unpaired surrogate, as SQLite does.
    const bytes = Buffer.from(value);
    this.rows.set(key, bytes.toString());
    this.writes.push({ key, bytes: bytes.length });
  }

  async removeMany(keys) {
    this.assertQuerySize(keys);
    // One write per key: on iOS a batch is not atomic.
    for (const key of keys) {
      await this.beginWrite();
      this.rows.delete(key);
    }
  }

  findKeys(kind) {
    return [...this.rows.keys()].filter(key => key.startsWith(`valkolakki/${kind}/`)).sort();
  }

  readRow(key) {
    const value = this.rows.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value && this.transformRead(key, value);
  }

  assertQuerySize(keys) {
    if (keys.length > MAX_QUERY_VARIABLES) {
      throw new Error('too many SQL variables');
    }
  }

  beginWrite() {
    this.writesUntilKill -= 1;
    return this.writesUntilKill < 0 ? new Promise(() => {}) : undefined;
  }
}
