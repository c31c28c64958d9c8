import { expect, it } from 'vitest';
import { calculatePhotoTransform, canCoverFrame } from './photo';

it('reduces a large photo to card size without cropping it', () => {
  expect(calculatePhotoTransform({ width: 8000, height: 6000 })).toEqual({
    crop: { originX: 0, originY: 0, width: 8000, height: 6000 },
    size: { width: 1200, height: 900 },
  });
});

it('crops a panorama to its center', () => {
  expect(calculatePhotoTransform({ width: 3000, height: 500 }).crop).toEqual({
    originX: 1000,
    originY: 0,
    width: 1000,
    height: 500,
  });
});

it('does not enlarge a tiny image', () => {
  expect(calculatePhotoTransform({ width: 1, height: 1 }).size).toEqual({ width: 1, height: 1 });
});

it.each([
  [900, 1200, true],
  [1200, 900, false],
  [675, 1200, false],
])('decides whether %i×%i covers the frame', (width, height, expected) => {
  expect(canCoverFrame({ width, height })).toBe(expected);
});
