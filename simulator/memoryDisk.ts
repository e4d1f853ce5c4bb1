import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';

import {
  type BatchOutcome,
  type CompareOutcome,
  type EngineErrorCode,
  type HashOutcome,
  type WalkBatch,
} from '@/modules/storage-bridge/src/types';
import { DeviceError, errorCodeOf } from '@/services/platform/device/errors';
import { parentOf, withName } from '@/services/platform/device/paths';
import { numbersIn } from '@/services/platform/device/walkBatch';

import type { Disk } from './disk';
import { copyCallsOn } from './memoryCopies';
import {
  allowing,
  factsOf,
  freeBytesOn,
  nodeAt,
  requireFreeName,
  type Latency,
  type MemoryPhone,
} from './memoryPhone';
import { readContent, type MemoryFile } from './memoryTree';
import { walkMemory } from './memoryWalk';

const HASH_STEP = 1_048_576;
/** A larger file does not keep what is written to it: what is written at its start becomes its pattern. */
const KEPT_WRITE_BYTES = 64 * 1_048_576;

function orError<Facts>(look: () => Facts): Facts | { error: EngineErrorCode } {
  try {
    return look();
  } catch (error) {
    return { error: errorCodeOf(error) };
  }
}

export function createMemoryDisk(phone: MemoryPhone, latency: Latency = async () => {}): Disk {
  const { tree } = phone;
  const walks = new Map<string, Generator<WalkBatch, null>>();
  const openFiles = new Map<string, MemoryFile>();
  const cancelled = new Set<string>();

  function detach(path: string): void {
    allowing('writing', nodeAt(tree, parentOf(path), 'folder'));
    tree.remove(path);
  }

  function openFile(id: string): MemoryFile {
    const file = openFiles.get(id);
    if (!file) throw new DeviceError('IO');
    return file;
  }

  async function digest(id: string, path: string): Promise<HashOutcome> {
    if (cancelled.has(id)) return { error: 'CANCELLED' };
    try {
      const file = allowing('reading', nodeAt(tree, path, 'file'));
      const hash = sha256.create();
      for (let position = 0; position <= file.sizeBytes; position += HASH_STEP) {
        if (cancelled.has(id)) throw new DeviceError('CANCELLED');
        hash.update(readContent(file, position, HASH_STEP));
        await latency('hashing');
      }
      return { ...factsOf(file), sha256: bytesToHex(hash.digest()) };
    } catch (error) {
      return { error: errorCodeOf(error) };
    }
  }

  async function hashFiles(id: string, paths: string[]): Promise<HashOutcome[]> {
    const outcomes: HashOutcome[] = [];
    for (const path of paths) outcomes.push(await digest(id, path));
    return outcomes;
  }

  function changeEach(
    id: string,
    paths: string[],
    expected: Uint8Array,
    change: (path: string, position: number) => void
  ): BatchOutcome[] {
    const numbers = numbersIn(expected);
    return paths.map((path, position) => {
      try {
        if (cancelled.has(id)) return 'CANCELLED';
        const { sizeBytes, modifiedAt } = nodeAt(tree, path, 'file');
        if (sizeBytes !== numbers[2 * position] || modifiedAt !== numbers[2 * position + 1])
          return 'CHANGED';
        change(path, position);
        return '';
      } catch (error) {
        return errorCodeOf(error);
      }
    });
  }

  function rename(path: string, name: string): void {
    const target = withName(path, name);
    if (name.includes('/')) throw new DeviceError('DENIED');
    requireFreeName(phone, target);
    const file = nodeAt(tree, path, 'file');
    detach(path);
    tree.put(target, file);
  }

  return {
    ...copyCallsOn(phone, cancelled, latency),

    async startWalk(id, root, maxDepth, hiddenWords) {
      const folder = allowing('reading', nodeAt(tree, root, 'folder'));
      walks.set(id, walkMemory(folder, maxDepth, hiddenWords));
    },

    async nextBatch(id) {
      await latency('listing');
      return walks.get(id)?.next().value ?? null;
    },

    cancel: id => void (walks.delete(id) || cancelled.add(id)),

    hashFiles,

    async compareFiles(id, sets) {
      const outcomes: CompareOutcome[] = [];
      for (const paths of sets) {
        const [first, ...others] = await hashFiles(id, paths);
        outcomes.push(first);
        for (const other of others) {
          const isAlike = 'sha256' in first && 'sha256' in other && first.sha256 === other.sha256;
          outcomes.push(isAlike ? other : { isUnmatched: true });
        }
      }
      return outcomes;
    },

    inspectFiles: async paths =>
      paths.map(path => orError(() => factsOf(nodeAt(tree, path, 'file')))),

    inspectFolders: async paths =>
      paths.map(path =>
        orError(() => {
          const { device, inode, modifiedAt } = nodeAt(tree, path, 'folder');
          return { device: String(device), inode: String(inode), modifiedAt };
        })
      ),

    async isWritable(path) {
      const node = tree.find(path);
      return node !== undefined && node.kind !== 'link' && node.refuses !== 'writing';
    },

    unlinkFiles: async (id, paths, expected) => changeEach(id, paths, expected, detach),

    async removeEmptyFolder(path) {
      if (nodeAt(tree, path, 'folder').children.size > 0) throw new DeviceError('NOT_EMPTY');
      detach(path);
    },

    renameFiles: async (id, paths, expected, names) =>
      changeEach(id, paths, expected, (path, position) => rename(path, names[position])),

    openForOverwrite: async (id, path) =>
      void openFiles.set(id, allowing('writing', nodeAt(tree, path, 'file'))),

    async writeAt(id, position, bytes) {
      const file = openFile(id);
      file.modifiedAt = Date.now();
      if (file.sizeBytes > KEPT_WRITE_BYTES) {
        if (position === 0) file.pattern = bytes.slice();
      } else {
        if (position === 0 || file.pattern.length !== file.sizeBytes) {
          file.pattern = readContent(file, 0, file.sizeBytes);
        }
        file.pattern.set(bytes, position);
      }
      await latency('writing');
    },

    syncFile: async id => void openFile(id),
    closeFile: async id => void openFiles.delete(id),

    async getStats(root) {
      const volume = phone.volumes.find(candidate => candidate.root === root);
      if (!volume) throw new DeviceError('NOT_FOUND');
      return { totalBytes: volume.totalBytes, freeBytes: freeBytesOn(phone, volume) };
    },

    listVolumes: async () =>
      phone.volumes.map(({ root, uuid, label, isPrimary }) => ({ root, uuid, label, isPrimary })),

    listCacheDirs: async () => phone.cacheDirs,

    async sizeOf(path) {
      const node = tree.find(path);
      return node ? tree.bytesUnder(node) : null;
    },

    readBase64: async (path, position, length) =>
      fromByteArray(readContent(allowing('reading', nodeAt(tree, path, 'file')), position, length)),

    pictureUri: async () => null,
    playerUri: async () => null,
  };
}
