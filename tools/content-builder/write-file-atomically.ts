import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Writes through a temporary file, so that a concurrent reader never sees partial data. */
export async function writeFileAtomically(filePath: string, data: string | Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, data);
  await rename(temporaryPath, filePath);
}
