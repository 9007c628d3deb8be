const STATIC_PATHS = [
  '/',
  '/practice',
  '/subject/math-advanced',
  '/review',
  '/simulation',
  '/reference',
  '/reference/dates',
  '/reference/boundaries',
  '/reference/papers',
  '/paper/history-2026-spring',
  '/reference/structures',
  '/settings/subjects',
  '/settings/sources',
  '/task/no-such-task',
];

const startsWith = text => new RegExp(`^${text}`);

/** Visits every screen and dialog, calling `inspect(name)` on each. `texts` is the language's. */
export async function tourScreens(app, texts, inspect) {
  const { page } = app;
  async function pressAndInspect(name, ...buttonNames) {
    await app.pressButtons(...buttonNames);
    await inspect(name);
  }
  async function openAndInspect(path, query = '') {
    await app.open(path, query);
    await inspect(path);
  }

  // A fixed date and draw, so that every run meets the same tasks.
  await app.presetControls({
    fixedRandomValue: 0,
    clockOffsetMs: Date.parse('2027-01-08T10:00:00Z') - Date.now(),
  });
  await openAndInspect('/welcome');
  await app.pressButtons(texts.common.continue);
  await page.getByRole('checkbox').first().click();
  await inspect('onboarding subjects');
  await pressAndInspect('onboarding notice', texts.common.continue);
  await pressAndInspect('first day', texts.onboarding.start);
  await pressAndInspect('empty review', startsWith(texts.home.dueToday));

  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
  for (const path of STATIC_PATHS) {
    await openAndInspect(path, 'student=busy');
  }

  await openAndInspect('/settings');
  await pressAndInspect('reset dialog', startsWith(texts.reset.action));

  await app.open('/subject/physics');
  await page.getByRole('searchbox').fill('FY4');
  await inspect('search results');
  await page.getByRole('searchbox').fill('???');
  await inspect('no match');
  await pressAndInspect('year sheet', startsWith(texts.subject.year));

  await openAndInspect('/task/math-advanced-2025-autumn-1');
  await page.getByRole('radio').first().click();
  await pressAndInspect('choice verdicts', texts.task.showExplanation);
  await pressAndInspect('undo bar', startsWith(texts.rating.hard));

  await openAndInspect('/task/physics-2025-spring-4');
  await app.getButton(texts.task.material).first().click();
  await inspect('material');
  await page.getByRole('dialog').getByRole('button').last().click();
  await inspect('figure');
  await app.pressButtons(texts.common.close, texts.common.close);
  await pressAndInspect('explanation', texts.task.showExplanation);
  await page.getByRole('checkbox').first().click();
  await inspect('rubric');

  await app.open('/simulation');
  await pressAndInspect('run', texts.simulation.start);
  await pressAndInspect('unfinished run', texts.common.back);
  await pressAndInspect(
    'submit dialog',
    startsWith(texts.simulation.continueRun),
    texts.run.submit,
  );
  await pressAndInspect('scoring', texts.run.submitConfirm);
  await app.pressButtons(texts.common.back);
  await app.getButton(startsWith(texts.result.estimate)).first().click();
  await inspect('result');
}
