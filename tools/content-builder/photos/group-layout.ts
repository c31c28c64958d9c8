import { calculateContainScale } from './frame';
import type { Size } from './raster';

/** The copies in each row, for each count. Every pattern can be counted at a glance. */
const ROW_PATTERNS: Record<number, number[][]> = {
  1: [[1]],
  2: [[2], [1, 1]],
  3: [[2, 1], [3], [1, 1, 1]],
  4: [[2, 2]],
  5: [
    [3, 2],
    [2, 1, 2],
  ],
  6: [
    [2, 2, 2],
    [3, 3],
  ],
  7: [
    [2, 3, 2],
    [4, 3],
  ],
  8: [
    [2, 2, 2, 2],
    [3, 2, 3],
    [4, 4],
  ],
  9: [[3, 3, 3]],
  10: [
    [2, 2, 2, 2, 2],
    [2, 3, 3, 2],
    [5, 5],
  ],
};

/** The distance between neighboring centers, relative to the size of one copy. */
const PITCH = 1.12;

interface GroupLayout {
  /** The center of each copy relative to the center of the group, in source pixels. */
  centers: { x: number; y: number }[];
  /** The scale at which the group touches the edges of `MIN_FRAME`. */
  containScale: number;
}

function layOutRows(rows: number[], item: Size): GroupLayout {
  const width = item.width * (1 + (Math.max(...rows) - 1) * PITCH);
  const height = item.height * (1 + (rows.length - 1) * PITCH);
  const centers = rows.flatMap((columnCount, row) =>
    Array.from({ length: columnCount }, (_, column) => ({
      x: (column - (columnCount - 1) / 2) * item.width * PITCH,
      y: (row - (rows.length - 1) / 2) * item.height * PITCH,
    })),
  );
  return { centers, containScale: calculateContainScale({ width, height }) };
}

/** Returns the pattern in which `count` copies of `item` are largest. */
export function layOutGroup(count: number, item: Size): GroupLayout {
  const [layout] = (ROW_PATTERNS[count] ?? [])
    .map((rows) => layOutRows(rows, item))
    .sort((a, b) => b.containScale - a.containScale);
  if (!layout) throw new Error(`count ${count} has no pattern`);
  return layout;
}
