import { describe, expect, it } from 'vitest';

import { parseSoundEntry } from './sound-entry';

const SOURCE = { path: 'dog.wav', author: null, license: 'CC0-1.0' };

describe('parseSoundEntry', () => {
  it('accepts a local file without a package', () => {
    const entry = { kind: 'animal', source: SOURCE };
    expect(parseSoundEntry('dog', entry)).toEqual(entry);
  });

  it('names the sound and the field of a missing license', () => {
    const entry = { kind: 'animal', source: { ...SOURCE, license: undefined } };
    expect(() => parseSoundEntry('dog', entry)).toThrow(/Sound "dog".*source\.license/s);
  });

  it('rejects a trim that ends before it starts', () => {
    const entry = { kind: 'animal', source: SOURCE, trim: { startSeconds: 2, endSeconds: 1 } };
    expect(() => parseSoundEntry('dog', entry)).toThrow('endSeconds must exceed startSeconds');
  });

  it('rejects a synthesized animal call', () => {
    expect(() => parseSoundEntry('dog', { kind: 'animal', recipe: 'ball' })).toThrow('kind');
  });
});
