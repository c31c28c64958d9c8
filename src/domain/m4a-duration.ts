const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
/** The length of a version 1 `mvhd` box up to the end of its duration field. */
const MOVIE_HEADER_MIN_BYTES = 32;

/**
 * Returns the duration in the movie header (`moov` > `mvhd`, ISO/IEC 14496-12), or null if the file
 * has none. A recorder writes that header last, so null also identifies an unfinished file.
 */
export function parseM4aDurationMs(bytes: Uint8Array): number | null {
  const movie = findBox(new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength), 'moov');
  const header = movie && findBox(movie, 'mvhd');
  if (!header || header.byteLength < MOVIE_HEADER_MIN_BYTES) return null;

  const has64BitTimes = header.getUint8(0) === 1;
  const timescale = header.getUint32(has64BitTimes ? 20 : 12);
  const duration = has64BitTimes ? readUint64(header, 24) : header.getUint32(16);
  return timescale > 0 && duration > 0 ? Math.round((duration / timescale) * 1000) : null;
}

/** Returns the payload of the first direct child box of `type`. */
function findBox(parent: DataView, type: string): DataView | null {
  let offset = 0;
  while (offset + LARGE_BOX_HEADER_BYTES <= parent.byteLength) {
    const isLarge = parent.getUint32(offset) === 1;
    const headerBytes = isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES;
    const size = isLarge ? readUint64(parent, offset + 8) : parent.getUint32(offset);
    if (size < headerBytes || offset + size > parent.byteLength) return null;

    const start = parent.byteOffset + offset;
    if (String.fromCharCode(...new Uint8Array(parent.buffer, start + 4, 4)) === type) {
      return new DataView(parent.buffer, start + headerBytes, size - headerBytes);
    }
    offset += size;
  }
  return null;
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}
