import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { readCsvFile } from './sourceFiles';

const directory = mkdtempSync(path.join(tmpdir(), 'valkolakki-'));
afterAll(() => rmSync(directory, { recursive: true }));

function readCsvText(text) {
  const filePath = path.join(directory, 'table.csv');
  writeFileSync(filePath, text);
  return readCsvFile(filePath, z.object({ subject: z.string(), date: z.iso.date() }));
}

test.each([
  ['commas', 'subject,date\nphysics,2027-03-30\n'],
  [
    'semicolons, as a Finnish spreadsheet saves it',
    '\uFEFFSubject;Date;\r\nphysics;2027-03-30;\r\n;;\r\n',
  ],
])('reads a table with %s', async (_, text) => {
  expect(await readCsvText(text)).toEqual([{ subject: 'physics', date: '2027-03-30' }]);
});

test('names the line and column of a bad value', async () => {
  await expect(readCsvText('subject,date\n\nphysics,30.3.2027\n')).rejects.toThrow(
    'line 3: date: ',
  );
});
