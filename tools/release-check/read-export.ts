import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

export interface PlatformExport {
  platform: Platform;
  bytecodeBytes: number;
  /** The bytecode and the assets. Source maps do not ship. */
  totalBytes: number;
  assetCount: number;
  /** Every module and asset in the bundle, relative to the project root. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Partial<Record<Platform, { bundle: string; assets: { path: string }[] }>>;
}

/** Reads one platform from the output of `expo export --source-maps`. */
export function readExport(exportDirectory: string, platform: Platform): PlatformExport {
  const readJson = (file: string): unknown =>
    JSON.parse(readFileSync(path.join(exportDirectory, file), 'utf8'));
  const getSize = (file: string): number => statSync(path.join(exportDirectory, file)).size;

  const files = (readJson('metadata.json') as ExportMetadata).fileMetadata[platform];
  if (!files?.bundle.endsWith('.hbc')) {
    throw new Error(`Export "${exportDirectory}" has no Hermes bytecode for ${platform}`);
  }
  const { sources } = readJson(`${files.bundle}.map`) as { sources: string[] };
  // Assets are named by their content hash, so identical ones share a file.
  const assetPaths = [...new Set(files.assets.map((asset) => asset.path))];
  const bytecodeBytes = getSize(files.bundle);
  return {
    platform,
    bytecodeBytes,
    totalBytes: assetPaths.reduce((total, file) => total + getSize(file), bytecodeBytes),
    assetCount: assetPaths.length,
    sourcePaths: sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, '')),
  };
}
