import sharp from 'sharp';
import { expect, it } from 'vitest';

import { readJigzoPuzzle } from './read-jigzo-puzzle';

function createRecord(name: string, data: Buffer): Buffer {
  return Buffer.concat([Buffer.from(`${name}\n${data.length}\n`), data]);
}

it('extracts the region that the map names "image" from the atlas', async () => {
  const atlas = sharp({ create: { width: 64, height: 64, channels: 3, background: 'red' } });
  const puzzle = Buffer.concat([
    Buffer.from('PzlF\n0.1\nbird\nurl\n'),
    createRecord('bird.map', Buffer.from('crop000 40 0 8 8\nimage 0 0 30 20 1 1\n')),
    createRecord('bird.jpg', await atlas.jpeg().toBuffer()),
  ]);
  const metadata = await sharp(await readJigzoPuzzle(puzzle)).metadata();
  expect(metadata).toMatchObject({ width: 30, height: 20 });
});

it('rejects a truncated file', async () => {
  await expect(readJigzoPuzzle(Buffer.from('PzlF\n0.1'))).rejects.toThrow('truncated');
});
