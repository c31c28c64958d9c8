import { useStore } from 'zustand';
import type { DraftCustomCard } from '../domain/custom-card';
import { getCardWord } from '../domain/library-card';
import { useAppContext } from './use-app-context';
import type { CardAppearance } from './use-card-appearance';
import { useLanguage } from './use-settings';

export interface DraftCard {
  draft: DraftCustomCard;
  appearance: CardAppearance;
}

export function useDraftCard(): DraftCard {
  const draft = useStore(useAppContext().stores.draftCustomCard);
  const word = getCardWord(draft, useLanguage());
  return {
    draft,
    appearance: { deckId: draft.deckId, word, familyPhoto: draft.photo, builtInImage: null },
  };
}
