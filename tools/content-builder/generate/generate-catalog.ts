import type { Card } from '../../../src/domain/card';
import type { Deck } from '../../../src/domain/deck';
import { getCoverPath, getPhotoPath, getSoundPath, getVoicePath } from '../asset-paths';
import { type Content, FLIP_SOUND_ID } from '../load-content';
import type { CardEntry } from '../load-deck';
import type { LetterCardEntry, WordCardEntry } from '../schema/card';
import { formatArray, GENERATED_HEADER } from './format-module';

interface AssetReference {
  assetPath: string;
}

/** A record of the catalog before formatting: each field is a literal or an imported asset. */
type Fields<T> = Record<keyof T, string | number | null | AssetReference>;

function refer(assetPath: string): AssetReference {
  return { assetPath };
}

function createWordFields(card: CardEntry & WordCardEntry, { sounds }: Content): Fields<Card> {
  return {
    id: card.id,
    deckId: card.deckId,
    imageAsset: refer(getPhotoPath(card.id)),
    wordEn: card.wordEn,
    wordEs: card.wordEs,
    audioEn: refer(getVoicePath(card.id, 'en')),
    audioEs: refer(getVoicePath(card.id, 'es')),
    sfxAsset: card.sound === undefined ? null : refer(getSoundPath(card.sound)),
    sfxKind: card.sound === undefined ? null : (sounds.get(card.sound)?.kind ?? null),
    letter: null,
    hintImageEn: null,
    hintImageEs: null,
    hintWordEn: null,
    hintWordEs: null,
    value: card.value ?? null,
  };
}

function createLetterFields(card: CardEntry & LetterCardEntry): Fields<Card> {
  // A letter that English lacks never shows in English, but `Card` requires these two assets.
  const defaultLanguage = card.hint.en ? 'en' : 'es';
  return {
    id: card.id,
    deckId: card.deckId,
    imageAsset: refer(getPhotoPath(card.id, defaultLanguage)),
    wordEn: card.wordEn,
    wordEs: card.wordEs,
    audioEn: refer(getVoicePath(card.id, defaultLanguage)),
    audioEs: refer(getVoicePath(card.id, 'es')),
    sfxAsset: null,
    sfxKind: null,
    letter: card.wordEs,
    hintImageEn: card.hint.en ? refer(getPhotoPath(card.id, 'en')) : null,
    hintImageEs: refer(getPhotoPath(card.id, 'es')),
    hintWordEn: card.hint.en?.word ?? null,
    hintWordEs: card.hint.es.word,
    value: null,
  };
}

/** `assets/voices/en/sea-lion.m4a` becomes `voices_en_sea_lion`. */
function getIdentifier(assetPath: string): string {
  return assetPath.replace(/^assets\/|\.\w+$/g, '').replace(/\W/g, '_');
}

/** Returns the text of src/data/generated/catalog.ts. */
export function generateCatalog(content: Content): string {
  const assetPaths = new Set<string>();
  const formatValue = (value: Fields<Card>['id']): string => {
    if (value === null || typeof value !== 'object') return JSON.stringify(value);
    assetPaths.add(value.assetPath);
    return getIdentifier(value.assetPath);
  };
  const formatRecord = (fields: Fields<Card> | Fields<Deck>): string => {
    const properties = Object.entries(fields).map(
      ([key, value]) => `${key}: ${formatValue(value)}`,
    );
    return `{ ${properties.join(', ')} }`;
  };

  const cards = content.cards.map((card) =>
    formatRecord('hint' in card ? createLetterFields(card) : createWordFields(card, content)),
  );
  const decks = content.covers.map(({ deck }) =>
    formatRecord({ ...deck, coverImage: refer(getCoverPath(deck.id)) }),
  );
  const flipSound = formatValue(refer(getSoundPath(FLIP_SOUND_ID)));
  return [
    GENERATED_HEADER,
    ...[...assetPaths]
      .sort()
      .map((file) => `import ${getIdentifier(file)} from '../../../${file}';`),
    "import type { Card } from '../../domain/card';",
    "import type { Deck } from '../../domain/deck';\n",
    `export const CARDS: readonly Card[] = ${formatArray(cards)};\n`,
    `export const DECKS: readonly Deck[] = ${formatArray(decks)};\n`,
    `export const FLIP_SOUND: number = ${flipSound};\n`,
  ].join('\n');
}
