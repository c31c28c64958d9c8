import { PHOTO_ASPECT_RATIO, type Size } from './photo';

/** The white border around the photo, in dp. */
export const CARD_PADDING = 8;

/** The largest share of the card's length that the photo takes. The rest is for the word. */
const MAX_PORTRAIT_PHOTO_SHARE = 0.74;
const MAX_LANDSCAPE_PHOTO_SHARE = 0.5;

/** On a very tall screen the card stops growing, so that the word stays near its photo. */
const MAX_CAPTION_TO_PHOTO_RATIO = 0.56;

export interface CardLayout {
  direction: 'column' | 'row';
  card: Size;
  photo: Size;
  caption: Size;
}

/** Fits a card with an uncropped 4:5 photo into `stage`. In landscape the word is beside it. */
export function calculateCardLayout(stage: Size): CardLayout {
  const innerWidth = stage.width - 2 * CARD_PADDING;
  const innerHeight = stage.height - 2 * CARD_PADDING;

  if (stage.width > stage.height) {
    const photo = fitPhoto(innerWidth * MAX_LANDSCAPE_PHOTO_SHARE, innerHeight);
    return {
      direction: 'row',
      card: { width: stage.width, height: photo.height + 2 * CARD_PADDING },
      photo,
      caption: { width: innerWidth - photo.width, height: photo.height },
    };
  }

  const photo = fitPhoto(innerWidth, innerHeight * MAX_PORTRAIT_PHOTO_SHARE);
  const captionHeight = Math.floor(
    Math.min(innerHeight - photo.height, photo.height * MAX_CAPTION_TO_PHOTO_RATIO),
  );
  return {
    direction: 'column',
    card: {
      width: photo.width + 2 * CARD_PADDING,
      height: photo.height + captionHeight + 2 * CARD_PADDING,
    },
    photo,
    caption: { width: photo.width, height: captionHeight },
  };
}

function fitPhoto(maxWidth: number, maxHeight: number): Size {
  const width = Math.floor(Math.min(maxWidth, maxHeight * PHOTO_ASPECT_RATIO));
  return { width, height: Math.floor(width / PHOTO_ASPECT_RATIO) };
}
