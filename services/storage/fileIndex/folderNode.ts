import { FolderMark } from '@/services/platform/device/walkBatch';
import type { FileEntry } from '@/types/storage';

import type { FileIndex } from './fileIndex';

export interface FolderNode {
  path: string;
  sizeBytes: number;
  /** Files and folders at any depth. */
  itemCount: number;
  /** The hidden folders beneath it that the scan left out. Its size lacks theirs. */
  unmeasuredCount: number;
  /** Why its size is not known, if it is not. */
  unread: 'refused' | 'tooDeep' | null;
}

export type FolderChild = FolderNode | FileEntry;

export function isFolder(child: FolderChild): child is FolderNode {
  return 'itemCount' in child;
}

export function folderNodeOf({ folders, hiddenCounts }: FileIndex, id: number): FolderNode {
  const marks = folders.marks[id];
  return {
    path: folders.pathOf(id),
    sizeBytes: folders.bytes[id],
    itemCount: folders.itemCountOf(id),
    unmeasuredCount: hiddenCounts.get(id) ?? 0,
    unread: marks & FolderMark.refused ? 'refused' : marks & FolderMark.tooDeep ? 'tooDeep' : null,
  };
}
