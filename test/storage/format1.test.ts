import { selectDraft } from '../../src/store/selectors';
import rows from '../fixtures/format-1.json';
import { StoreDriver, TASK_ID } from '../support/StoreDriver';

// The fixture is what a released version stored. Every later release must open it whole.

jest.useFakeTimers();
let app;
beforeEach(async () => {
  app = await StoreDriver.launch(Object.entries(rows));
});

test('opens without a fault', () => {
  expect(app.state.storageStatus.readFaults).toEqual([]);
});

test('keeps the settings', () => {
  expect(app.state.settings).toMatchObject({
    language: 'sv',
    subjectIds: ['math-advanced', 'physics'],
    adsRemoved: true,
    onboarded: true,
  });
});

test('keeps an attempt with its review card', () => {
  expect(app.state.history.latestAttempts[TASK_ID]).toMatchObject({
    points: 8,
    maxPoints: 10,
    rating: 'easy',
    choiceIds: ['1.2:b'],
    createdAt: '2027-01-08T10:00:00.000Z',
    card: { ease: 2.6, intervalDays: 3.25, lapses: 0, dueAt: '2027-01-11T02:00:00.000Z' },
  });
});

test('keeps the answer texts', async () => {
  expect(await app.readAnswerTexts()).toEqual(['N = F − G 🙂', 'koevastaus', undefined]);
});

test('keeps a result with its boundaries', () => {
  expect(app.simulations).toMatchObject([
    {
      totalPoints: 13,
      maxPoints: 20,
      estimatedGrade: 'E',
      boundaries: { year: 2026, minPoints: { E: 73 } },
      taskScores: [{ points: 4 }, { points: 9 }],
    },
  ]);
});

test('keeps a running simulation with its answer', () => {
  const answer = app.getDraftText({ taskId: app.run.taskIds[0], scope: app.run.id });
  expect([app.run.state, app.run.endsAt, answer]).toEqual([
    'running',
    '2027-01-08T10:30:00.000Z',
    'kesken',
  ]);
});

test('keeps a chunked draft with its marks', () => {
  expect(selectDraft(app.state, { taskId: TASK_ID, scope: 'practice' })).toMatchObject({
    texts: { '1.1': 'luonnos' },
    isRevealed: true,
    marks: { '1.1/0': { points: 3, selectedIndexes: [0, 2] } },
    manualPoints: 5,
  });
});
