import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppContext } from '../../hooks/use-app-context';
import { useHasMicrophone } from '../../hooks/use-has-microphone';
import { useScreenNavigation } from '../../hooks/use-screen-navigation';
import { useMessages, useSetting } from '../../hooks/use-settings';
import { spacing, touchTarget } from '../../theme/spacing';
import { requestGateExemption } from '../../use-cases/gate-access';
import type { ViewerSession } from '../../use-cases/playback/viewer-session';
import { ProgressTrack } from '../ui/progress-track';
import { RoundButton } from '../ui/round-button';

export const VIEWER_HEADER_HEIGHT = touchTarget.child + spacing.sm + spacing.lg;

interface ViewerHeaderProps {
  session: ViewerSession;
  color: string;
}

export function ViewerHeader({ session, color }: ViewerHeaderProps): ReactElement {
  const context = useAppContext();
  const { common, viewer } = useMessages();
  // One instance for both buttons, so that pressing them at once navigates once.
  const { goHome, openScreen } = useScreenNavigation();
  const isRecordButtonEnabled = useSetting('showRecordButton');
  const index = useStore(session.store, (state) => state.index);
  const cardCount = useStore(session.store, (state) => state.order.length);

  const openRecorder = (): void => {
    const cardId = session.getCard(index).id;
    requestGateExemption(context, cardId);
    openScreen(`/record/${cardId}`);
  };

  return (
    <View style={styles.header}>
      <RoundButton
        icon="arrow-back"
        label={common.back}
        size={touchTarget.child}
        color={color}
        onPress={goHome}
      />
      <View style={styles.progress}>
        <ProgressTrack label={viewer.progress} value={index + 1} max={cardCount} color={color} />
      </View>
      {isRecordButtonEnabled && <RecordButton color={color} onPress={openRecorder} />}
    </View>
  );
}

interface RecordButtonProps {
  color: string;
  onPress: () => void;
}

function RecordButton({ color, onPress }: RecordButtonProps): ReactElement | null {
  const { viewer } = useMessages();
  const hasMicrophone = useHasMicrophone();
  // Holds the space during the first check, so that the progress bar does not jump.
  if (hasMicrophone === null) return <View style={styles.placeholder} />;
  if (!hasMicrophone) return null;
  return <RoundButton icon="mic-outline" label={viewer.record} color={color} onPress={onPress} />;
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    height: VIEWER_HEADER_HEIGHT,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  progress: { flex: 1, paddingHorizontal: spacing.lg },
  placeholder: { width: touchTarget.parent },
});
