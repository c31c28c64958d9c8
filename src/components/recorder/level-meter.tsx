import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  calculateMeterLevels,
  MAX_RECORDING_MS,
  METER_BAR_COUNT,
  type MeterSample,
} from '../../domain/recording';
import { useMessages } from '../../hooks/use-settings';
import { formatSeconds } from '../../i18n/format';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { ParentText } from '../ui/parent-text';

const BAR_WIDTH = 5;
const BAR_INDEXES = Array.from({ length: METER_BAR_COUNT }, (_, index) => index);

interface LevelMeterProps {
  samples: readonly MeterSample[];
  durationMs: number;
  isRecording: boolean;
  height: number;
}

/** The level over time, which fills from left to right, above the timer. */
export function LevelMeter(props: LevelMeterProps): ReactElement {
  const { recorder } = useMessages();
  const levels = calculateMeterLevels(props.samples);
  const barColor = props.isRecording ? colors.recording : colors.accent;
  return (
    <View style={styles.meter}>
      <View
        accessible
        role="img"
        aria-label={recorder.levelMeter}
        style={[styles.bars, { height: props.height }]}
      >
        {BAR_INDEXES.map((index) => {
          // Squaring keeps room noise low beside speech.
          const height = Math.max(BAR_WIDTH, (levels[index] ?? 0) ** 2 * props.height);
          const isReached = index / METER_BAR_COUNT < props.durationMs / MAX_RECORDING_MS;
          const backgroundColor = isReached ? barColor : colors.inactive;
          return <View key={index} style={[styles.bar, { backgroundColor, height }]} />;
        })}
      </View>
      <ParentText role="timer" variant="title" isCentered style={styles.timer}>
        {formatSeconds(props.durationMs)}
        <ParentText variant="caption">{` / ${formatSeconds(MAX_RECORDING_MS)} s`}</ParentText>
      </ParentText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignSelf: 'center', gap: spacing.sm, maxWidth: 320, width: '100%' },
  bars: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  bar: { borderRadius: radius.full, width: BAR_WIDTH },
  timer: { fontVariant: ['tabular-nums'] },
});
