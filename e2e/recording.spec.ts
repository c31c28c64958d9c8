import { expect, test, type Page } from '@playwright/test';
import { watchPlayback } from './support/playback-log';
import { PreviewDriver } from './support/preview-driver';

async function recordBall(page: Page) {
  const playedClips = await watchPlayback(page);
  const app = new PreviewDriver(page);
  await app.launch({ showRecordButton: true });
  await app.press('Things');
  await app.press('Record your voice');
  await app.passGate();
  await app.recordVoice(2000);
  playedClips.length = 0;
  await app.press('Save');
  await expect.poll(() => playedClips).toEqual(['recording', 'sounds/ball']);
  playedClips.length = 0;
  return { app, playedClips, indicator: page.getByTestId('recording-indicator') };
}

test('4: shows the indicator after a save, and plays the recording on a tap', async ({ page }) => {
  const { app, playedClips, indicator } = await recordBall(page);
  await expect(indicator).toBeVisible();
  await app.tapCard();
  await expect.poll(() => playedClips[0]).toBe('recording');
});

test('5: leaves the built-in voice and effect on other cards', async ({ page }) => {
  const { app, playedClips } = await recordBall(page);
  while ((await app.shownWord.innerText()) !== 'clock') await app.swipe('left');
  await expect.poll(() => playedClips.slice(-2)).toEqual(['voices/en/clock', 'sounds/clock']);
});

test('6: returns to the built-in voice after a confirmed deletion', async ({ page }) => {
  const { app, playedClips, indicator } = await recordBall(page);
  await app.press('Record your voice');
  await app.passGate();
  await app.press('Delete');
  await app.pressInDialog('Delete');
  await expect.poll(() => playedClips[0]).toBe('voices/en/ball');
  await expect(indicator).toBeHidden();
});

test('7: keeps the recording after a reload and a change to Spanish', async ({ page }) => {
  const { app, playedClips } = await recordBall(page);
  await app.openHome();
  await app.openSettings();
  await app.selectOption('Español');
  await app.press('Atrás');
  await app.press('Cosas');
  await expect(app.shownWord).toHaveText('pelota');
  await expect.poll(() => playedClips[0]).toBe('recording');
});
