import type { Raster } from './raster';

const RADIUS = 2;
const OPAQUE_ALPHA = 250;

/** Returns the mean color around (x, y), weighted toward near and opaque pixels. */
function averageNeighbors({ data, width, height }: Raster, x: number, y: number): number[] {
  let [red, green, blue, totalWeight] = [0, 0, 0, Number.MIN_VALUE];
  for (let row = Math.max(0, y - RADIUS); row <= Math.min(height - 1, y + RADIUS); row += 1) {
    for (
      let column = Math.max(0, x - RADIUS);
      column <= x + RADIUS && column < width;
      column += 1
    ) {
      const offset = (row * width + column) * 4;
      const alpha = data[offset + 3] ?? 0;
      if (alpha === 0) continue;
      const weight = (alpha / 255) ** 4 / (1 + (row - y) ** 2 + (column - x) ** 2) ** 2;
      red += (data[offset] ?? 0) * weight;
      green += (data[offset + 1] ?? 0) * weight;
      blue += (data[offset + 2] ?? 0) * weight;
      totalWeight += weight;
    }
  }
  return [red, green, blue].map((sum) => Math.round(sum / totalWeight));
}

/**
 * Returns an opaque copy in which the subject's colors extend past its outline. Translucent edge
 * pixels hold some of the original background, which an enlargement would show as a fringe.
 */
export function bleedColors(raster: Raster): Raster {
  const { width, height } = raster;
  const data = Buffer.from(raster.data);
  for (let index = 0; index < width * height; index += 1) {
    if (data.readUInt8(index * 4 + 3) < OPAQUE_ALPHA) {
      data.set(averageNeighbors(raster, index % width, Math.floor(index / width)), index * 4);
    }
    data[index * 4 + 3] = 255;
  }
  return { data, width, height };
}
