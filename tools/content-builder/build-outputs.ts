import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import pMap from 'p-map';

import { getErrorMessage } from './error-message';
import { computeHash } from './hash';
import { listBuiltFiles } from './list-built-files';
import { isUpToDate, type Manifest, readManifest, writeManifest } from './manifest';
import type { Output } from './plan-outputs';

/** The manifest is saved after this many files, so that an interrupted build resumes. */
const CHECKPOINT_INTERVAL = 25;

interface BuildOptions {
  rootDirectory: string;
  concurrency: number;
  reportProgress: (message: string) => void;
}

async function buildOutput(output: Output, rootDirectory: string): Promise<Manifest[string]> {
  const filePath = path.join(rootDirectory, output.path);
  const inputHash = output.hashInputs();
  const measurements = await output.build(filePath);
  return { inputHash, outputHash: computeHash(await readFile(filePath)), ...measurements };
}

/**
 * Builds each output that is missing or out of date, and returns how many it built. A failure does
 * not stop the other outputs: the manifest records every success, then one error lists the failures.
 */
export async function buildOutputs(outputs: Output[], options: BuildOptions): Promise<number> {
  const { rootDirectory, concurrency, reportProgress } = options;
  const manifest = readManifest(rootDirectory);
  const problems: string[] = [];
  let builtCount = 0;

  const updateOutput = async (output: Output, index: number): Promise<void> => {
    try {
      if (isUpToDate(output, manifest, rootDirectory)) return;
      manifest[output.path] = await buildOutput(output, rootDirectory);
      builtCount += 1;
      reportProgress(`[${index + 1}/${outputs.length}] ${output.path}`);
      if (builtCount % CHECKPOINT_INTERVAL === 0) await writeManifest(rootDirectory, manifest);
    } catch (error) {
      problems.push(`${output.label}: ${getErrorMessage(error)}`);
    }
  };
  await pMap(outputs, updateOutput, { concurrency });

  await writeManifest(rootDirectory, manifest);
  if (problems.length > 0) throw new Error(problems.sort().join('\n'));
  return builtCount;
}

/** Deletes the files and manifest entries that no output calls for, and returns the file count. */
export async function removeStaleFiles(outputs: Output[], rootDirectory: string): Promise<number> {
  const plannedPaths = new Set(outputs.map((output) => output.path));
  const stalePaths = listBuiltFiles(rootDirectory).filter((file) => !plannedPaths.has(file));
  await Promise.all(stalePaths.map((file) => rm(path.join(rootDirectory, file))));

  const entries = Object.entries(readManifest(rootDirectory));
  const plannedEntries = entries.filter(([file]) => plannedPaths.has(file));
  await writeManifest(rootDirectory, Object.fromEntries(plannedEntries));
  return stalePaths.length;
}
