import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/spacing';

const TRACK_HEIGHT = 8;

interface ProgressTrackProps {
  label: string;
  value: number;
  max: number;
  color: string;
  trackColor?: string;
}

export function ProgressTrack(props: ProgressTrackProps): ReactElement {
  const { label, value, max, color, trackColor = colors.surface } = props;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      <View style={[styles.fill, { backgroundColor: color, width: `${(value / max) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, height: TRACK_HEIGHT },
  fill: { borderRadius: radius.full, height: TRACK_HEIGHT, minWidth: 1.5 * TRACK_HEIGHT },
});
