import type { Subject, TaskSummary } from '../content/types';
import { sumBy } from '../math';

/** A task may be worth this much more than the real exam's pace allows. */
const PACE_TOLERANCE = 1.25;

export interface DrawGroup {
  pool: TaskSummary[];
  count: number;
}

export interface SimulationPlan {
  groups: DrawGroup[];
  taskCount: number;
  /** Set if even the smallest tasks break the pace: the minutes that they take in the exam. */
  realMinutes?: number;
}

export function getTaskCount(subject: Subject, minutes: number): number {
  return Math.max(1, Math.round((subject.fullExamTaskCount * minutes) / subject.fullExamMinutes));
}

function createGroup(pool: TaskSummary[], count: number): DrawGroup {
  return { pool, count: Math.min(count, pool.length) };
}

/** Decides how many tasks a run has and which of the subject's `tasks` may be drawn. */
export function planSimulation(
  subject: Subject,
  tasks: TaskSummary[],
  minutes: number,
): SimulationPlan {
  if (minutes === subject.fullExamMinutes) {
    const groups = subject.fullPaper.map(({ section, taskCount }) =>
      createGroup(
        tasks.filter(task => task.section === section),
        taskCount,
      ),
    );
    return { groups, taskCount: sumBy(groups, group => group.count) };
  }
  const count = getTaskCount(subject, minutes);
  const pointsLimit =
    (PACE_TOLERANCE * subject.fullExamMaxPoints * minutes) / (subject.fullExamMinutes * count);
  const smallestPoints = Math.min(...tasks.map(task => task.maxPoints));
  const group = createGroup(
    tasks.filter(task => task.maxPoints <= Math.max(pointsLimit, smallestPoints)),
    count,
  );
  const breaksPace = group.count > 0 && smallestPoints > pointsLimit;
  const minutesPerPoint = subject.fullExamMinutes / subject.fullExamMaxPoints;
  return {
    groups: [group],
    taskCount: group.count,
    realMinutes: breaksPace
      ? Math.round(group.count * smallestPoints * minutesPerPoint)
      : undefined,
  };
}
