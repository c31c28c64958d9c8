import { normalizeSearchText } from './card-search';
import type { CardWords, CustomizableDeckId } from './custom-card';
import type { LibraryCard } from './library-card';

export interface WordSuggestion extends CardWords {
  deckId: CustomizableDeckId;
}

const FIRST_WORDS: readonly WordSuggestion[] = [
  { wordEn: 'Mommy', wordEs: 'mamá', deckId: 'things' },
  { wordEn: 'Daddy', wordEs: 'papá', deckId: 'things' },
  { wordEn: 'Grandma', wordEs: 'abuela', deckId: 'things' },
  { wordEn: 'Grandpa', wordEs: 'abuelo', deckId: 'things' },
  { wordEn: 'baby', wordEs: 'bebé', deckId: 'things' },
  { wordEn: 'nose', wordEs: 'nariz', deckId: 'things' },
  { wordEn: 'bottle', wordEs: 'biberón', deckId: 'things' },
  { wordEn: 'cheese', wordEs: 'queso', deckId: 'food' },
  { wordEn: 'bed', wordEs: 'cama', deckId: 'things' },
  { wordEn: 'sock', wordEs: 'calcetín', deckId: 'things' },
  { wordEn: 'hat', wordEs: 'sombrero', deckId: 'things' },
  { wordEn: 'diaper', wordEs: 'pañal', deckId: 'things' },
  { wordEn: 'bubbles', wordEs: 'burbujas', deckId: 'things' },
  { wordEn: 'foot', wordEs: 'pie', deckId: 'things' },
  { wordEn: 'puppy', wordEs: 'perrito', deckId: 'animals' },
  { wordEn: 'cracker', wordEs: 'galleta salada', deckId: 'food' },
  { wordEn: 'cereal', wordEs: 'cereal', deckId: 'food' },
  { wordEn: 'cake', wordEs: 'pastel', deckId: 'food' },
  { wordEn: 'doll', wordEs: 'muñeca', deckId: 'things' },
  { wordEn: 'toothbrush', wordEs: 'cepillo de dientes', deckId: 'things' },
  { wordEn: 'bathtub', wordEs: 'bañera', deckId: 'things' },
  { wordEn: 'swing', wordEs: 'columpio', deckId: 'things' },
  { wordEn: 'table', wordEs: 'mesa', deckId: 'things' },
];

/** Returns the common first words that no card has yet, in either language. */
export function listWordSuggestions(cards: readonly LibraryCard[]): WordSuggestion[] {
  const wordsEn = new Set(cards.map((card) => normalizeSearchText(card.wordEn)));
  // Accents distinguish Spanish words: "papa" is not "papá".
  const wordsEs = new Set(cards.map((card) => card.wordEs.toLowerCase()));
  return FIRST_WORDS.filter(
    ({ wordEn, wordEs }) => !wordsEn.has(normalizeSearchText(wordEn)) && !wordsEs.has(wordEs),
  );
}
