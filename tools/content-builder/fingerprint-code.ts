import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { computeHash } from './hash';

/** Hashes the non-test modules of one builder directory, so a code change rebuilds its outputs. */
export function fingerprintCode(directoryName: 'audio' | 'photos'): string {
  const directory = path.join(__dirname, directoryName);
  const fileNames = readdirSync(directory).filter((name) => /(?<!\.test)\.ts$/.test(name));
  return computeHash(
    fileNames
      .sort()
      .map((name) => readFileSync(path.join(directory, name), 'utf8').replaceAll('\r\n', '\n')),
  );
}
