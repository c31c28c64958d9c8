import { expect, it } from 'vitest';

import { parseDeck } from './load-deck';

const DOG = { id: 'dog', wordEn: 'dog', wordEs: 'perro', photo: 'content/local/dog.jpg' };

it('reads a string as a local photo that covers the frame', () => {
  expect(parseDeck('animals', [DOG])).toMatchObject([
    { photo: { path: 'content/local/dog.jpg', fit: 'cover' } },
  ]);
});

it.each([
  ['wordEs', { wordEs: ' perro' }],
  ['photo.crop', { photo: { path: 'dog.jpg', crop: '10x10' } }],
  ['photo.license', { photo: { package: 'scratch', path: 'dog.jpg' } }],
  ['photo.count', { photo: { path: 'dog.jpg', fit: 'group' } }],
  ['photo.corp', { photo: { path: 'dog.jpg', corp: '10x10+0+0' } }],
])('names the card and the invalid field %s', (field, overrides) => {
  expect(() => parseDeck('animals', [{ ...DOG, ...overrides }])).toThrow(
    `Card "dog", field "${field}"`,
  );
});

it('names a card without an id by its index', () => {
  expect(() => parseDeck('animals', [DOG, { ...DOG, id: undefined }])).toThrow(
    'Card "animals[1]", field "id"',
  );
});

it('reports every invalid card at once', () => {
  const cards = ['dog', 'cat'].map((id) => ({ ...DOG, id, wordEn: '' }));
  expect(() => parseDeck('animals', cards)).toThrow(/"dog".*\n.*"cat"/);
});
