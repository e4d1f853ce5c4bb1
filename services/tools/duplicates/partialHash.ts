import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { READABLE_BYTES, type Device } from '@/services/platform/device/gateway';
import { inRanges, type Steps } from '@/services/platform/steps/steps';
import type { FileEntry } from '@/types/storage';

/** A cheap way to tell files of one size apart. Files that it cannot are left to the full hash. */
export interface Sieve {
  /** Below this size the engine's full hash is faster, with this sieve run on Hermes. */
  leastBytes: number;
  read(device: Device, file: FileEntry): Promise<Uint8Array[]>;
  keyOf(pieces: Uint8Array[], sizeBytes: number): Steps<string>;
  /**
   * For a costly sieve: whether it would read the same bytes from both files, which the engine can
   * tell much sooner. If all files of a size do, they would get one key, so none is worked out.
   */
  readsAlike?(device: Device, id: string, file: FileEntry, other: FileEntry): Promise<boolean>;
}

const HEAD_BYTES = 4096;
const END_BYTES = 65_536;
/** About 3 ms on Hermes. */
const BYTES_PER_STEP = 8192;
const FNV_PRIME = 0x01000193;

export function* hashInSteps(pieces: Uint8Array[]): Steps<string> {
  const hash = sha256.create();
  for (const piece of pieces) {
    yield* inRanges(piece.length, BYTES_PER_STEP, (start, end) =>
      hash.update(piece.subarray(start, end))
    );
  }
  return bytesToHex(hash.digest());
}

function checksumOf(bytes: Uint8Array): number {
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  let sum = 0;
  for (let i = 0; i < words.length; i++) sum = Math.imul(sum ^ (sum >>> 15) ^ words[i], FNV_PRIME);
  return sum;
}

/** A camera's RAW files often have one size, and each has its own time in its first bytes. */
export const FIRST_BYTES: Sieve = {
  leastBytes: 16_000_000,
  read: async (device, { path }) => [await device.readRange(path, 0, HEAD_BYTES)],
  *keyOf([head], sizeBytes) {
    return `${sizeBytes}/${checksumOf(head)}`;
  },
};

/** Past the readable bound the tail is taken early. That is safe: the full hash decides. */
function endStartsOf({ sizeBytes }: FileEntry): number[] {
  return [0, Math.min(sizeBytes, READABLE_BYTES) - END_BYTES];
}

/** Hermes takes as long to decode and hash these 128 kB as the engine's threads over 400 MB. */
export const PARTIAL_HASH: Sieve = {
  leastBytes: 500_000_000,
  read: (device, file) =>
    Promise.all(endStartsOf(file).map(start => device.readRange(file.path, start, END_BYTES))),
  async readsAlike({ engine }, id, file, other) {
    for (const start of endStartsOf(file))
      if (!(await engine.compareRange(id, file.path, other.path, start, END_BYTES))) return false;
    return true;
  },
  keyOf: (ends, sizeBytes) =>
    hashInSteps([...ends, new Uint8Array(Float64Array.of(sizeBytes).buffer)]),
};
