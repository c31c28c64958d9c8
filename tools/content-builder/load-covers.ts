import path from 'node:path';

import { z } from 'zod';

import { DECK_DEFINITIONS, type DeckDefinition } from './deck-definitions';
import { CONTENT_DIRECTORY } from './paths';
import { readJsonFile } from './read-json-file';
import { type Photo, photoFieldSchema } from './schema/photo';

export interface Cover {
  deck: DeckDefinition;
  photo: Photo;
}

/** Returns the cover of each deck, in the order of the Home screen. */
export function loadCovers(): Cover[] {
  const json = readJsonFile(path.join(CONTENT_DIRECTORY, 'covers.json'));
  const values = z.record(z.string(), z.unknown()).parse(json);
  return DECK_DEFINITIONS.map((deck) => {
    const result = photoFieldSchema.safeParse(values[deck.id]);
    if (!result.success) throw new Error(`Cover "${deck.id}": ${z.prettifyError(result.error)}`);
    return { deck, photo: result.data };
  });
}
