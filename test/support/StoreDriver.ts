import { createStore } from '../../src/store/createStore';
import { selectActiveRun, selectDraft, selectFinishedSimulations } from '../../src/store/selectors';
import { editDraft, fetchAnswerText, rateTask } from '../../src/store/thunks/practice';
import { finishSimulation, startSimulation, submitRun } from '../../src/store/thunks/simulation';
import { FakeStorage } from './FakeStorage';
import { catalog, createOpenPart, createTask } from './tasks';

export const TASK_ID = 'physics-2025-spring-4';

/** A task with one open part, "1.1", of 10 points. */
export const createEssayTask = id => createTask([createOpenPart(10)], { id });

/** Drives the real store and persistence as a student would. Needs Jest's fake timers. */
export class StoreDriver {
  storage = new FakeStorage();
  now = new Date('2027-01-08T12:00:00+02:00');

  static async launch(rows = []) {
    const driver = new StoreDriver();
    driver.storage = new FakeStorage(rows);
    await driver.restart();
    return driver;
  }

  /** Kills the app, and starts it on the same rows with `faults` set on the storage. */
  async restart(faults = {}) {
    this.storage.writesUntilKill = 0;
    this.storage = Object.assign(new FakeStorage(this.storage.rows), faults);
    const clock = { now: () => this.now };
    this.store = createStore({
      catalog,
      clock,
      random: () => 0.5,
      storage: this.storage,
      deviceLanguage: 'fi',
    }).store;
    await this.settle();
  }

  async settle(durationMs = 10) {
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  async saveAndRestart(faults = {}) {
    await this.settle();
    await this.restart(faults);
  }

  get state() {
    return this.store.getState();
  }

  get attempts() {
    return this.state.history.segments.flatMap(segment => segment.attempts);
  }

  get simulations() {
    return selectFinishedSimulations(this.state);
  }

  get run() {
    return selectActiveRun(this.state);
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  moveClock(offsetMs) {
    this.now = new Date(this.now.getTime() + offsetMs);
  }

  typeAnswer(text, { taskId = TASK_ID, scope = 'practice', partId = '1.1' } = {}) {
    this.dispatch(editDraft({ taskId, scope }, { kind: 'text', partId, text }));
  }

  getDraftText({ taskId = TASK_ID, scope = 'practice', partId = '1.1' } = {}) {
    return selectDraft(this.state, { taskId, scope })?.texts[partId];
  }

  practiseTask({ taskId = TASK_ID, text = 'answer', points = 8, rating = 'ok' } = {}) {
    const key = { taskId, scope: 'practice' };
    this.typeAnswer(text, key);
    this.dispatch(editDraft(key, { kind: 'reveal' }));
    this.dispatch(editDraft(key, { kind: 'points', points }));
    this.dispatch(rateTask(createEssayTask(taskId), 'practice', rating));
  }

  /** Returns the draft key of the run's first task. */
  startRun(minutes = 60) {
    this.dispatch(startSimulation('math-advanced', minutes));
    return { taskId: this.run.taskIds[0], scope: this.run.id };
  }

  finishRun(pointsByIndex = []) {
    const { id, taskIds } = this.run;
    this.dispatch(submitRun(id));
    taskIds.forEach((taskId, index) =>
      this.dispatch(
        editDraft({ taskId, scope: id }, { kind: 'points', points: pointsByIndex[index] ?? 3 }),
      ),
    );
    this.dispatch(finishSimulation(id, taskIds.map(createEssayTask)));
  }

  readAnswerTexts() {
    return Promise.all(this.attempts.map(attempt => this.dispatch(fetchAnswerText(attempt))));
  }
}
