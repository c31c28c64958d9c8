import { expect, it } from 'vitest';
import { findViolations } from './find-violations';
import type { PlatformExport } from './read-export';

const EXPORT_AT_LIMITS: PlatformExport = {
  platform: 'android',
  bytecodeBytes: 4_000_000,
  totalBytes: 40_000_000,
  assetCount: 1,
  sourcePaths: [
    'index.tsx',
    'src/data/device/expo-microphone.ts',
    'node_modules/library/dev/index.js',
    'node_modules/@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf',
  ],
};

it('accepts an export at both size limits', () => {
  expect(findViolations(EXPORT_AT_LIMITS)).toEqual([]);
});

it('rejects bytecode over 4 MB', () => {
  expect(findViolations({ ...EXPORT_AT_LIMITS, bytecodeBytes: 4_000_001 })).toEqual([
    'Hermes bytecode has 4000001 bytes, over the limit of 4.00 MB',
  ]);
});

it('rejects an export over 40 MB', () => {
  expect(findViolations({ ...EXPORT_AT_LIMITS, totalBytes: 40_000_001 })).toEqual([
    'Export has 40000001 bytes, over the limit of 40.00 MB',
  ]);
});

it.each([
  'dev/browser/browser-microphone.ts',
  'test/fakes/fake-disk.ts',
  'tools/content-builder/paths.ts',
  'bench/entry/index.tsx',
  'src/domain/settings.test.ts',
])('rejects the development file %s', (sourcePath) => {
  expect(findViolations({ ...EXPORT_AT_LIMITS, sourcePaths: [sourcePath] })).toEqual([
    `Development file "${sourcePath}" is bundled`,
  ]);
});

it('rejects an unused font', () => {
  const sourcePaths = ['node_modules/@expo/vector-icons/Fonts/Feather.ttf'];
  expect(findViolations({ ...EXPORT_AT_LIMITS, sourcePaths })).toEqual([
    'Unused font "Feather.ttf" is exported',
  ]);
});
