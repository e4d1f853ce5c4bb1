import { isListed } from '@/services/categories/visibility';
import { FolderMark } from '@/services/device/walkBatch';
import type { FileEntry, Total } from '@/types/storage';

import type { FileIndex } from './fileIndex';
import { REMOVED_SIZE } from './filePage';

export interface FolderNode {
  path: string;
  sizeBytes: number;
  /** Files and folders at any depth. */
  itemCount: number;
  /** Why its size is not known, if it is not. */
  unread: 'refused' | 'tooDeep' | null;
}

export type FolderChild = FolderNode | FileEntry;

/** A folder's children, largest first. Each becomes an object only when asked for. */
export interface FolderListing {
  folder: FolderNode;
  /** What `childOf` takes. */
  refs: number[];
  childOf(ref: number): FolderChild;
  /** Children under `minBytes`. */
  small: Total;
  /** Hidden files that the scan counted and may not name. */
  unnamed: Total;
}

export function isFolder(child: FolderChild): child is FolderNode {
  return 'itemCount' in child;
}

function nodeOf({ folders }: FileIndex, id: number): FolderNode {
  const marks = folders.marks[id];
  return {
    path: folders.pathOf(id),
    sizeBytes: folders.bytes[id],
    itemCount: folders.itemCountOf(id),
    unread: marks & FolderMark.refused ? 'refused' : marks & FolderMark.tooDeep ? 'tooDeep' : null,
  };
}

/**
 * On Hermes a sort with a comparator is several times slower than a typed array's own, so each
 * size and its position are packed into one double. The few sizes too large for that go first.
 */
function sortLargestFirst(refs: Float64Array, sizes: Float64Array, count: number): number[] {
  const limit = Math.floor(Number.MAX_SAFE_INTEGER / count) - 1;
  const keys = new Float64Array(count);
  const huge: number[] = [];
  for (let i = 0; i < count; i++) {
    const size = sizes[i];
    if (size >= limit) huge.push(i);
    keys[i] = size < limit ? size * count + i : Infinity;
  }
  keys.sort();
  const sorted = huge.sort((a, b) => sizes[b] - sizes[a]).map(i => refs[i]);
  for (let i = huge.length; i < count; i++) sorted[i] = refs[keys[count - 1 - i] % count];
  return sorted;
}

export function listFolder(index: FileIndex, folder: number, minBytes = 0): FolderListing {
  const { folders, scope } = index;
  const mask = index.classes.maskOf(({ visibility }) => isListed(visibility, scope.showHidden));
  // A file's ref is its id, and a folder's is its id negated.
  const subfolders = folders.childrenOf(folder);
  let room = subfolders.length;
  index.forEachSpan(folder, (_page, start, end) => (room += end - start));
  const refs = new Float64Array(room);
  const sizes = new Float64Array(room);
  let count = 0;
  const small = { bytes: 0, fileCount: 0 };
  const unnamed = { bytes: 0, fileCount: 0 };

  function collect(ref: number, size: number, isNamed: number): void {
    if (isNamed && size >= minBytes) {
      refs[count] = ref;
      sizes[count++] = size;
    } else {
      const total = isNamed ? small : unnamed;
      total.bytes += size;
      total.fileCount++;
    }
  }

  for (const id of subfolders) {
    if (!(folders.marks[id] & FolderMark.hidden)) collect(-id, folders.bytes[id], 1);
  }
  index.forEachSpan(folder, ({ sizes: pageSizes, classIds, firstId }, start, end) => {
    for (let slot = start; slot < end; slot++) {
      const size = pageSizes[slot];
      if (size !== REMOVED_SIZE) collect(firstId + slot, size, mask[classIds[slot]]);
    }
  });

  return {
    folder: nodeOf(index, folder),
    refs: sortLargestFirst(refs, sizes, count),
    childOf: ref => (ref < 0 ? nodeOf(index, -ref) : index.entryOf(ref)),
    small,
    unnamed,
  };
}
