import type { ContentPack, Language } from '../../src/modules/content/types';
import type { ContentSource } from '../../src/services/ContentSource';

// On a phone the pack is part of the app. Here it is downloaded into blobs, which stay outside
// the JavaScript heap as the bundle does.
const downloads = new Map<string, Blob>();

async function downloadFile(filePath: string): Promise<Blob> {
  const blob = downloads.get(filePath) ?? (await (await fetch(filePath)).blob());
  downloads.set(filePath, blob);
  return blob;
}

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await (await downloadFile(filePath)).text()) as Value;
}

function getPaperPath(paperId: string, language: Language): string {
  return `/papers/${paperId}.${language}.json`;
}

const GLYPHS_PATH = '/glyphs.json';

export async function loadServedContent(isSmall: boolean): Promise<ContentSource> {
  return {
    pack: await readJson<ContentPack>(isSmall ? '/small-pack.json' : '/pack.json'),
    loadPaper: (paperId, language) => readJson(getPaperPath(paperId, language)),
    loadGlyphs: () => readJson(GLYPHS_PATH),
  };
}

/** Downloads one language without parsing it, so that an open page keeps working offline. */
export async function downloadLanguage(pack: ContentPack, language: Language): Promise<void> {
  const filePaths = [GLYPHS_PATH, ...pack.papers.map(paper => getPaperPath(paper.id, language))];
  await Promise.allSettled(filePaths.map(downloadFile));
}
