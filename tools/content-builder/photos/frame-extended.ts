import type { Photo } from '../schema/photo';
import { calculateContainScale, chooseFrame, type FramedPhoto } from './frame';
import {
  createCanvas,
  createSvg,
  openRaster,
  type Raster,
  resizeRaster,
  scaleSize,
  type Size,
  toOverlay,
  toRaster,
} from './raster';

interface Blur {
  near: number;
  far: number;
}

// Each length is a fraction of the frame's width.
const FILL_BLUR = { blur: { near: 0.035, far: 0.16 }, edge: { near: 0.025, far: 0.05 } };
const NEAR_BLUR_WIDTH = 0.14;
const FEATHER_WIDTH = 0.035;
const CORNER_RADIUS = 0.05;
const TINT_MARGIN = 0.04;

const BLUR_REDUCTION = 4;

function extendToFrame(photo: Raster, frame: Size, mode: 'copy' | 'mirror'): Promise<Raster> {
  const left = Math.round((frame.width - photo.width) / 2);
  const top = Math.round((frame.height - photo.height) / 2);
  const right = frame.width - photo.width - left;
  const bottom = frame.height - photo.height - top;
  return toRaster(openRaster(photo).extend({ left, top, right, bottom, extendWith: mode }));
}

/** Blurs a reduced copy: a large `sigma` is slow at full size, and the result is the same. */
async function blurRaster(raster: Raster, sigma: number): Promise<Raster> {
  const reduced = openRaster(raster).resize(scaleSize(raster, 1 / BLUR_REDUCTION));
  const blurred = await toRaster(
    reduced.blur({ sigma: sigma / BLUR_REDUCTION, minAmplitude: 0.01, precision: 'float' }),
  );
  return toRaster(openRaster(blurred).resize(raster.width, raster.height, { fit: 'fill' }));
}

/** Keeps a centered band of `layer`, and fades it out between the two thicknesses in pixels. */
function fadeBand(
  layer: Raster,
  axis: keyof Size,
  [inner, outer]: [number, number],
): Promise<Raster> {
  const [opaque, clear] = [inner / layer[axis] / 2, outer / layer[axis] / 2];
  const gradient = `
    <linearGradient id="fade" ${axis === 'height' ? 'x2="0" y2="1"' : ''}>
      <stop offset="${0.5 - clear}" stop-opacity="0"/><stop offset="${0.5 - opaque}"/>
      <stop offset="${0.5 + opaque}"/><stop offset="${0.5 + clear}" stop-opacity="0"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#fade)"/>`;
  const mask = createSvg(layer, gradient);
  return toRaster(openRaster(layer).composite([{ input: mask, blend: 'dest-in' }]));
}

/** Continues the photo's edges outward, with a blur that grows with the distance from them. */
async function fillWithBlur(photo: Raster, frame: Size, blur: Blur): Promise<Raster> {
  const axis = photo.width === frame.width ? 'height' : 'width';
  const inner = photo[axis] - 2 * FEATHER_WIDTH * frame.width;
  const outer = Math.min(frame[axis], photo[axis] + 2 * NEAR_BLUR_WIDTH * frame.width);
  const extended = await extendToFrame(photo, frame, 'copy');
  const near = await blurRaster(extended, blur.near * frame.width);
  const far = await blurRaster(extended, blur.far * frame.width);
  const layers = [
    await fadeBand(near, axis, [inner, outer]),
    await fadeBand(extended, axis, [inner, photo[axis]]),
  ];
  return toRaster(openRaster(far).composite(layers.map(toOverlay)));
}

async function fillWithColor(photo: Raster, frame: Size, color: string): Promise<Raster> {
  const outline = `<rect width="100%" height="100%" rx="${frame.width * CORNER_RADIUS}"/>`;
  const rounded = await toRaster(
    openRaster(photo).composite([{ input: createSvg(photo, outline), blend: 'dest-in' }]),
  );
  return toRaster(createCanvas(frame, color).composite([toOverlay(rounded)]));
}

/** Shows all of `subject` and fills the remainder of the frame as `photo.fill` says. */
export async function frameExtended(
  subject: Raster,
  { fill = 'blur' }: Photo,
  background: string,
): Promise<FramedPhoto> {
  const span = fill === 'tint' ? 1 - 2 * TINT_MARGIN : 1;
  const { frame, scale } = chooseFrame(calculateContainScale(subject) * span);
  const photo = await resizeRaster(subject, scaleSize(subject, scale));

  let raster: Raster;
  if (fill === 'tint') raster = await fillWithColor(photo, frame, background);
  else if (fill === 'mirror') raster = await extendToFrame(photo, frame, 'mirror');
  else raster = await fillWithBlur(photo, frame, FILL_BLUR[fill]);
  return { raster, enlargement: scale };
}
