import { encodeTask } from '../../src/modules/content/taskCodec';
import {
  LANGUAGES,
  type GlyphTable,
  type Language,
  type PaperFile,
  type Task,
  type TaskSummary,
} from '../../src/modules/content/types';
import { compileTask } from './compileTask';
import { mapCollectingErrors } from './errors';
import { listTaskNumbers, type PaperSource } from './paperSources';

export interface CompiledPaper {
  summaries: TaskSummary[];
  files: Record<Language, PaperFile>;
  glyphs: GlyphTable;
  warnings: string[];
}

function summarizeTask(versions: Record<Language, Task>): TaskSummary {
  const { id, subjectId, year, session, number, section, topicIds, maxPoints } = versions.fi;
  const titles: TaskSummary['titles'] = { fi: versions.fi.title.text };
  for (const language of LANGUAGES.filter(code => !versions[code].title.isFallback)) {
    titles[language] = versions[language].title.text;
  }
  return { id, subjectId, year, session, number, section, topicIds, maxPoints, titles };
}

export async function compilePaper(source: PaperSource): Promise<CompiledPaper> {
  const paper: CompiledPaper = {
    summaries: [],
    files: { fi: {}, sv: {}, en: {} },
    glyphs: {},
    warnings: [],
  };
  await mapCollectingErrors(listTaskNumbers(source.directory), async number => {
    const versions = await compileTask(source, number, paper);
    paper.summaries.push(summarizeTask(versions));
    for (const language of LANGUAGES) {
      paper.files[language][versions.fi.id] = encodeTask(versions[language]);
    }
  });
  return { ...paper, warnings: [...new Set(paper.warnings)] };
}
