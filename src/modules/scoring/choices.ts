import type { ChoicePart } from '../content/types';
import { sumBy } from '../math';

export function allowsMultipleChoices(part: ChoicePart): boolean {
  return part.correctChoiceIds.length > 1;
}

/** Selecting a selected choice clears it. */
export function toggleChoice(part: ChoicePart, selectedIds: string[], choiceId: string): string[] {
  if (selectedIds.includes(choiceId)) {
    return selectedIds.filter(id => id !== choiceId);
  }
  return allowsMultipleChoices(part) ? [...selectedIds, choiceId] : [choiceId];
}

/** Negative if the selection is wrong and the paper deducts for that. */
export function scoreChoicePart(part: ChoicePart, selectedIds: string[]): number {
  const { correctChoiceIds, partialPoints } = part;
  if (
    selectedIds.length === correctChoiceIds.length &&
    correctChoiceIds.every(id => selectedIds.includes(id))
  ) {
    return part.points;
  }
  if (selectedIds.every(id => id in partialPoints)) {
    return Math.min(
      part.points,
      sumBy(selectedIds, id => partialPoints[id] ?? 0),
    );
  }
  return part.wrongPoints;
}

export function getChoiceVerdict(
  part: ChoicePart,
  choiceId: string,
): 'correct' | 'partial' | 'wrong' {
  if (part.correctChoiceIds.includes(choiceId) || part.partialPoints[choiceId] === part.points) {
    return 'correct';
  }
  return choiceId in part.partialPoints ? 'partial' : 'wrong';
}
