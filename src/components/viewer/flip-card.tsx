import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { CARD_PADDING, type CardLayout } from '../../domain/card-layout';
import type { LibraryCard } from '../../domain/library-card';
import { useRecording } from '../../hooks/use-recordings';
import { colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radius, spacing } from '../../theme/spacing';
import { CardPhoto } from '../card/photo-frame';
import { RecordingIndicator } from '../card/card-badges';
import { CardCaption } from './card-caption';

interface FlipCardProps {
  card: LibraryCard;
  layout: CardLayout;
  position: number;
  animatedPosition: SharedValue<number>;
  isCurrent: boolean;
}

/** One face of the flip: it faces the child when `animatedPosition` equals `position`. */
export const FlipCard = memo(function FlipCard(props: FlipCardProps): ReactElement {
  const { card, layout, position, animatedPosition, isCurrent } = props;
  const hasRecording = useRecording(card.id) !== undefined;
  const isMotionReduced = useReducedMotion();
  const perspective = layout.card.width * 4;

  const flipStyle = useAnimatedStyle(() => {
    const offset = position - animatedPosition.get();
    if (isMotionReduced) return { opacity: Math.max(0, 1 - Math.abs(offset)) };
    return {
      opacity: Math.abs(offset) < 0.5 ? 1 : 0,
      transform: [{ perspective }, { rotateY: `${offset * 180}deg` }],
    };
  });

  return (
    <Animated.View
      testID="card-face"
      aria-hidden={!isCurrent}
      style={[styles.card, layout.card, { flexDirection: layout.direction }, flipStyle]}
    >
      <CardPhoto card={card} style={[styles.photo, layout.photo]} />
      <CardCaption card={card} size={layout.caption} isCurrent={isCurrent} />
      {hasRecording && (
        <View style={styles.indicator}>
          <RecordingIndicator size={32} testID={isCurrent ? 'recording-indicator' : undefined} />
        </View>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: shadows.card,
    padding: CARD_PADDING,
    position: 'absolute',
  },
  photo: { borderRadius: radius.card - CARD_PADDING },
  indicator: {
    position: 'absolute',
    right: CARD_PADDING + spacing.md,
    top: CARD_PADDING + spacing.md,
  },
});
