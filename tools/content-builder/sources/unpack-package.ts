import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CACHE_DIRECTORY } from '../paths';
import { downloadPackage } from './download-package';
import type { SourcePackage } from './source-package';

const PACKAGE_CACHE_DIRECTORY = path.join(CACHE_DIRECTORY, 'packages');
const VERSION_FILE_NAME = '.version';

const pendingDirectories = new Map<string, Promise<string>>();

async function hasVersion(directory: string, version: string): Promise<boolean> {
  const versionPath = path.join(directory, VERSION_FILE_NAME);
  return existsSync(versionPath) && (await readFile(versionPath, 'utf8')) === version;
}

async function populateCache(sourcePackage: SourcePackage): Promise<string> {
  const directory = path.join(PACKAGE_CACHE_DIRECTORY, sourcePackage.slug);
  if (await hasVersion(directory, sourcePackage.version)) return directory;

  console.log(`Downloading ${sourcePackage.name} ${sourcePackage.version}`);
  await mkdir(PACKAGE_CACHE_DIRECTORY, { recursive: true });
  const downloadDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'download-'));
  try {
    const unpackedDirectory = await downloadPackage(sourcePackage, downloadDirectory);
    await writeFile(path.join(unpackedDirectory, VERSION_FILE_NAME), sourcePackage.version);
    // Another process may have unpacked the same version during the download.
    if (!(await hasVersion(directory, sourcePackage.version))) {
      await rm(directory, { recursive: true, force: true });
      await rename(unpackedDirectory, directory);
    }
    return directory;
  } finally {
    await rm(downloadDirectory, { recursive: true, force: true });
  }
}

/** Returns the cache directory that holds the package's files. Installs nothing. */
export function unpackPackage(sourcePackage: SourcePackage): Promise<string> {
  const directory = pendingDirectories.get(sourcePackage.slug) ?? populateCache(sourcePackage);
  pendingDirectories.set(sourcePackage.slug, directory);
  return directory;
}
