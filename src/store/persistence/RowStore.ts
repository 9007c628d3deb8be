import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { KeyValueStorage } from '../../services/Services';
import type { ReadFaultKind } from './types';

export const STORAGE_FORMAT = 1;

/** In UTF-16 units. A unit takes at most 3 bytes in UTF-8, so a row stays under 512 kB. */
const MAX_ROW_LENGTH = 160000;
/** SQLite on older Android versions allows 999 variables in a query. */
const MAX_KEYS_PER_CALL = 500;
const CHUNK_SEPARATOR = '#';

const envelopeSchema = z.object({
  format: z.number(),
  data: z.unknown().optional(),
  chunkKeys: z.array(z.string()).optional(),
});

export type RowResult = { data: unknown } | { fault: ReadFaultKind };

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

/** Never splits a surrogate pair: half of one does not survive conversion to UTF-8. */
function splitIntoChunks(text: string): string[] {
  if (text.length <= MAX_ROW_LENGTH) {
    return [text];
  }
  const end = /[\uDC00-\uDFFF]/.test(text.charAt(MAX_ROW_LENGTH))
    ? MAX_ROW_LENGTH - 1
    : MAX_ROW_LENGTH;
  return [text.slice(0, end), ...splitIntoChunks(text.slice(end))];
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Versioned JSON rows of any size over a key-value storage. Each write is atomic. */
export class RowStore {
  private readonly chunkKeys = new Set<string>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Also lists a row of which only chunks exist, so that `remove` can delete them. */
  async listKeys({ includeIncomplete = false } = {}): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    keys.filter(key => key.includes(CHUNK_SEPARATOR)).forEach(key => this.chunkKeys.add(key));
    return includeIncomplete
      ? [...new Set(keys.map(getOwnerKey))]
      : keys.filter(key => !key.includes(CHUNK_SEPARATOR));
  }

  /** Never rejects: a row that cannot be read has a `fault`. */
  async read(keys: string[]): Promise<Map<string, RowResult>> {
    const batches = await Promise.all(splitIntoBatches(keys).map(batch => this.readTexts(batch)));
    const texts: Record<string, string | null> = Object.assign({}, ...batches);
    const rows = new Map<string, RowResult>();
    for (const key of keys) {
      rows.set(key, await this.decodeRow(texts[key]));
    }
    return rows;
  }

  async write(key: string, data: unknown): Promise<void> {
    const text = JSON.stringify({ format: STORAGE_FORMAT, data });
    const obsoleteChunkKeys = this.getChunkKeys([key]);
    await this.storage.setItem(
      key,
      text.length > MAX_ROW_LENGTH ? await this.writeChunks(key, text) : text,
    );
    await this.removeKeys(obsoleteChunkKeys);
  }

  async remove(keys: string[]): Promise<void> {
    await this.removeKeys([...keys, ...this.getChunkKeys(keys)]);
  }

  /** One bad row fails its whole batch, so a failed batch is read again row by row. */
  private async readTexts(keys: string[]): Promise<Record<string, string | null>> {
    try {
      return await this.storage.getMany(keys);
    } catch {
      const rows = keys.length > 1 ? await Promise.all(keys.map(key => this.readTexts([key]))) : [];
      return Object.assign({}, ...rows);
    }
  }

  private async decodeRow(text: string | null | undefined): Promise<RowResult> {
    if (typeof text !== 'string') {
      return { fault: 'unreadable' };
    }
    const envelope = parseEnvelope(text);
    if (!envelope) {
      return { fault: 'invalid' };
    }
    if (envelope.format > STORAGE_FORMAT) {
      return { fault: 'newerFormat' };
    }
    if (!envelope.chunkKeys) {
      return { data: envelope.data };
    }
    const texts = await this.readTexts(envelope.chunkKeys);
    const chunks = envelope.chunkKeys.map(key => texts[key]);
    return this.decodeRow(chunks.every(Boolean) ? chunks.join('') : undefined);
  }

  /** Writes `text` under new keys and returns the envelope that points to them. */
  private async writeChunks(key: string, text: string): Promise<string> {
    const chunkKeys: string[] = [];
    for (const chunk of splitIntoChunks(text)) {
      const chunkKey = key + CHUNK_SEPARATOR + createUuid();
      await this.storage.setItem(chunkKey, chunk);
      this.chunkKeys.add(chunkKey);
      chunkKeys.push(chunkKey);
    }
    return JSON.stringify({ format: STORAGE_FORMAT, chunkKeys });
  }

  private getChunkKeys(ownerKeys: string[]): string[] {
    return [...this.chunkKeys].filter(key => ownerKeys.includes(getOwnerKey(key)));
  }

  private async removeKeys(keys: string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys)) {
      await this.storage.removeMany(batch);
      batch.forEach(key => this.chunkKeys.delete(key));
    }
  }
}

function getOwnerKey(key: string): string {
  return key.split(CHUNK_SEPARATOR)[0] ?? key;
}
