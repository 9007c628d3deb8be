import { expect, test } from '../browser/fixtures';

test.describe('an open task', () => {
  test.beforeEach(({ app }) => app.open('/task/physics-2025-spring-4'));

  test('a saved draft can be continued from Home after a restart', async ({ app }) => {
    await app.typeAnswer('Answer 4.2', 'my draft');
    await app.open('/');
    await app.pressButtons(/^Continue your task/);
    await expect(app.getField('Answer 4.2')).toHaveValue('my draft');
  });

  test('symbols are inserted at the caret', async ({ app, page }) => {
    await app.getField('Answer 4.1').pressSequentially('F = Vg');
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.press('ArrowLeft');
    await app.pressButtons('Insert ρ', 'Insert ·');
    await expect(app.getField('Answer 4.1')).toHaveValue('F = ρ·Vg');
  });

  test('a paste over the limit is refused with a message and keeps the old text', async ({
    app,
  }) => {
    await app.typeAnswer('Answer 4.1', 'kept');
    await app.getField('Answer 4.1').fill('x'.repeat(20001));
    await expect(app.getText(/This box holds 20,000 characters/)).toBeVisible();
    await expect(app.getField('Answer 4.1')).toHaveValue('kept');
  });

  test('an earlier answer with markup is shown as typed after a restart', async ({ app }) => {
    const answer = '**bold** <b>html</b> $x^2$ 🙂';
    await app.typeAnswer('Answer 4.2', answer);
    await app.scoreAndRate(9, 'OK');
    await app.waitUntilStored('"rating":"ok"');
    await app.open('/task/physics-2025-spring-4');
    await app.pressButtons('Earlier attempts (1)', /^9\s\/\s15/);
    await expect(app.getText(`4.2 ${answer}`)).toBeVisible();
  });

  test('ticked and partly given rows add up into the stepper', async ({ app, page }) => {
    await app.pressButtons('Show explanation');
    await page.getByRole('checkbox').nth(0).click();
    await app.pressButtons('Decrease: Row points');
    await page.getByRole('checkbox').nth(1).click();
    await expect(app.getField('Whole task')).toHaveValue('6');
  });

  test('a typed score out of range names the range', async ({ app }) => {
    await app.pressButtons('Show explanation');
    await app.getField('Whole task').fill('16');
    await expect(app.getText('Enter 0 to 15 points, in steps of 1.')).toBeVisible();
  });

  test('the first digit of a refused score does not become the score', async ({ app }) => {
    await app.pressButtons('Show explanation');
    await app.getField('Whole task').fill('1');
    await app.getField('Whole task').fill('16');
    await expect(app.getButton('Score your answer')).toBeVisible();
  });

  test('undo returns to the task with its score', async ({ app }) => {
    await app.scoreAndRate(9, 'Easy');
    await app.pressButtons('Undo');
    await expect(app.getField('Whole task')).toHaveValue('9');
  });

  test("a double tap on a rating does not open the next task's explanation", async ({ app }) => {
    await app.pressButtons('Next task', 'Previous task', 'Show explanation');
    await app.getField('Whole task').fill('9');
    await app.getButton(/^OK /).dblclick();
    await expect(app.getText('5 / 11')).toBeVisible();
    await expect(app.getButton('Show explanation')).toBeVisible();
  });

  test('a figure opens larger', async ({ app, page }) => {
    const figure = app.getButton(/^Enlarge figure/);
    const { width } = await figure.boundingBox();
    await figure.click();
    await app.pressButtons('Zoom in');
    expect((await page.getByRole('dialog').getByRole('img').boundingBox()).width).toBeGreaterThan(
      1.5 * width,
    );
  });

  test('a score for work done on paper can be continued from Home', async ({ app }) => {
    await app.pressButtons(
      'Show explanation',
      'Increase: Whole task',
      'Back',
      /^Continue your task/,
    );
    await expect(app.getField('Whole task')).toHaveValue('1');
  });

  test('a peek without an answer can be closed again', async ({ app }) => {
    await app.pressButtons('Show explanation', 'Hide the solution and answer');
    await expect(app.getField('Answer 4.1')).toBeEditable();
  });
});

