import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../browser/fixtures';
import { findLayoutFaults } from '../browser/layoutFaults';
import { TEXTS } from '../browser/pack';
import { tourScreens } from '../browser/screenTour';

/** Covers a dialog's fade and the deferred part of a task. */
const SETTLE_MS = 300;

const DISPLAYS = [
  { width: 320, height: 568, textPercentage: 100 },
  { width: 390, height: 844, textPercentage: 200 },
  { width: 820, height: 1180, textPercentage: 100 },
];

test.describe.configure({ timeout: 600000 });

for (const colorScheme of ['light', 'dark']) {
  test.describe(() => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test(`axe finds no serious or critical fault in the ${colorScheme} theme`, async ({
      app,
      page,
    }) => {
      await tourScreens(app, TEXTS.en, async screenName => {
        await page.waitForTimeout(SETTLE_MS);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const faults = violations
          .filter(({ impact }) => ['serious', 'critical'].includes(impact))
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
        expect.soft(faults, screenName).toEqual([]);
      });
    });
  });
}

for (const [language, texts] of Object.entries(TEXTS)) {
  for (const { textPercentage, ...viewport } of DISPLAYS) {
    test.describe(() => {
      test.use({ locale: language, viewport });

      test(`nothing overflows in ${language} at ${viewport.width} wide with ${textPercentage} % text`, async ({
        app,
        page,
      }, testInfo) => {
        await app.open('/', `text=${textPercentage}`);
        await tourScreens(app, texts, async screenName => {
          await page.waitForTimeout(SETTLE_MS);
          expect.soft(await page.evaluate(findLayoutFaults), screenName).toEqual([]);
          if (process.env.SCREENSHOTS) {
            await page.screenshot({
              path: testInfo.outputPath(`${screenName.replace(/\W/g, '_')}.png`),
            });
          }
        });
      });
    });
  }
}
