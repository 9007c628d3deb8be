import { createEssayTask, StoreDriver, TASK_ID } from '../../../test/support/StoreDriver';
import { selectDraft } from '../selectors';
import { editDraft, rateTask, undoRating } from './practice';

jest.useFakeTimers();
const KEY = { taskId: TASK_ID, scope: 'practice' };
let app;
beforeEach(async () => {
  app = await StoreDriver.launch();
});

test('the explanation locks the answers', () => {
  app.typeAnswer('before');
  app.dispatch(editDraft(KEY, { kind: 'reveal' }));
  app.typeAnswer('after');
  expect(app.getDraftText()).toBe('before');
});

test('text over 20,000 characters is refused, not cut', () => {
  app.typeAnswer('kept');
  app.typeAnswer('x'.repeat(20001));
  expect(app.getDraftText()).toBe('kept');
});

test('a review starts blank', () => {
  app.typeAnswer('practice draft');
  expect(app.getDraftText({ scope: 'review' })).toBeUndefined();
});

test('rating a task in practice leaves its next review blank', () => {
  app.typeAnswer('unfinished review', { scope: 'review' });
  app.practiseTask();
  expect(app.getDraftText({ scope: 'review' })).toBeUndefined();
});

test('undo brings back the unfinished review that the rating replaced', () => {
  app.typeAnswer('unfinished review', { scope: 'review' });
  app.practiseTask();
  app.dispatch(undoRating());
  expect(app.getDraftText({ scope: 'review' })).toBe('unfinished review');
});

test('an unscored task cannot be rated', () => {
  app.dispatch(editDraft(KEY, { kind: 'reveal' }));
  expect(app.dispatch(rateTask(createEssayTask(TASK_ID), 'practice', 'ok'))).toBe(false);
});

test('a repeated rating makes one attempt', () => {
  app.practiseTask();
  app.dispatch(rateTask(createEssayTask(TASK_ID), 'practice', 'ok'));
  expect(app.attempts).toHaveLength(1);
});

test('every attempt of a day is kept', () => {
  app.practiseTask({ points: 6 });
  app.practiseTask({ points: 9 });
  expect(app.attempts.map(attempt => attempt.points)).toEqual([6, 9]);
});

test('undo restores the attempts and the card', () => {
  app.practiseTask({ rating: 'easy' });
  const historyBefore = app.state.history;
  app.practiseTask({ rating: 'hard' });
  app.dispatch(undoRating());
  expect(app.state.history).toEqual(historyBefore);
});

test('undo brings the answer and its score back', () => {
  app.practiseTask({ text: 'my answer', points: 7 });
  app.dispatch(undoRating());
  expect(selectDraft(app.state, KEY)).toMatchObject({
    texts: { '1.1': 'my answer' },
    manualPoints: 7,
  });
});
