import { existsSync } from 'node:fs';
import path from 'node:path';

import { buildPhoto, hashPhotoRequest, type PhotoRequest } from '../build-photo';
import { CACHE_DIRECTORY } from '../paths';

/** Returns the path of the request's picture in the cache. Leaves assets/ unchanged. */
export async function renderPreview(request: PhotoRequest): Promise<string> {
  const previewPath = path.join(CACHE_DIRECTORY, 'previews', `${hashPhotoRequest(request)}.webp`);
  if (!existsSync(previewPath)) await buildPhoto(request, previewPath);
  return previewPath;
}
