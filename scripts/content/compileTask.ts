import { existsSync } from 'node:fs';
import path from 'node:path';
import type { GlyphTable, Language, Task } from '../../src/modules/content/types';
import { compilePart } from './compilePart';
import { mapCollectingErrors, throwIfAny, withLocation } from './errors';
import type { PaperSource } from './paperSources';
import { readYamlFile } from './sourceFiles';
import { findTaskFaults } from './taskRules';
import {
  taskSchema,
  translationSchema,
  type TaskSource,
  type TranslationSource,
} from './taskSchema';
import { TextCompiler } from './TextCompiler';
import { findStructureFaults, flattenTexts } from './translation';

async function buildTask(
  { paper }: PaperSource,
  number: string,
  source: TaskSource,
  texts: TextCompiler,
): Promise<Task> {
  const parts = await mapCollectingErrors(source.parts, (part, index) =>
    compilePart(part, `parts.${index}`, number, texts),
  );
  return {
    id: `${paper.id}-${number}`,
    subjectId: paper.subjectId,
    year: paper.year,
    session: paper.session,
    number,
    section: source.section,
    topicIds: source.topics,
    maxPoints: source.points,
    type: parts.every(part => part.kind === 'choice') ? 'choice' : 'open',
    title: texts.compileText('title', source.title),
    prompt: await texts.compileMarkdown('prompt', source.prompt),
    substitutionNote: source.substitutionNote
      ? texts.compileText('substitutionNote', source.substitutionNote)
      : undefined,
    material: await texts.compileOptional('material', source.material),
    parts,
    chooseCount: source.choose,
    explanation: await texts.compileMarkdown('explanation', source.explanation),
    goodAnswerFeatures: await texts.compileMarkdown(
      'goodAnswerFeatures',
      source.goodAnswerFeatures,
    ),
    typicalTrap: await texts.compileMarkdown('typicalTrap', source.typicalTrap),
    needsComputer: source.needsComputer,
    ownSplit: source.ownSplit,
    secondHand: source.secondHand,
    sourceCredit: paper.sourceUrl,
    assets: texts.assets,
    formulas: texts.formulas,
  };
}

/** A translation replaces a part's accepted answers as a whole: their number varies by language. */
function applyAcceptedAnswers(source: TaskSource, translation: TranslationSource): TaskSource {
  const parts = source.parts.map((part, index) => ({
    ...part,
    accept: translation.parts?.[index]?.accept ?? part.accept,
  }));
  return { ...source, parts };
}

/** Compiles a task in every language, appending to `output.glyphs` and `output.warnings`. */
export async function compileTask(
  paperSource: PaperSource,
  number: string,
  output: { glyphs: GlyphTable; warnings: string[] },
): Promise<Record<Language, Task>> {
  const finnishPath = path.join(paperSource.directory, `${number}.yaml`);
  const source = await withLocation(finnishPath, () => {
    const task = readYamlFile(finnishPath, taskSchema);
    throwIfAny([...findTaskFaults(task, paperSource.rules)]);
    return task;
  });

  function compileLanguage(language: Language): Promise<Task> {
    const translationPath = path.join(paperSource.directory, `${number}.${language}.yaml`);
    const isTranslated = existsSync(translationPath);
    const filePath = isTranslated ? translationPath : finnishPath;
    return withLocation(filePath, async () => {
      const translation = isTranslated ? readYamlFile(filePath, translationSchema) : {};
      throwIfAny([...findStructureFaults(source, translation)]);
      const texts = new TextCompiler({
        subjectId: paperSource.paper.subjectId,
        paperDirectory: paperSource.directory,
        language,
        translations: flattenTexts(translation),
        glyphs: output.glyphs,
      });
      const task = await buildTask(
        paperSource,
        number,
        applyAcceptedAnswers(source, translation),
        texts,
      );
      output.warnings.push(...texts.warnings.map(warning => `${filePath}: ${warning}`));
      return task;
    });
  }

  return {
    fi: await compileLanguage('fi'),
    sv: await compileLanguage('sv'),
    en: await compileLanguage('en'),
  };
}
