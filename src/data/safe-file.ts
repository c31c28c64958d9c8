import type { FileStore } from '../services/file-store';

// A file at its final path is always complete: it only ever gets there by a rename.

const TEMPORARY_SUFFIX = '.tmp';
const BACKUP_SUFFIX = '.bak';

interface SafeWrite {
  sourceUri: string;
  path: string;
  /** Stores the record that refers to the file. If it rejects, the previous file is restored. */
  commit?: () => Promise<unknown>;
}

/** After a failure or a kill at any step, `recoverFile` leaves the old file or the new one. */
export async function writeFileSafely(files: FileStore, write: SafeWrite): Promise<void> {
  const { sourceUri, path, commit } = write;
  await recoverFile(files, path);
  const hasPreviousFile = await files.hasFile(path);
  try {
    await files.importFile(sourceUri, path + TEMPORARY_SUFFIX);
    if (hasPreviousFile) await files.moveFile(path, path + BACKUP_SUFFIX);
    await files.moveFile(path + TEMPORARY_SUFFIX, path);
    await commit?.();
  } catch (error) {
    await rollBackWrite(files, path, hasPreviousFile).catch(console.warn);
    throw error;
  }
  await files.deleteFile(path + BACKUP_SUFFIX).catch(console.warn);
}

/** Deletes the backup first, so that recovery cannot bring a deleted file back. */
export async function deleteFileSafely(files: FileStore, path: string): Promise<void> {
  await files.deleteFile(path + TEMPORARY_SUFFIX);
  await files.deleteFile(path + BACKUP_SUFFIX);
  await files.deleteFile(path);
}

export interface RecoveredDirectory {
  paths: string[];
  /** The files whose write was unfinished, so their records may describe the other version. */
  recoveredPaths: Set<string>;
}

/** Cleans up after each unfinished write in `directory`. */
export async function recoverDirectory(
  files: FileStore,
  directory: string,
): Promise<RecoveredDirectory> {
  const paths = await files.listFiles(directory);
  const recoveredPaths = new Set(
    paths
      .filter((path) => path.endsWith(TEMPORARY_SUFFIX) || path.endsWith(BACKUP_SUFFIX))
      .map((path) => path.slice(0, path.lastIndexOf('.'))),
  );
  for (const path of recoveredPaths) await recoverFile(files, path).catch(console.warn);
  return {
    paths: recoveredPaths.size > 0 ? await files.listFiles(directory) : paths,
    recoveredPaths,
  };
}

/** Every stored file is named `<directory>/<cardId>.<suffixes>`. */
export function getCardIdFromPath(path: string): string {
  return path.slice(path.indexOf('/') + 1).replace(/\..*$/, '');
}

async function recoverFile(files: FileStore, path: string): Promise<void> {
  if (await files.hasFile(path + BACKUP_SUFFIX)) {
    if (await files.hasFile(path)) await files.deleteFile(path + BACKUP_SUFFIX);
    else await files.moveFile(path + BACKUP_SUFFIX, path);
  }
  await files.deleteFile(path + TEMPORARY_SUFFIX);
}

async function rollBackWrite(
  files: FileStore,
  path: string,
  hasPreviousFile: boolean,
): Promise<void> {
  const mayHoldNewFile = !hasPreviousFile || (await files.hasFile(path + BACKUP_SUFFIX));
  if (mayHoldNewFile) await files.deleteFile(path);
  await recoverFile(files, path);
}
