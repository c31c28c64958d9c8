import { useState, type ReactElement } from 'react';
import { CardRecorder } from '../components/recorder/card-recorder';
import { RecorderHeader } from '../components/recorder/recorder-header';
import { ActionButton } from '../components/ui/action-button';
import { EmptyState } from '../components/ui/empty-state';
import { PageHeader, PageScroll, ParentPage } from '../components/ui/parent-page';
import { ProgressTrack } from '../components/ui/progress-track';
import { FIXED_DECK_IDS, type FixedDeckId } from '../domain/deck';
import { listVisibleCards } from '../domain/deck-order';
import { useDeckTitles } from '../hooks/use-deck-titles';
import { useLibrary } from '../hooks/use-library';
import { useRecordings } from '../hooks/use-recordings';
import { useScreenNavigation } from '../hooks/use-screen-navigation';
import { useLanguage, useMessages } from '../hooks/use-settings';
import { colors } from '../theme/colors';
import { deckColors } from '../theme/deck-colors';
import { NotFoundScreen } from './not-found-screen';

export function RecordDeckScreen({ deckId }: { deckId: string }): ReactElement {
  const fixedDeckId = FIXED_DECK_IDS.find((id) => id === deckId);
  return fixedDeckId ? <DeckRecorder key={fixedDeckId} deckId={fixedDeckId} /> : <NotFoundScreen />;
}

/** Steps through the cards that had no recording when the screen opened. */
function DeckRecorder({ deckId }: { deckId: FixedDeckId }): ReactElement {
  const { common, recorder, recordDeck, viewer } = useMessages();
  const language = useLanguage();
  const getDeckTitle = useDeckTitles();
  const library = useLibrary((state) => state);
  const recordings = useRecordings();
  const { goBack } = useScreenNavigation();
  const [cards] = useState(() =>
    listVisibleCards(deckId, library, language).filter((card) => !recordings.has(card.id)),
  );
  const [index, setIndex] = useState(0);
  const card = cards[index];

  if (!card) {
    const skippedCount = cards.filter(({ id }) => !recordings.has(id)).length;
    const isComplete = skippedCount === 0;
    return (
      <ParentPage header={<PageHeader title={getDeckTitle(deckId)} />}>
        <PageScroll>
          <EmptyState
            icon="checkmark"
            title={isComplete ? recordDeck.completeTitle : recordDeck.endTitle}
            body={
              isComplete ? recordDeck.completeBody : recordDeck.formatSkippedCount(skippedCount)
            }
            actionLabel={common.done}
            onAction={goBack}
          />
        </PageScroll>
      </ParentPage>
    );
  }

  // A save that ends after its card was skipped must not move the index again.
  const showNextCard = (): void => {
    setIndex((currentIndex) => Math.max(currentIndex, index + 1));
  };
  const header = (
    <>
      <RecorderHeader
        title={common.formatPosition(index + 1, cards.length)}
        closeLabel={common.done}
        onClose={goBack}
        trailing={<ActionButton variant="text" label={recordDeck.skip} onPress={showNextCard} />}
      />
      <ProgressTrack
        label={viewer.progress}
        value={index + 1}
        max={cards.length}
        color={deckColors[deckId].text}
        trackColor={colors.border}
      />
    </>
  );
  return (
    <CardRecorder
      key={card.id}
      shouldConfirmExit
      card={card}
      header={header}
      saveLabel={recorder.saveAndNext}
      onSaved={showNextCard}
    />
  );
}
