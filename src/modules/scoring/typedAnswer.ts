import type { TypedPart } from '../content/types';

/** Removes the differences that keyboards, autocorrection and pasting introduce. */
export function normalizeTypedAnswer(text: string, matchCase: boolean): string {
  const normalized = text
    .normalize('NFC')
    .replace(/[\u00AD\u200B\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[‘’ʼ´`]/g, "'")
    .replace(/[−‐‑–—]/g, '-')
    .replace(/^- (?=\d)/, '-')
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/(\d) (?=\d{3}(?!\d))/g, '$1');
  return matchCase ? normalized : normalized.toLowerCase();
}

export function scoreTypedAnswer(part: TypedPart, text: string): number {
  const answer = normalizeTypedAnswer(text, part.matchCase);
  const match = part.acceptedAnswers.find(
    accepted => normalizeTypedAnswer(accepted.text, part.matchCase) === answer,
  );
  return match?.points ?? 0;
}
