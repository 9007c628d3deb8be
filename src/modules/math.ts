export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Rounds down, so that 100 % means all. Returns 0 if `total` is 0. */
export function getPercentage(value: number, total: number): number {
  return total === 0 ? 0 : Math.floor((value * 100) / total);
}
