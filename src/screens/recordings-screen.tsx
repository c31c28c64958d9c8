import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { DeleteRecordingDialog } from '../components/recorder/delete-recording-dialog';
import { RecordingRow } from '../components/recordings/recording-row';
import { EmptyState } from '../components/ui/empty-state';
import { ProblemNotice } from '../components/ui/notice';
import { pageContentStyle, PageHeader, ParentPage } from '../components/ui/parent-page';
import { GroupedRow } from '../components/ui/row-group';
import type { LibraryCard } from '../domain/library-card';
import { useRecordedCards } from '../hooks/use-recordings';
import { useScreenNavigation } from '../hooks/use-screen-navigation';
import { useMessages } from '../hooks/use-settings';
import { useTask } from '../hooks/use-task';
import { useVoicePreview } from '../hooks/use-voice-preview';
import { deleteRecording } from '../use-cases/recordings/delete-recording';

export function RecordingsScreen(): ReactElement {
  const { recordDeck, recordings } = useMessages();
  const recordedCards = useRecordedCards();
  const { playingCardId, playVoice, stopVoice } = useVoicePreview();
  const { openScreen } = useScreenNavigation();
  const { problem, runTask } = useTask();
  const [cardToDelete, setCardToDelete] = useState<LibraryCard | null>(null);

  return (
    <ParentPage
      header={<PageHeader title={recordings.title} />}
      footer={problem && <ProblemNotice problem={problem} />}
    >
      <FlatList
        data={recordedCards}
        keyExtractor={({ card }) => card.id}
        initialNumToRender={12}
        windowSize={5}
        contentContainerStyle={pageContentStyle}
        renderItem={({ item: { card, recording }, index }) => (
          <GroupedRow index={index} rowCount={recordedCards.length}>
            <RecordingRow
              card={card}
              durationMs={recording.durationMs}
              isPlaying={card.id === playingCardId}
              onPlay={playVoice}
              onStop={stopVoice}
              onDelete={setCardToDelete}
            />
          </GroupedRow>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="mic-outline"
            title={recordings.emptyTitle}
            body={recordings.emptyBody}
            actionLabel={recordDeck.title}
            onAction={() => {
              openScreen('/settings/record-deck');
            }}
          />
        }
      />
      {cardToDelete && (
        <DeleteRecordingDialog
          card={cardToDelete}
          onConfirm={() => {
            stopVoice();
            runTask((context) => deleteRecording(context, cardToDelete.id));
          }}
          onClose={() => {
            setCardToDelete(null);
          }}
        />
      )}
    </ParentPage>
  );
}
