import type { Criterion, Part, RubricRow } from '../../src/modules/content/types';
import { mapCollectingErrors } from './errors';
import type { CriterionSource, PartSource, RowSource } from './taskSchema';
import type { TextCompiler } from './TextCompiler';

async function compileCriterion(
  { points, text }: CriterionSource,
  field: string,
  texts: TextCompiler,
): Promise<Criterion> {
  return { points, criterion: await texts.compileMarkdown(`${field}.text`, text) };
}

async function compileRow(
  source: RowSource,
  field: string,
  texts: TextCompiler,
): Promise<RubricRow> {
  const row: RubricRow = await compileCriterion(source, field, texts);
  for (const listName of ['items', 'levels'] as const) {
    const list = source[listName];
    if (list) {
      row[listName] = await mapCollectingErrors(list, (entry, index) =>
        compileCriterion(entry, `${field}.${listName}.${index}`, texts),
      );
    }
  }
  return row;
}

/** Compiles a part that has passed `findTaskFaults`. */
export async function compilePart(
  source: PartSource,
  field: string,
  taskNumber: string,
  texts: TextCompiler,
): Promise<Part> {
  const base = {
    id: source.number ?? taskNumber,
    number: source.number,
    points: source.points,
    intro: await texts.compileOptional(`${field}.intro`, source.intro),
    text: await texts.compileOptional(`${field}.text`, source.text),
  };
  if (source.options) {
    return {
      ...base,
      kind: 'choice',
      choices: await mapCollectingErrors(Object.entries(source.options), async ([id, text]) => ({
        id,
        text: await texts.compileMarkdown(`${field}.options.${id}`, text),
      })),
      correctChoiceIds: source.correct ?? [],
      partialPoints: source.partial ?? {},
      wrongPoints: source.wrong ?? 0,
      why: await texts.compileMarkdown(`${field}.why`, source.why ?? ''),
    };
  }
  if (source.accept) {
    return {
      ...base,
      kind: 'typed',
      acceptedAnswers: Object.entries(source.accept).map(([text, points]) => ({ text, points })),
      matchCase: source.matchCase ?? false,
      why: await texts.compileOptional(`${field}.why`, source.why),
    };
  }
  return {
    ...base,
    kind: 'open',
    maxCharacters: source.maxCharacters,
    pointsSplit: await mapCollectingErrors(source.criteria ?? [], (row, index) =>
      compileRow(row, `${field}.criteria.${index}`, texts),
    ),
  };
}
