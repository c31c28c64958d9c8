import sharp, { type OverlayOptions } from 'sharp';

import { createCanvas, createSvg } from '../photos/raster';

const PHOTO = { width: 240, height: 300 };
const PADDING = 6;
const CAPTION_HEIGHT = 46;
const CELL = {
  width: PHOTO.width + 4 * PADDING,
  height: PHOTO.height + CAPTION_HEIGHT + 4 * PADDING,
};

export interface SheetCell {
  imagePath: string;
  title: string;
  subtitle: string;
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Draws the viewer's white card with a rounded window for the photo, and the caption below. */
function drawCardFrame({ title, subtitle }: SheetCell): Buffer {
  const captionTop = 2 * PADDING + PHOTO.height;
  return createSvg(
    CELL,
    `<mask id="window">
      <rect width="100%" height="100%" fill="white"/>
      <rect x="${2 * PADDING}" y="${2 * PADDING}" width="${PHOTO.width}" height="${PHOTO.height}" rx="15"/>
    </mask>
    <rect x="${PADDING}" y="${PADDING}" width="${CELL.width - 2 * PADDING}"
      height="${CELL.height - 2 * PADDING}" rx="19" fill="white" mask="url(#window)"/>
    <g font-family="sans-serif" text-anchor="middle">
      <text x="50%" y="${captionTop + 23}" font-size="18" font-weight="bold">${escapeXml(title)}</text>
      <text x="50%" y="${captionTop + 43}" font-size="15" fill="#666A74">${escapeXml(subtitle)}</text>
    </g>`,
  );
}

/** Returns a JPEG contact sheet of `cells`. */
export async function drawSheet(cells: SheetCell[], columnCount: number): Promise<Buffer> {
  const overlays: OverlayOptions[] = [];
  for (const [index, cell] of cells.entries()) {
    const left = (index % columnCount) * CELL.width;
    const top = Math.floor(index / columnCount) * CELL.height;
    const thumbnail = await sharp(cell.imagePath).resize(PHOTO).png().toBuffer();
    overlays.push({ input: thumbnail, left: left + 2 * PADDING, top: top + 2 * PADDING });
    overlays.push({ input: drawCardFrame(cell), left, top });
  }
  const rowCount = Math.ceil(cells.length / columnCount);
  const size = { width: columnCount * CELL.width, height: rowCount * CELL.height };
  return createCanvas(size, '#DFE1EC').composite(overlays).jpeg({ quality: 88 }).toBuffer();
}
