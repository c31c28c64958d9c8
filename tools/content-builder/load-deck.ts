import path from 'node:path';

import { z } from 'zod';

import { FIXED_DECK_IDS, type FixedDeckId } from '../../src/domain/deck';
import { describeCardField } from './error-message';
import { CONTENT_DIRECTORY } from './paths';
import { readJsonFile } from './read-json-file';
import {
  type LetterCardEntry,
  letterCardSchema,
  type WordCardEntry,
  wordCardSchema,
} from './schema/card';

export type CardEntry = (WordCardEntry | LetterCardEntry) & { deckId: FixedDeckId };

/** Validates the parsed JSON of a deck file. The error lists each invalid card and field. */
export function parseDeck(deckId: FixedDeckId, json: unknown): CardEntry[] {
  if (!Array.isArray(json)) throw new Error(`Deck "${deckId}": expected an array of cards`);
  const schema = deckId === 'alphabets' ? letterCardSchema : wordCardSchema;
  const problems: string[] = [];
  const cards = json.flatMap((value: unknown, index) => {
    const result = schema.safeParse(value);
    if (result.success) return [{ ...result.data, deckId }];
    const cardId = z.object({ id: z.string() }).safeParse(value).data?.id ?? `${deckId}[${index}]`;
    for (const issue of result.error.issues) {
      const unknownKeys = issue.code === 'unrecognized_keys' ? issue.keys : [];
      const field = [...issue.path, ...unknownKeys.slice(0, 1)].join('.');
      problems.push(`${describeCardField(cardId, field)}: ${issue.message}`);
    }
    return [];
  });
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return cards;
}

export function loadDeck(deckId: FixedDeckId): CardEntry[] {
  return parseDeck(deckId, readJsonFile(path.join(CONTENT_DIRECTORY, 'decks', `${deckId}.json`)));
}

/** Returns the cards of the seven fixed decks, in deck order. */
export function loadCards(): CardEntry[] {
  return FIXED_DECK_IDS.flatMap(loadDeck);
}
