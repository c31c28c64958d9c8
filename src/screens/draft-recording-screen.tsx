import type { ReactElement } from 'react';
import { RecorderHeader } from '../components/recorder/recorder-header';
import { RecorderPage } from '../components/recorder/recorder-page';
import { useAppContext } from '../hooks/use-app-context';
import { useDraftCard } from '../hooks/use-draft-card';
import { useScreenNavigation } from '../hooks/use-screen-navigation';
import { useMessages } from '../hooks/use-settings';
import { setDraftRecording } from '../use-cases/cards/draft-custom-card';
import { createClip } from '../use-cases/playback/card-clips';

/** Records the voice of the card in the "Add a card" form. */
export function DraftRecordingScreen(): ReactElement {
  const context = useAppContext();
  const { common, recorder } = useMessages();
  const { draft, appearance } = useDraftCard();
  const { goBack } = useScreenNavigation();
  const { recording } = draft;

  return (
    <RecorderPage
      header={<RecorderHeader title={recorder.title} closeLabel={common.cancel} onClose={goBack} />}
      appearance={appearance}
      saveLabel={recorder.useRecording}
      savedRecording={
        recording
          ? { clip: createClip(recording.uri), durationMs: recording.durationMs }
          : undefined
      }
      saveDraft={(newRecording) => {
        setDraftRecording(context, newRecording);
        return Promise.resolve(null);
      }}
      onSaved={goBack}
    />
  );
}
