import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it } from 'vitest';

import type { FixedDeckId } from '../../src/domain/deck';
import { listCardPhotos } from './card-photos';
import { parseDeck } from './load-deck';
import { planOutputs } from './plan-outputs';

const directory = mkdtempSync(path.join(tmpdir(), 'plan-outputs-'));
afterAll(() => rmSync(directory, { recursive: true }));

const PHOTO = { package: 'scratch', path: 'dog.png', license: 'CC-BY-SA-3.0' };
const DOG = { id: 'dog', wordEn: 'dog', wordEs: 'perro', photo: PHOTO };

function hashOutputs(cardJson: object, deckId: FixedDeckId = 'animals'): Record<string, string> {
  const cards = parseDeck(deckId, [cardJson]);
  const cardPhotos = cards.flatMap((card) => listCardPhotos(card, () => undefined));
  const outputs = planOutputs({ cards, cardPhotos, covers: [], sounds: new Map() });
  return Object.fromEntries(outputs.map((output) => [output.path, output.hashInputs()]));
}

function listChangedPaths(before: Record<string, string>, after: Record<string, string>): string[] {
  return Object.keys(after).filter((outputPath) => before[outputPath] !== after[outputPath]);
}

it.each([
  ['a crop', { photo: { ...PHOTO, crop: '400x500+0+0' } }, ['assets/cards/dog.webp']],
  ['an author', { photo: { ...PHOTO, author: 'Ana' } }, []],
  ['a word', { wordEs: 'perrito' }, ['assets/voices/es/dog.m4a']],
  ['a pronunciation', { pronunciation: { en: 'D AA1 G' } }, ['assets/voices/en/dog.m4a']],
])('invalidates only the outputs that %s affects', (_, overrides, expectedPaths) => {
  const changedPaths = listChangedPaths(hashOutputs(DOG), hashOutputs({ ...DOG, ...overrides }));
  expect(changedPaths).toEqual(expectedPaths);
});

it('invalidates a voice when the bytes of its recording change', () => {
  const recordingPath = path.join(directory, 'dog.wav');
  const card = { ...DOG, recording: { en: recordingPath } };
  writeFileSync(recordingPath, 'first take');
  const before = hashOutputs(card);
  writeFileSync(recordingPath, 'second take');
  expect(listChangedPaths(before, hashOutputs(card))).toEqual(['assets/voices/en/dog.m4a']);
});

it('plans no English output for a letter without an English hint', () => {
  const hint = { es: { word: 'araña', photo: PHOTO } };
  const hashes = hashOutputs({ id: 'letter-enye', wordEn: 'Ñ', wordEs: 'Ñ', hint }, 'alphabets');
  expect(Object.keys(hashes)).toEqual([
    'assets/cards/letter-enye-es.webp',
    'assets/voices/es/letter-enye.m4a',
  ]);
});
