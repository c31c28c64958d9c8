import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { computeHash } from '../hash';
import { CACHE_DIRECTORY, PROJECT_ROOT } from '../paths';
import { runProgram } from '../run-program';
import { writeFileAtomically } from '../write-file-atomically';
import { fingerprintSource } from './fingerprint-source';
import { readJigzoPuzzle } from './read-jigzo-puzzle';
import { readQtResource } from './read-qt-resource';
import type { Source } from './source';
import { getSourcePackage } from './source-package';
import { unpackPackage } from './unpack-package';

async function readArchiveEntry(archivePath: string, innerPath?: string): Promise<Buffer> {
  const extension = path.extname(archivePath);
  if (extension === '.pzl') return readJigzoPuzzle(await readFile(archivePath), innerPath);
  if (extension === '.rcc') return readQtResource(await readFile(archivePath), innerPath ?? '');
  return (await runProgram('unzip', ['-p', archivePath, innerPath ?? ''])).stdout;
}

/** Returns the absolute path of the source's file, downloading and extracting it if necessary. */
export async function resolveSource(source: Source): Promise<string> {
  const [outerPath = '', innerPath] = source.path.split('#');
  const rootDirectory =
    source.package === undefined
      ? PROJECT_ROOT
      : await unpackPackage(getSourcePackage(source.package));
  const filePath = path.resolve(rootDirectory, outerPath);
  if (!existsSync(filePath)) {
    throw new Error(`file "${outerPath}" does not exist in ${source.package ?? 'the project'}`);
  }
  if (innerPath === undefined && path.extname(outerPath) !== '.pzl') return filePath;

  const fileName = computeHash(fingerprintSource(source)) + path.extname(innerPath ?? 'photo.png');
  const extractedPath = path.join(CACHE_DIRECTORY, 'extracted', fileName);
  if (!existsSync(extractedPath)) {
    await writeFileAtomically(extractedPath, await readArchiveEntry(filePath, innerPath));
  }
  return extractedPath;
}
