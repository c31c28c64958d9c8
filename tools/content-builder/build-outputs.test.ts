import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { buildOutputs, removeStaleFiles } from './build-outputs';
import { readManifest } from './manifest';
import type { Output } from './plan-outputs';
import { writeFileAtomically } from './write-file-atomically';

let rootDirectory: string;
let progressMessages: string[];

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'build-outputs-'));
  progressMessages = [];
});
afterEach(() => rmSync(rootDirectory, { recursive: true }));

function createOutput(cardId: string, input = 'original'): Output {
  return {
    kind: 'photo',
    path: `assets/cards/${cardId}.webp`,
    label: `Card "${cardId}", field "photo"`,
    hashInputs: () => input,
    build: (outputPath) => writeFileAtomically(outputPath, input).then(() => undefined),
  };
}

function build(outputs: Output[]): Promise<number> {
  const reportProgress = (message: string) => progressMessages.push(message);
  return buildOutputs(outputs, { rootDirectory, concurrency: 1, reportProgress });
}

const DOG = createOutput('dog');
const CAT = createOutput('cat');
const FAILING_CAT = { ...CAT, build: () => Promise.reject(new Error('unreadable')) };

it('reports progress for each built file', async () => {
  await build([DOG, CAT]);
  expect(progressMessages).toEqual(['[1/2] assets/cards/dog.webp', '[2/2] assets/cards/cat.webp']);
});

it('builds nothing when nothing changed', async () => {
  await build([DOG, CAT]);
  expect(await build([DOG, CAT])).toBe(0);
});

it('rebuilds only the output whose inputs changed', async () => {
  await build([DOG, CAT]);
  expect(await build([DOG, createOutput('cat', 'changed')])).toBe(1);
});

it('rebuilds a deleted file', async () => {
  await build([DOG]);
  rmSync(path.join(rootDirectory, DOG.path));
  expect(await build([DOG])).toBe(1);
});

it('rebuilds a modified file', async () => {
  await build([DOG]);
  writeFileSync(path.join(rootDirectory, DOG.path), 'modified');
  expect(await build([DOG])).toBe(1);
});

it('names the card and field of a failed output', async () => {
  await expect(build([FAILING_CAT])).rejects.toThrow('Card "cat", field "photo": unreadable');
});

it('records the other outputs when one fails', async () => {
  await build([FAILING_CAT, DOG]).catch(() => undefined);
  expect(Object.keys(readManifest(rootDirectory))).toEqual([DOG.path]);
});

it('saves the manifest before a long build ends', async () => {
  let savedCount = 0;
  const outputs = Array.from({ length: 30 }, (_, index) => createOutput(`card-${index}`));
  const readSavedCount = (outputPath: string) => {
    savedCount = Object.keys(readManifest(rootDirectory)).length;
    return DOG.build(outputPath);
  };
  await build([...outputs, { ...DOG, build: readSavedCount }]);
  expect(savedCount).toBeGreaterThan(0);
});

it('deletes the file of a removed card', async () => {
  await build([DOG, CAT]);
  await removeStaleFiles([DOG], rootDirectory);
  const exists = (output: Output) => existsSync(path.join(rootDirectory, output.path));
  expect([exists(DOG), exists(CAT)]).toEqual([true, false]);
});

it('deletes the manifest entry of a removed card', async () => {
  await build([DOG, CAT]);
  await removeStaleFiles([DOG], rootDirectory);
  expect(Object.keys(readManifest(rootDirectory))).toEqual([DOG.path]);
});
