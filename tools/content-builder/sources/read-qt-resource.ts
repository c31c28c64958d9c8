import { inflateSync } from 'node:zlib';

const FLAG_ZLIB = 1;
const FLAG_DIRECTORY = 2;
const FLAG_ZSTD = 4;

/** Returns the offset of the directory node's child named `name`. */
function findChildNode(archive: Buffer, nodeOffset: number, name: string): number | undefined {
  if (!(archive.readUInt16BE(nodeOffset + 4) & FLAG_DIRECTORY)) return undefined;
  const nodeSize = archive.readUInt32BE(4) >= 2 ? 22 : 14;
  const treeOffset = archive.readUInt32BE(8);
  const namesOffset = archive.readUInt32BE(16);
  const childCount = archive.readUInt32BE(nodeOffset + 6);
  const firstChildIndex = archive.readUInt32BE(nodeOffset + 10);
  const encodedName = Buffer.from(name, 'utf16le').swap16();

  return Array.from(
    { length: childCount },
    (_, index) => treeOffset + (firstChildIndex + index) * nodeSize,
  ).find((childOffset) => {
    // A name record is a 16-bit length, a 32-bit hash and UTF-16BE text.
    const recordOffset = namesOffset + archive.readUInt32BE(childOffset);
    const textEnd = recordOffset + 6 + archive.readUInt16BE(recordOffset) * 2;
    return archive.subarray(recordOffset + 6, textEnd).equals(encodedName);
  });
}

/** Returns the file at `innerPath` in a binary Qt resource (`.rcc`). */
export function readQtResource(archive: Buffer, innerPath: string): Buffer {
  if (archive.toString('latin1', 0, 4) !== 'qres') throw new Error('not a Qt resource file');

  let nodeOffset = archive.readUInt32BE(8);
  for (const name of innerPath.split('/')) {
    const childOffset = findChildNode(archive, nodeOffset, name);
    if (childOffset === undefined) throw new Error(`archive has no entry "${innerPath}"`);
    nodeOffset = childOffset;
  }

  const flags = archive.readUInt16BE(nodeOffset + 4);
  if (flags & (FLAG_DIRECTORY | FLAG_ZSTD)) {
    throw new Error(`entry "${innerPath}" is a directory or is compressed with zstd`);
  }
  const dataOffset = archive.readUInt32BE(12) + archive.readUInt32BE(nodeOffset + 10);
  const data = archive.subarray(dataOffset + 4, dataOffset + 4 + archive.readUInt32BE(dataOffset));
  // Compressed data starts with its 32-bit uncompressed size.
  return flags & FLAG_ZLIB ? inflateSync(data.subarray(4)) : data;
}
