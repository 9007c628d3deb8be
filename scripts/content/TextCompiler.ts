import path from 'node:path';
import type {
  GlyphTable,
  Language,
  LocalizedMarkdown,
  LocalizedText,
  SubjectId,
  Task,
} from '../../src/modules/content/types';
import { withLocation } from './errors';
import { readFigure } from './figure/readFigure';
import { renderFormula } from './formula/renderFormula';
import { analyzeMarkdown } from './markdown';
import { needsTranslation } from './translation';
import { findValueDifferences } from './translationValues';

/** A wider formula, in 1/1000 em, scrolls sideways on most phones. */
const MAX_FORMULA_WIDTH = 21000;

interface TextCompilerOptions {
  subjectId: SubjectId;
  paperDirectory: string;
  language: Language;
  /** Translated texts by field path. Empty for Finnish. */
  translations: Record<string, string>;
  glyphs: GlyphTable;
}

/** Compiles the texts of one task in one language, and collects their formulas and figures. */
export class TextCompiler {
  readonly formulas: Task['formulas'] = {};
  readonly assets: Task['assets'] = {};
  readonly warnings: string[] = [];

  constructor(private readonly options: TextCompilerOptions) {}

  compileText(field: string, finnishText: string): LocalizedText {
    const { subjectId, language, translations } = this.options;
    const translatedText = translations[field];
    if (translatedText !== undefined) {
      const differences = findValueDifferences(finnishText, translatedText);
      this.warnings.push(...differences.map(difference => `${field}: ${difference}`));
      return { text: translatedText, isFallback: false };
    }
    const isFallback = needsTranslation(subjectId, field, finnishText, language);
    if (isFallback && Object.keys(translations).length > 0) {
      this.warnings.push(`${field}: not translated`);
    }
    return { text: finnishText, isFallback };
  }

  compileMarkdown(field: string, finnishText: string): Promise<LocalizedMarkdown> {
    const { paperDirectory, language, glyphs } = this.options;
    const { text, isFallback } = this.compileText(field, finnishText);
    return withLocation(field, async () => {
      const { blocks, formulaSources, figureNames } = analyzeMarkdown(text);
      for (const source of formulaSources) {
        const formula = (this.formulas[source] ??= await withLocation(source, () =>
          renderFormula(source, language, glyphs),
        ));
        if (formula.images.some(image => image.width > MAX_FORMULA_WIDTH)) {
          this.warnings.push(`${field}: formula is wider than a phone: ${source.slice(0, 70)}`);
        }
      }
      for (const name of figureNames) {
        this.assets[name] ??= await withLocation(name, () =>
          readFigure(path.join(paperDirectory, decodeURI(name)), language),
        );
      }
      return { blocks, isFallback };
    });
  }

  async compileOptional(
    field: string,
    finnishText?: string,
  ): Promise<LocalizedMarkdown | undefined> {
    return finnishText === undefined ? undefined : this.compileMarkdown(field, finnishText);
  }
}
