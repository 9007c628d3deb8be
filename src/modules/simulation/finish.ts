import type { BoundaryTable, TaskSummary } from '../content/types';
import { estimateGrade } from '../grades/estimate';
import type { Attempt, FinishedSimulation, LatestAttempts, Run } from '../records/schemas';
import { isBelowHalf, scheduleCard } from '../review/scheduler';
import { sumBy } from '../math';

export interface ScoredTask {
  task: Pick<TaskSummary, 'id' | 'topicIds' | 'maxPoints'>;
  answer: Pick<Attempt, 'answerText' | 'choiceIds'>;
  points: number;
  attemptId: string;
}

export interface SimulationOutcome {
  simulation: FinishedSimulation;
  attempts: Attempt[];
}

/** Makes the result and one attempt per task. A task under 50 % lapses into review. */
export function createSimulationOutcome(
  { currentIndex: _currentIndex, ...run }: Run,
  scoredTasks: ScoredTask[],
  table: BoundaryTable,
  latestAttempts: LatestAttempts,
  now: Date,
): SimulationOutcome {
  const attempts = scoredTasks.map(({ task, answer, points, attemptId }): Attempt => {
    const score = { points, maxPoints: task.maxPoints };
    const card = latestAttempts[task.id]?.card;
    return {
      id: attemptId,
      taskId: task.id,
      ...answer,
      ...score,
      createdAt: now.toISOString(),
      simulationId: run.id,
      card: isBelowHalf(score) ? scheduleCard(card, 'hard', score, now) : card,
    };
  });
  const totalPoints = sumBy(attempts, attempt => attempt.points);
  const maxPoints = sumBy(attempts, attempt => attempt.maxPoints);
  const simulation: FinishedSimulation = {
    ...run,
    state: 'finished',
    totalPoints,
    maxPoints,
    estimatedGrade: estimateGrade({ totalPoints, maxPoints, boundaries: table }),
    boundaries: {
      year: table.year,
      session: table.session,
      minPoints: table.minPoints,
      maxPoints: table.maxPoints,
    },
    taskScores: scoredTasks.map(({ task, points }) => ({
      taskId: task.id,
      topicIds: task.topicIds,
      points,
      maxPoints: task.maxPoints,
    })),
  };
  return { simulation, attempts };
}
