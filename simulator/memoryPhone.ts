import {
  GARBLED_NAME_MARK,
  type FileFacts,
  type NativeVolume,
} from '@/modules/storage-bridge/src/types';
import { DeviceError } from '@/services/platform/device/errors';
import { isCardName } from '@/services/platform/device/fat32';
import { fitsAName, nameOf, relativeTo } from '@/services/platform/device/paths';

import type { MemoryFile, MemoryNode, MemoryTree } from './memoryTree';

export interface MemoryVolume extends NativeVolume {
  totalBytes: number;
  /** Used by what no scan can see: the system and installed apps. */
  systemBytes: number;
  /** It has that format's limits on sizes, names and times. */
  isFat32?: boolean;
}

export interface MemoryPhone {
  tree: MemoryTree;
  volumes: MemoryVolume[];
  cacheDirs: string[];
  /** How long the demo takes over each piece of a copy, in place of its usual time. */
  copyingMs?: number;
}

/** Stands for the time that storage takes over a batch or a chunk. */
export type Latency = (work: 'listing' | 'hashing' | 'writing' | 'copying') => Promise<void>;

export function factsOf({ inode, sizeBytes, modifiedAt }: MemoryFile): FileFacts {
  return { inode: String(inode), sizeBytes, modifiedAt };
}

export function nodeAt<Kind extends MemoryNode['kind']>(
  tree: MemoryTree,
  path: string,
  kind: Kind
): Extract<MemoryNode, { kind: Kind }> {
  if (path.includes(GARBLED_NAME_MARK)) throw new DeviceError('GARBLED_NAME');
  const node = tree.find(path);
  if (!node) throw new DeviceError(tree.leadsThroughLink(path) ? 'LINKED' : 'NOT_FOUND');
  if (node.kind !== kind) throw new DeviceError('WRONG_KIND');
  return node as Extract<MemoryNode, { kind: Kind }>;
}

export function allowing<Node extends { refuses?: string }>(
  use: 'reading' | 'writing',
  node: Node
): Node {
  if (node.refuses === use) throw new DeviceError('DENIED');
  return node;
}

export function volumeAt({ volumes }: MemoryPhone, path: string): MemoryVolume | undefined {
  return volumes.find(({ root }) => relativeTo(root, path) !== null);
}

export function freeBytesOn(
  { tree }: MemoryPhone,
  { root, totalBytes, systemBytes }: MemoryVolume
): number {
  return Math.max(0, totalBytes - systemBytes - tree.bytesUnder(tree.find(root)));
}

/** Throws unless something new can get this path. */
export function requireFreeName(phone: MemoryPhone, path: string): void {
  if (!fitsAName(nameOf(path))) throw new DeviceError('NAME_TOO_LONG');
  if (volumeAt(phone, path)?.isFat32 && !isCardName(nameOf(path))) throw new DeviceError('DENIED');
  if (phone.tree.find(path)) throw new DeviceError('NAME_TAKEN');
}
