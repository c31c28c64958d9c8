import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordingIndicator } from '../components/card/card-badges';
import { CardPreview } from '../components/card/card-preview';
import { ActionButton } from '../components/ui/action-button';
import { ActionRow } from '../components/ui/action-row';
import { ConfirmedActionRow } from '../components/ui/confirmed-action-row';
import { LinkRow } from '../components/ui/link-row';
import { Notice, ProblemNotice } from '../components/ui/notice';
import { PageHeader, PageScroll, ParentPage } from '../components/ui/parent-page';
import { RowGroup } from '../components/ui/row-group';
import { SwitchRow } from '../components/ui/switch-row';
import { isCustomizableDeck } from '../domain/custom-card';
import { isCustomCard, type LibraryCard } from '../domain/library-card';
import { useCardAppearance } from '../hooks/use-card-appearance';
import { useDeckTitles } from '../hooks/use-deck-titles';
import { useCard, useIsHidden } from '../hooks/use-library';
import { useRecording } from '../hooks/use-recordings';
import { useSafeSize } from '../hooks/use-safe-size';
import { useScreenNavigation } from '../hooks/use-screen-navigation';
import { useMessages } from '../hooks/use-settings';
import { useTask } from '../hooks/use-task';
import { useVoicePreview } from '../hooks/use-voice-preview';
import { spacing } from '../theme/spacing';
import { changeCardPhoto, restoreOriginalPhoto } from '../use-cases/cards/change-card-photo';
import { deleteCustomCard } from '../use-cases/cards/delete-custom-card';
import { hideCard, showCard } from '../use-cases/cards/hide-card';

const CARD_HEIGHT_SHARE = 0.36;

export function CardDetailsScreen({ cardId }: { cardId: string }): ReactElement {
  const card = useCard(cardId);
  return card ? <CardDetails card={card} /> : <MissingCard />;
}

/** Leaves the screen when its card has been deleted. */
function MissingCard(): null {
  useFocusEffect(useScreenNavigation().goBack);
  return null;
}

function CardDetails({ card }: { card: LibraryCard }): ReactElement {
  const { card: text, cardForm, common, viewer } = useMessages();
  const getDeckTitle = useDeckTitles();
  const appearance = useCardAppearance(card);
  const hasRecording = useRecording(card.id) !== undefined;
  const isHidden = useIsHidden(card.id);
  const { playingCardId, playVoice, stopVoice } = useVoicePreview();
  const { isPending, problem, runTask } = useTask();
  const cardHeight = Math.round(useSafeSize().height * CARD_HEIGHT_SHARE);
  const isPlaying = playingCardId === card.id;
  const isCustom = isCustomCard(card);

  return (
    <ParentPage
      header={<PageHeader title={getDeckTitle(card.deckId)} />}
      footer={problem && <ProblemNotice problem={problem} />}
    >
      <PageScroll>
        <View style={styles.preview}>
          <CardPreview appearance={appearance} height={cardHeight} />
          <View style={styles.indicator}>{hasRecording && <RecordingIndicator size={26} />}</View>
        </View>
        {isCustom && !hasRecording ? (
          <Notice tone="warning" message={cardForm.recordingRequired} />
        ) : (
          <ActionButton
            icon={isPlaying ? 'stop' : 'volume-high'}
            label={isPlaying ? common.stop : text.hear}
            onPress={() => {
              if (isPlaying) stopVoice();
              else playVoice(card);
            }}
          />
        )}
        <RowGroup>
          <LinkRow
            icon="mic-outline"
            label={hasRecording ? text.recordAgain : viewer.record}
            href={`/settings/record/${card.id}`}
          />
          {isCustomizableDeck(card.deckId) && (
            <ActionRow
              kind="action"
              icon="image-outline"
              label={appearance.familyPhoto ? text.changePhoto : text.useOwnPhoto}
              isDisabled={isPending}
              onPress={() => {
                runTask((context) => changeCardPhoto(context, card));
              }}
            />
          )}
          {isCustom && (
            <LinkRow
              icon="create-outline"
              label={text.edit}
              href={`/settings/edit-card/${card.id}`}
            />
          )}
          {!isCustom && appearance.familyPhoto && (
            <ConfirmedActionRow
              icon="arrow-undo-outline"
              label={text.restorePhoto}
              question={{
                title: text.restoreTitle,
                body: text.restoreBody,
                confirmLabel: text.restoreConfirm,
              }}
              onConfirm={() => {
                runTask((context) => restoreOriginalPhoto(context, card.id));
              }}
            />
          )}
        </RowGroup>
        <RowGroup hint={text.hideHint}>
          <SwitchRow
            icon="eye-off-outline"
            label={text.hide}
            isOn={isHidden}
            onChange={(shouldHide) => {
              runTask((context) =>
                shouldHide ? hideCard(context, card) : showCard(context, card.id),
              );
            }}
          />
        </RowGroup>
        {isCustom && (
          <RowGroup>
            <ConfirmedActionRow
              label={text.delete}
              question={{ title: text.deleteTitle, body: text.formatDeleteBody(appearance.word) }}
              onConfirm={() => {
                runTask((context) => deleteCustomCard(context, card.id));
              }}
            />
          </RowGroup>
        )}
      </PageScroll>
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center' },
  indicator: { position: 'absolute', right: spacing.sm, top: spacing.sm },
});
