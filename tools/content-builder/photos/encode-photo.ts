import { openRaster, type Raster } from './raster';

const COVER_SIZE = { width: 480, height: 600 };

export type PhotoUsage = 'card' | 'cover';

export function encodePhoto(raster: Raster, usage: PhotoUsage): Promise<Buffer> {
  const image = openRaster(raster).removeAlpha();
  if (usage === 'cover') image.resize(COVER_SIZE);
  return image.webp({ quality: 80, effort: 5, smartSubsample: true }).toBuffer();
}
