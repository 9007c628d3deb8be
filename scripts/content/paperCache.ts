import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { CompiledPaper } from './compilePaper';
import type { PaperSource } from './paperSources';
import { writeIfChanged } from './writePack';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const COMPILER_DIRECTORIES = ['scripts/content', 'src/modules/content'];

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && !entry.name.includes('.test.'))
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
}

function hashFiles(filePaths: string[], seed: string): string {
  const hash = createHash('sha256').update(seed);
  for (const filePath of filePaths) {
    hash.update(path.basename(filePath)).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

const compilerHash = hashFiles(
  [
    path.join(PROJECT_ROOT, 'package-lock.json'),
    ...COMPILER_DIRECTORIES.flatMap(directory => listFiles(path.join(PROJECT_ROOT, directory))),
  ],
  '',
);

/** Calls `compile` only if the paper's files, its reference data or the compiler changed. */
export async function compileWithCache(
  source: PaperSource,
  cacheDirectory: string,
  compile: () => Promise<CompiledPaper>,
): Promise<CompiledPaper> {
  const seed = JSON.stringify([compilerHash, source.paper, source.rules]);
  const hash = hashFiles(listFiles(source.directory), seed);
  const cachePath = path.join(cacheDirectory, `${source.paper.id}.json`);
  if (existsSync(cachePath)) {
    const cached = JSON.parse(readFileSync(cachePath, 'utf8')) as {
      hash: string;
      paper: CompiledPaper;
    };
    if (cached.hash === hash) {
      return cached.paper;
    }
  }
  const paper = await compile();
  writeIfChanged(cachePath, JSON.stringify({ hash, paper }));
  return paper;
}
