import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { parseM4aDurationMs } from './m4a-duration';

const ENCODED_FILE = readFileSync('assets/sounds/flip.m4a');

function createBox(type: string, payload: Buffer) {
  const header = Buffer.alloc(16);
  header.writeUInt32BE(1);
  header.write(type, 4);
  header.writeBigUInt64BE(BigInt(16 + payload.length), 8);
  return Buffer.concat([header, payload]);
}

it('reads the duration of a file from a real encoder', () => {
  expect(parseM4aDurationMs(ENCODED_FILE)).toBeGreaterThan(150);
  expect(parseM4aDurationMs(ENCODED_FILE)).toBeLessThan(350);
});

it('reads 64-bit box sizes and times', () => {
  const header = Buffer.alloc(112);
  header.writeUInt8(1);
  header.writeUInt32BE(44_100, 20);
  header.writeBigUInt64BE(88_200n, 24);
  const file = [createBox('mdat', Buffer.alloc(50)), createBox('moov', createBox('mvhd', header))];
  expect(parseM4aDurationMs(Buffer.concat(file))).toBe(2000);
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['a file of zeros', Buffer.alloc(4096)],
  ['a truncated file', ENCODED_FILE.subarray(0, 100)],
])('returns null for %s', (_name, bytes) => {
  expect(parseM4aDurationMs(bytes)).toBeNull();
});
