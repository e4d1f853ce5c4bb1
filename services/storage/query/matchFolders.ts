import { FolderMark } from '@/services/platform/device/walkBatch';
import { inRanges, type Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { NONE, REMOVED_MARK, ROOT } from '@/services/storage/fileIndex/folderTable';

import type { FileFilter } from './fileFilter';
import { foldForSearch, searchWordsOf } from './foldedNames';

const FOLDED_PER_STEP = 1000;
const SEARCHED_PER_STEP = 5000;

const foldedByIndex = new WeakMap<FileIndex, string[]>();

/** By folder id. Kept from the first search on. */
export function* foldedFolderNames(index: FileIndex): Steps<string[]> {
  const { names } = index.folders;
  const folded = foldedByIndex.get(index) ?? [];
  foldedByIndex.set(index, folded);
  while (folded.length < names.length) {
    folded.push(...names.slice(folded.length, folded.length + FOLDED_PER_STEP).map(foldForSearch));
    yield;
  }
  return folded;
}

/** The ids of the folders that a list's search finds by their own names. */
export function* matchFolders(index: FileIndex, filter: FileFilter): Steps<number[]> {
  const [first, ...others] = searchWordsOf(filter.search);
  // These lists are about single files, and a folder would lead out of them.
  if (first === undefined || filter.suggestion || filter.inTrash) return [];
  const { folders } = index;
  const { marks, parents } = folders;
  const names = yield* foldedFolderNames(index);
  const tops = filter.beneath?.map(folders.finder()).filter(id => id !== NONE);
  const isInScope = tops && !tops.includes(ROOT) ? yield* folders.maskBeneath(tops) : null;
  const found: number[] = [];
  yield* inRanges(names.length, SEARCHED_PER_STEP, (start, end) => {
    for (let id = start; id < end; id++) {
      if (!names[id].includes(first) || (others.length > 0 && !holdsAll(names[id], others)))
        continue;
      const isListed = !(marks[id] & (FolderMark.hidden | REMOVED_MARK));
      if (isListed && isInScope?.[parents[id]] !== 0) found.push(id);
    }
  });
  return found;
}

function holdsAll(name: string, words: string[]): boolean {
  return words.every(word => name.includes(word));
}
