import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { watchPlayback } from './support/playback-log';
import { PreviewDriver } from './support/preview-driver';

function createImage(width: number, height: number, background: string) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Stored sideways, as a phone camera does. Upright, it is 3:4, red above blue. */
async function createRotatedJpeg() {
  const leftHalf = await createImage(2000, 3000, 'red').png().toBuffer();
  return createImage(4000, 3000, 'blue')
    .composite([{ input: leftHalf, left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '19/1 26/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** Returns the stored file behind the only family photo on the screen. */
async function readShownPhoto(page: Page) {
  const image = page.locator('img[src^="blob:"]:visible').last();
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return sharp(Buffer.from(bytes));
}

async function openForm(page: Page) {
  const app = new PreviewDriver(page);
  await app.openHome();
  await app.openSettings();
  await app.press('Add a card');
  return app;
}

test('adds a card from a rotated JPEG, and shows and plays it after a reload', async ({ page }) => {
  const playedClips = await watchPlayback(page);
  const app = await openForm(page);
  await page.getByLabel('Word in English').fill('Aaron');
  await app.pickPhoto('Choose a photo', await createRotatedJpeg());
  await expect(app.getButton('Change photo')).toBeVisible();
  await app.press('Record your voice');
  await app.recordVoice(1500);
  await app.press('Use this recording');
  await app.press('Add card');
  await expect(page.getByText('“Aaron” is ready')).toBeVisible();

  for (const deckTitle of ['Things', 'Dictionary']) {
    await app.openHome();
    playedClips.length = 0;
    await app.press(deckTitle);
    await expect(app.shownWord).toHaveText('Aaron');
    await expect.poll(() => playedClips).toEqual(['recording']);
  }

  const screenshot = sharp(await page.screenshot()).removeAlpha();
  const readPixel = async (top: number) => {
    const pixel = screenshot.clone().extract({ left: 195, top, width: 1, height: 1 });
    return [...(await pixel.raw().toBuffer())].map((channel) => Math.round(channel / 255));
  };
  expect([await readPixel(150), await readPixel(480)]).toEqual([
    [1, 0, 0],
    [0, 0, 1],
  ]);
});

test('stores a photo at card size without its location', async ({ page }) => {
  const app = await openForm(page);
  await app.pickPhoto('Choose a photo', await createRotatedJpeg());
  const { width, height, exif } = await (await readShownPhoto(page)).metadata();
  expect({ width, height, exif }).toEqual({ width: 900, height: 1200, exif: undefined });
});

for (const [name, source, expected] of [
  ['panoramic', [9000, 1000, 'green'], { width: 1200, height: 600, hasAlpha: false }],
  ['tiny', [8, 8, 'green'], { width: 8, height: 8, hasAlpha: false }],
  ['transparent', [500, 500, '#00800080'], { width: 500, height: 500, hasAlpha: true }],
] as const) {
  test(`accepts a ${name} image`, async ({ page }) => {
    const app = await openForm(page);
    const [width, height, color] = source;
    const image = await createImage(width, height, color).png().toBuffer();
    await app.pickPhoto('Choose a photo', image, 'image/png');
    expect(await (await readShownPhoto(page)).metadata()).toMatchObject(expected);
  });
}

test('reports an unreadable image and keeps the typed word', async ({ page }) => {
  const app = await openForm(page);
  await page.getByLabel('Word in English').fill('Aaron');
  await app.pickPhoto('Choose a photo', Buffer.from('not an image'));
  await expect(page.getByText('That picture can’t be opened. Try another one.')).toBeVisible();
  await expect(page.getByLabel('Word in English')).toHaveValue('Aaron');
});
