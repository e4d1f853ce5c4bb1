// Tagged values, as Wire.kt writes and reads them.

export type WireValue = null | boolean | number | string | Uint8Array | WireValue[];

/** No value needs more for its tag and its length or number. */
const HEADER_BYTES = 9;
const MOST_UTF8_BYTES_PER_UNIT = 3;

function mostBytesFor(value: WireValue): number {
  if (typeof value === 'string') return HEADER_BYTES + value.length * MOST_UTF8_BYTES_PER_UNIT;
  if (value === null || typeof value !== 'object') return HEADER_BYTES;
  if (!Array.isArray(value)) return HEADER_BYTES + value.length;
  return value.reduce<number>((sum, item) => sum + mostBytesFor(item), HEADER_BYTES);
}

export function encode(message: WireValue): Buffer {
  const bytes = Buffer.allocUnsafe(mostBytesFor(message));
  let offset = 0;
  const putTag = (tag: string): void => void (bytes[offset++] = tag.charCodeAt(0));

  function put(value: WireValue): void {
    if (value === null) putTag('n');
    else if (typeof value === 'boolean') {
      putTag('b');
      bytes[offset++] = Number(value);
    } else if (typeof value === 'number') {
      putTag('d');
      offset = bytes.writeDoubleBE(value, offset);
    } else if (typeof value === 'string') {
      putTag('s');
      const length = bytes.write(value, offset + 4);
      offset = bytes.writeInt32BE(length, offset) + length;
    } else if (Array.isArray(value)) {
      putTag('l');
      offset = bytes.writeInt32BE(value.length, offset);
      value.forEach(put);
    } else {
      putTag('y');
      bytes.set(value, offset + 4);
      offset = bytes.writeInt32BE(value.length, offset) + value.length;
    }
  }
  put(message);
  return bytes.subarray(0, offset);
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
