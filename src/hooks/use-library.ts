import { useStore } from 'zustand';
import type { LibraryCard } from '../domain/library-card';
import type { LibraryState } from '../stores/library-store';
import { useAppContext } from './use-app-context';

export function useLibrary<Value>(selectValue: (library: LibraryState) => Value): Value {
  return useStore(useAppContext().stores.library, selectValue);
}

/** `cardId` may come from a deep link, or belong to a card that has been deleted. */
export function useCard(cardId: string): LibraryCard | undefined {
  return useLibrary((library) => library.cardsById.get(cardId));
}

export function useIsHidden(cardId: string): boolean {
  return useLibrary((library) => library.hiddenCardIds.has(cardId));
}
