import { statSync } from 'node:fs';
import path from 'node:path';

import { FIXED_DECK_IDS } from '../../../src/domain/deck';
import { getPhotoPath, OUTPUT_DIRECTORIES } from '../asset-paths';
import { collectCredits } from '../generate/collect-credits';
import { listBuiltFiles } from '../list-built-files';
import { type Content, getSoundId } from '../load-content';
import type { Manifest } from '../manifest';
import { PROJECT_ROOT } from '../paths';

const SMALL_SOURCE_PX = 400;

type Figures = Record<string, number>;

/** Returns the size of the built files under `directory` in MB (10^6 bytes). */
export function measureMegabytes(directory = ''): number {
  const byteCount = listBuiltFiles(PROJECT_ROOT)
    .filter((file) => file.startsWith(directory))
    .reduce((sum, file) => sum + statSync(path.join(PROJECT_ROOT, file)).size, 0);
  return Number((byteCount / 1e6).toFixed(2));
}

function countCards({ cards }: Content): Figures {
  const figures: Figures = { Cards: cards.length };
  for (const deckId of FIXED_DECK_IDS) {
    const deckCards = cards.filter((card) => card.deckId === deckId);
    const soundCount = deckCards.filter((card) => getSoundId(card) !== undefined).length;
    figures[`Cards in ${deckId}`] = deckCards.length;
    if (soundCount > 0) figures[`Cards in ${deckId} with a sound`] = soundCount;
  }
  figures['Obscure subjects'] = cards.filter((card) => 'photo' in card && card.obscure).length;
  return figures;
}

function countPhotos({ cardPhotos }: Content, manifest: Manifest): Figures {
  const entries = cardPhotos.map(({ card, language }) => manifest[getPhotoPath(card.id, language)]);
  const enlargements = entries.map((entry) => entry?.enlargement ?? 0);
  const sourceSizes = entries.map((entry) => entry?.sourceSizePx ?? 0);
  const figures: Figures = {
    'Card photos': cardPhotos.length,
    [`Photos from a source under ${SMALL_SOURCE_PX} px`]: sourceSizes.filter(
      (size) => size < SMALL_SOURCE_PX,
    ).length,
    'Photos enlarged more than 3x': enlargements.filter((value) => value > 3).length,
    'Largest enlargement': Math.max(...enlargements),
  };
  for (const { photo } of cardPhotos) {
    const name = `Photos with fit "${photo.fit}"`;
    figures[name] = (figures[name] ?? 0) + 1;
  }
  return figures;
}

function countLicenses(content: Content): Figures {
  const credits = collectCredits(content);
  const countCredits = (pattern: RegExp): number =>
    credits.filter(({ licenseId }) => pattern.test(licenseId)).length;
  return {
    'Third-party source files': credits.length,
    'Source files under the GPL': countCredits(/^GPL/),
    'Source files under the LGPL': countCredits(/^LGPL/),
    'Source files under the GFDL': countCredits(/^GFDL/),
    'Source files under the Unsplash or Pexels license': countCredits(/Unsplash|Pexels/),
  };
}

/** Returns the figures that docs/content.md states. */
export function calculateFigures(content: Content, manifest: Manifest): Figures {
  const sizes = OUTPUT_DIRECTORIES.map(
    (directory) => [`MB in ${directory}`, measureMegabytes(directory)] as const,
  );
  return {
    ...countCards(content),
    ...countPhotos(content, manifest),
    ...countLicenses(content),
    ...Object.fromEntries(sizes),
    'MB in all': measureMegabytes(),
  };
}
