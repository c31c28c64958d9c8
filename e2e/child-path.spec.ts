import { expect, test } from '@playwright/test';
import { watchPlayback } from './support/playback-log';
import { PreviewDriver } from './support/preview-driver';

test('opens Animals, hears the word and the call, swipes, and switches to Spanish', async ({
  page,
}) => {
  const playedClips = await watchPlayback(page);
  const app = new PreviewDriver(page);
  await app.openHome();

  await app.press('Animals');
  await expect(app.shownWord).toHaveText('dog');
  await expect.poll(() => playedClips).toEqual(['voices/en/dog', 'sounds/dog']);

  await app.swipe('left');
  await expect(app.shownWord).toHaveText('cat');
  await expect.poll(() => playedClips).toContain('voices/en/cat');

  await app.goBack();
  await app.openSettings();
  await app.selectOption('Español');
  await app.press('Atrás');
  await app.press('Animales');
  await expect(app.shownWord).toHaveText('perro');
  await expect.poll(() => playedClips).toContain('voices/es/dog');
});

test('turns the card with one finger while another rests on it', async ({ page, context }) => {
  const app = new PreviewDriver(page);
  await app.openHome();
  await app.press('Numbers');
  await expect(app.shownWord).toHaveText('one');

  const session = await context.newCDPSession(page);
  const palm = { id: 0, x: 60, y: 700 };
  const sendTouch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: (typeof palm)[]
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', palm);
  for (const expectedWord of ['two', 'three']) {
    await page.waitForTimeout(300);
    await sendTouch('touchStart', palm, { id: 1, x: 300, y: 300 });
    await sendTouch('touchMove', palm, { id: 1, x: 200, y: 340 });
    await sendTouch('touchEnd', { id: 1, x: 200, y: 340 });
    await expect(app.shownWord).toHaveText(expectedWord);
  }
});

test('turns the card with the finger during a drag', async ({ page }) => {
  const app = new PreviewDriver(page);
  await app.openHome();
  await app.press('Numbers');
  const measureWidth = async () => (await app.shownWord.boundingBox())!.width;
  const restingWidth = await measureWidth();

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(180, 400, { steps: 4 });
  await expect.poll(measureWidth).toBeLessThan(restingWidth * 0.7);
});

test('does not rotate the card under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const app = new PreviewDriver(page);
  await app.openHome();
  await app.press('Numbers');
  const restingBox = await app.shownWord.boundingBox();

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(180, 400, { steps: 4 });
  await page.waitForTimeout(300);
  expect(await app.shownWord.boundingBox()).toEqual(restingBox);
});

test('makes no request to another host', async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const app = new PreviewDriver(page);
  await app.openHome();
  await app.press('Shuffle');
  await app.swipe('left');
  await app.goBack();
  await app.openSettings();
  await app.press('About Lorito');
  await app.press('Credits');
  expect([...origins]).toEqual([baseURL]);
});
