import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { photoFieldSchema } from '../schema/photo';
import { encodePhoto } from './encode-photo';
import { createSvg, type Raster } from './raster';
import { renderPhoto } from './render-photo';

const TINT = '#00FF00';
const [RED, GREEN, BLUE] = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
];

const directory = mkdtempSync(path.join(tmpdir(), 'render-photo-'));
afterAll(() => rmSync(directory, { recursive: true }));
// The tests overwrite one source file, which sharp would read from its cache.
sharp.cache(false);

async function renderSvg([width, height]: [number, number], body: string, fields: object = {}) {
  const filePath = path.join(directory, 'source.png');
  await sharp(createSvg({ width, height }, body)).toFile(filePath);
  return renderPhoto(filePath, photoFieldSchema.parse({ path: filePath, ...fields }), TINT);
}

/** Returns the color at a fraction of the width and height, with each channel rounded to 0 or 255. */
function getColor({ data, width, height }: Raster, x: number, y: number): number[] {
  const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
  return [...data.subarray(offset, offset + 3)].map((value) => Math.round(value / 255) * 255);
}

const RED_FILL = '<rect width="100%" height="100%" fill="red"/>';
const RED_THEN_BLUE = `${RED_FILL}<rect x="50%" width="50%" height="100%" fill="blue"/>`;
const RED_DISC = '<circle cx="50%" cy="50%" r="40%" fill="red"/>';

describe('cover', () => {
  it('reduces a large source to 960x1200', async () => {
    const { raster } = await renderSvg([2000, 1500], RED_FILL);
    expect([raster.width, raster.height]).toEqual([960, 1200]);
  });

  it('reports the enlargement of a small source', async () => {
    expect((await renderSvg([400, 300], RED_FILL)).enlargement).toBe(3);
  });

  it('rejects a source that needs more than 4x enlargement', async () => {
    await expect(renderSvg([200, 200], RED_FILL)).rejects.toThrow('needs 4.50x enlargement');
  });

  it('shows only the crop', async () => {
    const { raster } = await renderSvg([800, 500], RED_THEN_BLUE, { crop: '400x500+400+0' });
    expect(getColor(raster, 0.05, 0.5)).toEqual(BLUE);
  });

  it('rejects a crop that leaves the source', async () => {
    await expect(renderSvg([400, 500], RED_FILL, { crop: '400x500+1+0' })).rejects.toThrow(
      'crop 400x500+1+0 exceeds source size 400x500',
    );
  });

  it('applies the EXIF orientation before the crop', async () => {
    const filePath = path.join(directory, 'rotated.jpg');
    await sharp(createSvg({ width: 1000, height: 400 }, RED_THEN_BLUE))
      .withMetadata({ orientation: 6 })
      .toFile(filePath);
    const photo = photoFieldSchema.parse({ path: filePath, crop: '400x500+0+500' });
    const { raster } = await renderPhoto(filePath, photo, TINT);
    expect(getColor(raster, 0.5, 0.5)).toEqual(BLUE);
  });
});

describe('extend', () => {
  it.each(['blur', 'edge', 'mirror'])('continues the photo with fill "%s"', async (fill) => {
    const { raster } = await renderSvg([800, 500], RED_THEN_BLUE, { fit: 'extend', fill });
    expect([getColor(raster, 0.05, 0.01), getColor(raster, 0.95, 0.99)]).toEqual([RED, BLUE]);
  });

  it('surrounds the photo with the tint with fill "tint"', async () => {
    const { raster } = await renderSvg([800, 500], RED_FILL, { fit: 'extend', fill: 'tint' });
    expect([getColor(raster, 0.5, 0.05), getColor(raster, 0.5, 0.5)]).toEqual([GREEN, RED]);
  });
});

describe('cutout', () => {
  it('centers an off-center subject on the tint', async () => {
    const body = '<rect width="200" height="200" fill="red"/>';
    const { raster } = await renderSvg([900, 900], body, { fit: 'cutout' });
    const colors = [0.05, 0.11, 0.89, 0.95].map((x) => getColor(raster, x, 0.5));
    expect(colors).toEqual([GREEN, RED, RED, GREEN]);
  });

  it('stops enlarging at 4x', async () => {
    expect((await renderSvg([120, 120], RED_FILL, { fit: 'cutout' })).enlargement).toBe(4);
  });

  it('rejects a subject that cannot span 55% of the frame', async () => {
    await expect(renderSvg([90, 90], RED_FILL, { fit: 'cutout' })).rejects.toThrow('less than 55%');
  });

  it('removes the background outside the subject and keeps the same color inside it', async () => {
    const body = `<rect width="100%" height="100%" fill="blue"/>${RED_DISC}
      <circle cx="50%" cy="50%" r="10%" fill="blue"/>`;
    const { raster } = await renderSvg([400, 400], body, { fit: 'cutout', removeBackground: 30 });
    expect([getColor(raster, 0.12, 0.2), getColor(raster, 0.5, 0.5)]).toEqual([GREEN, BLUE]);
  });

  it('reads a mask polygon in source coordinates', async () => {
    const mask = [
      [450, 0],
      [800, 0],
      [800, 400],
      [450, 400],
    ];
    const fields = { fit: 'cutout', crop: '600x400+200+0', mask };
    const { raster } = await renderSvg([800, 400], RED_THEN_BLUE, fields);
    expect([getColor(raster, 0.12, 0.5), getColor(raster, 0.88, 0.5)]).toEqual([BLUE, BLUE]);
  });
});

it('separates the copies of a group with the tint', async () => {
  const { raster } = await renderSvg([200, 200], RED_FILL, { fit: 'group', count: 4 });
  expect([0.3, 0.5, 0.7].map((x) => getColor(raster, x, 0.3))).toEqual([RED, GREEN, RED]);
});

it('cuts a shape from the texture', async () => {
  const { raster } = await renderSvg([400, 400], RED_FILL, { fit: 'shape', shape: 'triangle' });
  expect([getColor(raster, 0.2, 0.3), getColor(raster, 0.2, 0.75)]).toEqual([GREEN, RED]);
});

it('encodes equal inputs to equal bytes', async () => {
  const encode = async () =>
    encodePhoto((await renderSvg([300, 300], RED_DISC, { fit: 'cutout' })).raster, 'card');
  expect((await encode()).equals(await encode())).toBe(true);
});
