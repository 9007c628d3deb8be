import { addMinutes } from 'date-fns/addMinutes';
import { v4 as createUuid } from 'uuid';
import type { SubjectId, Task } from '../../modules/content/types';
import type { SimulationLength } from '../../modules/records/schemas';
import { BLANK_ANSWERS, serializeAnswers } from '../../modules/scoring/answers';
import { scoreTask } from '../../modules/scoring/taskScore';
import { drawTasks } from '../../modules/simulation/draw';
import { createSimulationOutcome, type ScoredTask } from '../../modules/simulation/finish';
import { planSimulation } from '../../modules/simulation/plan';
import { hasExpired } from '../../modules/simulation/timing';
import { simulationFinished } from '../actions';
import type { AppThunk } from '../createStore';
import { selectDraft, selectLatestAttempts } from '../selectors';
import { runStarted, runSubmitted } from '../slices/work';

export function startSimulation(subjectId: SubjectId, minutes: SimulationLength): AppThunk {
  return (dispatch, getState, { catalog, clock, random }) => {
    const latestAttempts = selectLatestAttempts(getState());
    const plan = planSimulation(
      catalog.getSubject(subjectId),
      catalog.getSubjectTasks(subjectId),
      minutes,
    );
    const tasks = drawTasks(plan, taskId => taskId in latestAttempts, random);
    if (tasks.length === 0) {
      return;
    }
    const now = clock.now();
    dispatch(
      runStarted({
        id: createUuid(),
        subjectId,
        minutes,
        taskIds: tasks.map(task => task.id),
        state: 'running',
        startedAt: now.toISOString(),
        endsAt: addMinutes(now, minutes).toISOString(),
        currentIndex: 0,
      }),
    );
  };
}

export function submitRun(runId: string): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(runSubmitted({ runId, now: clock.now().toISOString() }));
  };
}

/** Dispatches nothing unless a run's time is up, so it is cheap to call on every tick. */
export function submitExpiredRuns(): AppThunk {
  return (dispatch, getState, { clock }) => {
    Object.values(getState().work.runs)
      .filter(run => hasExpired(run, clock.now()))
      .forEach(run => dispatch(submitRun(run.id)));
  };
}

/** Returns false unless the run is in scoring and each of its `tasks` has a score. */
export function finishSimulation(runId: string, tasks: Task[]): AppThunk<boolean> {
  return (dispatch, getState, { catalog, clock }) => {
    const state = getState();
    const run = state.work.runs[runId];
    const scoredTasks = tasks.flatMap((task): ScoredTask[] => {
      const draft = selectDraft(state, { taskId: task.id, scope: runId });
      const answers = draft ?? BLANK_ANSWERS;
      const points = scoreTask(task, answers);
      return points === undefined
        ? []
        : [
            {
              task,
              answer: serializeAnswers(task, answers),
              points,
              attemptId: draft?.id ?? createUuid(),
            },
          ];
    });
    if (run?.state !== 'scoring' || tasks.length === 0 || scoredTasks.length < tasks.length) {
      return false;
    }
    const [newestTable] = catalog.getGradeBoundaries(run.subjectId);
    if (!newestTable) {
      throw new Error(`The pack has no grade boundaries for subject "${run.subjectId}"`);
    }
    const latestAttempts = selectLatestAttempts(state);
    dispatch(
      simulationFinished(
        createSimulationOutcome(run, scoredTasks, newestTable, latestAttempts, clock.now()),
      ),
    );
    return true;
  };
}
