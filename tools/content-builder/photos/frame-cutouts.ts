import type { Photo } from '../schema/photo';
import { scaleCutout, trimCutout } from './cutout';
import { chooseFrame, type FramedPhoto, MAX_ENLARGEMENT } from './frame';
import { layOutGroup } from './group-layout';
import { createCanvas, type Raster, toOverlay, toRaster } from './raster';

const DEFAULT_SPAN = 0.84;
const MIN_SPAN = 0.55;

/** Centers one cut-out, or `photo.count` copies of it, on `background`. */
export async function frameCutouts(
  subject: Raster,
  photo: Photo,
  background: string,
): Promise<FramedPhoto> {
  const cutout = await trimCutout(subject);
  const { centers, containScale } = layOutGroup(photo.count ?? 1, cutout);
  if (containScale * MIN_SPAN > MAX_ENLARGEMENT) {
    throw new Error(
      `a ${cutout.width}x${cutout.height} cut-out spans less than ${Math.round(MIN_SPAN * 100)}% ` +
        `of the frame at ${MAX_ENLARGEMENT}x enlargement`,
    );
  }

  const span = photo.span ?? DEFAULT_SPAN;
  const { frame, scale } = chooseFrame(Math.min(containScale * span, MAX_ENLARGEMENT));
  const copy = await scaleCutout(cutout, scale, photo.erode);
  const overlays = centers.map(({ x, y }) => ({
    ...toOverlay(copy),
    left: Math.round((frame.width - copy.width) / 2 + x * scale),
    top: Math.round((frame.height - copy.height) / 2 + y * scale),
  }));
  const raster = await toRaster(createCanvas(frame, background).composite(overlays));
  return { raster, enlargement: scale };
}
