import { deflateSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { readQtResource } from './read-qt-resource';

function encodeIntegers(...values: number[]): Buffer {
  const buffer = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => buffer.writeUInt32BE(value, index * 4));
  return buffer;
}

/** Returns a version 3 resource whose root directory holds the one file `a.txt`. */
function createResource(payload: Buffer, flags: number): Buffer {
  const data = Buffer.concat([encodeIntegers(payload.length), payload]);
  const text = Buffer.from('a.txt', 'utf16le').swap16();
  const names = Buffer.concat([Buffer.from([0, 5]), encodeIntegers(0), text]);
  const nodes = [
    [encodeIntegers(0), Buffer.from([0, 2]), encodeIntegers(1, 1, 0, 0)],
    [encodeIntegers(0), Buffer.from([0, flags]), encodeIntegers(0, 0, 0, 0)],
  ];
  const header = encodeIntegers(3, 24 + data.length + names.length, 24, 24 + data.length, 0);
  return Buffer.concat([Buffer.from('qres'), header, data, names, ...nodes.flat()]);
}

it('reads an uncompressed entry', () => {
  expect(readQtResource(createResource(Buffer.from('hola'), 0), 'a.txt').toString()).toBe('hola');
});

it('inflates a zlib entry', () => {
  const payload = Buffer.concat([encodeIntegers(4), deflateSync('hola')]);
  expect(readQtResource(createResource(payload, 1), 'a.txt').toString()).toBe('hola');
});

it('names a missing entry', () => {
  expect(() => readQtResource(createResource(Buffer.from('hola'), 0), 'b.txt')).toThrow(
    'archive has no entry "b.txt"',
  );
});
