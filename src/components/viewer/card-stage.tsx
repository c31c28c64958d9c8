import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { calculateCardLayout } from '../../domain/card-layout';
import { getCardWord, getHintWord } from '../../domain/library-card';
import type { Size } from '../../domain/photo';
import { useCardGesture } from '../../hooks/use-card-gesture';
import { useRecording } from '../../hooks/use-recordings';
import { useLanguage, useMessages } from '../../hooks/use-settings';
import { radius, spacing } from '../../theme/spacing';
import type { ViewerSession } from '../../use-cases/playback/viewer-session';
import { FlipCard } from './flip-card';

interface CardStageProps {
  session: ViewerSession;
  /** The space for the card. The touch area extends beyond it, to the screen's edges. */
  size: Size;
}

/** Mounts the current card and its two neighbors, and turns touches into taps and swipes. */
export function CardStage({ session, size: { width, height } }: CardStageProps): ReactElement {
  const { viewer } = useMessages();
  const language = useLanguage();
  const position = useStore(session.store, (state) => state.position);
  const layout = useMemo(() => calculateCardLayout({ width, height }), [height, width]);
  const { gesture, animatedPosition } = useCardGesture(session, layout.card.width);

  const card = session.getCard(position);
  const recordingLabel = useRecording(card.id) && viewer.hasRecording;
  const labels = [getCardWord(card, language), getHintWord(card, language), recordingLabel];

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    if (nativeEvent.actionName === 'activate') session.replay();
    else session.turnCard(nativeEvent.actionName === 'next' ? 1 : -1);
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        testID="card"
        role="button"
        aria-label={labels.filter(Boolean).join(', ')}
        accessibilityActions={[
          { name: 'activate', label: viewer.replay },
          { name: 'next', label: viewer.next },
          { name: 'previous', label: viewer.previous },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.stage}
      >
        <View style={[layout.card, { marginTop: (height - layout.card.height) / 2 }]}>
          <View style={styles.stackEdge} />
          {/* iOS sorts sibling 3D layers by depth, so the cards need a parent of their own. */}
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            {[position - 1, position, position + 1].map((cardPosition) => (
              <FlipCard
                key={cardPosition}
                card={session.getCard(cardPosition)}
                layout={layout}
                position={cardPosition}
                animatedPosition={animatedPosition}
                isCurrent={cardPosition === position}
              />
            ))}
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', flex: 1 },
  stackEdge: {
    backgroundColor: 'rgba(255, 255, 255, 0.6)',
    borderRadius: radius.card,
    bottom: -spacing.md,
    boxShadow: '0 6px 16px rgba(32, 34, 40, 0.06)',
    left: spacing.lg,
    position: 'absolute',
    right: spacing.lg,
    top: spacing.xl,
  },
});
