import type { z } from 'zod';
import type { RowStore } from './RowStore';
import type { ReadFault } from './types';

/** Reads and validates rows, skipping each bad one and recording it in `faults`. */
export class RecordReader {
  readonly faults: ReadFault[] = [];

  constructor(private readonly rowStore: RowStore) {}

  async readRows<Data>(
    keys: string[],
    schema: z.ZodType<Data>,
  ): Promise<{ key: string; data: Data }[]> {
    const rows = await this.rowStore.read(keys);
    return [...rows].flatMap(([key, row]) => {
      if ('fault' in row) {
        this.faults.push({ key, kind: row.fault });
        return [];
      }
      return this.validateRecords(key, [row.data], schema).map(data => ({ key, data }));
    });
  }

  validateRecords<Data>(key: string, records: unknown[], schema: z.ZodType<Data>): Data[] {
    const validRecords = records
      .map(record => schema.safeParse(record).data)
      .filter(data => data !== undefined);
    if (validRecords.length < records.length) {
      this.faults.push({ key, kind: 'invalid' });
    }
    return validRecords;
  }
}
