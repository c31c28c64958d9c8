import type { ShapeName } from '../schema/photo';

/** Returns a polygon around (50, `centerY`) whose vertices take their radii from `radii` in turn. */
function drawRadialPolygon(radii: number[], startDegrees: number, centerY = 50): string {
  const points = radii.map((radius, index) => {
    const angle = ((startDegrees + (360 * index) / radii.length) * Math.PI) / 180;
    const [x, y] = [50 + radius * Math.sin(angle), centerY - radius * Math.cos(angle)];
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  });
  return `<polygon points="${points.join(' ')}"/>`;
}

function repeatRadii(radii: number[], count: number): number[] {
  return Array.from({ length: count }, () => radii).flat();
}

/** SVG elements, each centered in a 100 by 100 box. */
export const SHAPE_OUTLINES: Record<ShapeName, string> = {
  circle: '<circle cx="50" cy="50" r="49"/>',
  oval: '<ellipse cx="50" cy="50" rx="33" ry="50"/>',
  square: '<rect x="5" y="5" width="90" height="90" rx="1"/>',
  rectangle: '<rect y="22" width="100" height="56" rx="1"/>',
  triangle: '<polygon points="50,6 100,93 0,93"/>',
  diamond: '<polygon points="50,0 85,50 50,100 15,50"/>',
  pentagon: drawRadialPolygon(repeatRadii([52], 5), 0, 55),
  hexagon: drawRadialPolygon(repeatRadii([50], 6), 30),
  octagon: drawRadialPolygon(repeatRadii([52], 8), 22.5),
  star: drawRadialPolygon(repeatRadii([52, 22], 5), 0, 55),
  heart:
    '<path d="M50 95C22 73 0 56 0 32 0 17 12 6 26 6c11 0 20 7 24 16C54 13 63 6 74 6c14 0 26 11 26 26 0 24-22 41-50 63Z"/>',
  crescent: '<path d="M84 6A49 49 0 1 0 84 94 44.5 44.5 0 0 1 84 6Z"/>',
  cross: '<path d="M34 2h32v32h32v32H66v32H34V66H2V34h32Z"/>',
  arrow: '<polygon points="0,35 54,35 54,12 100,50 54,88 54,65 0,65"/>',
  semicircle: '<path d="M0 75a50 50 0 0 1 100 0Z"/>',
};