test('a choice task scores itself part by part', async ({ app }) => {
  await app.open('/task/math-advanced-2025-autumn-1');
  await app.selectOption('Answer 1.3', '23');
  await app.selectOption('Answer 1.4', 'square root of 8');
  await app.selectOption('Answer 1.6', '50');
  await app.pressButtons('Show explanation');
  await expect(app.getText(/^3\s\/\s12\sp\. · Under half the points/)).toBeVisible();
});

test('a typed gap is scored beforehand, and the student can change its points', async ({ app }) => {
  await app.open('/task/english-2023-autumn-14');
  await app.getField('Answer 14.1').fill(' Dear  Mr. Johnson ');
  await app.pressButtons('Show explanation', 'Increase: Points 14.2');
  await expect(app.getField('Whole task')).toHaveValue('2');
});

test('a task that deducts for wrong choices says so first', async ({ app }) => {
  await app.open('/task/biology-2024-spring-1');
  await expect(app.getText(/^A wrong choice costs 1/)).toBeInViewport();
});

test('once four parts of a choose-four task are answered, the others lock', async ({ app }) => {
  await app.open('/task/psychology-2026-spring-2');
  for (const number of ['2.1', '2.2', '2.3', '2.5']) {
    await app.getField(`Answer ${number}`).fill('answer');
  }
  await expect(app.getField('Answer 2.4')).not.toBeEditable();
});

test('undo is no longer offered on the next day', async ({ app, page }) => {
  await page.clock.install({ time: '2027-01-08T12:00:00+02:00' });
  await app.open('/task/physics-2025-spring-4');
  await app.scoreAndRate(9, 'OK');
  await app.getButton('Undo').waitFor();
  await page.clock.fastForward('24:00:00');
  await expect(app.getButton('Undo')).toBeHidden();
});

test('a long text opens with one tap from its last question', async ({ app, page }) => {
  await app.open('/task/english-2026-spring-11');
  await app.getField('Answer 11.3').click();
  await app.getButton('Material').last().click();
  await expect(page.getByRole('dialog')).toContainText('The creek under the car park');
});

test.describe('Subject', () => {
  test.beforeEach(({ app }) => app.open('/subject/physics'));

  test('a search without a match offers to clear the filters', async ({ app, page }) => {
    await page.getByRole('searchbox').fill('no such task');
    await app.pressButtons('Clear filters');
    await expect(app.getButton(/Force and motion/)).toBeVisible();
  });

  test('year and session narrow the list', async ({ app }) => {
    await app.pressButtons(/^Year/);
    await app.selectOption('Year', '2025');
    await app.pressButtons(/^Session/);
    await app.selectOption('Session', 'Spring');
    await expect(app.getButton(/^\d+\. /).first()).toContainText('Spring 2025');
    await expect(app.getButton(/^\d+\. /).filter({ hasNotText: 'Spring 2025' })).toHaveCount(0);
  });

  test('"next" follows the list as it was on entry', async ({ app, page }) => {
    await app.selectOption('Status', 'New');
    await app
      .getButton(/^([2-9]|1\d)\. /)
      .first()
      .click();
    const [position, count] = (await app.getText(/^\d+ \/ \d+$/).innerText()).split(' / ');
    await app.scoreAndRate(9, 'OK');
    await expect(
      page.getByText(`${Number(position) + 1} / ${count}`, { exact: true }),
    ).toBeVisible();
  });
});

test("a dropped subject's cards leave the queue and return with it", async ({ app, page }) => {
  await page.clock.install();
  await app.open('/task/physics-2025-spring-4');
  await app.scoreAndRate(9, 'Hard');
  await app.pressButtons('Back');
  await page.clock.fastForward('24:00:00');
  for (const expectedCount of [0, 1]) {
    await app.selectTab('Settings');
    await app.pressButtons(/^Subjects/);
    await page.getByRole('checkbox', { name: 'Physics' }).click();
    await app.pressButtons('Back');
    await app.selectTab('Home');
    await expect(app.getButton(new RegExp(`^Reviews due today ${expectedCount} `))).toBeVisible();
  }
});
