import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHOTO_ASPECT_RATIO, type Size } from '../../domain/photo';
import { calculateWordFontSize } from '../../domain/word-fit';
import type { CardAppearance } from '../../hooks/use-card-appearance';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { ChildText } from '../ui/child-text';
import { PhotoFrame } from './photo-frame';

const CAPTION_SHARE = 0.2;
/** In a lower card the word would be too small below the photo, so it goes beside it. */
const MIN_UPRIGHT_HEIGHT = 190;
const SIDEWAYS_WIDTH = 286;
const MAX_FONT_SIZE = 48;

interface CardPreviewProps {
  appearance: CardAppearance;
  height: number;
}

/** A small card on a parent screen. */
export function CardPreview({ appearance, height }: CardPreviewProps): ReactElement {
  const isUpright = height >= MIN_UPRIGHT_HEIGHT;
  const photoHeight = isUpright ? Math.round(height * (1 - CAPTION_SHARE)) : height;
  const photo: Size = { width: Math.round(photoHeight * PHOTO_ASPECT_RATIO), height: photoHeight };
  const caption: Size = isUpright
    ? { width: photo.width, height: height - photo.height }
    : { width: SIDEWAYS_WIDTH - photo.width, height };
  const fontSize = calculateWordFontSize(appearance.word, {
    width: caption.width - spacing.lg,
    height: caption.height - spacing.sm,
    maxFontSize: Math.min(MAX_FONT_SIZE, caption.height * 0.56),
  });

  return (
    <View style={[styles.card, { flexDirection: isUpright ? 'column' : 'row' }]}>
      <PhotoFrame appearance={appearance} style={photo} />
      <View style={[styles.caption, caption]}>
        <ChildText fontSize={fontSize}>{appearance.word}</ChildText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.tile,
    borderWidth: 1,
    overflow: 'hidden',
  },
  caption: { justifyContent: 'center', paddingHorizontal: spacing.sm },
});
