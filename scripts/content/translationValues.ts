const FORMULA_PATTERN = /(?<!\\)\$+(?:\\[^]|[^\\$])+\$+/g;
const WORDS_IN_FORMULA_PATTERN = /\\(?:text[a-z]*|mathrm|operatorname)\{((?:[^{}]|\{[^{}]*\})*)\}/g;
const FORMULA_LAYOUT_PATTERN =
  /\\(begin|end)\{(aligned|gathered)\}|\\q?quad|\\[\\ ,;:!]|[\s{}&,;$€]|\.(?!\d)/g;
const NUMBER_PATTERN = /\d+(?:[.,]\d+|[ \u00A0\u202F]\d{3}(?!\d))*/g;
/** Dates, ordinals and centuries ("6.12.1917", "3. luokka", "1800-luku"), which are reworded. */
const FINNISH_DATE_PATTERN =
  /(?<![\d.,])\d{1,2}\.(\d{1,2}\.|(?!\d))|(?<!\d\s)\b\d{1,2}00(?=(–\d+)?[-‑])/g;

/** Formulas without the words, layout and punctuation that a translation may change. */
function extractFormulas(text: string): string[] {
  return (text.match(FORMULA_PATTERN) ?? []).map(formula =>
    formula
      .replaceAll('{,}', '.')
      .replace(WORDS_IN_FORMULA_PATTERN, (_, words: string) => words.replace(/\D/g, ''))
      .replace(FORMULA_LAYOUT_PATTERN, ''),
  );
}

/** Numbers outside formulas and figure names, with a decimal point and no thousands spaces. */
function extractNumbers(text: string): string[] {
  const prose = text.replace(FORMULA_PATTERN, ';').replace(/\]\([^)]*\)/g, ';');
  return (prose.match(NUMBER_PATTERN) ?? []).map(number =>
    number.replace(/\s/g, '').replaceAll(',', '.'),
  );
}

function removeDates(text: string): string {
  return text.replace(FINNISH_DATE_PATTERN, ';');
}

/** Describes the formulas and numbers of `finnishText` that `translatedText` lacks. */
export function findValueDifferences(finnishText: string, translatedText: string): string[] {
  const formulas = new Set(extractFormulas(translatedText));
  const numbers = new Set([
    ...extractNumbers(translatedText),
    ...extractNumbers(removeDates(translatedText)),
  ]);
  const missingValues = [
    ...extractFormulas(finnishText)
      .filter(formula => !formulas.has(formula))
      .map(formula => `formula ${formula}`),
    ...extractNumbers(removeDates(finnishText))
      .filter(number => !numbers.has(number))
      .map(number => `number ${number}`),
  ];
  return [...new Set(missingValues)].map(value => `${value} of the Finnish is changed or missing`);
}
