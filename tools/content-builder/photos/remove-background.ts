import type { Raster } from './raster';

function listBorderIndexes({ width, height }: Raster): number[] {
  const indexes: number[] = [];
  for (let x = 0; x < width; x += 1) indexes.push(x, (height - 1) * width + x);
  for (let y = 0; y < height; y += 1) indexes.push(y * width, y * width + width - 1);
  return indexes;
}

function calculateMedianColor({ data }: Raster, indexes: number[]): number[] {
  return [0, 1, 2].map((channel) => {
    const values = indexes.map((index) => data.readUInt8(index * 4 + channel));
    return values.sort((a, b) => a - b)[values.length >> 1] ?? 0;
  });
}

/** Clears each pixel that connects to the border and lies within `tolerance` of its median color. */
export function removeBackground(raster: Raster, tolerance: number): Raster {
  const { width, height } = raster;
  const data = Buffer.from(raster.data);
  const pendingIndexes = listBorderIndexes(raster);
  const background = calculateMedianColor(raster, pendingIndexes);
  const visited = new Uint8Array(width * height);
  const isBackground = (index: number): boolean =>
    data[index * 4 + 3] === 0 ||
    Math.hypot(
      ...background.map((value, channel) => data.readUInt8(index * 4 + channel) - value),
    ) <= tolerance;

  for (let index = pendingIndexes.pop(); index !== undefined; index = pendingIndexes.pop()) {
    // An index above the first row or below the last reads as undefined.
    if (visited[index] !== 0) continue;
    visited[index] = 1;
    if (!isBackground(index)) continue;
    data[index * 4 + 3] = 0;
    pendingIndexes.push(index - width, index + width);
    if (index % width > 0) pendingIndexes.push(index - 1);
    if (index % width < width - 1) pendingIndexes.push(index + 1);
  }
  return { data, width, height };
}
