import path from 'node:path';

import { loadSoundEntries, type SoundEntry } from './audio/sound-entry';
import { type CardPhoto, listCardPhotos } from './card-photos';
import { describeCardField } from './error-message';
import { hasLicense } from './licenses';
import { type Cover, loadCovers } from './load-covers';
import { type CardEntry, loadCards } from './load-deck';
import { CONTENT_DIRECTORY } from './paths';

export const FLIP_SOUND_ID = 'flip';

/** Everything under content/, validated. */
export interface Content {
  cards: CardEntry[];
  cardPhotos: CardPhoto[];
  covers: Cover[];
  /** The flip sound and the sounds that cards name. */
  sounds: Map<string, SoundEntry>;
}

export function getSoundId(card: CardEntry): string | undefined {
  return 'photo' in card ? card.sound : undefined;
}

function findCardProblems(card: CardEntry, { cards, sounds }: Content): string[] {
  const problems: string[] = [];
  const addProblem = (field: string, message: string): void => {
    problems.push(`${describeCardField(card.id, field)}: ${message}`);
  };
  if (cards.find(({ id }) => id === card.id) !== card) addProblem('id', 'duplicate');
  const soundId = getSoundId(card);
  if (soundId !== undefined && !sounds.has(soundId)) {
    addProblem('sound', `content/sounds.json has no entry "${soundId}"`);
  }
  if ('photo' in card && (card.deckId === 'numbers') !== (card.value !== undefined)) {
    addProblem('value', 'required in the Numbers deck, and invalid elsewhere');
  }
  return problems;
}

function findLicenseProblems({ cardPhotos, covers, sounds }: Content): string[] {
  const references = [
    ...cardPhotos.map(({ card, field, photo }) => ({
      label: describeCardField(card.id, `${field}.license`),
      licenseId: photo.license,
    })),
    ...covers.map(({ deck, photo }) => ({ label: `Cover "${deck.id}"`, licenseId: photo.license })),
    ...[...sounds].map(([soundId, entry]) => ({
      label: `Sound "${soundId}"`,
      licenseId: 'source' in entry ? entry.source.license : undefined,
    })),
  ];
  return references.flatMap(({ label, licenseId }) =>
    licenseId === undefined || hasLicense(licenseId)
      ? []
      : [`${label}: content/licenses/${licenseId}.txt does not exist`],
  );
}

/** Returns one message for each reference between content files that does not resolve. */
export function findContentProblems(content: Content): string[] {
  return [
    ...content.cards.flatMap((card) => findCardProblems(card, content)),
    ...findLicenseProblems(content),
  ];
}

export function loadContent(): Content {
  const cards = loadCards();
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  const usedSoundIds = new Set([FLIP_SOUND_ID, ...cards.map(getSoundId)]);
  const soundEntries = loadSoundEntries(path.join(CONTENT_DIRECTORY, 'sounds.json'));
  const content = {
    cards,
    cardPhotos: cards.flatMap((card) => listCardPhotos(card, (cardId) => cardsById.get(cardId))),
    covers: loadCovers(),
    sounds: new Map(Object.entries(soundEntries).filter(([soundId]) => usedSoundIds.has(soundId))),
  };
  const problems = findContentProblems(content);
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return content;
}
