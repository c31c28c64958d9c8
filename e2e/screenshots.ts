import { test, type Page } from '@playwright/test';
import { LANGUAGES } from '../src/domain/language';
import { PreviewDriver } from './support/preview-driver';
import { TOURS, waitUntilSettled } from './tours/all-tours';

// Not a test: `npm run screenshots` writes every screen and state to screenshots/.

const DEVICES = [
  { name: '320x568', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: '390x844', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { name: '820x1180', width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { name: '1180x820', width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  { name: 'large-text', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/** A browser has no system text scale, so this doubles the parents' typeface in place. */
async function doubleParentText(page: Page) {
  await page.locator('[dir=auto], span, input').evaluateAll((elements) => {
    const sizedElements = elements
      .filter((element) => !element.dataset.isDoubled)
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      });
    for (const { element, fontFamily, fontSize, lineHeight } of sizedElements) {
      if (!fontFamily.includes('Nunito')) continue;
      element.dataset.isDoubled = 'true';
      element.style.fontSize = `calc(2 * ${fontSize})`;
      element.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
  });
}

for (const { name: deviceName, width, height, insets } of DEVICES) {
  for (const language of LANGUAGES) {
    const directory = `screenshots/${deviceName}-${language}`;
    for (const [tourName, runTour] of TOURS) {
      test(`${directory} ${tourName}`, async ({ page, context }) => {
        await page.setViewportSize({ width, height });
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

        await runTour(new PreviewDriver(page, language), async (name) => {
          await waitUntilSettled(page);
          if (deviceName === 'large-text') await doubleParentText(page);
          await page.screenshot({ path: `${directory}/${name}.png` });
        });
      });
    }
  }
}
