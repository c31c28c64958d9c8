import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { LibraryCard } from '../../domain/library-card';
import { canCoverFrame } from '../../domain/photo';
import { useCardAppearance, type CardAppearance } from '../../hooks/use-card-appearance';
import { deckColors } from '../../theme/deck-colors';
import { Icon } from '../ui/icon';
import { Picture } from '../ui/picture';

interface PhotoFrameProps {
  appearance: CardAppearance;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** A family's photo is shown whole, over a blur of itself, unless it nearly fits the frame. */
export function PhotoFrame({ appearance, style }: PhotoFrameProps): ReactElement {
  const { builtInImage, deckId } = appearance;
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const familyPhoto = appearance.familyPhoto?.uri === failedUri ? null : appearance.familyPhoto;
  const { text, tint } = deckColors[deckId];

  const renderPhoto = (): ReactElement => {
    if (!familyPhoto) {
      if (builtInImage === null) return <Icon name="image-outline" size={40} color={text} />;
      return <Picture style={StyleSheet.absoluteFill} testID="card-photo" source={builtInImage} />;
    }
    const { uri } = familyPhoto;
    const isCovering = canCoverFrame(familyPhoto);
    return (
      <>
        {!isCovering && <Picture source={{ uri }} blurRadius={24} style={styles.backdrop} />}
        <Picture
          style={StyleSheet.absoluteFill}
          testID="card-photo"
          source={{ uri }}
          contentFit={isCovering ? 'cover' : 'contain'}
          onError={() => {
            setFailedUri(uri);
          }}
        />
      </>
    );
  };

  return <View style={[styles.frame, { backgroundColor: tint }, style]}>{renderPhoto()}</View>;
}

interface CardPhotoProps {
  card: LibraryCard;
  style: StyleProp<ViewStyle>;
}

export function CardPhoto({ card, style }: CardPhotoProps): ReactElement {
  return <PhotoFrame appearance={useCardAppearance(card)} style={style} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.45 },
});
