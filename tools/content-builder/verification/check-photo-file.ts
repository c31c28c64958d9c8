import sharp from 'sharp';

import { getErrorMessage } from '../error-message';
import { MAX_ENLARGEMENT, MAX_FRAME } from '../photos/frame';
import type { Size } from '../photos/raster';

function findPhotoProblems({ width, height }: Size, enlargement: number | undefined): string[] {
  const problems: string[] = [];
  if (width * 5 !== height * 4) problems.push(`size ${width}x${height} is not 4:5`);
  if (width > MAX_FRAME.width) problems.push(`width ${width} exceeds ${MAX_FRAME.width}`);
  if (enlargement === undefined) problems.push('the manifest records no enlargement');
  else if (enlargement > MAX_ENLARGEMENT) {
    problems.push(`enlargement ${enlargement}x exceeds ${MAX_ENLARGEMENT}x`);
  }
  return problems;
}

/** Decodes the built photo and returns its problems. `enlargement` comes from the manifest. */
export async function checkPhotoFile(filePath: string, enlargement?: number): Promise<string[]> {
  try {
    const { info } = await sharp(filePath).raw().toBuffer({ resolveWithObject: true });
    return findPhotoProblems(info, enlargement);
  } catch (error) {
    return [`does not decode: ${getErrorMessage(error)}`];
  }
}
