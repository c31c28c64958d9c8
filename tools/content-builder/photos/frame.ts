import type { Raster, Size } from './raster';

export const MAX_ENLARGEMENT = 4;
export const MIN_FRAME: Size = { width: 720, height: 900 };
export const MAX_FRAME: Size = { width: 960, height: 1200 };

export interface FramedPhoto {
  raster: Raster;
  /** Output pixels for each source pixel, along one axis. */
  enlargement: number;
}

/**
 * Returns the 4:5 frame that keeps the source's detail, and the source's scale in it.
 * `minFrameScale` is the scale at which the source fits `MIN_FRAME`.
 */
export function chooseFrame(minFrameScale: number): { frame: Size; scale: number } {
  const unscaledWidth = Math.floor(MIN_FRAME.width / minFrameScale / 4) * 4;
  const width = Math.min(MAX_FRAME.width, Math.max(MIN_FRAME.width, unscaledWidth));
  return {
    frame: { width, height: (width * 5) / 4 },
    scale: (minFrameScale * width) / MIN_FRAME.width,
  };
}

/** Returns the largest scale at which `size` fits inside `MIN_FRAME`. */
export function calculateContainScale(size: Size): number {
  return Math.min(MIN_FRAME.width / size.width, MIN_FRAME.height / size.height);
}

/** Returns the smallest scale at which `size` covers `MIN_FRAME`. */
export function calculateCoverScale(size: Size): number {
  return Math.max(MIN_FRAME.width / size.width, MIN_FRAME.height / size.height);
}
