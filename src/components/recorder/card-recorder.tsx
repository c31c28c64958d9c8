import { useState, type ReactElement, type ReactNode } from 'react';
import { getCardLetter, type LibraryCard } from '../../domain/library-card';
import { useAppContext } from '../../hooks/use-app-context';
import { useCardAppearance } from '../../hooks/use-card-appearance';
import { useRecording } from '../../hooks/use-recordings';
import { useMessages } from '../../hooks/use-settings';
import { useTask } from '../../hooks/use-task';
import { getRecordingClip } from '../../use-cases/playback/card-clips';
import { deleteRecording } from '../../use-cases/recordings/delete-recording';
import { saveRecording } from '../../use-cases/recordings/save-recording';
import { DeleteRecordingDialog } from './delete-recording-dialog';
import { RecorderPage } from './recorder-page';

interface CardRecorderProps {
  card: LibraryCard;
  header: ReactNode;
  saveLabel: string;
  shouldConfirmExit?: boolean;
  onSaved: () => void;
  onDeleted?: () => void;
}

/** The recorder, connected to the stored recording of an existing card. */
export function CardRecorder(props: CardRecorderProps): ReactElement {
  const { card } = props;
  const context = useAppContext();
  const { recorder } = useMessages();
  const appearance = useCardAppearance(card);
  const recording = useRecording(card.id);
  const deletion = useTask();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <>
      <RecorderPage
        header={props.header}
        appearance={appearance}
        saveLabel={props.saveLabel}
        shouldConfirmExit={props.shouldConfirmExit}
        instruction={getCardLetter(card) === null ? undefined : recorder.letterHint}
        problem={deletion.problem}
        savedRecording={
          recording && {
            clip: getRecordingClip(context, recording),
            durationMs: recording.durationMs,
            onDelete: () => {
              setIsConfirmingDelete(true);
            },
          }
        }
        saveDraft={(draft) => saveRecording(context, card.id, draft)}
        onSaved={props.onSaved}
      />
      {isConfirmingDelete && (
        <DeleteRecordingDialog
          card={card}
          onConfirm={() => {
            deletion.runTask(() => deleteRecording(context, card.id), props.onDeleted);
          }}
          onClose={() => {
            setIsConfirmingDelete(false);
          }}
        />
      )}
    </>
  );
}
