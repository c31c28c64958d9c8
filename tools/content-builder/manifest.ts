import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { computeHash } from './hash';
import type { Output } from './plan-outputs';
import { readJsonFile } from './read-json-file';
import { writeFileAtomically } from './write-file-atomically';

const MANIFEST_PATH = 'content/build-manifest.json';

const manifestSchema = z.record(
  z.string(),
  z.object({
    inputHash: z.string(),
    outputHash: z.string(),
    enlargement: z.number().optional(),
    sourceSizePx: z.number().optional(),
  }),
);

/** What each built file was built from, keyed by the file's project-relative path. */
export type Manifest = z.infer<typeof manifestSchema>;

export function readManifest(rootDirectory: string): Manifest {
  const manifestPath = path.join(rootDirectory, MANIFEST_PATH);
  return existsSync(manifestPath) ? manifestSchema.parse(readJsonFile(manifestPath)) : {};
}

export function writeManifest(rootDirectory: string, manifest: Manifest): Promise<void> {
  const entries = Object.entries(manifest).sort(([a], [b]) => (a < b ? -1 : 1));
  const text = `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`;
  return writeFileAtomically(path.join(rootDirectory, MANIFEST_PATH), text);
}

/** Returns whether the output's inputs and its file both match the manifest. */
export function isUpToDate(output: Output, manifest: Manifest, rootDirectory: string): boolean {
  const entry = manifest[output.path];
  const filePath = path.join(rootDirectory, output.path);
  return (
    entry?.inputHash === output.hashInputs() &&
    existsSync(filePath) &&
    entry.outputHash === computeHash(readFileSync(filePath))
  );
}
