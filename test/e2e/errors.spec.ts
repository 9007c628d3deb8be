import { encodeTask } from '../../src/modules/content/taskCodec';
import { expect, test } from '../browser/fixtures';
import { readPaperTasks } from '../browser/pack';

const PAPER_URL = '**/papers/physics-2025-spring.en.json';

async function servePaperWith(page, fields) {
  const tasks = readPaperTasks('physics-2025-spring', 'en').map(task => [
    task.id,
    encodeTask({ ...task, ...fields }),
  ]);
  await page.route(PAPER_URL, route => route.fulfill({ json: Object.fromEntries(tasks) }));
}

test('an unknown task shows a way back', async ({ app }) => {
  await app.open('/task/no-such-task');
  await app.pressButtons('Go to Home');
  await expect(app.getHeading('My subjects')).toBeVisible();
});

test.describe(() => {
  test.use({ expectedErrors: [/Cannot read properties of null/] });

  test('a rendering error shows a way back and loses no answer', async ({ app, page }) => {
    await servePaperWith(page, { typicalTrap: null });
    await app.open('/task/physics-2025-spring-4');
    await app.typeAnswer('Answer 4.2', 'my answer');
    await app.pressButtons('Show explanation', 'Go to Home');
    await expect(app.getButton(/^Continue your task/)).toBeVisible();
    await page.unroute(PAPER_URL);
    await app.open('/task/physics-2025-spring-4');
    await expect(app.getField('Answer 4.2')).toHaveValue('my answer');
  });
});

test('a text without a translation has the "fi" tag', async ({ app, page }) => {
  await servePaperWith(page, { prompt: { blocks: ['Suomeksi.'], isFallback: true } });
  await app.open('/task/physics-2025-spring-4');
  await expect(page.getByRole('note', { name: 'This text is in Finnish' }).first()).toHaveText(
    'fi',
  );
});

test('a failed save is shown until a retry succeeds', async ({ app, page }) => {
  await app.open('/task/physics-2025-spring-4');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeDiskSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new Error('disk full');
    };
  });
  await app.getField('Answer 4.2').fill('my answer');
  await expect(app.getText(/^Saving is failing/)).toBeVisible();
  await page.evaluate(() => window.freeDiskSpace());
  await expect(app.getText('Saved')).toBeVisible();
  await expect(app.getText(/^Saving is failing/)).toBeHidden();
});

test('a failed read is reported, and trying again brings the data back', async ({ app, page }) => {
  await app.open('/task/physics-2025-spring-4');
  await app.typeAnswer('Answer 4.2', 'my answer');
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    window.repairStorage = () => (IDBObjectStore.prototype.get = get);
    IDBObjectStore.prototype.get = () => {
      throw new Error('I/O error');
    };
  });
  await app.open('/', '');
  await expect(app.getText(/could not be read\. Nothing has been deleted/)).toBeVisible();
  await page.evaluate(() => window.repairStorage());
  await app.pressButtons('Try again');
  await expect(app.getButton(/^Continue your task/)).toBeVisible();
});
