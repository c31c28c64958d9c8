import type { CustomCard } from '../../domain/custom-card';
import { compareNewestFirst } from '../../domain/newest-first';
import type { KeyValueStorage } from '../../services/key-value-storage';
import { parseJson } from './json-repository';
import { parseCustomCard } from './stored-formats';

const KEY_PREFIX = 'customCard:';

/** The record of a card that is half added or half deleted. Only this permits deleting its files. */
const TOMBSTONE = JSON.stringify({ deleted: true });

export interface CustomCardRecords {
  /** Newest first. */
  cards: CustomCard[];
  tombstoneIds: string[];
  /** Records that are damaged or whose read failed. */
  unreadableCount: number;
}

export interface CustomCardRepository {
  readAll: () => Promise<CustomCardRecords>;
  write: (card: CustomCard) => Promise<void>;
  writeTombstone: (cardId: string) => Promise<void>;
  remove: (cardId: string) => Promise<void>;
}

export function createCustomCardRepository(storage: KeyValueStorage): CustomCardRepository {
  return {
    readAll: () => readAllRecords(storage),
    write: (card) => storage.setItem(KEY_PREFIX + card.id, JSON.stringify(card)),
    writeTombstone: (cardId) => storage.setItem(KEY_PREFIX + cardId, TOMBSTONE),
    remove: (cardId) => storage.removeItem(KEY_PREFIX + cardId),
  };
}

async function readAllRecords(storage: KeyValueStorage): Promise<CustomCardRecords> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  // One read a key: a batch read rejects as a whole when one record is unreadable.
  const texts = await Promise.all(keys.map((key) => storage.getItem(key).catch(() => null)));

  const records: CustomCardRecords = { cards: [], tombstoneIds: [], unreadableCount: 0 };
  keys.forEach((key, index) => {
    const cardId = key.slice(KEY_PREFIX.length);
    const text = texts[index] ?? null;
    const card = parseCustomCard(parseJson(text));
    if (card?.id === cardId) records.cards.push(card);
    else if (text === TOMBSTONE) records.tombstoneIds.push(cardId);
    else records.unreadableCount += 1;
  });
  records.cards.sort(compareNewestFirst);
  return records;
}
