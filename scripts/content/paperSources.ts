import { readdirSync } from 'node:fs';
import path from 'node:path';
import { compareSessions, getPaperId } from '../../src/modules/content/sessions';
import type { Paper } from '../../src/modules/content/types';
import { ContentError, throwIfAny } from './errors';
import type { Reference } from './reference';
import type { SubjectRules } from './taskRules';

export interface PaperSource {
  paper: Paper;
  directory: string;
  rules: SubjectRules;
}

function listDirectories(parent: string): string[] {
  return readdirSync(parent, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => path.join(parent, entry.name));
}

function describePaper(directory: string, reference: Reference): PaperSource {
  const id = directory.split(path.sep).slice(-2).join('-');
  const exam = reference.examDates.find(date => getPaperId(date) === id);
  const subject = reference.subjects.find(candidate => candidate.id === exam?.subjectId);
  const sourceUrl = reference.sourceUrls[id];
  if (!exam || !subject || !sourceUrl) {
    throw new ContentError(
      `${directory}: expected SUBJECT/YEAR-SESSION of a row in exam-dates.csv`,
    );
  }
  return {
    paper: { id, subjectId: subject.id, year: exam.year, session: exam.session, sourceUrl },
    directory,
    rules: {
      topicIds: reference.topics
        .filter(topic => topic.subjectId === subject.id)
        .map(topic => topic.id),
      sections: subject.fullPaper.map(({ section }) => section),
    },
  };
}

/** Returns the papers under `tasks/`, newest first. */
export function listPaperSources(contentDirectory: string, reference: Reference): PaperSource[] {
  return listDirectories(path.join(contentDirectory, 'tasks'))
    .flatMap(listDirectories)
    .map(directory => describePaper(directory, reference))
    .sort((first, second) => compareSessions(second.paper, first.paper));
}

/** Returns a paper's task numbers in order. A misnamed task file is a fault, never skipped. */
export function listTaskNumbers(directory: string): string[] {
  const fileNames = readdirSync(directory).filter(name => /^[^.].*\.ya?ml$/i.test(name));
  const numbers = fileNames.flatMap(name => /^([1-9]\d*)\.yaml$/.exec(name)?.[1] ?? []);
  throwIfAny(
    fileNames
      .filter(name => !numbers.includes(name.replace(/(\.sv|\.en)?\.yaml$/, '')))
      .map(
        name => `${path.join(directory, name)}: expected NUMBER.yaml or its .sv.yaml or .en.yaml`,
      ),
  );
  return numbers.sort((first, second) => Number(first) - Number(second));
}
