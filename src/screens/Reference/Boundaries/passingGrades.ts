import type { Grade } from '../../../modules/content/types';
import type { Tone } from '../../../theme/colors';

/** Highest first, with the colour of each grade's line and column. */
export const PASSING_GRADES: { grade: Grade; tone: Tone }[] = [
  { grade: 'L', tone: 'green' },
  { grade: 'E', tone: 'blue' },
  { grade: 'M', tone: 'violet' },
  { grade: 'C', tone: 'pink' },
  { grade: 'B', tone: 'orange' },
  { grade: 'A', tone: 'neutral' },
];
