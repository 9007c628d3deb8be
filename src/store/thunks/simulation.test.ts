import { createEssayTask, StoreDriver } from '../../../test/support/StoreDriver';
import { selectDraft } from '../selectors';
import { runAbandoned, runTaskSelected } from '../slices/work';
import { editDraft } from './practice';
import { finishSimulation, submitExpiredRuns, submitRun } from './simulation';

jest.useFakeTimers();
const HALF_HOUR_MS = 30 * 60000;
let app;
beforeEach(async () => {
  app = await StoreDriver.launch();
});

describe('time-out', () => {
  test('keeps text typed at 29:59.8 and refuses text typed at 30:00', () => {
    const key = app.startRun(30);
    app.moveClock(HALF_HOUR_MS - 200);
    app.typeAnswer('in time', key);
    app.moveClock(200);
    app.typeAnswer('too late', key);
    expect(app.getDraftText(key)).toBe('in time');
  });

  test('is settled at launch, with submittedAt at endsAt', async () => {
    app.startRun(30);
    app.moveClock(10 * HALF_HOUR_MS);
    await app.saveAndRestart();
    expect(app.run).toMatchObject({ state: 'scoring', submittedAt: app.run.endsAt });
  });

  test('is not undone by setting the clock back', () => {
    const key = app.startRun(30);
    app.moveClock(HALF_HOUR_MS);
    app.dispatch(submitExpiredRuns());
    app.moveClock(-HALF_HOUR_MS);
    app.typeAnswer('after the end', key);
    expect(app.getDraftText(key)).toBeUndefined();
  });
});

test('a second run does not start while one is unfinished', () => {
  app.startRun(30);
  app.startRun(120);
  expect(Object.values(app.state.work.runs).map(run => run.minutes)).toEqual([30]);
});

test("a running simulation's task does not show its explanation in practice", () => {
  const key = { ...app.startRun(), scope: 'practice' };
  app.dispatch(editDraft(key, { kind: 'reveal' }));
  expect(selectDraft(app.state, key)).toBeUndefined();
});

test('answers, position and scores survive a restart during scoring', async () => {
  const key = app.startRun();
  app.typeAnswer('answer', key);
  app.dispatch(submitRun(key.scope));
  app.dispatch(editDraft(key, { kind: 'points', points: 4 }));
  app.dispatch(runTaskSelected({ runId: key.scope, index: 1 }));
  await app.saveAndRestart();
  expect([
    app.run.currentIndex,
    app.getDraftText(key),
    selectDraft(app.state, key).manualPoints,
  ]).toEqual([1, 'answer', 4]);
});

describe('finishing', () => {
  test('is refused while an open task has no score', () => {
    app.dispatch(submitRun(app.startRun().scope));
    expect(app.dispatch(finishSimulation(app.run.id, app.run.taskIds.map(createEssayTask)))).toBe(
      false,
    );
  });

  test('makes the attempts once', () => {
    app.startRun(60);
    const { id, taskIds } = app.run;
    app.finishRun();
    app.dispatch(finishSimulation(id, taskIds.map(createEssayTask)));
    expect(app.attempts.map(attempt => attempt.taskId)).toEqual(taskIds);
  });

  test('sends only the tasks under 50 % to review', () => {
    app.startRun(60);
    app.finishRun([4, 5]);
    expect(app.attempts.map(attempt => attempt.card?.intervalDays)).toEqual([1, undefined]);
  });
});

test('an abandoned run leaves nothing in storage', async () => {
  const key = app.startRun();
  app.typeAnswer('answer', key);
  await app.settle();
  app.dispatch(runAbandoned(key.scope));
  await app.saveAndRestart();
  expect([...app.storage.rows.keys()]).toEqual(app.storage.findKeys('settings'));
});
