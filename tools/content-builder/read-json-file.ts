import { readFileSync } from 'node:fs';

import { getErrorMessage } from './error-message';

/** Parses a JSON file. A syntax error names the file. */
export function readJsonFile(filePath: string): unknown {
  const text = readFileSync(filePath, 'utf8');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}
