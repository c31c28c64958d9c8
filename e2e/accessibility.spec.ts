import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { PreviewDriver } from './support/preview-driver';
import { TOURS, waitUntilSettled } from './tours/all-tours';

const MIN_TARGET_DP = 44;
const MIN_CHILD_TARGET_DP = 56;

async function listSeriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function listSmallTargets(page: Page, minSize: number) {
  return page
    .locator(':is([role=button], [role=switch], [role=radio], input):visible')
    .evaluateAll(
      (elements, size) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < size)
          .map((element) => element.ariaLabel ?? element.textContent),
      minSize,
    );
}

// The smallest screen and the longer language leave the least room.
test.use({ viewport: { width: 320, height: 568 } });

for (const [tourName, runTour] of TOURS) {
  test(`${tourName} has no serious axe finding and no small target`, async ({ page }) => {
    await runTour(new PreviewDriver(page, 'es'), async (name) => {
      await waitUntilSettled(page);
      expect.soft(await listSmallTargets(page, MIN_TARGET_DP), name).toEqual([]);
      expect.soft(await listSeriousFindings(page), name).toEqual([]);
    });
  });
}

test('gives the child’s controls targets of 56 dp', async ({ page }) => {
  const app = new PreviewDriver(page);
  await app.launch();
  expect(await listSmallTargets(page, MIN_CHILD_TARGET_DP)).toEqual(['Parent settings']);
  await app.press('Animals');
  await app.shownWord.waitFor();
  expect(await listSmallTargets(page, MIN_CHILD_TARGET_DP)).toEqual([]);
});
