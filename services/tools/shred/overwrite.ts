import type { Device } from '@/services/platform/device/gateway';

import { CHUNK_BYTES, type Pattern } from './passPlan';

const REMEMBERED_BYTES = 32;

/**
 * Writes one pass over an open file, in place, syncs it, and returns the first bytes that it wrote.
 * `afterChunk` may throw to stop it. Two buffers take turns, so that the next random chunk is made
 * while one is being written.
 */
export async function overwriteOnce(
  device: Device,
  handle: string,
  sizeBytes: number,
  pattern: Pattern,
  afterChunk: (bytesWritten: number) => void
): Promise<Uint8Array> {
  const bufferBytes = Math.min(CHUNK_BYTES, sizeBytes);
  const buffers = [new Uint8Array(bufferBytes), new Uint8Array(bufferBytes)];
  if (pattern !== 'random') buffers.forEach(buffer => buffer.fill(pattern));

  async function chunkAt(position: number): Promise<Uint8Array> {
    const length = Math.max(0, Math.min(CHUNK_BYTES, sizeBytes - position));
    const chunk = buffers[(position / CHUNK_BYTES) % 2].subarray(0, length);
    if (pattern === 'random' && length > 0) device.fillRandom(chunk);
    return chunk;
  }

  let chunk = await chunkAt(0);
  const firstBytes = chunk.slice(0, REMEMBERED_BYTES);
  for (let position = 0; position < sizeBytes; position += CHUNK_BYTES) {
    [, chunk] = await Promise.all([
      device.engine.writeAt(handle, position, chunk),
      chunkAt(position + CHUNK_BYTES),
    ]);
    afterChunk(Math.min(sizeBytes, position + CHUNK_BYTES));
  }
  await device.engine.syncFile(handle);
  return firstBytes;
}
