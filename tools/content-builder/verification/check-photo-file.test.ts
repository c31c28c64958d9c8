import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { createCanvas } from '../photos/raster';
import { checkPhotoFile } from './check-photo-file';

const directory = mkdtempSync(path.join(tmpdir(), 'check-photo-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function writePhoto(width: number, height: number): Promise<string> {
  const filePath = path.join(directory, `${width}x${height}.webp`);
  await createCanvas({ width, height }, 'red').toFile(filePath);
  return filePath;
}

it('accepts a 4:5 photo enlarged 4x', async () => {
  expect(await checkPhotoFile(await writePhoto(720, 900), 4)).toEqual([]);
});

it('reports an enlargement above 4x', async () => {
  expect(await checkPhotoFile(await writePhoto(720, 900), 4.1)).toEqual([
    'enlargement 4.1x exceeds 4x',
  ]);
});

it('reports another aspect ratio', async () => {
  expect(await checkPhotoFile(await writePhoto(720, 720), 1)).toEqual(['size 720x720 is not 4:5']);
});

it('reports a file that does not decode', async () => {
  const filePath = path.join(directory, 'corrupt.webp');
  writeFileSync(filePath, 'not an image');
  expect(await checkPhotoFile(filePath, 1)).toEqual([expect.stringContaining('does not decode')]);
});
