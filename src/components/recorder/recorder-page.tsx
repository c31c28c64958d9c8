import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Problem } from '../../domain/problem';
import type { DraftRecording } from '../../domain/recording';
import type { CardAppearance } from '../../hooks/use-card-appearance';
import { useRecorder } from '../../hooks/use-recorder';
import { useRecorderLayout } from '../../hooks/use-recorder-layout';
import { useMessages } from '../../hooks/use-settings';
import { spacing } from '../../theme/spacing';
import { createClip } from '../../use-cases/playback/card-clips';
import type { Clip } from '../../use-cases/playback/player-pool';
import { CardPreview } from '../card/card-preview';
import { ActionButton } from '../ui/action-button';
import { DiscardGuard } from '../ui/discard-guard';
import { PageScroll, ParentPage } from '../ui/parent-page';
import { LevelMeter } from './level-meter';
import { RecorderControls } from './recorder-controls';
import { RecorderMessage } from './recorder-message';

interface SavedRecording {
  clip: Clip;
  durationMs: number;
  onDelete?: () => void;
}

interface RecorderPageProps {
  header: ReactNode;
  appearance: CardAppearance;
  saveLabel: string;
  instruction?: string;
  /** For a screen whose exit is not labelled Cancel. */
  shouldConfirmExit?: boolean;
  savedRecording?: SavedRecording;
  /** A problem from outside the recorder, such as a failed deletion. */
  problem?: Problem | null;
  /** On success it owns the temporary file of the draft. */
  saveDraft: (draft: DraftRecording) => Promise<Problem | null>;
  onSaved: () => void;
}

/** The recorder for one card. Delete and Play act on the draft if there is one. */
export function RecorderPage(props: RecorderPageProps): ReactElement {
  const { savedRecording } = props;
  const { common, discard, recorder } = useMessages();
  const { session, state } = useRecorder();
  const { status, draft, samples } = state;
  const layout = useRecorderLayout();
  const problem = state.problem ?? props.problem ?? null;

  const isCapturing = status === 'starting' || status === 'recording';
  const clip = draft ? createClip(draft.uri) : savedRecording?.clip;
  const durationMs = isCapturing
    ? samples.at(-1)?.elapsedMs
    : (draft ?? savedRecording)?.durationMs;

  const handleSave = async (): Promise<void> => {
    if (await session.save(props.saveDraft)) props.onSaved();
  };
  const handleDelete = (): void => {
    session.stopPlayback();
    if (draft) session.discardDraft();
    else savedRecording?.onDelete?.();
  };
  const handlePlay = (): void => {
    if (clip) session.play(clip);
  };

  const footer = (
    <>
      <RecorderControls
        session={session}
        status={status}
        deleteLabel={draft ? discard.confirmLabel : common.delete}
        recordButtonSize={layout.recordButtonSize}
        onPlay={clip && handlePlay}
        onDelete={draft || savedRecording?.onDelete ? handleDelete : undefined}
      />
      <ActionButton
        label={draft?.isSilent ? recorder.saveAnyway : props.saveLabel}
        isDisabled={!draft || isCapturing}
        isPending={status === 'saving'}
        onPress={() => void handleSave()}
      />
    </>
  );

  return (
    <ParentPage header={props.header} footer={footer}>
      <PageScroll style={styles.content}>
        <CardPreview appearance={props.appearance} height={layout.cardHeight} />
        <View style={styles.message}>
          <RecorderMessage
            state={state}
            problem={problem}
            hasSavedRecording={savedRecording !== undefined}
            instruction={props.instruction}
          />
        </View>
        {problem !== 'permissionDenied' && (
          <LevelMeter
            samples={samples}
            durationMs={durationMs ?? 0}
            isRecording={status === 'recording'}
            height={layout.meterHeight}
          />
        )}
      </PageScroll>
      {props.shouldConfirmExit && <DiscardGuard hasChanges={draft !== null} />}
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: 0 },
  // Takes the spare height, so that the meter stays still when the message changes.
  message: { flexGrow: 1, justifyContent: 'center' },
});
