import sharp from 'sharp';

import { bleedColors } from './bleed-colors';
import { openRaster, type Raster, resizeRaster, scaleSize, type Size, toRaster } from './raster';

const VISIBLE_ALPHA = 24;
const MIN_EDGE_WIDTH_PX = 2;

/** Crops to the bounding box of the visible pixels. */
export function trimCutout(raster: Raster): Promise<Raster> {
  const { data, width, height } = raster;
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let index = 0; index < width * height; index += 1) {
    if (data.readUInt8(index * 4 + 3) < VISIBLE_ALPHA) continue;
    const [x, y] = [index % width, Math.floor(index / width)];
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  if (right < 0) throw new Error('every pixel is transparent');
  const box = { left, top, width: right - left + 1, height: bottom - top + 1 };
  return toRaster(openRaster(raster).extract(box));
}

/** The outline follows the contour at `level` of the alpha channel blurred by `sigma` source pixels. */
interface EdgeFilter {
  sigma: number;
  level: number;
}

function chooseEdgeFilter({ data }: Raster, erode: number): EdgeFilter {
  // The 84% contour of a blurred step lies one sigma inside the step.
  if (erode > 0) return { sigma: erode, level: 0.84 };
  const hasBinaryAlpha = data.every((value, offset) => offset % 4 !== 3 || value % 255 === 0);
  return hasBinaryAlpha ? { sigma: 0.8, level: 0.55 } : { sigma: 0.45, level: 0.5 };
}

async function resizeAlpha(raster: Raster, size: Size, filter: EdgeFilter): Promise<Uint8Array> {
  const alpha = await openRaster(raster).extractChannel('alpha').png().toBuffer();
  const resized = sharp(alpha).resize(size.width, size.height, { fit: 'fill' }).extractChannel(0);
  const scale = size.width / raster.width;
  const sigma = Math.max(0.5, filter.sigma * scale);
  const edgeWidthPx = Math.max(MIN_EDGE_WIDTH_PX, scale);
  // A blurred step rises by about 1 / (3 sigma) a pixel.
  const gain = Math.max(1 / (2 * (1 - filter.level)), (3 * sigma) / edgeWidthPx);
  const blurred = await resized.blur(sigma).raw().toBuffer();
  return blurred.map((value) =>
    Math.min(255, Math.max(0, 128 + (value - filter.level * 255) * gain)),
  );
}

/** Scales a trimmed cut-out. Smooths its outline and removes `erode` source pixels from it. */
export async function scaleCutout(cutout: Raster, scale: number, erode = 0): Promise<Raster> {
  // The transparent margin lets the blur treat an edge on the bounding box like any other.
  const margin = Math.ceil(erode) + 2;
  const margins = { top: margin, bottom: margin, left: margin, right: margin };
  const padded = await toRaster(openRaster(cutout).extend({ ...margins, background: '#00000000' }));
  const size = scaleSize(padded, scale);
  const resized = await resizeRaster(bleedColors(padded), size);
  const alpha = await resizeAlpha(padded, size, chooseEdgeFilter(cutout, erode));
  alpha.forEach((value, index) => resized.data.writeUInt8(value, index * 4 + 3));
  return trimCutout(resized);
}
