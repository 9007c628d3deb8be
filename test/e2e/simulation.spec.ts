import { expect, test } from '../browser/fixtures';

const SMALL_PACK = 'student=onboarded&pack=small';

test('a full mathematics run survives a reload and ends in an estimate on the real boundaries', async ({
  app,
  page,
}) => {
  await app.presetControls({ fixedRandomValue: 0 });
  await app.open();
  await app.startSimulation('Advanced mathematics', '6 h');
  await app.selectTab('Task 10, blank');
  await page.getByRole('textbox').first().fill('my proof');
  await app.waitUntilStored('my proof');
  await page.reload();
  await expect(page.getByRole('textbox').first()).toHaveValue('my proof');

  await app.pressButtons('Submit', 'Submit answers', 'Give the blank ones 0', 'Next to score');
  await app.getField('Whole task').fill('12');
  await app.pressButtons('Previous task');
  await app.getField('Whole task').fill('9');
  await app.pressButtons('Finish', 'Close ad');
  await expect(app.getText('21 / 120 p. · 17%')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Grade estimate: B,/ })).toBeVisible();
  await expect(app.getText('10 points to grade C')).toBeVisible();
  await expect(
    app.getText(/10 tasks, your own scoring and the autumn 2026 boundaries/),
  ).toBeVisible();
});

test.describe('during a run', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install();
    await app.open('/', SMALL_PACK);
    await app.startSimulation('English', '30 min');
  });

  test('the submit dialog names the blank tasks', async ({ app, page }) => {
    await app.pressButtons('Submit');
    await expect(page.getByRole('dialog')).toContainText('1. Daylighting');
  });

  test('a countdown tick changes only the countdown and its bar', async ({ page }) => {
    await page.getByRole('textbox').last().waitFor();
    await page.clock.runFor(1000);
    await page.evaluate(() => {
      window.changedRoles = [];
      const recordRoles = records =>
        window.changedRoles.push(...records.map(({ target }) => target.closest('[role]')?.role));
      new MutationObserver(recordRoles).observe(document.getElementById('app'), {
        subtree: true,
        childList: true,
        attributes: true,
      });
    });
    await page.clock.runFor(10000);
    expect(new Set(await page.evaluate(() => window.changedRoles))).toEqual(
      new Set(['timer', 'progressbar']),
    );
  });

  test('a time-out closes an open dialog', async ({ app, page }) => {
    await app.pressButtons('Submit');
    await page.getByRole('dialog').waitFor();
    await page.clock.fastForward('30:00');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('its task is locked in practice', async ({ app }) => {
    await app.waitUntilStored('"running"');
    await app.open('/task/english-2026-spring-11', SMALL_PACK);
    await expect(app.getButton('Show explanation')).toBeDisabled();
    await expect(app.getField('Answer 11.1')).not.toBeEditable();
  });

  test('deleting it leaves no result and allows a new one', async ({ app }) => {
    await app.pressButtons('Back', 'Delete simulation', 'Delete');
    await expect(app.getText(/^No results yet/)).toBeVisible();
    await expect(app.getButton('Start simulation')).toBeEnabled();
  });
});

test.describe('after a run', () => {
  test.beforeEach(async ({ app }) => {
    await app.open('/', SMALL_PACK);
    await app.finishHistorySimulation(20, 0);
    await app.pressButtons('Close ad');
  });

  test('Result leads to the tasks that lost points', async ({ app }) => {
    await app.pressButtons('Go through these tasks', 'Earlier attempts (1)');
    await expect(app.getText('1 / 1')).toBeVisible();
    await expect(app.getButton(/^0\s\/\s20/)).toBeVisible();
  });

  test('the result opens again from history, without an ad', async ({ app }) => {
    await app.pressButtons('Back', /^Grade estimate: C/);
    await expect(app.getText('20 / 40 p. · 50%')).toBeVisible();
    await expect(app.getButton('Close ad')).toBeHidden();
  });
});

test('the chart draws a single result of 0 points', async ({ app, page }) => {
  await app.open('/', SMALL_PACK);
  await app.finishHistorySimulation(0, 0);
  await expect(
    page.getByRole('img', { name: /^Your estimates in this subject: .* I$/ }).locator('circle'),
  ).toBeVisible();
});
