import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { computeHash } from '../hash';
import { PROJECT_ROOT } from '../paths';
import type { Source } from './source';
import { getSourcePackage } from './source-package';

/** Returns a string that changes when the source's bytes do. Downloads nothing. */
export function fingerprintSource(source: Source): string {
  if (source.package !== undefined) {
    const { name, version } = getSourcePackage(source.package);
    return `${name}@${version}:${source.path}`;
  }
  const [outerPath = ''] = source.path.split('#');
  const filePath = path.resolve(PROJECT_ROOT, outerPath);
  if (!existsSync(filePath)) throw new Error(`file "${outerPath}" does not exist`);
  return `${computeHash(readFileSync(filePath))}:${source.path}`;
}
