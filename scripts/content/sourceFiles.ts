import { readFileSync } from 'node:fs';
import { parse as parseCsv, type Info } from 'csv-parse/sync';
import { isScalar, LineCounter, parseDocument, visit } from 'yaml';
import type { z } from 'zod';
import {
  ContentError,
  getErrorMessage,
  mapCollectingErrors,
  parseWithSchema,
  throwIfAny,
  withLocation,
} from './errors';

/** Returns UTF-8 text without a byte order mark, in NFC, with LF line ends. */
export function readTextFile(filePath: string): string {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
    return text.normalize('NFC').replace(/\r\n?/g, '\n');
  } catch (error) {
    throw new ContentError(getErrorMessage(error));
  }
}

export function readYamlFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): z.output<Schema> {
  const lineCounter = new LineCounter();
  const document = parseDocument(readTextFile(filePath), { lineCounter, prettyErrors: false });
  const getLine = (offset: number): string => `line ${lineCounter.linePos(offset).line}`;
  const faults = document.errors.map(error => `${getLine(error.pos[0])}: ${error.message}`);
  // The schema cannot see these: a key such as 2.10 has become the string "2.1" by then.
  visit(document, {
    Pair(_, { key }) {
      if (isScalar(key) && typeof key.value !== 'string') {
        faults.push(`${getLine(key.range?.[0] ?? 0)}: key ${key.source} is not a string; quote it`);
      }
    },
  });
  throwIfAny(faults);
  let value: unknown;
  try {
    value = document.toJS();
  } catch (error) {
    throw new ContentError(getErrorMessage(error));
  }
  return parseWithSchema(schema, value);
}

function parseCsvRows(text: string): { record: unknown; info: Info }[] {
  try {
    return parseCsv(text, {
      columns: (names: string[]) => names.map(name => name.toLowerCase()),
      // A Finnish spreadsheet saves with semicolons.
      delimiter: [',', ';', '\t'],
      info: true,
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    });
  } catch (error) {
    throw new ContentError(getErrorMessage(error));
  }
}

/** `rowSchema` names the columns in lower case. */
export function readCsvFile<Schema extends z.ZodType>(
  filePath: string,
  rowSchema: Schema,
): Promise<z.output<Schema>[]> {
  const rows = parseCsvRows(readTextFile(filePath));
  if (rows.length === 0) {
    throw new ContentError('the table has no rows');
  }
  return mapCollectingErrors(rows, ({ record, info }) =>
    withLocation(`line ${info.lines}`, () => parseWithSchema(rowSchema, record)),
  );
}
