import type { Photo, ShapeName } from '../schema/photo';
import {
  calculateCoverScale,
  chooseFrame,
  type FramedPhoto,
  MAX_ENLARGEMENT,
  MIN_FRAME,
} from './frame';
import { frameCutouts } from './frame-cutouts';
import { frameExtended } from './frame-extended';
import { prepareSubject } from './prepare-subject';
import {
  createCanvas,
  createSvg,
  openRaster,
  type Raster,
  resizeRaster,
  toOverlay,
  toRaster,
} from './raster';
import { SHAPE_OUTLINES } from './shape-outlines';

const SHAPE_SPAN = 0.82;

async function frameCover(subject: Raster): Promise<FramedPhoto> {
  const { frame, scale } = chooseFrame(calculateCoverScale(subject));
  return { raster: await resizeRaster(subject, frame), enlargement: scale };
}

async function frameShape(texture: Raster, shape: ShapeName, color: string): Promise<FramedPhoto> {
  const textureSide = Math.min(texture.width, texture.height);
  const { frame, scale } = chooseFrame((MIN_FRAME.width * SHAPE_SPAN) / textureSide);
  const side = Math.round(textureSide * scale);
  const square = await resizeRaster(texture, { width: side, height: side });
  const mask = createSvg(
    square,
    `<g transform="scale(${side / 100})">${SHAPE_OUTLINES[shape]}</g>`,
  );
  const cutout = await toRaster(openRaster(square).composite([{ input: mask, blend: 'dest-in' }]));
  const raster = await toRaster(createCanvas(frame, color).composite([toOverlay(cutout)]));
  return { raster, enlargement: scale };
}

function frameSubject(subject: Raster, photo: Photo, background: string): Promise<FramedPhoto> {
  if (photo.shape !== undefined) return frameShape(subject, photo.shape, background);
  if (photo.fit === 'cover') return frameCover(subject);
  if (photo.fit === 'extend') return frameExtended(subject, photo, background);
  return frameCutouts(subject, photo, background);
}

export interface RenderedPhoto extends FramedPhoto {
  /** The longer side of the cropped source, in pixels. */
  sourceSizePx: number;
}

/** Renders the image at `filePath` as an opaque 4:5 picture. `tint` shows behind a cut-out. */
export async function renderPhoto(
  filePath: string,
  photo: Photo,
  tint: string,
): Promise<RenderedPhoto> {
  const background = photo.background ?? tint;
  const subject = await prepareSubject(filePath, photo);
  const { raster, enlargement } = await frameSubject(subject, photo, background);
  if (enlargement > MAX_ENLARGEMENT) {
    throw new Error(
      `a ${subject.width}x${subject.height} source needs ${enlargement.toFixed(2)}x ` +
        `enlargement, and the limit is ${MAX_ENLARGEMENT}x`,
    );
  }
  return {
    raster: await toRaster(openRaster(raster).flatten({ background })),
    enlargement,
    sourceSizePx: Math.max(subject.width, subject.height),
  };
}
