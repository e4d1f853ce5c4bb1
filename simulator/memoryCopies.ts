import { DeviceError } from '@/services/platform/device/errors';
import { FAT32_FILE_LIMIT, FAT32_TIME_STEP_MS } from '@/services/platform/device/fat32';
import { parentOf } from '@/services/platform/device/paths';

import type { Disk } from './disk';
import {
  allowing,
  factsOf,
  freeBytesOn,
  nodeAt,
  requireFreeName,
  volumeAt,
  type Latency,
  type MemoryPhone,
} from './memoryPhone';
import { readContent, type MemoryFile } from './memoryTree';

type CopyCalls = Pick<
  Disk,
  'makeFolder' | 'copyRange' | 'compareRange' | 'syncPath' | 'setModifiedTime'
>;

/** What a move asks of the stand-in. */
export function copyCallsOn(
  phone: MemoryPhone,
  cancelled: Set<string>,
  latency: Latency
): CopyCalls {
  const { tree } = phone;

  function requireCreatable(path: string): void {
    if (tree.leadsThroughLink(path)) throw new DeviceError('LINKED');
    allowing('writing', nodeAt(tree, parentOf(path), 'folder'));
    requireFreeName(phone, path);
  }

  function readableUpTo(end: number, id: string, path: string): MemoryFile {
    const file = allowing('reading', nodeAt(tree, path, 'file'));
    if (cancelled.has(id)) throw new DeviceError('CANCELLED');
    if (file.sizeBytes < end) throw new DeviceError('CHANGED');
    return file;
  }

  return {
    async makeFolder(path) {
      requireCreatable(path);
      tree.addFolder(path);
    },

    async copyRange(id, from, to, position, length) {
      await latency('copying');
      const { pattern } = readableUpTo(position + length, id, from);
      if (position === 0) {
        requireCreatable(to);
        tree.addFile(to, { sizeBytes: 0, content: pattern.slice() });
      }
      const copy = nodeAt(tree, to, 'file');
      const volume = volumeAt(phone, to);
      if (copy.sizeBytes !== position) throw new DeviceError('CHANGED');
      if (volume?.isFat32 && position + length >= FAT32_FILE_LIMIT)
        throw new DeviceError('TOO_LARGE');
      if (volume && freeBytesOn(phone, volume) < length) throw new DeviceError('NO_SPACE');
      copy.sizeBytes += length;
    },

    async compareRange(id, path, otherPath, position, length) {
      const files = [path, otherPath].map(each => readableUpTo(position + length, id, each));
      // Two repeating patterns that agree for this long agree for ever.
      const telling = Math.min(length, files[0].pattern.length + files[1].pattern.length);
      const [bytes, otherBytes] = files.map(file => readContent(file, position, telling));
      return bytes.every((byte, at) => byte === otherBytes[at]);
    },

    async syncPath(path) {
      if (!tree.find(path)) throw new DeviceError('NOT_FOUND');
    },

    async setModifiedTime(path, time) {
      const file = nodeAt(tree, path, 'file');
      file.modifiedAt = volumeAt(phone, path)?.isFat32 ? time - (time % FAT32_TIME_STEP_MS) : time;
      return factsOf(file);
    },
  };
}
