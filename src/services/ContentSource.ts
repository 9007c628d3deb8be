import type { ContentPack, GlyphTable, Language, PaperFile } from '../modules/content/types';

export interface ContentSource {
  pack: ContentPack;
  loadPaper(paperId: string, language: Language): Promise<PaperFile>;
  loadGlyphs(): Promise<GlyphTable>;
}
