import type { Criterion, OpenPart, Part, RubricRow } from '../content/types';
import type { Mark } from '../records/schemas';
import { sumBy } from '../math';

/** A typed part has one mark, at `rowIndex` 0. */
export function getMarkKey(part: Part, rowIndex = 0): string {
  return `${part.id}/${rowIndex}`;
}

/** Each row of the part's rubric, followed by its items or levels. */
export function listCriteria(part: OpenPart): Criterion[] {
  return part.pointsSplit.flatMap(row => [row, ...(row.items ?? row.levels ?? [])]);
}

/** Ticks or clears one of a row's `items`, or picks or clears one of its `levels`. */
export function toggleRowEntry(row: RubricRow, mark: Mark | undefined, entryIndex: number): Mark {
  const previous = mark?.selectedIndexes ?? [];
  const others = row.items ? previous.filter(index => index !== entryIndex) : [];
  const selectedIndexes = previous.includes(entryIndex) ? others : [...others, entryIndex];
  const entries = row.items ?? row.levels ?? [];
  const points = sumBy(selectedIndexes, index => entries[index]?.points ?? 0);
  return { points: Math.min(row.points, points), selectedIndexes };
}

export interface PointsRange {
  min: number;
  max: number;
  step: number;
}

/** Parses a typed self-score. Returns undefined unless it is a step within `range`. */
export function parsePoints(text: string, { min, max, step }: PointsRange): number | undefined {
  const match = /^\s*(\d+(?:[.,]\d*)?)\s*$/.exec(text);
  const points = Number(match?.[1]?.replace(',', '.'));
  return points >= min && points <= max && points % step === 0 ? points : undefined;
}
