import { MAX_CUSTOM_CARD_COUNT, normalizeWords } from '../../domain/custom-card';
import type { PhotoFile } from '../../domain/photo';
import type { Problem } from '../../domain/problem';
import { createRandomId } from '../../domain/random-id';
import type { DraftRecording } from '../../domain/recording';
import { buildCardLists } from '../../stores/library-store';
import type { AppContext } from '../app-context';
import { writeRecordingInQueue } from '../recordings/save-recording';
import { runSaveTask } from '../storage-task';
import { writePhotoInQueue } from './photo-files';
import { purgeCustomCardInQueue } from './delete-custom-card';
import type { CustomCardDetails } from './update-custom-card';

export interface NewCustomCard extends CustomCardDetails {
  photo: PhotoFile;
  recording: DraftRecording;
}

/** Adds the card whole or not at all. Its words have passed `validateWords`. */
export async function addCustomCard(
  context: AppContext,
  newCard: NewCustomCard,
): Promise<Problem | null> {
  const { customCards } = context.stores.library.getState();
  if (customCards.length >= MAX_CUSTOM_CARD_COUNT) return 'customCardLimit';

  const cardId = `custom-${createRandomId()}`;
  return runSaveTask(context, async () => {
    // Until the card's record replaces it, the tombstone lets a later start delete the files.
    await context.repositories.customCards.writeTombstone(cardId);
    try {
      await writeCustomCard(context, cardId, newCard);
    } catch (error) {
      await purgeCustomCardInQueue(context, cardId).catch(console.warn);
      throw error;
    }
  });
}

async function writeCustomCard(
  context: AppContext,
  cardId: string,
  newCard: NewCustomCard,
): Promise<void> {
  await writeRecordingInQueue(context, cardId, newCard.recording);
  await writePhotoInQueue(context, { cardId, draft: newCard.photo }, async (photo) => {
    const card = {
      id: cardId,
      deckId: newCard.deckId,
      ...normalizeWords(newCard),
      photo,
      createdAt: new Date().toISOString(),
    };
    await context.repositories.customCards.write(card);
    context.stores.library.setState(({ customCards }) => buildCardLists([card, ...customCards]));
  });
}
