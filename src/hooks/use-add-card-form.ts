import { useMemo, useState } from 'react';
import {
  hasWordError,
  MAX_CUSTOM_CARD_COUNT,
  validateWords,
  type WordErrors,
} from '../domain/custom-card';
import type { Problem } from '../domain/problem';
import { listWordSuggestions, type WordSuggestion } from '../domain/word-suggestions';
import { addCustomCard } from '../use-cases/cards/add-custom-card';
import { clearDraftCustomCard, pickDraftPhoto } from '../use-cases/cards/draft-custom-card';
import type { CustomCardDetails } from '../use-cases/cards/update-custom-card';
import { useAppContext } from './use-app-context';
import { useDraftCard, type DraftCard } from './use-draft-card';
import { useLibrary } from './use-library';
import { useLanguage } from './use-settings';
import { useTask } from './use-task';

export interface AddCardForm extends DraftCard {
  suggestions: WordSuggestion[];
  selectedSuggestion: WordSuggestion | undefined;
  /** A suggestion would overwrite this word. */
  hasTypedWord: boolean;
  wordErrors: WordErrors;
  problem: Problem | null;
  hasSubmitted: boolean;
  isPickingPhoto: boolean;
  isSaving: boolean;
  /** The word of the card that was just added, until the parent starts another. */
  addedWord: string | null;
  changeDetails: (change: Partial<CustomCardDetails>) => void;
  pickPhoto: () => void;
  submitForm: () => void;
  resetForm: () => void;
}

export function useAddCardForm(): AddCardForm {
  const context = useAppContext();
  const { draft, appearance } = useDraftCard();
  const cards = useLibrary((library) => library.cards);
  const isFull = useLibrary((library) => library.customCards.length >= MAX_CUSTOM_CARD_COUNT);
  const wordErrors = validateWords(draft, useLanguage());
  const suggestions = useMemo(() => listWordSuggestions(cards), [cards]);
  const selectedSuggestion = suggestions.find(
    ({ wordEn, wordEs }) => wordEn === draft.wordEn && wordEs === draft.wordEs,
  );
  const picking = useTask();
  const saving = useTask();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [addedWord, setAddedWord] = useState<string | null>(null);

  const resetForm = (): void => {
    clearDraftCustomCard(context);
    setHasSubmitted(false);
    setAddedWord(null);
  };

  const submitForm = (): void => {
    setHasSubmitted(true);
    picking.clearProblem();
    const { photo, recording } = draft;
    if (!photo || !recording || hasWordError(wordErrors)) return;
    saving.runTask(
      () => addCustomCard(context, { ...draft, photo, recording }),
      () => {
        resetForm();
        setAddedWord(appearance.word.trim());
      },
    );
  };

  return {
    draft,
    appearance,
    suggestions,
    selectedSuggestion,
    hasTypedWord: !selectedSuggestion && appearance.word.trim() !== '',
    wordErrors,
    problem: isFull ? 'customCardLimit' : (picking.problem ?? saving.problem),
    hasSubmitted,
    isPickingPhoto: picking.isPending,
    isSaving: saving.isPending,
    addedWord,
    changeDetails: (change) => {
      context.stores.draftCustomCard.setState(change);
    },
    pickPhoto: () => {
      picking.runTask(pickDraftPhoto);
    },
    submitForm,
    resetForm,
  };
}
