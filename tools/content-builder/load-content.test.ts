import { expect, it } from 'vitest';

import { listCardPhotos } from './card-photos';
import { findContentProblems } from './load-content';
import { parseDeck } from './load-deck';

const DOG = { id: 'dog', wordEn: 'dog', wordEs: 'perro', photo: 'dog.jpg' };

function findProblems(deckJson: object[]): string[] {
  const cards = parseDeck('animals', deckJson);
  const cardPhotos = cards.flatMap((card) => listCardPhotos(card, () => undefined));
  return findContentProblems({ cards, cardPhotos, covers: [], sounds: new Map() });
}

it('accepts a card with a local photo', () => {
  expect(findProblems([DOG])).toEqual([]);
});

it('reports a duplicate id', () => {
  expect(findProblems([DOG, DOG])).toEqual(['Card "dog", field "id": duplicate']);
});

it('reports an unknown sound', () => {
  expect(findProblems([{ ...DOG, sound: 'bark' }])).toEqual([
    'Card "dog", field "sound": content/sounds.json has no entry "bark"',
  ]);
});

it('reports a license without a text', () => {
  expect(findProblems([{ ...DOG, photo: { path: 'dog.jpg', license: 'Unknown' } }])).toEqual([
    'Card "dog", field "photo.license": content/licenses/Unknown.txt does not exist',
  ]);
});

it('rejects a hint that reuses the photo of an unknown card', () => {
  const hint = { es: { word: 'perro', photoOf: 'dog' } };
  const [letter] = parseDeck('alphabets', [{ id: 'letter-p', wordEn: 'P', wordEs: 'P', hint }]);
  expect(() => listCardPhotos(letter!, () => undefined)).toThrow(
    'Card "letter-p", field "hint.es.photoOf": no card "dog" has a photo',
  );
});
