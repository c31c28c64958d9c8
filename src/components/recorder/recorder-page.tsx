import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Problem } from '../../domain/problem';
import type { DraftRecording } from '../../domain/recording';
import type { CardAppearance } from '../../hooks/use-card-appearance';
import { useRecorder } from '../../hooks/use-recorder';
import { useSafeSize } from '../../hooks/use-safe-size';
import { useMessages } from '../../hooks/use-settings';
import { spacing } from '../../theme/spacing';
import { createClip } from '../../use-cases/playback/card-clips';
import type { Clip } from '../../use-cases/playback/player-pool';
import { CardPreview } from '../card/card-preview';
import { ActionButton } from '../ui/action-button';
import { PageScroll, ParentPage } from '../ui/parent-page';
import { LevelMeter } from './level-meter';
import { RecorderControls } from './recorder-controls';
import { RecorderMessage } from './recorder-message';

const COMPACT_HEIGHT = 700;

/** `reservedHeight` is what the page needs for everything but the card. */
const COMPACT_METRICS = { reservedHeight: 430, meterHeight: 32, recordButtonSize: 60 };
const REGULAR_METRICS = { reservedHeight: 510, meterHeight: 52, recordButtonSize: 84 };
const MIN_CARD_HEIGHT = 120;
const MAX_CARD_HEIGHT = 460;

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
  const { recorder } = useMessages();
  const { session, state } = useRecorder();
  const { status, draft, samples } = state;
  const { height } = useSafeSize();
  const metrics = height < COMPACT_HEIGHT ? COMPACT_METRICS : REGULAR_METRICS;
  const cardHeight = Math.max(
    MIN_CARD_HEIGHT,
    Math.min(MAX_CARD_HEIGHT, height - metrics.reservedHeight),
  );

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

  return (
    <ParentPage
      header={props.header}
      footer={
        <ActionButton
          label={draft?.isSilent ? recorder.saveAnyway : props.saveLabel}
          isDisabled={!draft || isCapturing}
          isPending={status === 'saving'}
          onPress={() => void handleSave()}
        />
      }
    >
      <PageScroll>
        <View style={styles.content}>
          <CardPreview appearance={props.appearance} height={cardHeight} />
          <View style={styles.message}>
            <RecorderMessage
              state={state}
              problem={state.problem ?? props.problem ?? null}
              hasSavedRecording={savedRecording !== undefined}
              instruction={props.instruction}
            />
          </View>
          <LevelMeter
            samples={samples}
            durationMs={durationMs ?? 0}
            isRecording={status === 'recording'}
            height={metrics.meterHeight}
          />
          <RecorderControls
            status={status}
            recordButtonSize={metrics.recordButtonSize}
            onRecord={() => void session.record()}
            onStopRecording={() => {
              session.stopRecording();
            }}
            onStopPlayback={() => {
              session.stopPlayback();
            }}
            onPlay={
              clip &&
              (() => {
                session.play(clip);
              })
            }
            onDelete={draft || savedRecording?.onDelete ? handleDelete : undefined}
          />
        </View>
      </PageScroll>
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
  // Takes the spare height, so that the controls stay still when the message changes.
  message: { flexGrow: 1, justifyContent: 'center' },
});
