import { expect, test } from '../browser/fixtures';
import { pack } from '../browser/pack';

test('Reference shows the true task count', async ({ app }) => {
  await app.open('/reference');
  await expect(app.getText(`${pack.tasks.length} tasks`)).toBeVisible();
});

test('the dates of autumn 2027 are marked as preliminary', async ({ app }) => {
  await app.open('/reference/dates');
  await app.pressButtons(/^Session/);
  await app.selectOption('Session', 'Autumn 2027');
  await expect(app.getText('Preliminary')).toHaveCount(9);
});

test("the boundary table shows the chosen subject's figures", async ({ app, page }) => {
  await app.open('/reference/boundaries');
  await app.pressButtons(/^Subject/);
  await app.selectOption('Subject', 'Physics');
  await expect(page.getByRole('row', { name: 'Autumn 2026 88 68 54 38 24 17' })).toBeVisible();
});

test("a past paper opens its tasks in the paper's order", async ({ app, page }) => {
  await app.open('/reference');
  await app.pressButtons(/^Past papers/, /Spring 2026/, /^9\. /, 'Next task');
  await expect(page).toHaveURL('/task/math-advanced-2026-spring-10');
});

test("a past paper links to the board's original", async ({ app, page }) => {
  await app.open('/paper/physics-2025-spring');
  await page.evaluate(() => {
    window.open = url => (window.openedUrl = url);
  });
  await page.getByRole('link', { name: 'The board’s original' }).click();
  expect(await page.evaluate(() => window.openedUrl)).toBe(
    'https://tiedostot.ylioppilastutkinto.fi/kokeet/2025-03-21_FY_fi/grading-instructions.html',
  );
});
