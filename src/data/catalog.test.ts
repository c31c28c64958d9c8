import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import type { Card } from '../domain/card';
import { FIXED_DECK_IDS, type FixedDeckId } from '../domain/deck';
import { CARDS, DECKS, FLIP_SOUND } from './generated/catalog';
import { CREDITS, LICENSES } from './generated/credits';

interface Source {
  package?: string;
  path: string;
  crop?: string;
}

interface DeckEntry {
  id: string;
  /** A string is the path of a local photo. */
  photo?: Source | string;
  hint?: Record<string, { photo?: Source | string }>;
  sound?: string;
  obscure?: boolean;
}

const MEDIA_DIRECTORIES = ['assets/cards', 'assets/covers', 'assets/sounds', 'assets/voices'];
const DICTIONARY_DECK_IDS = FIXED_DECK_IDS.filter((id) => id !== 'alphabets' && id !== 'numbers');

function getCards(deckId: FixedDeckId): Card[] {
  return CARDS.filter((card) => card.deckId === deckId);
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function readContent<T>(name: string): T {
  return JSON.parse(readFileSync(`content/${name}.json`, 'utf8'));
}

function readDeck(deckId: FixedDeckId): DeckEntry[] {
  return readContent(`decks/${deckId}`);
}

function toSource(photo: Source | string): Source {
  return typeof photo === 'string' ? { path: photo } : photo;
}

describe('cards', () => {
  it('number exactly 400', () => {
    expect(CARDS).toHaveLength(400);
  });

  it('have unique ids', () => {
    expect(findDuplicates(CARDS.map((card) => card.id))).toEqual([]);
  });

  it('have unique word pairs', () => {
    expect(findDuplicates(CARDS.map((card) => `${card.wordEn}/${card.wordEs}`))).toEqual([]);
  });

  it('have a sound kind exactly when they have a sound', () => {
    expect(CARDS.filter((card) => (card.sfxAsset === null) !== (card.sfxKind === null))).toEqual(
      [],
    );
  });

  it.each(FIXED_DECK_IDS)('with an obscure subject come last in %s', (deckId) => {
    const flags = readDeck(deckId).map((entry) => Number(entry.obscure ?? false));
    expect(flags).toEqual([...flags].sort());
  });
});

describe('decks', () => {
  it('are the seven fixed decks, Dictionary and Shuffle', () => {
    expect(DECKS.map((deck) => deck.id)).toEqual([...FIXED_DECK_IDS, 'dictionary', 'shuffle']);
  });

  it('count from 1 to 10 in Numbers', () => {
    expect(getCards('numbers').map((card) => card.value)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it('start Animals with 20 cards that have a call', () => {
    const firstCards = getCards('animals').slice(0, 20);
    expect(firstCards.map((card) => card.sfxKind)).toEqual(Array(20).fill('animal'));
  });
});

describe('Alphabets', () => {
  const letterCards = getCards('alphabets');

  it('runs from A to Z with Ñ after N', () => {
    expect(letterCards.map((card) => card.letter).join('')).toBe('ABCDEFGHIJKLMNÑOPQRSTUVWXYZ');
  });

  it('lacks an English hint for Ñ only', () => {
    const cards = letterCards.filter((card) => !card.hintWordEn || !card.hintImageEn);
    expect(cards.map((card) => card.letter)).toEqual(['Ñ']);
  });

  it('has a Spanish hint for every letter', () => {
    expect(letterCards.filter((card) => !card.hintWordEs || !card.hintImageEs)).toEqual([]);
  });

  it.each(letterCards)('starts the hints of $letter with it, or contains X and Ñ', (card) => {
    const anchor = card.letter === 'X' || card.letter === 'Ñ' ? '' : '^';
    for (const word of [card.hintWordEn, card.hintWordEs].filter((hint) => hint !== null)) {
      expect(word).toMatch(new RegExp(`${anchor}${card.letter}`, 'i'));
    }
  });
});

describe('assets', () => {
  // Vitest imports an asset as its path from the project root, where Metro gives a number.
  const referencedPaths = [
    ...CARDS.flatMap((card) => [
      card.imageAsset,
      card.audioEn,
      card.audioEs,
      card.sfxAsset,
      card.hintImageEn,
      card.hintImageEs,
    ]),
    ...DECKS.map((deck) => deck.coverImage),
    FLIP_SOUND,
  ].flatMap((asset) => (asset === null ? [] : [String(asset).slice(1)]));

  const filePaths = MEDIA_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => path.extname(name) !== '')
      .map((name) => `${directory}/${name.replaceAll(path.sep, '/')}`),
  );

  it('exist for every reference', () => {
    expect(referencedPaths.filter((file) => !filePaths.includes(file))).toEqual([]);
  });

  it('include no unused file', () => {
    expect(filePaths.filter((file) => !referencedPaths.includes(file))).toEqual([]);
  });

  it('include 399 English and 400 Spanish voice clips', () => {
    const countClips = (language: string) =>
      filePaths.filter((file) => file.startsWith(`assets/voices/${language}/`)).length;
    expect([countClips('en'), countClips('es')]).toEqual([399, 400]);
  });
});

describe('Dictionary', () => {
  function parseCrop(crop = 'InfinityxInfinity+0+0') {
    const [width, height, left, top] = crop.split(/[x+]/).map(Number);
    return { left: left!, top: top!, right: left! + width!, bottom: top! + height! };
  }

  /** Two crops of one file are different pictures when they have no pixel in common. */
  function isSamePicture(a: Source, b: Source): boolean {
    const [first, second] = [parseCrop(a.crop), parseCrop(b.crop)];
    return (
      a.package === b.package &&
      a.path === b.path &&
      Math.max(first.left, second.left) < Math.min(first.right, second.right) &&
      Math.max(first.top, second.top) < Math.min(first.bottom, second.bottom)
    );
  }

  it('has no two cards that share a picture', () => {
    const entries = DICTIONARY_DECK_IDS.flatMap(readDeck);
    const sharingPairs = entries.flatMap((a, index) =>
      entries
        .slice(index + 1)
        .filter((b) => isSamePicture(toSource(a.photo!), toSource(b.photo!)))
        .map((b) => `${a.id}/${b.id}`),
    );
    expect(sharingPairs).toEqual([]);
  });
});

describe('credits', () => {
  function listPackagedSources(): Source[] {
    const entries = FIXED_DECK_IDS.flatMap(readDeck);
    const hints = entries.flatMap((entry) => Object.values(entry.hint ?? {}));
    const sounds = readContent<Record<string, { source?: Source }>>('sounds');
    return [
      ...[...entries, ...hints].map(({ photo }) => photo),
      ...Object.values(readContent<Record<string, Source | string>>('covers')),
      ...entries.map(({ sound }) => (sound ? sounds[sound]?.source : undefined)),
    ]
      .flatMap((source) => (source ? [toSource(source)] : []))
      .filter((source) => source.package !== undefined);
  }

  it('cover every photo and sound that comes from a package', () => {
    const creditedFiles = new Set(CREDITS.map((credit) => `${credit.packageName}:${credit.path}`));
    const files = listPackagedSources().map((source) => `${source.package}:${source.path}`);
    expect(files.filter((file) => !creditedFiles.has(file))).toEqual([]);
  });

  it('each name a license that has a text', () => {
    const licenseIds = LICENSES.filter(({ textAsset }) =>
      /\n\n\s*\S/.test(readFileSync(`.${textAsset}`, 'utf8')),
    ).map(({ id }) => id);
    expect(CREDITS.filter((credit) => !licenseIds.includes(credit.licenseId))).toEqual([]);
  });

  it('name no non-commercial or no-derivatives license', () => {
    expect(LICENSES.filter(({ id }) => /-N[CD]\b/.test(id))).toEqual([]);
  });
});
