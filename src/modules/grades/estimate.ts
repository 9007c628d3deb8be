import { GRADES, type BoundaryTable, type Grade } from '../content/types';

export interface GradedScore {
  totalPoints: number;
  maxPoints: number;
  boundaries: BoundaryTable;
}

/** The highest grade with minPoints ÷ boundary maximum ≤ total ÷ maximum, without dividing. */
export function estimateGrade({ totalPoints, maxPoints, boundaries }: GradedScore): Grade {
  const reachedGrades = GRADES.filter(
    grade => boundaries.minPoints[grade] * maxPoints <= totalPoints * boundaries.maxPoints,
  );
  return reachedGrades.at(-1) ?? 'I';
}

function getGradeAbove(grade: Grade): Grade | undefined {
  return GRADES[GRADES.indexOf(grade) + 1];
}

/** The next grade and the fewest whole points that would reach it. Undefined at the top. */
export function getNextGrade(
  score: GradedScore,
): { grade: Grade; missingPoints: number } | undefined {
  const grade = getGradeAbove(estimateGrade(score));
  if (!grade) {
    return undefined;
  }
  const { totalPoints, maxPoints, boundaries } = score;
  const shortfall = boundaries.minPoints[grade] * maxPoints - totalPoints * boundaries.maxPoints;
  return { grade, missingPoints: Math.ceil(shortfall / boundaries.maxPoints) };
}

/** The number of the exam's points that fall within `grade`. */
export function getGradeSpan({ minPoints, maxPoints }: BoundaryTable, grade: Grade): number {
  const gradeAbove = getGradeAbove(grade);
  return (gradeAbove ? minPoints[gradeAbove] : maxPoints) - minPoints[grade];
}

/** The grade's index in `GRADES` plus the fraction of its span that the score covers. */
export function getGradePosition(score: GradedScore): number {
  const { totalPoints, maxPoints, boundaries } = score;
  const grade = estimateGrade(score);
  const examPoints = (totalPoints * boundaries.maxPoints) / maxPoints;
  const fraction = (examPoints - boundaries.minPoints[grade]) / getGradeSpan(boundaries, grade);
  return GRADES.indexOf(grade) + fraction;
}
