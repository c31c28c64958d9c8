import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { CardTile } from '../components/cards/card-tile';
import { LibrarySummary } from '../components/cards/library-summary';
import { SearchField } from '../components/cards/search-field';
import { ChipList } from '../components/ui/chip-list';
import { EmptyState } from '../components/ui/empty-state';
import { pageContentStyle, PageHeader, ParentPage } from '../components/ui/parent-page';
import { RoundButton } from '../components/ui/round-button';
import type { FixedDeckId } from '../domain/deck';
import type { LibraryCard } from '../domain/library-card';
import { useCardBrowser } from '../hooks/use-card-browser';
import { useDeckTitles } from '../hooks/use-deck-titles';
import { useSafeSize } from '../hooks/use-safe-size';
import { useScreenNavigation } from '../hooks/use-screen-navigation';
import { useMessages } from '../hooks/use-settings';
import { colors } from '../theme/colors';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/spacing';

/** The decks that a family can add to come first. */
const DECK_IDS: readonly FixedDeckId[] = [
  'animals',
  'food',
  'things',
  'colors',
  'shapes',
  'numbers',
  'alphabets',
];
const MIN_TILE_WIDTH = 88;
const MAX_COLUMN_COUNT = 5;

export function CardsScreen(): ReactElement {
  const { cards: text, cardForm } = useMessages();
  const getDeckTitle = useDeckTitles();
  const browser = useCardBrowser();
  const { openScreen } = useScreenNavigation();

  const gridWidth = Math.min(useSafeSize().width, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
  const minCellWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 1.5) + spacing.md;
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(2, Math.floor((gridWidth + spacing.md) / minCellWidth)),
  );
  const tileWidth = (gridWidth - (columnCount - 1) * spacing.md) / columnCount;

  const openCard = useCallback(
    (card: LibraryCard) => {
      openScreen(`/settings/cards/${card.id}`);
    },
    [openScreen],
  );
  const openAddCard = (): void => {
    openScreen('/settings/add-card');
  };

  const header = (
    <>
      <PageHeader
        title={text.title}
        trailing={
          <RoundButton
            icon="add"
            label={cardForm.addTitle}
            color={colors.accentStrong}
            onPress={openAddCard}
          />
        }
      />
      <SearchField query={browser.query} onChange={browser.setQuery} />
      {!browser.isSearching && (
        <ChipList
          label={cardForm.deck}
          items={DECK_IDS}
          getLabel={getDeckTitle}
          isSelected={(deckId) => deckId === browser.deckId}
          onSelect={browser.setDeckId}
        />
      )}
    </>
  );

  return (
    <ParentPage header={header}>
      <FlatList
        // A new key scrolls to the top, and FlatList needs one to change its column count.
        key={`${columnCount}-${browser.isSearching ? 'search' : browser.deckId}`}
        data={browser.cards}
        numColumns={columnCount}
        initialNumToRender={4}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageContentStyle, styles.content]}
        columnWrapperStyle={styles.row}
        renderItem={({ item }) => <CardTile card={item} width={tileWidth} onPress={openCard} />}
        ListHeaderComponent={
          browser.cards.length > 0 ? <LibrarySummary listedCount={browser.cards.length} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={text.noResultsTitle}
            body={text.noResultsBody}
            actionLabel={cardForm.addTitle}
            onAction={openAddCard}
          />
        }
      />
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  row: { gap: spacing.md, marginBottom: spacing.md },
});
