import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/spacing';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { ROW_ICON_SIZE, RowContent } from './row-content';
import { Touchable } from './touchable';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 26;
const TRACK_PADDING = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TIMING = { duration: 150 };

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        onChange(!isOn);
      }}
    >
      <RowContent label={label} leading={<IconBadge name={icon} size={ROW_ICON_SIZE} />}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.inactive,
    borderRadius: radius.full,
    padding: TRACK_PADDING,
    width: TRACK_WIDTH,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    backgroundColor: colors.surface,
    borderRadius: radius.full,
    boxShadow: '0 1px 3px rgba(32, 34, 40, 0.25)',
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
});
