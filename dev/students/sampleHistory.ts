import type { UnknownAction } from '@reduxjs/toolkit';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { v4 as createUuid } from 'uuid';
import type { Catalog } from '../../src/modules/content/Catalog';
import type { BoundaryTable, SubjectId, TaskSummary } from '../../src/modules/content/types';
import type { Attempt, LatestAttempts, Rating, Run } from '../../src/modules/records/schemas';
import { getReviewQueue } from '../../src/modules/review/queue';
import { scheduleCard } from '../../src/modules/review/scheduler';
import { BLANK_ANSWERS } from '../../src/modules/scoring/answers';
import { drawTasks } from '../../src/modules/simulation/draw';
import { createSimulationOutcome } from '../../src/modules/simulation/finish';
import { planSimulation } from '../../src/modules/simulation/plan';
import { simulationFinished, taskRated } from '../../src/store/actions';

export interface HistoryProfile {
  subjectIds: readonly SubjectId[];
  dayCount: number;
  /** Rated practice attempts. The simulations add their own. */
  attemptCount: number;
  answerLength: number;
  simulationCount: number;
}

const SAMPLE_SENTENCE = 'Tämä on esimerkkivastaus, jossa väite perustellaan aineiston avulla. ';
const RATING_POOL: Rating[] = [
  'hard',
  'ok',
  'ok',
  'ok',
  'ok',
  'easy',
  'easy',
  'easy',
  'easy',
  'easy',
];
const SIMULATION_MINUTES = 120;

/** Yields the actions of a seeded history that ends yesterday. `getLatest` reads the store. */
export function* generateHistory(
  profile: HistoryProfile,
  catalog: Catalog,
  now: Date,
  getLatest: () => LatestAttempts,
): Generator<UnknownAction> {
  const generator = xoroshiro128plus(2027);
  const random = (): number => unsafeUniformIntDistribution(0, 9999, generator) / 10000;
  const pickOne = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(random() * items.length)] as Item;
  const tasks = profile.subjectIds.flatMap(id => catalog.getSubjectTasks(id));
  const answerText = ''.padEnd(profile.answerLength, SAMPLE_SENTENCE);

  function drawPoints(task: TaskSummary, skill: number): number {
    return Math.round(task.maxPoints * Math.min(1, skill + 0.5 * random()));
  }

  function practiseTask(time: Date): UnknownAction {
    const [dueTaskId = ''] = getReviewQueue(tasks, getLatest(), time).dueTaskIds;
    const task = catalog.findTask(dueTaskId) ?? pickOne(tasks);
    const score = { points: drawPoints(task, 0.48), maxPoints: task.maxPoints };
    const rating = pickOne(RATING_POOL);
    const record = { id: createUuid(), taskId: task.id };
    const card = scheduleCard(getLatest()[task.id]?.card, rating, score, time);
    const attempt: Attempt = {
      ...record,
      ...score,
      answerText,
      rating,
      card,
      createdAt: time.toISOString(),
    };
    return taskRated({
      attempt,
      draft: {
        ...record,
        ...BLANK_ANSWERS,
        scope: 'practice',
        isRevealed: true,
        updatedAt: attempt.createdAt,
      },
    });
  }

  function sitSimulation(time: Date, skill: number): UnknownAction {
    const { subjectId } = pickOne(tasks);
    const plan = planSimulation(
      catalog.getSubject(subjectId),
      catalog.getSubjectTasks(subjectId),
      SIMULATION_MINUTES,
    );
    const drawnTasks = drawTasks(plan, () => false, random);
    const run: Run = {
      id: createUuid(),
      subjectId,
      minutes: SIMULATION_MINUTES,
      taskIds: drawnTasks.map(task => task.id),
      state: 'scoring',
      currentIndex: 0,
      startedAt: addMinutes(time, -SIMULATION_MINUTES).toISOString(),
      endsAt: time.toISOString(),
    };
    const scoredTasks = drawnTasks.map(task => ({
      task,
      answer: { answerText },
      points: drawPoints(task, skill),
      attemptId: createUuid(),
    }));
    const table = catalog.getGradeBoundaries(subjectId)[0] as BoundaryTable;
    return simulationFinished(createSimulationOutcome(run, scoredTasks, table, getLatest(), time));
  }

  const simulationInterval = profile.attemptCount / profile.simulationCount;
  for (let index = 1; index <= profile.attemptCount; index += 1) {
    const progress = index / profile.attemptCount;
    const time = new Date(
      now.getTime() - (1 + profile.dayCount * (1 - progress)) * millisecondsInDay,
    );
    yield practiseTask(time);
    if (index % simulationInterval === 0) {
      yield sitSimulation(time, 0.1 + 0.35 * progress);
    }
  }
}
