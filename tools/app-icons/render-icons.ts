import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { colors } from '../../src/theme/colors';

const SOURCE_PATH = 'tools/app-icons/parrot.svg';
const OUTPUT_DIRECTORY = 'assets/app';
const ICON_SIZE_PX = 1024;
const TRANSPARENT = '#0000';

/** Android guarantees only a 66 dp circle of the 108 dp adaptive icon to be visible. */
const ADAPTIVE_SCALE = 66 / 108;
const ICON_SCALE = 0.96;

/** White becomes opaque and black transparent. */
const MONOCHROME_STYLESHEET = `
  [fill^="#"] { fill: white }
  [stroke] { stroke: white }
  [fill].cut-out { fill: black }
  .outlined { stroke: black; stroke-width: 40; stroke-linejoin: round; paint-order: stroke }
`;

/** Returns the parrot as a transparent PNG of the icon's size, centered and reduced by `scale`. */
async function renderParrot(scale: number, stylesheet?: string): Promise<Buffer> {
  const margin = Math.ceil((ICON_SIZE_PX * (1 - scale)) / 2);
  return sharp(SOURCE_PATH, { svg: { stylesheet } })
    .resize(ICON_SIZE_PX - 2 * margin)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: TRANSPARENT })
    .png()
    .toBuffer();
}

/** The App Store rejects an icon with an alpha channel. */
async function renderIcon(): Promise<Sharp> {
  return sharp(await renderParrot(ICON_SCALE)).flatten({ background: colors.accent });
}

async function renderAdaptiveForeground(): Promise<Sharp> {
  return sharp(await renderParrot(ADAPTIVE_SCALE));
}

async function renderMonochromeIcon(): Promise<Sharp> {
  const alpha = await sharp(await renderParrot(ADAPTIVE_SCALE, MONOCHROME_STYLESHEET))
    .flatten({ background: 'black' })
    .toColorspace('b-w')
    .toBuffer();
  return sharp({
    create: { width: ICON_SIZE_PX, height: ICON_SIZE_PX, channels: 3, background: 'white' },
  }).joinChannel(alpha);
}

/** A disc, because Android 12 and later mask the splash image with a circle. */
async function renderSplashImage(): Promise<Sharp> {
  const disc = `<svg width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}" viewBox="0 0 2 2">
    <circle cx="1" cy="1" r="1" fill="${colors.accent}"/>
  </svg>`;
  return sharp(Buffer.from(disc)).composite([{ input: await renderParrot(0.82) }]);
}

async function writeIcons(): Promise<void> {
  const images = {
    'icon.png': await renderIcon(),
    'adaptive-foreground.png': await renderAdaptiveForeground(),
    'adaptive-monochrome.png': await renderMonochromeIcon(),
    'splash.png': await renderSplashImage(),
  };
  for (const [fileName, image] of Object.entries(images)) {
    const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
    await image.png({ compressionLevel: 9 }).toFile(outputPath);
    console.log(outputPath);
  }
}

void writeIcons();
