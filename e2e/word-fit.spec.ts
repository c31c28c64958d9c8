import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { calculateWordFontSize } from '../src/domain/word-fit';
import { fonts } from '../src/theme/typography';
import { PreviewDriver } from './support/preview-driver';

const BOX = { width: 240, height: Infinity, maxFontSize: 500 };
const CUSTOM_WORDS = ['W'.repeat(30), 'MAMÁ', 'Wawa', '“Ñoño”', '1000', 'Бабушка', '👵🏽👵🏽'];

function listCatalogWords() {
  return readdirSync('content/decks').flatMap((fileName) =>
    [
      ...readFileSync(`content/decks/${fileName}`, 'utf8').matchAll(/"\w*[wW]ord\w*": "(.+?)"/g),
    ].flatMap((match) => match[1]!.split(' ')),
  );
}

test('sizes every word so that the real typeface fits its box', async ({ page }) => {
  await new PreviewDriver(page).openHome();
  const sizedWords = [...listCatalogWords(), ...CUSTOM_WORDS].map((word) => ({
    word,
    font: `${calculateWordFontSize(word, BOX)}px ${fonts.child}`,
  }));
  expect(sizedWords.length).toBeGreaterThan(800);

  const overflowingWords = await page.evaluate(
    ({ entries, maxWidth }) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      return entries.filter(({ word, font }) => {
        context.font = font;
        return context.measureText(word).width > maxWidth;
      });
    },
    { entries: sizedWords, maxWidth: BOX.width },
  );
  expect(overflowingWords).toEqual([]);
});
