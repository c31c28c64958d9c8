import { expect, it } from 'vitest';

import { layOutGroup } from './group-layout';

const COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const ITEMS = [
  { width: 100, height: 100 },
  { width: 300, height: 100 },
  { width: 100, height: 300 },
];

it.each(COUNTS)('lays out exactly %i copies', (count) => {
  for (const item of ITEMS) expect(layOutGroup(count, item).centers).toHaveLength(count);
});

it.each(COUNTS)('keeps %i copies from overlapping', (count) => {
  for (const item of ITEMS) {
    const { centers } = layOutGroup(count, item);
    const overlapping = centers.filter((a) =>
      centers.some(
        (b) => a !== b && Math.abs(a.x - b.x) < item.width && Math.abs(a.y - b.y) < item.height,
      ),
    );
    expect(overlapping).toEqual([]);
  }
});

it('stacks two wide copies vertically', () => {
  const { centers } = layOutGroup(2, { width: 300, height: 100 });
  expect(centers.map(({ x }) => x)).toEqual([0, 0]);
});
