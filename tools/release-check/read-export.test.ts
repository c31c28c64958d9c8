import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { readExport } from './read-export';

const directory = mkdtempSync(path.join(tmpdir(), 'lorito-export-'));
const files = {
  'metadata.json': JSON.stringify({
    fileMetadata: {
      ios: { bundle: 'index.hbc', assets: [{ path: 'photo' }, { path: 'photo' }] },
      android: { bundle: 'index.js', assets: [] },
    },
  }),
  'index.hbc': Buffer.alloc(1000),
  'index.hbc.map': JSON.stringify({ sources: ['/index.tsx', '\\dev\\index.tsx'] }),
  photo: Buffer.alloc(200),
};
for (const [name, content] of Object.entries(files)) {
  writeFileSync(path.join(directory, name), content);
}

afterAll(() => {
  rmSync(directory, { recursive: true });
});

it('adds the bytecode and each distinct asset to the total size', () => {
  expect(readExport(directory, 'ios')).toMatchObject({ bytecodeBytes: 1000, totalBytes: 1200 });
});

it('returns source paths relative to the project root', () => {
  expect(readExport(directory, 'ios').sourcePaths).toEqual(['index.tsx', 'dev/index.tsx']);
});

it('rejects an export without bytecode', () => {
  expect(() => readExport(directory, 'android')).toThrow('no Hermes bytecode for android');
});
