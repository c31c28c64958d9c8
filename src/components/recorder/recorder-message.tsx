import type { ReactElement } from 'react';
import type { Problem } from '../../domain/problem';
import { useAppContext } from '../../hooks/use-app-context';
import { useMessages } from '../../hooks/use-settings';
import type { Messages } from '../../i18n/en';
import { colors } from '../../theme/colors';
import type { RecorderState } from '../../use-cases/recordings/recorder-session';
import { ActionButton } from '../ui/action-button';
import { Notice } from '../ui/notice';
import { ParentText } from '../ui/parent-text';

interface RecorderMessageProps {
  state: RecorderState;
  problem: Problem | null;
  hasSavedRecording: boolean;
  /** Replaces the default instruction. */
  instruction: string | undefined;
}

/** Says what the recorder is doing, or what went wrong. */
export function RecorderMessage(props: RecorderMessageProps): ReactElement {
  const { system } = useAppContext().services;
  const messages = useMessages();
  const { state, problem } = props;

  if (problem) {
    return (
      <Notice message={messages.problems[problem]}>
        {problem === 'permissionDenied' && (
          <ActionButton
            variant="text"
            label={messages.recorder.openSettings}
            onPress={() => {
              system.openSettings().catch(console.warn);
            }}
          />
        )}
      </Notice>
    );
  }
  if (state.status === 'idle' && state.draft?.isSilent) {
    return <Notice tone="warning" message={messages.recorder.silent} />;
  }
  return (
    <ParentText color={colors.textSecondary} isCentered>
      {getStatusText(props, messages)}
    </ParentText>
  );
}

function getStatusText(props: RecorderMessageProps, { common, recorder }: Messages): string {
  switch (props.state.status) {
    case 'requestingPermission':
      return recorder.requestingPermission;
    case 'recording':
      return recorder.recording;
    case 'playing':
      return recorder.playing;
    case 'saving':
      return common.saving;
    case 'starting':
    case 'idle':
      if (props.state.draft) return recorder.unsaved;
      return props.instruction ?? (props.hasSavedRecording ? recorder.saved : recorder.idle);
  }
}
