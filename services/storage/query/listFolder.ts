import { FolderMark } from '@/services/platform/device/walkBatch';
import type { Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import {
  folderNodeOf,
  type FolderChild,
  type FolderNode,
} from '@/services/storage/fileIndex/folderNode';
import { NONE, REMOVED_MARK } from '@/services/storage/fileIndex/folderTable';
import type { Total } from '@/types/storage';

import type { QueryContext } from './fileFilter';
import { largestChildren } from './firstRows';
import type { Matches } from './matches';
import { matchFiles } from './matchFiles';

export interface FolderListing {
  folder: FolderNode;
  /** Its own files. */
  files: Matches;
  subfolderIds: number[];
  /** The largest few of both. */
  children: FolderChild[];
  /** Its hidden files, which the scan counted and may not name. */
  unnamed: Total;
}

const FOLDERS_PER_STEP = 10_000;

/** Null for a folder that the index does not hold. `beneath` are all its files, if they are known. */
export function* listFolder(
  index: FileIndex,
  path: string,
  count: number,
  context: QueryContext,
  beneath?: Matches
): Steps<FolderListing | null> {
  const { folders } = index;
  const id = folders.finder()(path);
  if (id === NONE) return null;
  const isFlat = folders.firstChildren[id] === NONE;
  const files = (isFlat && beneath) || (yield* matchFiles(index, { inFolder: path }, context));
  const unnamed = {
    bytes: folders.bytes[id] - files.bytes,
    fileCount: folders.fileCounts[id] - files.fileCount,
  };
  const subfolderIds: number[] = [];
  let child = folders.firstChildren[id];
  function takeSubfolders(): void {
    for (let taken = 0; taken < FOLDERS_PER_STEP && child !== NONE; taken++) {
      if (!(folders.marks[child] & (FolderMark.hidden | REMOVED_MARK))) subfolderIds.push(child);
      unnamed.bytes -= folders.bytes[child];
      unnamed.fileCount -= folders.fileCounts[child];
      child = folders.nextSiblings[child];
    }
  }
  while (child !== NONE) yield takeSubfolders();
  const children = yield* largestChildren(files, subfolderIds, count);
  return { folder: folderNodeOf(index, id), files, subfolderIds, children, unnamed };
}
