import { isSameScope } from '@/services/platform/preferences';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { inRanges, type Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import {
  NONE,
  REMOVED_MARK,
  ROOT,
  type FolderTable,
} from '@/services/storage/fileIndex/folderTable';
import { markAt, NOT_ENTERED } from '@/services/storage/fileIndex/walkInto';

/** By folder id, the folder with the same path in the other scan, or `NONE`. */
export interface FolderPairs {
  laterOf: Int32Array;
  earlierOf: Int32Array;
}

const FOLDERS_PER_STEP = 1000;

export function* pairFolders(earlier: FolderTable, later: FolderTable): Steps<FolderPairs> {
  const laterOf = new Int32Array(earlier.length).fill(NONE);
  const earlierOf = new Int32Array(later.length).fill(NONE);
  laterOf[ROOT] = earlierOf[ROOT] = ROOT;
  let work = 0;
  // A parent's id is below its children's.
  for (let parent = ROOT; parent < earlierOf.length; parent++) {
    if (++work % FOLDERS_PER_STEP === 0) yield;
    let child = later.firstChildren[parent];
    if (child === NONE || earlierOf[parent] === NONE) continue;
    let next = earlier.firstChildren[earlierOf[parent]];
    let others: LargeMap<number> | undefined;
    for (; child !== NONE; child = later.nextSiblings[child]) {
      // Two walks mostly list a folder in the same order.
      if (
        next !== NONE &&
        (earlier.names[next] !== later.names[child] || earlier.marks[next] & REMOVED_MARK)
      ) {
        others = new LargeMap();
        for (; next !== NONE; next = earlier.nextSiblings[next]) {
          if (!(earlier.marks[next] & REMOVED_MARK)) others.set(earlier.names[next], next);
          if (++work % FOLDERS_PER_STEP === 0) yield;
        }
      }
      const partner = (earlierOf[child] = others?.get(later.names[child]) ?? next);
      if (partner !== NONE) laterOf[partner] = child;
      if (next !== NONE) next = earlier.nextSiblings[next];
      if (++work % FOLDERS_PER_STEP === 0) yield;
    }
  }
  return { laterOf, earlierOf };
}

/** 1 at each folder of `index` whose files the other scan would have seen. */
export function* seenBy(
  other: FileIndex,
  index: FileIndex,
  partners: Int32Array
): Steps<Uint8Array> {
  const { folders } = index;
  const { parents } = folders;
  const { marks } = other.folders;
  const isAlike = isSameScope(index.scope, other.scope);
  const isSeen = new Uint8Array(partners.length);
  yield* inRanges(
    partners.length,
    isAlike ? 10 * FOLDERS_PER_STEP : FOLDERS_PER_STEP / 4,
    (start, end) => {
      for (let id = start; id < end; id++) {
        const partner = partners[id];
        const isEntered =
          partner === NONE
            ? isSeen[parents[id]] && (isAlike || !markAt(other.scope, folders.relativePathOf(id)))
            : !(marks[partner] & NOT_ENTERED);
        if (isEntered) isSeen[id] = 1;
      }
    }
  );
  return isSeen;
}
