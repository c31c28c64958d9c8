import sharp from 'sharp';

import type { Crop, Photo, Polygon } from '../schema/photo';
import { createSvg, openRaster, type Raster, type Size, toRaster } from './raster';
import { removeBackground } from './remove-background';

function assertCropFits(crop: Crop, source: Size): void {
  if (crop.left + crop.width > source.width || crop.top + crop.height > source.height) {
    const geometry = `${crop.width}x${crop.height}+${crop.left}+${crop.top}`;
    throw new Error(`crop ${geometry} exceeds source size ${source.width}x${source.height}`);
  }
}

function drawPolygon(polygon: Polygon, crop: Crop): string {
  const points = polygon.map(([x, y]) => `${x - crop.left},${y - crop.top}`);
  return `<polygon points="${points.join(' ')}"/>`;
}

function drawEllipse({ width, height }: Size): string {
  return `<ellipse cx="${width / 2}" cy="${height / 2}" rx="${width / 2}" ry="${height / 2}"/>`;
}

async function applyMasks(raster: Raster, photo: Photo, crop: Crop): Promise<Raster> {
  const overlays: { input: Buffer; blend: 'dest-in' | 'dest-out' }[] = [];
  if (photo.mask) {
    const outline = photo.mask === 'ellipse' ? drawEllipse(crop) : drawPolygon(photo.mask, crop);
    overlays.push({ input: createSvg(crop, outline), blend: 'dest-in' });
  }
  for (const polygon of photo.erase ?? []) {
    overlays.push({ input: createSvg(crop, drawPolygon(polygon, crop)), blend: 'dest-out' });
  }
  return overlays.length > 0 ? toRaster(openRaster(raster).composite(overlays)) : raster;
}

/** Decodes `filePath` upright and applies the photo's crop, masks and adjustments. */
export async function prepareSubject(filePath: string, photo: Photo): Promise<Raster> {
  const image = sharp(filePath, { autoOrient: true });
  const sourceSize = (await image.metadata()).autoOrient;
  const crop = photo.crop ?? { ...sourceSize, left: 0, top: 0 };
  assertCropFits(crop, sourceSize);

  let raster = await toRaster(image.extract(crop).toColourspace('srgb'));
  if (photo.removeBackground !== undefined) {
    raster = removeBackground(raster, photo.removeBackground);
  }
  raster = await applyMasks(raster, photo, crop);

  const { mirror = false, rotate = 0, brightness = 1, saturation = 1 } = photo;
  const adjusted = openRaster(raster).flop(mirror).rotate(rotate, { background: '#00000000' });
  const isModulated = brightness !== 1 || saturation !== 1;
  return toRaster(isModulated ? adjusted.modulate({ brightness, saturation }) : adjusted);
}
