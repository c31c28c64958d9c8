import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHOTO_ASPECT_RATIO } from '../../domain/photo';
import { calculateWordFontSize } from '../../domain/word-fit';
import type { CardAppearance } from '../../hooks/use-card-appearance';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { ChildText } from '../ui/child-text';
import { PhotoFrame } from './photo-frame';

const CAPTION_SHARE = 0.2;

interface CardPreviewProps {
  appearance: CardAppearance;
  height: number;
}

/** A small card on a parent screen. */
export function CardPreview({ appearance, height }: CardPreviewProps): ReactElement {
  const { word } = appearance;
  const captionHeight = Math.round(height * CAPTION_SHARE);
  const photoHeight = height - captionHeight;
  const width = Math.round(photoHeight * PHOTO_ASPECT_RATIO);
  const fontSize = calculateWordFontSize(word, {
    width: width - spacing.md,
    height: captionHeight - spacing.xs,
    maxFontSize: captionHeight * 0.56,
  });
  return (
    <View style={styles.card}>
      <PhotoFrame appearance={appearance} style={{ width, height: photoHeight }} />
      <View style={[styles.caption, { width, height: captionHeight }]}>
        <ChildText fontSize={fontSize}>{word}</ChildText>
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
  caption: { justifyContent: 'center' },
});
