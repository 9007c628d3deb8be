import fc from 'fast-check';
import { RATINGS } from '../../src/modules/records/schemas';
import { progressReset } from '../../src/store/actions';
import { selectIsEverythingSaved } from '../../src/store/selectors';
import { runAbandoned } from '../../src/store/slices/work';
import { editDraft, rateTask, undoRating } from '../../src/store/thunks/practice';
import { finishSimulation, submitExpiredRuns, submitRun } from '../../src/store/thunks/simulation';
import { createEssayTask, StoreDriver } from '../support/StoreDriver';

jest.useFakeTimers();

const HISTORY_COUNT = 1000;
const HOUR_MS = 3600000;

const getPracticeKey = ({ taskIndex }) => ({
  taskId: `history-2026-spring-${taskIndex + 1}`,
  scope: 'practice',
});
const getRunKey = ({ run }, { taskIndex }) => ({ taskId: run.taskIds[taskIndex], scope: run.id });

// Each action is one tap or keystroke.
const typeAnswer = (app, input) => app.typeAnswer(input.text, getPracticeKey(input));
const revealSolution = (app, input) =>
  app.dispatch(editDraft(getPracticeKey(input), { kind: 'reveal' }));
const scoreAnswer = (app, input) =>
  app.dispatch(editDraft(getPracticeKey(input), { kind: 'points', points: input.points }));
const rateAnswer = (app, input) =>
  app.dispatch(rateTask(createEssayTask(getPracticeKey(input).taskId), 'practice', input.rating));
const undoLastRating = app => app.dispatch(undoRating());
const startRun = app => app.startRun(60);
const typeInRun = (app, input) => app.run && app.typeAnswer(input.text, getRunKey(app, input));
const submitActiveRun = app => app.run && app.dispatch(submitRun(app.run.id));
const scoreRunTask =
  taskIndex =>
  (app, { points }) =>
    app.run && app.dispatch(editDraft(getRunKey(app, { taskIndex }), { kind: 'points', points }));
const finishRun = app =>
  app.run && app.dispatch(finishSimulation(app.run.id, app.run.taskIds.map(createEssayTask)));
const abandonRun = app => app.run && app.dispatch(runAbandoned(app.run.id));
const resetProgress = app => app.dispatch(progressReset());
function moveClock(app, { offsetHours }) {
  app.moveClock(offsetHours * HOUR_MS);
  app.dispatch(submitExpiredRuns());
}

const PRACTICE = [typeAnswer, revealSolution, scoreAnswer, rateAnswer];
const ACTIVITIES = {
  draft: [typeAnswer],
  practise: PRACTICE,
  undo: [...PRACTICE, undoLastRating],
  leaveRun: [startRun, typeInRun],
  simulate: [startRun, typeInRun, submitActiveRun, scoreRunTask(0), scoreRunTask(1), finishRun],
  abandon: [startRun, typeInRun, abandonRun],
  reset: [resetProgress],
  moveClock: [moveClock],
};

const anyStep = fc.record({
  activity: fc.constantFrom(...Object.keys(ACTIVITIES)),
  taskIndex: fc.nat(1),
  text: fc.oneof(fc.string({ unit: 'grapheme', minLength: 1 }), fc.constant('long '.repeat(4000))),
  points: fc.nat(10),
  rating: fc.constantFrom(...RATINGS),
  offsetHours: fc.integer({ min: -72, max: 72 }),
  // The app is killed during the action at this distance from the end, after so many writes.
  kill: fc.option(
    fc.record({ actionsFromEnd: fc.constantFrom(0, 0, 0, 1, 2, 3), writeCount: fc.nat(5) }),
    { freq: 3 },
  ),
});

/** Everything that the student can see of their data. */
async function takeSnapshot(app) {
  const texts = await app.readAnswerTexts();
  const { history, work } = app.state;
  return {
    attempts: app.attempts.map((attempt, index) => ({ ...attempt, answerText: texts[index] })),
    cards: Object.fromEntries(
      Object.values(history.latestAttempts).map(({ taskId, card }) => [taskId, card]),
    ),
    simulations: app.simulations,
    drafts: work.drafts,
    run: app.run,
    faults: app.state.storageStatus.readFaults,
  };
}

async function killDuring(app, performAction, writeCount) {
  await app.settle();
  const before = await takeSnapshot(app);
  app.storage.writesUntilKill = writeCount;
  performAction();
  await app.settle();
  const after = await takeSnapshot(app);
  const wasShownAsSaved = selectIsEverythingSaved(app.state);
  await app.restart();
  return {
    allowedSnapshots: wasShownAsSaved ? [after] : [before, after],
    restored: await takeSnapshot(app),
  };
}

// Equality with one of the two states implies that nothing saved is lost, that no attempt stands
// twice and that no run is half finished.
test('an app killed between any two writes restarts in the state before or after the last action', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 4, maxLength: 12 }), async steps => {
      const app = await StoreDriver.launch();
      for (const step of steps) {
        const actions = ACTIVITIES[step.activity];
        for (const [index, action] of actions.entries()) {
          if (step.kill?.actionsFromEnd === actions.length - 1 - index) {
            const { allowedSnapshots, restored } = await killDuring(
              app,
              () => action(app, step),
              step.kill.writeCount,
            );
            expect(allowedSnapshots).toContainEqual(restored);
          } else {
            action(app, step);
          }
        }
      }
      const expected = await takeSnapshot(app);
      await app.saveAndRestart();
      expect(await takeSnapshot(app)).toEqual(expected);
    }),
    { numRuns: HISTORY_COUNT },
  );
}, 600000);
