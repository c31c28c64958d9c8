import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeckTile } from '../components/home/deck-tile';
import { ChildText } from '../components/ui/child-text';
import { RoundButton } from '../components/ui/round-button';
import { SafeArea } from '../components/ui/safe-area';
import { DECKS } from '../data/generated/catalog';
import { calculateWordFontSize } from '../domain/word-fit';
import { useDeckTitles } from '../hooks/use-deck-titles';
import { useSafeSize } from '../hooks/use-safe-size';
import { useScreenNavigation } from '../hooks/use-screen-navigation';
import { useMessages } from '../hooks/use-settings';
import { APP_NAME } from '../i18n/messages';
import { colors } from '../theme/colors';
import { spacing } from '../theme/spacing';

const COLUMN_COUNT = 3;
const DECK_ROWS = [0, 1, 2].map((row) => DECKS.slice(row * COLUMN_COUNT, (row + 1) * COLUMN_COUNT));
const TABLET_MIN_WIDTH = 600;

export function HomeScreen(): ReactElement {
  const { home } = useMessages();
  const getDeckTitle = useDeckTitles();
  const { openScreen } = useScreenNavigation();
  const { width, height } = useSafeSize();

  const isTablet = width >= TABLET_MIN_WIDTH;
  const padding = isTablet ? spacing.xxl : spacing.lg;
  const gap = isTablet ? spacing.xl : spacing.md;
  const direction = width > height ? 'row' : 'column';
  const tileWidth = (width - 2 * padding - (COLUMN_COUNT - 1) * gap) / COLUMN_COUNT;
  const titleBox = {
    width: (direction === 'row' ? tileWidth / 2 : tileWidth) - spacing.sm,
    height: Infinity,
    maxFontSize: isTablet ? 28 : 18,
  };
  // One size for all tiles: that of the longest title.
  const fontSize = Math.min(
    ...DECKS.map((deck) => calculateWordFontSize(getDeckTitle(deck.id), titleBox)),
  );

  return (
    <SafeArea>
      <View style={[styles.content, { gap, paddingHorizontal: padding, paddingTop: padding / 2 }]}>
        <View style={styles.header}>
          <ChildText fontSize={isTablet ? 40 : 30} color={colors.accentStrong}>
            {APP_NAME}
          </ChildText>
          <RoundButton
            icon="settings-outline"
            label={home.parentSettings}
            color={colors.textSecondary}
            onPress={() => {
              openScreen('/settings');
            }}
          />
        </View>
        {DECK_ROWS.map((decks, rowIndex) => (
          <View key={rowIndex} style={[styles.row, { gap }]}>
            {decks.map((deck) => (
              <DeckTile
                key={deck.id}
                deck={deck}
                title={getDeckTitle(deck.id)}
                fontSize={fontSize}
                direction={direction}
                onPress={() => {
                  openScreen(`/deck/${deck.id}`);
                }}
              />
            ))}
          </View>
        ))}
      </View>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingBottom: spacing.xl },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
  },
  row: { flex: 1, flexDirection: 'row' },
});
