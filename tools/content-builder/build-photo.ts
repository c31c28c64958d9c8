import { fingerprintCode } from './fingerprint-code';
import { computeHash } from './hash';
import { encodePhoto, type PhotoUsage } from './photos/encode-photo';
import { renderPhoto } from './photos/render-photo';
import type { Photo } from './schema/photo';
import { fingerprintSource } from './sources/fingerprint-source';
import { resolveSource } from './sources/resolve-source';
import { writeFileAtomically } from './write-file-atomically';

const CODE_FINGERPRINT = fingerprintCode('photos');

export interface PhotoRequest {
  photo: Photo;
  tint: string;
  usage: PhotoUsage;
}

export interface PhotoMeasurements {
  enlargement: number;
  sourceSizePx: number;
}

/** Hashes every input that affects the picture. A corrected credit rebuilds nothing. */
export function hashPhotoRequest({ photo, tint, usage }: PhotoRequest): string {
  const settings = { ...photo, license: undefined, author: undefined, sourceUrl: undefined };
  return computeHash([CODE_FINGERPRINT, fingerprintSource(photo), settings, tint, usage]);
}

export async function buildPhoto(
  { photo, tint, usage }: PhotoRequest,
  outputPath: string,
): Promise<PhotoMeasurements> {
  const filePath = await resolveSource(photo);
  const { raster, enlargement, sourceSizePx } = await renderPhoto(filePath, photo, tint);
  await writeFileAtomically(outputPath, await encodePhoto(raster, usage));
  return { enlargement: Number(enlargement.toFixed(2)), sourceSizePx };
}
