import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/ui/icon';
import { PageHeader, PageScroll, ParentPage } from '../components/ui/parent-page';
import { ParentText } from '../components/ui/parent-text';
import { Picture } from '../components/ui/picture';
import { RowContent } from '../components/ui/row-content';
import { RowGroup } from '../components/ui/row-group';
import { Touchable } from '../components/ui/touchable';
import { getDeck } from '../data/decks';
import { FIXED_DECK_IDS, type FixedDeckId } from '../domain/deck';
import { listVisibleCards } from '../domain/deck-order';
import { useDeckTitles } from '../hooks/use-deck-titles';
import { useLibrary } from '../hooks/use-library';
import { useRecordings } from '../hooks/use-recordings';
import { useScreenNavigation } from '../hooks/use-screen-navigation';
import { useLanguage, useMessages } from '../hooks/use-settings';
import { colors } from '../theme/colors';
import { radius, spacing } from '../theme/spacing';

export function RecordDeckPickerScreen(): ReactElement {
  const { recordDeck } = useMessages();
  const language = useLanguage();
  const getDeckTitle = useDeckTitles();
  const library = useLibrary((state) => state);
  const recordings = useRecordings();
  const { openScreen } = useScreenNavigation();

  const renderDeck = (deckId: FixedDeckId): ReactElement => {
    const cards = listVisibleCards(deckId, library, language);
    const recordedCount = cards.filter((card) => recordings.has(card.id)).length;
    const progress = recordDeck.formatRecordedCount(recordedCount, cards.length);
    return (
      <Touchable
        key={deckId}
        aria-label={`${getDeckTitle(deckId)}, ${progress}`}
        onPress={() => {
          openScreen(`/settings/record-deck/${deckId}`);
        }}
      >
        <RowContent
          isLabelStrong
          label={getDeckTitle(deckId)}
          detail={progress}
          leading={<Picture source={getDeck(deckId).coverImage} style={styles.cover} />}
        >
          {recordedCount === cards.length && (
            <Icon name="checkmark-circle" size={22} color={colors.recordingIndicator} />
          )}
          <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
        </RowContent>
      </Touchable>
    );
  };

  return (
    <ParentPage header={<PageHeader title={recordDeck.title} />}>
      <PageScroll>
        <ParentText color={colors.textSecondary}>{recordDeck.intro}</ParentText>
        <RowGroup>{FIXED_DECK_IDS.map(renderDeck)}</RowGroup>
      </PageScroll>
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radius.control, height: 52, marginVertical: spacing.sm, width: 52 },
});
