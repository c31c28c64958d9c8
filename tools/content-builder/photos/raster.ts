import sharp, { type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

/** Decoded pixels: 8-bit RGBA, row by row. */
export interface Raster extends Size {
  data: Buffer;
}

export function openRaster({ data, width, height }: Raster): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export async function toRaster(image: Sharp): Promise<Raster> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function createCanvas({ width, height }: Size, background: string): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns `raster` in the form that `composite` takes. */
export function toOverlay({ data, width, height }: Raster): {
  input: Buffer;
  raw: Size & { channels: 4 };
} {
  return { input: data, raw: { width, height, channels: 4 } };
}

export function createSvg({ width, height }: Size, body: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
  );
}

/** Resizes to exactly `size`, and sharpens an enlargement in proportion to its scale. */
export function resizeRaster(raster: Raster, size: Size): Promise<Raster> {
  const scale = Math.max(size.width / raster.width, size.height / raster.height);
  const resized = openRaster(raster).resize(size.width, size.height, { fit: 'cover' });
  return toRaster(scale > 1.3 ? resized.sharpen({ sigma: scale * 0.45, m1: 0.4, m2: 1 }) : resized);
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
