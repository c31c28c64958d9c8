import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CONTENT_DIRECTORY } from './paths';

function getLicensePath(licenseId: string): string {
  return path.join(CONTENT_DIRECTORY, 'licenses', `${licenseId}.txt`);
}

export function hasLicense(licenseId: string): boolean {
  return existsSync(getLicensePath(licenseId));
}

/** A license file holds the license's name, an empty line and the text. */
export function readLicenseName(licenseId: string): string {
  const [name = ''] = readFileSync(getLicensePath(licenseId), 'utf8').split(/\r?\n/);
  return name;
}
