import { StoreDriver } from '../support/StoreDriver';

jest.useFakeTimers();
let app;
beforeEach(async () => {
  app = await StoreDriver.launch();
});

describe.each([
  ['Markdown', '# Title\n\n**bold** ![x](y.svg)\n1. item  \n'],
  ['HTML', '<script>alert("x")</script> &amp;'],
  ['TeX', '$$\\frac{1}{2}$$ \\\\ \\u0041'],
  ['emoji', '👩‍🎓🇫🇮 a\u0308'],
  ['control characters and half a surrogate pair', 'a\u0000b\r\n\uD83D'],
  ['20,000 characters', 'äö '.repeat(6666) + 'xy'],
])('an answer holding %s', (_, text) => {
  test('comes back exactly from a draft', async () => {
    app.typeAnswer(text);
    await app.saveAndRestart();
    expect(app.getDraftText()).toBe(text);
  });

  test('comes back exactly from an attempt', async () => {
    app.practiseTask({ text });
    await app.saveAndRestart();
    expect(await app.readAnswerTexts()).toEqual([text]);
  });
});

describe('a draft larger than Android can read in one row', () => {
  const PART_IDS = Array.from({ length: 40 }, (_, index) => `1.${index + 1}`);
  const createText = partId => (partId.endsWith('1') ? '€' : '🙂').repeat(20000);
  beforeEach(async () => {
    PART_IDS.forEach(partId => app.typeAnswer(createText(partId), { partId }));
    await app.settle();
  });

  test('is stored in rows of at most 512 kB', () => {
    expect(Math.max(...app.storage.writes.map(write => write.bytes))).toBeLessThanOrEqual(512000);
  });

  test('comes back whole', async () => {
    await app.restart();
    expect(PART_IDS.filter(partId => app.getDraftText({ partId }) !== createText(partId))).toEqual(
      [],
    );
  });

  test('keeps its old text if the app is killed in the middle of a rewrite', async () => {
    app.storage.writesUntilKill = 3;
    app.typeAnswer('changed');
    await app.saveAndRestart();
    expect(app.getDraftText()).toBe(createText('1.1'));
  });

  test('leaves no draft rows behind once it is rated', async () => {
    app.practiseTask();
    await app.settle();
    expect(app.storage.findKeys('draft')).toEqual([]);
  });
});

describe('with 1,000 attempts of 2,000 characters', () => {
  const createText = index => String(index).padEnd(2000, 'ä');
  beforeEach(async () => {
    for (let index = 0; index < 1000; index += 1) {
      app.practiseTask({ taskId: `task-${index % 300}`, text: createText(index) });
    }
    await app.saveAndRestart();
  });

  test('a launch writes nothing', () => {
    expect(app.storage.writes).toEqual([]);
  });

  test('an autosave writes its own draft alone', async () => {
    app.typeAnswer('x'.repeat(500));
    await app.settle();
    expect(app.storage.writes.map(write => write.key)).toEqual(app.storage.findKeys('draft'));
  });

  test("a launch loads only the last segment's texts", () => {
    expect(app.attempts.filter(attempt => attempt.answerText)).toHaveLength(50);
  });

  test('the text of every attempt can be read on demand', async () => {
    expect(await app.readAnswerTexts()).toEqual(
      Array.from({ length: 1000 }, (_, index) => createText(index)),
    );
  });
});

test('records of a task that the pack does not have are kept through later writes', async () => {
  app.practiseTask({ taskId: 'physics-2019-spring-1', text: 'dropped task' });
  await app.saveAndRestart();
  app.practiseTask({ text: 'current task' });
  await app.saveAndRestart();
  expect(await app.readAnswerTexts()).toEqual(['dropped task', 'current task']);
});
