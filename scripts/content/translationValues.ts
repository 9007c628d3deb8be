const FORMULA_PATTERN = /(?<!\\)\$+(?:\\[^]|[^\\$])+\$+/g;

/** Formulas without their words, spacing and separators, which a translation may change. */
function extractFormulas(text: string): string[] {
  return (text.match(FORMULA_PATTERN) ?? []).map(formula =>
    formula
      .replace(/\\(?:text[a-z]*|mathrm|operatorname)\{((?:[^{}]|\{[^{}]*\})*)\}/g, (_, words: string) =>
        words.replace(/\D/g, ''),
      )
      .replace(/\\(begin|end)\{(aligned|gathered)\}|\\q?quad|\\[\\ ,;:!]|[\s{}&.,;$€]/g, ''),
  );
}

/** Numbers outside formulas and figure names, without decimal or thousands separators. */
function extractNumbers(text: string): string[] {
  const prose = text.replace(FORMULA_PATTERN, ';').replace(/\]\([^)]*\)/g, ';');
  const numbers = prose.match(/\d+(?:[.,]\d+|[ \u00A0\u202F]\d{3}(?!\d))*/g) ?? [];
  return numbers.map(number => number.replace(/\D/g, ''));
}

/** Removes the numbers that other languages spell differently: dates, ordinals and centuries. */
function removeFinnishDates(text: string): string {
  return text.replace(/\b\d{1,2}\.(\d{1,2}\.)?(?!\d{1,3}\b)|\b\d{1,2}00(?=(–\d+)?-)/g, ';');
}

/** Describes the formulas and numbers of `finnishText` that `translatedText` lacks. */
export function findValueDifferences(finnishText: string, translatedText: string): string[] {
  const formulas = new Set(extractFormulas(translatedText));
  const numbers = new Set([...extractNumbers(translatedText), ...(translatedText.match(/\d+/g) ?? [])]);
  const differences = [
    ...extractFormulas(finnishText)
      .filter(formula => !formulas.has(formula))
      .map(formula => `formula ${formula} differs from the Finnish or is missing`),
    ...extractNumbers(removeFinnishDates(finnishText))
      .filter(number => !numbers.has(number))
      .map(number => `number with digits ${number} differs from the Finnish or is missing`),
  ];
  return [...new Set(differences)];
}
