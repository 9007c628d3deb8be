import type { Language, SubjectId } from '../../src/modules/content/types';
import type { PartSource, TaskSource, TranslatedPartSource, TranslationSource } from './taskSchema';

/** The fields that may hold the text that an exam tests. It stays in its language, untagged. */
const EXAM_TEXT_FIELDS: Partial<Record<SubjectId, RegExp>> = {
  english: /^(title|material|parts\.\d+\.(intro|text|options\..+))$/,
  literacy: /^(material|parts\.\d+\.intro)$/,
};

/** Returns every string in `node` by its dotted path, such as `parts.0.options.a`. */
export function flattenTexts(node: unknown, field = ''): Record<string, string> {
  if (typeof node === 'string') {
    return { [field]: node };
  }
  const entries = typeof node === 'object' && node !== null ? Object.entries(node) : [];
  return Object.assign(
    {},
    ...entries.map(([key, child]) => flattenTexts(child, field ? `${field}.${key}` : key)),
  );
}

/** False for exam texts, and for numbers and formulas that read the same in `language`. */
export function needsTranslation(
  subjectId: SubjectId,
  field: string,
  finnishText: string,
  language: Language,
): boolean {
  if (language === 'fi' || EXAM_TEXT_FIELDS[subjectId]?.test(field)) {
    return false;
  }
  const prose = finnishText.replace(/\$+[^$]+\$+/g, formula =>
    (formula.match(/(?<=\\text\{[^}]*)\p{Ll}{3,}|(?<=\\text\{\s*)ja\b/gu) ?? []).join(' '),
  );
  const hasDecimalComma = /\d(,|\{,\})\d/.test(finnishText);
  return /\p{L}\p{Ll}/u.test(prose) || (language === 'en' && hasDecimalComma);
}

function describeStructure(part: PartSource | TranslatedPartSource): Record<string, unknown> {
  return {
    number: part.number,
    options: part.options && Object.keys(part.options).sort(),
    accept: part.accept && { maxPoints: Math.max(...Object.values(part.accept)) },
    criteria: part.criteria?.map(row => ({ items: row.items?.length, levels: row.levels?.length })),
  };
}

/** Yields a fault for each part, option set or rubric that differs from the Finnish one. */
export function* findStructureFaults(
  task: TaskSource,
  { parts }: TranslationSource,
): Generator<string> {
  if (parts && parts.length !== task.parts.length) {
    yield `parts: expected ${task.parts.length} parts as in Finnish, received ${parts.length}`;
    return;
  }
  for (const [index, finnishPart] of task.parts.entries()) {
    const expected = describeStructure(finnishPart);
    for (const [field, value] of Object.entries(describeStructure(parts?.[index] ?? {}))) {
      const [actualJson, expectedJson] = [JSON.stringify(value), JSON.stringify(expected[field])];
      if (value !== undefined && actualJson !== expectedJson) {
        yield `parts.${index}.${field}: expected ${expectedJson} as in Finnish, received ${actualJson}`;
      }
    }
  }
}
