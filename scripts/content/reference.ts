import path from 'node:path';
import { z } from 'zod';
import { getPaperId } from '../../src/modules/content/sessions';
import { SESSIONS, SUBJECT_IDS, type ContentPack } from '../../src/modules/content/types';
import { withLocation } from './errors';
import { readCsvFile, readYamlFile } from './sourceFiles';

const FULL_EXAM_MINUTES = 360;

const integer = z.string().regex(/^\d+$/, 'expected a whole number').transform(Number);
const subjectId = z.enum(SUBJECT_IDS);
const nameColumns = { fi: z.string().min(1), sv: z.string().min(1), en: z.string().min(1) };
const examColumns = { subject: subjectId, year: integer, session: z.enum(SESSIONS) };

const releaseSchema = z.strictObject({ version: z.string(), publishedAt: z.iso.date() });
const subjectRow = z.object({
  id: subjectId,
  board_code: z.string().min(1),
  ...nameColumns,
  task_count: integer,
  max_points: integer,
  full_paper: z.string().regex(/^\S+:\d+( \S+:\d+)*$/, 'expected SECTION:COUNT pairs'),
});
const topicRow = z.object({ subject: subjectId, code: z.string().min(1), ...nameColumns });
const boundaryRow = z.object({
  ...examColumns,
  l: integer,
  e: integer,
  m: integer,
  c: integer,
  b: integer,
  a: integer,
  max: integer,
});
const dateRow = z.object({ ...examColumns, date: z.iso.date(), preliminary: z.stringbool() });

export interface Reference extends Omit<ContentPack, 'taskCount' | 'papers' | 'tasks'> {
  /** Paper id to the URL of the board's grading notes. */
  sourceUrls: Record<string, string>;
}

export async function readReference(contentDirectory: string): Promise<Reference> {
  function readTable<Row extends z.ZodType>(name: string, row: Row): Promise<z.output<Row>[]> {
    const filePath = path.join(contentDirectory, 'reference', name);
    return withLocation(filePath, () => readCsvFile(filePath, row));
  }
  const releasePath = path.join(contentDirectory, 'pack.yaml');
  const release = await withLocation(releasePath, () => readYamlFile(releasePath, releaseSchema));
  const subjects = await readTable('subjects.csv', subjectRow);
  const topics = await readTable('topics.csv', topicRow);
  const boundaries = await readTable('grade-boundaries.csv', boundaryRow);
  const dates = await readTable('exam-dates.csv', dateRow);
  const boardCodes = new Map(subjects.map(row => [row.id, row.board_code]));

  return {
    ...release,
    subjects: subjects.map(({ id, fi, sv, en, ...row }) => ({
      id,
      names: { fi, sv, en },
      fullExamMinutes: FULL_EXAM_MINUTES,
      fullExamTaskCount: row.task_count,
      fullExamMaxPoints: row.max_points,
      fullPaper: row.full_paper.split(' ').map(pair => {
        const [section = '', taskCount] = pair.split(':');
        return { section, taskCount: Number(taskCount) };
      }),
    })),
    topics: topics.map(({ subject, code, ...names }) => ({ id: code, subjectId: subject, names })),
    gradeBoundaries: boundaries.map(({ subject, year, session, max, l, e, m, c, b, a }) => ({
      subjectId: subject,
      year,
      session,
      minPoints: { L: l, E: e, M: m, C: c, B: b, A: a, I: 0 },
      maxPoints: max,
    })),
    examDates: dates.map(({ subject, preliminary, ...row }) => ({
      ...row,
      subjectId: subject,
      isPreliminary: preliminary,
    })),
    sourceUrls: Object.fromEntries(
      dates.map(row => [
        getPaperId({ ...row, subjectId: row.subject }),
        `https://tiedostot.ylioppilastutkinto.fi/kokeet/${row.date}_${boardCodes.get(row.subject)}_fi/grading-instructions.html`,
      ]),
    ),
  };
}
