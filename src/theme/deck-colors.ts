import type { DeckId } from '../domain/deck';

export interface DeckColor {
  text: string;
  tint: string;
}

export const deckColors: Record<DeckId, DeckColor> = {
  alphabets: { text: '#5558D9', tint: '#EBECFF' },
  numbers: { text: '#1C69B0', tint: '#E0F0FF' },
  colors: { text: '#B93A7C', tint: '#FFE6F2' },
  shapes: { text: '#157A70', tint: '#DAF5F0' },
  food: { text: '#B93E29', tint: '#FFE9E3' },
  animals: { text: '#2A7850', tint: '#E0F4E8' },
  things: { text: '#96600A', tint: '#FFF1D2' },
  dictionary: { text: '#4A5B8C', tint: '#E6EBF8' },
  shuffle: { text: '#8442C0', tint: '#F3E7FF' },
};
