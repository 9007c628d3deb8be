import path from 'node:path';
import { LANGUAGES } from '../../src/modules/content/types';
import { ContentError, mapCollectingErrors } from './errors';
import { compileWithCache } from './paperCache';
import { listPaperSources } from './paperSources';
import { readReference } from './reference';
import { writePack } from './writePack';

interface BuildOptions {
  contentDirectory: string;
  outputDirectory: string;
  /** If set, compiles only the papers whose id starts with it and writes no pack. */
  checkPrefix?: string;
}

export async function buildPack(options: BuildOptions): Promise<void> {
  const { contentDirectory, outputDirectory, checkPrefix } = options;
  const reference = await readReference(contentDirectory);
  const sources = listPaperSources(contentDirectory, reference).filter(({ paper }) =>
    paper.id.startsWith(checkPrefix ?? ''),
  );
  if (sources.length === 0) {
    throw new ContentError(`no paper id starts with "${checkPrefix ?? ''}"`);
  }

  const compiled = await mapCollectingErrors(sources, async (source, index) => {
    const result = await compileWithCache(source, path.join(outputDirectory, 'cache'), async () => {
      console.log(`[${index + 1}/${sources.length}] Compiling ${source.paper.id}`);
      // Imported on demand: loading MathJax takes longer than a fully cached build.
      const { compilePaper } = await import('./compilePaper');
      return compilePaper(source);
    });
    result.warnings.forEach(warning => console.warn(`warning: ${warning}`));
    return { ...result, paper: source.paper };
  });
  const papers = compiled.filter(({ summaries }) => summaries.length > 0);
  const tasks = papers.flatMap(({ summaries }) => summaries);

  if (checkPrefix === undefined) {
    const { sourceUrls: _sourceUrls, ...packReference } = reference;
    writePack(
      path.join(outputDirectory, 'pack'),
      {
        ...packReference,
        taskCount: tasks.length,
        papers: papers.map(({ paper }) => paper),
        tasks,
      },
      Object.fromEntries(
        papers.flatMap(({ paper, files }) =>
          LANGUAGES.map(language => [`${paper.id}.${language}`, files[language]]),
        ),
      ),
      Object.assign({}, ...papers.map(({ glyphs }) => glyphs)),
    );
  }
  console.log(`Content ${reference.version}: ${tasks.length} tasks in ${papers.length} papers`);
}
