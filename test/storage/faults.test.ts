import { progressReset } from '../../src/store/actions';
import { selectIsTextSaved } from '../../src/store/selectors';
import { adsRemoved, onboardingCompleted, subjectToggled } from '../../src/store/slices/settings';
import { StoreDriver, TASK_ID } from '../support/StoreDriver';

jest.useFakeTimers();
let app;

function onboardWith(subjectId) {
  app.dispatch(subjectToggled(subjectId));
  app.dispatch(onboardingCompleted());
}

const listFaultKinds = () => [
  ...new Set(app.state.storageStatus.readFaults.map(fault => fault.kind)),
];

function failRead() {
  throw new Error('disk I/O error');
}

beforeEach(async () => {
  app = await StoreDriver.launch();
  onboardWith('physics');
  app.dispatch(adsRemoved());
  app.practiseTask({ text: 'first' });
  app.practiseTask({ text: 'second' });
  app.typeAnswer('old draft');
  await app.settle();
  app.moveClock(60000);
});

describe.each([
  ['fails', { transformRead: failRead }, 'unreadable'],
  ['cannot list the keys', { isListingFailing: true }, 'unreadable'],
  ['hangs for 10 s', { readDelayMs: 10000 }, 'unreadable'],
  ['returns cut JSON', { transformRead: (_, value) => value.slice(0, -9) }, 'invalid'],
  [
    'returns a newer format',
    { transformRead: (_, value) => value.replace('"format":1', '"format":2') },
    'newerFormat',
  ],
])('a read that %s', (_, faults, expectedKind) => {
  let oldRows;
  beforeEach(async () => {
    oldRows = Object.fromEntries(app.storage.rows);
    await app.restart(faults);
    await app.settle(9000);
  });

  async function workDuringFault() {
    app.storage.isListingFailing = false;
    onboardWith('history');
    app.practiseTask({ text: 'during the fault' });
    app.typeAnswer('new draft');
    await app.settle(5000);
  }

  test('opens an empty app that reports the fault', () => {
    expect([app.state._persist.rehydrated, app.attempts, listFaultKinds()]).toEqual([
      true,
      [],
      [expectedKind],
    ]);
  });

  test('overwrites nothing', async () => {
    await workDuringFault();
    expect(Object.fromEntries(app.storage.rows)).toMatchObject(oldRows);
  });

  test('gives the old attempts back beside the new ones once it passes', async () => {
    await workDuringFault();
    await app.restart();
    expect(await app.readAnswerTexts()).toEqual(['first', 'second', 'during the fault']);
  });

  test('keeps both drafts of a task', async () => {
    await workDuringFault();
    await app.restart();
    expect(
      Object.values(app.state.work.drafts)
        .map(draft => draft.texts['1.1'])
        .sort(),
    ).toEqual(['new draft', 'old draft']);
  });

  test('gives the old subjects and purchase back for good', async () => {
    await workDuringFault();
    await app.restart();
    await app.restart();
    expect(app.state.settings).toMatchObject({
      subjectIds: ['physics', 'history'],
      adsRemoved: true,
    });
  });
});

test('one unreadable row does not hide the other rows of its batch', async () => {
  app.typeAnswer('other draft', { taskId: 'history-2025-spring-1' });
  await app.saveAndRestart({
    transformRead: (_, value) => (value.includes('other draft') ? failRead() : value),
  });
  expect(app.getDraftText()).toBe('old draft');
});

describe('one bad record', () => {
  let historyKey;
  beforeEach(async () => {
    [historyKey] = app.storage.findKeys('history');
    app.storage.rows.set(
      historyKey,
      app.storage.rows.get(historyKey).replace('"points":8', '"points":"eight"'),
    );
    await app.restart();
  });

  test('costs that record alone', async () => {
    expect([await app.readAnswerTexts(), listFaultKinds()]).toEqual([['second'], ['invalid']]);
  });

  test('stays in storage when more history is written', async () => {
    app.practiseTask();
    await app.settle();
    expect(app.storage.rows.get(historyKey)).toContain('"points":"eight"');
  });

  test('is cleared by a reset', async () => {
    app.dispatch(progressReset());
    await app.settle();
    expect([...app.storage.rows.keys()]).toEqual(app.storage.findKeys('settings'));
  });
});

describe('a full disk', () => {
  beforeEach(async () => {
    app.storage.isDiskFull = true;
    app.typeAnswer('unsaved text');
    await app.settle();
  });

  test('is shown, and the text is not marked as saved', () => {
    const isSaved = selectIsTextSaved(app.state, { taskId: TASK_ID, scope: 'practice' }, '1.1');
    expect([app.state.storageStatus.isWriteFailing, isSaved]).toEqual([true, false]);
  });

  test('leaves the stored data as it was', async () => {
    await app.restart();
    expect(app.getDraftText()).toBe('old draft');
  });

  test('is retried until there is room', async () => {
    await app.settle(10000);
    app.storage.isDiskFull = false;
    await app.settle(2000);
    await app.restart();
    expect(app.getDraftText()).toBe('unsaved text');
  });
});
