import { readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { CONTENT_DIRECTORY } from '../paths';
import { readJsonFile } from '../read-json-file';

const PACKAGES_DIRECTORY = path.join(CONTENT_DIRECTORY, 'packages');

const packageSchema = z.strictObject({
  registry: z.enum(['debian', 'debian-source', 'npm']),
  name: z.string().min(1),
  version: z.string().min(1),
  /** The Debian release that holds `version`. */
  suite: z.string().default('bookworm'),
});

export type SourcePackage = z.infer<typeof packageSchema> & {
  /** The file name in content/packages, without its extension. */
  slug: string;
};

let cachedPackages: SourcePackage[] | undefined;

function readSourcePackage(fileName: string): SourcePackage {
  const result = packageSchema.safeParse(readJsonFile(path.join(PACKAGES_DIRECTORY, fileName)));
  if (!result.success) {
    throw new Error(`content/packages/${fileName}: ${z.prettifyError(result.error)}`);
  }
  return { ...result.data, slug: path.basename(fileName, '.json') };
}

/** Finds a package by its file's slug, which tells two versions apart, or else by its name. */
export function getSourcePackage(name: string): SourcePackage {
  cachedPackages ??= readdirSync(PACKAGES_DIRECTORY).map(readSourcePackage);
  const sourcePackage =
    cachedPackages.find(({ slug }) => slug === name) ??
    cachedPackages.find((candidate) => candidate.name === name);
  if (!sourcePackage) throw new Error(`package "${name}" has no file in content/packages`);
  return sourcePackage;
}
