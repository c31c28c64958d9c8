export const PHOTOS_DIRECTORY = 'photos';

/** Width divided by height of the photo frame on a card. */
export const PHOTO_ASPECT_RATIO = 4 / 5;

const MAX_PHOTO_SIDE_PX = 1200;
const MAX_ASPECT_RATIO = 2;
const COVER_RATIO_TOLERANCE = 0.1;

export interface Size {
  width: number;
  height: number;
}

/** A family's photo in the document directory. */
export interface StoredPhoto extends Size {
  /** Relative to the document directory. */
  path: string;
}

/** A photo at an absolute URI: a temporary draft, or a stored photo resolved for display. */
export interface PhotoFile extends Size {
  uri: string;
}

export interface PhotoTransform {
  crop: Size & { originX: number; originY: number };
  size: Size;
}

/** Each revision has its own path, because image caches are keyed by URI. */
export function getPhotoPath(cardId: string, revision: string): string {
  return `${PHOTOS_DIRECTORY}/${cardId}.${revision}.webp`;
}

/** Crops a panorama to its center and reduces the result to card size. It never enlarges. */
export function calculatePhotoTransform(source: Size): PhotoTransform {
  const width = Math.min(source.width, source.height * MAX_ASPECT_RATIO);
  const height = Math.min(source.height, source.width * MAX_ASPECT_RATIO);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    crop: {
      originX: Math.floor((source.width - width) / 2),
      originY: Math.floor((source.height - height) / 2),
      width,
      height,
    },
    size: { width: Math.round(width * scale), height: Math.round(height * scale) },
  };
}

/** Returns whether a photo can fill the frame with only its margins cropped. */
export function canCoverFrame(photo: Size): boolean {
  return Math.abs(photo.width / photo.height - PHOTO_ASPECT_RATIO) <= COVER_RATIO_TOLERANCE;
}
