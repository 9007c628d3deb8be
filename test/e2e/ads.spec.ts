import { expect, test } from '../browser/fixtures';

test('denied tracking gives non-personalised ads', async ({ app }) => {
  await app.presetControls({ trackingConsent: 'denied' });
  await app.open();
  await expect(app.adBanner).toHaveText('Test ad (non-personalised)');
});

for (const adResult of ['failed', 'offline', 'hangs']) {
  test(`the ad result "${adResult}" draws no ad space and does not hold Result back`, async ({
    app,
  }) => {
    await app.presetControls({ adResult });
    await app.open('/', 'student=onboarded&pack=small');
    await app.finishHistorySimulation(10, 10);
    await app.pressButtons('Back');
    await app.selectTab('Home');
    await expect(app.adBanner).toBeHidden();
  });
}

for (const [storeResult, rowName, expectedToasts] of [
  ['cancelled', /^Remove ads/, []],
  ['error', /^Remove ads/, [/The store reported an error/]],
  ['error', /^Restore purchase/, [/The store reported an error/]],
  ['success', /^Restore purchase/, [/nothing to restore/]],
]) {
  test(`the store response "${storeResult}" to ${rowName} without ownership keeps the ads`, async ({
    app,
    page,
  }) => {
    await app.presetControls({ storeResult });
    await app.open('/settings');
    await app.pressButtons(rowName);
    await app.selectTab('Home');
    await expect(page.getByRole('alert')).toHaveText(expectedToasts);
    await expect(app.adBanner).toBeVisible();
  });
}
