import path from 'node:path';
import type { PlatformExport } from './read-export';

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_BYTES = 4 * BYTES_PER_MB;
const MAX_EXPORT_BYTES = 40 * BYTES_PER_MB;

const DEVELOPMENT_PATH_PATTERN = /^(bench|dev|e2e|test|tools)\/|^src\/.*\.test\./;
const FONT_PATH_PATTERN = /\.(otf|ttf|woff2?)$/;

const USED_FONTS = [
  'Fredoka_600SemiBold.ttf',
  'Ionicons.ttf',
  'Nunito_600SemiBold.ttf',
  'Nunito_800ExtraBold.ttf',
];

/** Returns one message for each release rule that the export breaks. */
export function findViolations(platformExport: PlatformExport): string[] {
  const { bytecodeBytes, totalBytes, sourcePaths } = platformExport;
  return [
    ...checkSize('Hermes bytecode', bytecodeBytes, MAX_BYTECODE_BYTES),
    ...checkSize('Export', totalBytes, MAX_EXPORT_BYTES),
    ...sourcePaths
      .filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
      .map((sourcePath) => `Development file "${sourcePath}" is bundled`),
    ...listFonts(platformExport)
      .filter((font) => !USED_FONTS.includes(font))
      .map((font) => `Unused font "${font}" is exported`),
  ];
}

export function listFonts({ sourcePaths }: PlatformExport): string[] {
  return sourcePaths
    .filter((sourcePath) => FONT_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => path.posix.basename(sourcePath))
    .sort();
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MB).toFixed(2)} MB`;
}

function checkSize(label: string, byteCount: number, maxByteCount: number): string[] {
  if (byteCount <= maxByteCount) return [];
  return [`${label} has ${byteCount} bytes, over the limit of ${formatMegabytes(maxByteCount)}`];
}
