import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { calculatePhotoTransform, type PhotoFile } from '../../domain/photo';
import type { FileStore } from '../../services/file-store';
import type { PhotoPicker } from '../../services/photo-picker';

/** Bounds the decoded bitmap: a 100-megapixel photo at full size would take 400 MB. */
const MAX_DECODED_SIDE_PX = 3000;

export function createExpoPhotoPicker(files: FileStore): PhotoPicker {
  return {
    async pickPhoto() {
      // The system picker runs outside the app, so it needs no permission.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      const uri = assets?.[0]?.uri;
      if (uri === undefined) return null;
      try {
        return await resizePhoto(uri);
      } finally {
        // The original can hold the location. On iOS, `loadAsync` also caches it on disk.
        files.deleteTemporaryFile(uri).catch(console.warn);
        Image.clearDiskCache().catch(console.warn);
      }
    },
  };
}

/** Decoding applies the EXIF orientation. Encoding keeps transparency and drops all metadata. */
async function resizePhoto(uri: string): Promise<PhotoFile> {
  const decoded = await Image.loadAsync(uri, {
    maxWidth: MAX_DECODED_SIDE_PX,
    maxHeight: MAX_DECODED_SIDE_PX,
  });
  // Android rejects a decoded animation. From a URI, the manipulator reads the first frame.
  const context = ImageManipulator.manipulate(decoded.isAnimated ? uri : decoded);
  try {
    // The size of `decoded` is in points. The first render gives the upright size in pixels.
    const upright = await context.renderAsync();
    const { crop, size } = calculatePhotoTransform(upright);
    upright.release();
    const resized = await context.crop(crop).resize(size).renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.WEBP, compress: 0.82 });
    resized.release();
    return { uri: result.uri, width: result.width, height: result.height };
  } finally {
    context.release();
    decoded.release();
  }
}
