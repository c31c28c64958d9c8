function createBox(type: string, payload: Uint8Array) {
  const header = Buffer.alloc(8);
  header.writeUInt32BE(8 + payload.length);
  header.write(type, 4);
  return Buffer.concat([header, payload]);
}

/** Returns a minimal m4a container. `label` stands for the audio, so that files differ. */
export function createM4a(durationMs: number, label = 'audio') {
  const movieHeader = Buffer.alloc(100);
  movieHeader.writeUInt32BE(1000, 12);
  movieHeader.writeUInt32BE(durationMs, 16);
  return Buffer.concat([
    createBox('mdat', Buffer.from(label)),
    createBox('moov', createBox('mvhd', movieHeader)),
  ]);
}

export function readM4aLabel(bytes: Uint8Array) {
  const buffer = Buffer.from(bytes);
  return buffer.toString('utf8', 8, buffer.readUInt32BE(0));
}
