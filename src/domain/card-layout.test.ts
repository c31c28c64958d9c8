import { expect, it } from 'vitest';
import { calculateCardLayout } from './card-layout';

const STAGES = [
  { width: 288, height: 436 },
  { width: 358, height: 651 },
  { width: 788, height: 1024 },
  { width: 1116, height: 664 },
];

it.each(STAGES)('fits an uncropped 4:5 photo in %j', (stage) => {
  const { card, photo } = calculateCardLayout(stage);
  expect(photo.width / photo.height).toBeCloseTo(0.8, 2);
  expect([card.width <= stage.width, card.height <= stage.height]).toEqual([true, true]);
});

it('puts the word beside the photo in landscape only', () => {
  const directions = STAGES.map((stage) => calculateCardLayout(stage).direction);
  expect(directions).toEqual(['column', 'column', 'column', 'row']);
});
