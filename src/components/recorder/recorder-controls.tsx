import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../hooks/use-settings';
import { colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radius, spacing } from '../../theme/spacing';
import type { RecorderSession, RecorderStatus } from '../../use-cases/recordings/recorder-session';
import { Icon, type IconName } from '../ui/icon';
import { IconBadge } from '../ui/icon-badge';
import { ParentText } from '../ui/parent-text';
import { Touchable } from '../ui/touchable';

interface RecorderControlsProps {
  session: RecorderSession;
  status: RecorderStatus;
  deleteLabel: string;
  recordButtonSize: number;
  /** Undefined when there is nothing to play. */
  onPlay: (() => void) | undefined;
  /** Undefined when there is nothing to delete. */
  onDelete: (() => void) | undefined;
}

export function RecorderControls(props: RecorderControlsProps): ReactElement {
  const { common, recorder } = useMessages();
  const isRecording = props.status === 'recording';
  const isPlaying = props.status === 'playing';
  const isReady = props.status === 'idle' || isPlaying;

  const handleRecordPress = (): void => {
    if (isRecording) props.session.stopRecording();
    else void props.session.record();
  };
  const handleStopPlayback = (): void => {
    props.session.stopPlayback();
  };

  return (
    <View style={styles.controls}>
      <Control label={props.deleteLabel} isEnabled={isReady} onPress={props.onDelete}>
        <SideIcon name="trash-outline" color={colors.destructive} />
      </Control>
      <Control
        label={isRecording ? common.stop : recorder.record}
        isEnabled={isReady || isRecording}
        onPress={handleRecordPress}
      >
        <View style={[styles.ring, isRecording && styles.activeRing]}>
          <IconBadge
            isRound
            name={isRecording ? 'stop' : 'mic'}
            size={props.recordButtonSize}
            color={colors.surface}
            backgroundColor={colors.recording}
          />
        </View>
      </Control>
      <Control
        label={isPlaying ? common.stop : common.play}
        isEnabled={isReady}
        onPress={isPlaying ? handleStopPlayback : props.onPlay}
      >
        <SideIcon name={isPlaying ? 'stop' : 'play'} color={colors.accentStrong} />
      </Control>
    </View>
  );
}

interface ControlProps {
  label: string;
  isEnabled: boolean;
  onPress: (() => void) | undefined;
  children: ReactNode;
}

function Control({ label, isEnabled, onPress, children }: ControlProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={!isEnabled || !onPress}
      onPress={onPress}
      style={styles.control}
    >
      {children}
      <ParentText variant="caption" isCentered>
        {label}
      </ParentText>
    </Touchable>
  );
}

function SideIcon({ name, color }: { name: IconName; color: string }): ReactElement {
  return (
    <View style={styles.sideIcon}>
      <Icon name={name} size={26} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  control: {
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minWidth: 96,
    paddingHorizontal: spacing.xs,
  },
  ring: { borderRadius: radius.full, padding: 6 },
  activeRing: { backgroundColor: colors.recordingSoft },
  sideIcon: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radius.full,
    boxShadow: shadows.control,
    height: 56,
    justifyContent: 'center',
    width: 56,
  },
});
