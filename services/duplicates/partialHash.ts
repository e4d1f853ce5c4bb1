import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { READABLE_BYTES, type Device } from '@/services/device/gateway';
import { inRanges, type Steps } from '@/services/tasks/steps';
import type { FileEntry } from '@/types/storage';

const END_BYTES = 65_536;
/** About 4 ms on Hermes. */
const BYTES_PER_STEP = 16_384;

/** For a smaller file, head and tail are all of it, and the engine hashes that far faster. */
export function deservesPartialHash(sizeBytes: number): boolean {
  return sizeBytes > 2 * END_BYTES;
}

export function readEnds(device: Device, { path, sizeBytes }: FileEntry): Promise<Uint8Array[]> {
  // Past the readable bound the tail is taken early. That is safe: the full hash decides.
  const tailStart = Math.min(sizeBytes, READABLE_BYTES) - END_BYTES;
  return Promise.all([0, tailStart].map(start => device.readRange(path, start, END_BYTES)));
}

export function* hashInSteps(pieces: Uint8Array[]): Steps<string> {
  const hash = sha256.create();
  for (const piece of pieces) {
    yield* inRanges(piece.length, BYTES_PER_STEP, (start, end) =>
      hash.update(piece.subarray(start, end))
    );
  }
  return bytesToHex(hash.digest());
}

export function partialHashOf(ends: Uint8Array[], sizeBytes: number): Steps<string> {
  return hashInSteps([...ends, new Uint8Array(Float64Array.of(sizeBytes).buffer)]);
}
