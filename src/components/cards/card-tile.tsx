import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCardWord, isCustomCard, type LibraryCard } from '../../domain/library-card';
import { PHOTO_ASPECT_RATIO } from '../../domain/photo';
import { useIsHidden } from '../../hooks/use-library';
import { useRecording } from '../../hooks/use-recordings';
import { useLanguage, useMessages } from '../../hooks/use-settings';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { CardPhoto } from '../card/photo-frame';
import { CardBadge, RecordingIndicator } from '../card/card-badges';
import { ParentText } from '../ui/parent-text';
import { Touchable } from '../ui/touchable';

interface CardTileProps {
  card: LibraryCard;
  width: number;
  onPress: (card: LibraryCard) => void;
}

export const CardTile = memo(function CardTile(props: CardTileProps): ReactElement {
  const { card, width } = props;
  const { cards, viewer } = useMessages();
  const word = getCardWord(card, useLanguage());
  const hasRecording = useRecording(card.id) !== undefined;
  const isHidden = useIsHidden(card.id);
  const isCustom = isCustomCard(card);
  const needsRecording = isCustom && !hasRecording;
  const labels = [
    word,
    isCustom && cards.custom,
    hasRecording && viewer.hasRecording,
    needsRecording && cards.needsRecording,
    isHidden && cards.hidden,
  ];

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      onPress={() => {
        props.onPress(card);
      }}
      style={{ width }}
    >
      <CardPhoto card={card} style={[styles.photo, isHidden && styles.hiddenPhoto]} />
      <View style={styles.badges}>
        {isHidden && <CardBadge name="eye-off" color={colors.text} />}
        {isCustom && <CardBadge name="heart" color={colors.accentStrong} />}
        {hasRecording && <RecordingIndicator />}
        {needsRecording && <CardBadge name="mic-off" color={colors.destructive} />}
      </View>
      <ParentText variant="caption" color={colors.text} isCentered style={styles.word}>
        {word}
      </ParentText>
      {(isHidden || needsRecording) && (
        <ParentText variant="caption" color={isHidden ? undefined : colors.destructive} isCentered>
          {isHidden ? cards.hidden : cards.needsRecording}
        </ParentText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radius.control },
  hiddenPhoto: { opacity: 0.35 },
  badges: {
    flexDirection: 'row',
    gap: 2,
    position: 'absolute',
    right: spacing.xs,
    top: spacing.xs,
  },
  word: { marginTop: spacing.xs },
});
