import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORIES } from './asset-paths';

/** Lists the files in the output directories as POSIX paths relative to `rootDirectory`. */
export function listBuiltFiles(rootDirectory: string): string[] {
  return OUTPUT_DIRECTORIES.map((directory) => path.join(rootDirectory, directory))
    .filter((directory) => existsSync(directory))
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
    .map((entry) => path.relative(rootDirectory, path.join(entry.parentPath, entry.name)))
    .map((relativePath) => relativePath.replaceAll(path.sep, '/'));
}
