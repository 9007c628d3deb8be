import { expect, test } from '../browser/fixtures';

const PHYSICS_TASK = '/task/physics-2025-spring-4';
const SMALL_PACK = 'student=onboarded&pack=small';

test.describe(() => {
  test.use({ locale: 'sv-FI' });

  test('acceptance 1: onboarding on a Swedish device leads to Home with 0 reviews due', async ({
    app,
    page,
  }) => {
    await app.open('/', '');
    await app.pressButtons('Fortsätt');
    await page.getByRole('checkbox', { name: 'Fysik' }).click();
    await app.pressButtons('Fortsätt');
    await expect(app.getText(/inte en produkt från Studentexamensnämnden/)).toBeVisible();
    await app.pressButtons('Börja öva');
    await expect(app.getButton(/^Att repetera i dag 0 uppgifter/)).toBeVisible();
  });
});

test('acceptance 2: "Show explanation" reveals all four sections', async ({ app }) => {
  await app.open(PHYSICS_TASK);
  await app.pressButtons('Show explanation');
  await expect(app.getHeading('Explanation')).toBeInViewport();
  for (const name of ['Good-answer features', 'Points split', 'Typical trap']) {
    await expect(app.getHeading(name)).toBeVisible();
  }
});

test('acceptance 3: the substitution note is above the material', async ({ app, page }) => {
  await app.open(PHYSICS_TASK);
  const table = await page.getByRole('table').boundingBox();
  const note = await page.getByRole('note').filter({ hasText: /.{40}/ }).boundingBox();
  expect(note.y + note.height).toBeLessThan(table.y);
});

test('acceptance 4: a task rated hard is in Review a day later', async ({ app, page }) => {
  await page.clock.install({ time: '2027-01-08T12:00:00+02:00' });
  await app.open(PHYSICS_TASK);
  await app.scoreAndRate(12, 'Hard');
  await app.pressButtons('Back');
  await expect(app.getButton(/^Reviews due today 0/)).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await app.pressButtons('Start review');
  await expect(app.getField('Answer 4.3')).toBeVisible();
});

test('acceptance 5: 60 minutes of a 12-task subject is 2 tasks', async ({ app }) => {
  await app.open('/', SMALL_PACK);
  await app.chooseSimulation('History', '1 h');
  await expect(app.getText('2 tasks')).toBeVisible();
});

test('acceptance 6: a run that times out moves to scoring with its answers locked', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open('/', SMALL_PACK);
  await app.startSimulation('Physics', '30 min');
  await app.typeAnswer('Answer 4.2', 'N = F − G');
  await page.clock.fastForward('30:00');
  await expect(app.getHeading('Scoring')).toBeVisible();
  await expect(app.getField('Answer 4.2')).toHaveValue('N = F − G');
  await expect(app.getField('Answer 4.2')).not.toBeEditable();
});

test('acceptance 7: 30 of 40 points with E at 0.72 gives an E and the topics that lost points', async ({
  app,
  page,
}) => {
  await app.open('/', SMALL_PACK);
  await app.finishHistorySimulation(18, 12);
  await app.pressButtons('Close ad');
  await expect(page.getByRole('img', { name: /^Grade estimate: E,/ })).toBeVisible();
  await expect(app.getText('30 / 40 p. · 75%')).toBeVisible();
  await expect(page.getByTestId('topic-loss').first()).toContainText(
    'Humans, the environment and history',
  );
});

test('acceptance 8: a purchase removes the banner, also after a restart', async ({ app, page }) => {
  await app.open();
  await expect(app.adBanner).toBeVisible();
  await app.selectTab('Settings');
  await app.pressButtons(/^Remove ads/);
  await app.selectTab('Home');
  await expect(app.adBanner).toBeHidden();
  await app.waitUntilStored('"adsRemoved":true');
  await page.reload();
  await app.selectTab('Settings');
  await expect(app.getText('Ads removed')).toBeVisible();
  await app.selectTab('Home');
  await expect(app.adBanner).toBeHidden();
});

test.describe(() => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('acceptance 9: Restore removes ads after a reinstall', async ({ app, page }) => {
    await app.open('/settings');
    await app.pressButtons(/^Remove ads/);
    await app.waitUntilStored('"adsRemoved":true');
    await app.pressButtons('Reinstall the app', 'Continue');
    await page.getByRole('checkbox', { name: 'Physics' }).click();
    await app.pressButtons('Continue', 'Start practising');
    await expect(app.adBanner).toBeVisible();
    await app.selectTab('Settings');
    await app.pressButtons(/^Restore purchase/);
    await app.selectTab('Home');
    await expect(app.adBanner).toBeHidden();
  });
});

test('acceptance 10: practice and review work offline, with no ad space', async ({
  app,
  page,
  context,
}) => {
  // On a phone these files are inside the app.
  await page.route('**/*.json', route =>
    route.fulfill({ path: `generated/pack${new URL(route.request().url()).pathname}` }),
  );
  await page.clock.install({ time: '2027-01-08T12:00:00+02:00' });
  await app.open('/', SMALL_PACK);
  await expect(app.adBanner).toBeVisible();
  await page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
  await context.setOffline(true);
  await expect(app.adBanner).toBeHidden();

  await app.pressButtons(/Physics/, /Force and motion/, /^4\. /);
  await app.typeAnswer('Answer 4.2', '21 mN');
  await app.scoreAndRate(6, 'Hard');
  await app.pressButtons('Back to the list', 'Back');
  await page.clock.fastForward('24:00:00');
  await app.pressButtons('Start review');
  await app.scoreAndRate(15, 'OK');
  await expect(app.getHeading('Nothing due — next review on 11 Jan 2027')).toBeVisible();
});

test('acceptance 11: reset clears completion and history and keeps the language', async ({
  app,
  page,
}) => {
  await app.open('/', SMALL_PACK);
  await app.finishHistorySimulation(18, 12);
  await app.pressButtons('Close ad', 'Back');
  await app.selectTab('Home');
  await expect(app.getButton(/^100% History/)).toBeVisible();
  await app.selectTab('Settings');
  await app.selectOption('Language', 'Svenska');
  await app.pressButtons(/^Nollställ framstegen/, 'Fortsätt', 'Radera allt');
  await app.waitUntilStored('"attempts"', { isPresent: false });
  await page.reload();
  await app.selectTab('Hem');
  await expect(app.getButton(/^0\s% Historia/)).toBeVisible();
  await app.selectTab('Prov');
  await expect(app.getText(/^Inga resultat ännu/)).toBeVisible();
});
