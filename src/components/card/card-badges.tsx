import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/spacing';
import type { IconName } from '../ui/icon';
import { IconBadge } from '../ui/icon-badge';

interface CardBadgeProps {
  name: IconName;
  color: string;
  size?: number;
  testID?: string;
}

/** A mark in the corner of a photo. Its white ring sets it off from any background. */
export function CardBadge({ name, color, size = 22, testID }: CardBadgeProps): ReactElement {
  return (
    <View testID={testID} style={styles.ring}>
      <IconBadge isRound name={name} size={size} color={colors.surface} backgroundColor={color} />
    </View>
  );
}

export function RecordingIndicator(props: Pick<CardBadgeProps, 'size' | 'testID'>): ReactElement {
  return <CardBadge name="chatbubble" color={colors.recordingIndicator} {...props} />;
}

const styles = StyleSheet.create({
  ring: { backgroundColor: colors.surface, borderRadius: radius.full, padding: 2 },
});
