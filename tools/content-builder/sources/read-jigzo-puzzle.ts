import sharp from 'sharp';

const HEADER_LINE_COUNT = 4;

/** Parses the header lines and the `name`, `size`, data records that follow them. */
function readRecords(archive: Buffer): Map<string, Buffer> {
  let offset = 0;
  const readLine = (): string => {
    const lineEnd = archive.indexOf('\n', offset);
    if (lineEnd < 0) throw new Error('truncated jigzo puzzle');
    const line = archive.toString('latin1', offset, lineEnd);
    offset = lineEnd + 1;
    return line;
  };

  for (let index = 0; index < HEADER_LINE_COUNT; index += 1) readLine();
  const records = new Map<string, Buffer>();
  while (offset < archive.length) {
    const name = readLine();
    const size = Number(readLine());
    records.set(name, archive.subarray(offset, offset + size));
    offset += size;
  }
  return records;
}

/** Returns the record `innerPath` of a `.pzl` file or, by default, its whole photo as a PNG. */
export async function readJigzoPuzzle(archive: Buffer, innerPath?: string): Promise<Buffer> {
  const records = readRecords(archive);
  const getRecord = (name: string): Buffer => {
    const record = records.get(name);
    if (!record) throw new Error(`archive has no entry "${name}"`);
    return record;
  };
  if (innerPath !== undefined) return getRecord(innerPath);

  // The first record maps a texture atlas. Its `image` line locates the whole photo.
  const [mapName = ''] = records.keys();
  const imageLine = /^image (\d+) (\d+) (\d+) (\d+)/m.exec(getRecord(mapName).toString('latin1'));
  const [left = 0, top = 0, width = 0, height = 0] = imageLine?.slice(1).map(Number) ?? [];
  return sharp(getRecord(mapName.replace(/\.map$/, '.jpg')))
    .extract({ left, top, width, height })
    .png()
    .toBuffer();
}
