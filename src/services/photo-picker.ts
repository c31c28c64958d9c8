import type { PhotoFile } from '../domain/photo';

export interface PhotoPicker {
  /**
   * Opens the system picker and returns an upright, card-sized copy with no metadata, or null if
   * the parent cancels. Rejects if the image cannot be read or the copy cannot be written.
   */
  pickPhoto: () => Promise<PhotoFile | null>;
}
