// Tagged values, as Wire.kt writes and reads them.

export type WireValue = null | boolean | number | string | Uint8Array | WireValue[];

function header(tag: string, length: number): Buffer {
  const bytes = Buffer.from(`${tag}\0\0\0\0`);
  bytes.writeInt32BE(length, 1);
  return bytes;
}

/** Pieces, so that a large byte array is sent without a copy. */
export function encode(value: WireValue): Uint8Array[] {
  if (value === null) return [Buffer.from('n')];
  if (typeof value === 'boolean') return [Buffer.from(value ? 'b\x01' : 'b\0')];
  if (typeof value === 'number') {
    const bytes = Buffer.alloc(9, 'd');
    bytes.writeDoubleBE(value, 1);
    return [bytes];
  }
  if (typeof value === 'string') return [header('s', Buffer.byteLength(value)), Buffer.from(value)];
  if (Array.isArray(value)) return [header('l', value.length), ...value.flatMap(encode)];
  return [header('y', value.length), value];
}

export function decode(frame: Buffer): unknown {
  let offset = 0;
  /** Moves on, and returns where the passed bytes start. */
  const pass = (length: number): number => (offset += length) - length;
  const takeLength = (): number => frame.readInt32BE(pass(4));

  function next(): unknown {
    const tag = String.fromCharCode(frame[pass(1)]);
    if (tag === 'n') return null;
    if (tag === 'b') return frame[pass(1)] === 1;
    if (tag === 'd') return frame.readDoubleBE(pass(8));
    const length = takeLength();
    if (tag === 's') return frame.toString('utf8', pass(length), offset);
    if (tag === 'y') return new Uint8Array(frame.subarray(pass(length), offset));
    const items: unknown[] = [];
    const map: Record<string, unknown> = {};
    for (let i = 0; i < length; i++) {
      if (tag === 'l') items.push(next());
      else map[next() as string] = next();
    }
    return tag === 'l' ? items : map;
  }
  return next();
}

/** Returns a function that takes a stream's chunks and calls `onFrame` with each whole frame. */
export function splitFrames(onFrame: (frame: Buffer) => void): (chunk: Buffer) => void {
  let chunks: Buffer[] = [];
  let held = 0;
  let needed = 4;
  return chunk => {
    chunks.push(chunk);
    held += chunk.length;
    if (held < needed) return;
    let bytes = Buffer.concat(chunks);
    for (;;) {
      needed = bytes.length < 4 ? 4 : 4 + bytes.readInt32BE();
      if (bytes.length < needed) break;
      onFrame(bytes.subarray(4, needed));
      bytes = bytes.subarray(needed);
    }
    chunks = [bytes];
    held = bytes.length;
  };
}
