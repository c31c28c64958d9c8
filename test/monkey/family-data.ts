import { CARDS } from '../../src/data/generated/catalog';
import type { Card } from '../../src/domain/card';
import type { Language } from '../../src/domain/language';
import type { Settings } from '../../src/domain/settings';
import type { FakeDevice } from '../fakes/fake-device';

const CUSTOM_CARD_DECK_IDS = ['food', 'animals', 'things'] as const;

/** The word, photo and clips that belong to one card. */
export interface ExpectedCard {
  word: string;
  photoUri: string;
  clipNames: string[];
}

/** Even seeds turn AutoForward on, and multiples of 3 use Spanish. */
export function selectSettings(seed: number) {
  return {
    language: seed % 3 === 0 ? 'es' : 'en',
    autoForward: seed % 2 === 0,
    autoForwardSec: 3,
    showRecordButton: true,
  } satisfies Partial<Settings>;
}

/** Stores custom cards, recordings and photo overrides. Returns every card of the library. */
export function storeFamilyData(device: FakeDevice, language: Language): ExpectedCard[] {
  const getStoredPhotoUri = (cardId: string) => `${device.disk.documentUri}photos/${cardId}.1.webp`;

  const customCards = CUSTOM_CARD_DECK_IDS.map((deckId) => {
    const word = `our-${deckId}`;
    const cardId = `custom-${word}`;
    device.storeCustomCard(word, { deckId });
    return { word, photoUri: getStoredPhotoUri(cardId), clipNames: [`recording-${cardId}`] };
  });

  const builtInCards = CARDS.map((card, index) => {
    const hasRecording = index % 4 === 0;
    const hasPhotoOverride = index % 7 === 0 && card.letter === null;
    if (hasRecording) device.storeRecording(card.id);
    if (hasPhotoOverride) device.storePhotoOverride(card.id);

    const { word, image } = getLocalizedContent(card, language);
    const voiceName = hasRecording ? `recording-${card.id}` : `voices/${language}/${card.id}`;
    const soundNames = String(card.sfxAsset).match(/sounds\/[^.]+/) ?? [];
    return {
      word,
      photoUri: hasPhotoOverride ? getStoredPhotoUri(card.id) : String(image),
      clipNames: [voiceName, ...soundNames],
    };
  });

  return [...customCards, ...builtInCards];
}

function getLocalizedContent(card: Card, language: Language) {
  return language === 'es'
    ? { word: card.hintWordEs ?? card.wordEs, image: card.hintImageEs ?? card.imageAsset }
    : { word: card.hintWordEn ?? card.wordEn, image: card.hintImageEn ?? card.imageAsset };
}
