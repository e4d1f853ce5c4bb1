import { LargeMap } from '@/services/platform/steps/largeMap';
import { eachInSteps, filterInSteps, type Steps } from '@/services/platform/steps/steps';
import type { IndexChanges } from '@/services/storage/changes/changeFeed';
import type { FileEntry } from '@/types/storage';

import { addFiles, addFolders } from './addFiles';
import type { FileIndex } from './fileIndex';
import { findByPath, isSameVersion } from './findFiles';
import { FILLED_MARK, NONE } from './folderTable';

const CHANGES_PER_STEP = 100;

function* writeFiles(index: FileIndex, files: FileEntry[]): Steps {
  const ids = yield* findByPath(index, files);
  const taken = new LargeMap<true>();
  const added = yield* filterInSteps(files, CHANGES_PER_STEP, file => {
    const id = ids.get(file.path) ?? NONE;
    if (taken.has(file.path) || isSameVersion(index, id, file)) return false;
    taken.set(file.path, true);
    index.removeFile(id);
    return true;
  });
  yield* addFiles(index, added);
}

/** Applying the same changes again does nothing. */
export function* applyChanges(index: FileIndex, changes: IndexChanges): Steps {
  const { removedFiles, writtenFiles, removedFolders, filledFolders } = changes;
  const { folders } = index;
  const ids = yield* findByPath(index, removedFiles);
  yield* eachInSteps(removedFiles, CHANGES_PER_STEP, ({ path }) =>
    index.removeFile(ids.get(path) ?? NONE)
  );
  yield* writeFiles(index, writtenFiles);
  yield* addFolders(index, changes.madeFolders);
  const findFolder = folders.finder();
  yield* eachInSteps(removedFolders, CHANGES_PER_STEP, path => {
    const folder = findFolder(path);
    if (folder !== NONE && folders.itemCountOf(folder) === 0) index.removeFolder(folder);
  });
  yield* eachInSteps(filledFolders, CHANGES_PER_STEP, path => {
    const folder = findFolder(path);
    if (folder !== NONE) folders.marks[folder] |= FILLED_MARK;
  });
}
