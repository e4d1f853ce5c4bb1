import { LargeMap } from '@/services/platform/steps/largeMap';
import { eachInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';
import type { IndexChanges } from '@/services/storage/changes/changeFeed';
import type { FileEntry } from '@/types/storage';

import { addFiles, addFolders, type AddedFile } from './addFiles';
import type { FileIndex } from './fileIndex';
import { findIds, isSameVersion } from './findFiles';
import { FILLED_MARK, NONE } from './folderTable';

const CHANGES_PER_STEP = 100;

const versionOf = (sizeBytes: number, modifiedAt: number): string => `${sizeBytes}@${modifiedAt}`;

/** The `newAt` of these files by their version. Undefined if none is new. */
function* newAtByVersion(index: FileIndex, ids: Float64Array): Steps<LargeMap<number> | undefined> {
  let byVersion: LargeMap<number> | undefined;
  yield* eachInSteps(ids, CHANGES_PER_STEP, id => {
    const { page, slot = 0 } = index.locate(id) ?? {};
    if (page?.newAt?.[slot])
      (byVersion ??= new LargeMap()).set(
        versionOf(page.sizes[slot], page.modifiedTimes[slot]),
        page.newAt[slot]
      );
  });
  return byVersion;
}

/** `renamed` has the `newAt` of removed files by their version, since a new file stays new under another name. */
function* writeFiles(
  index: FileIndex,
  files: FileEntry[],
  renamed: LargeMap<number> | undefined
): Steps {
  const ids = yield* findIds(index, files);
  const taken = new LargeMap<true>();
  const added: AddedFile[] = [];
  yield* eachInSteps(files, CHANGES_PER_STEP, (file, position) => {
    const id = ids[position];
    if (taken.has(file.path) || isSameVersion(index, id, file)) return;
    taken.set(file.path, true);
    const replaced = index.locate(id);
    const newAt =
      replaced?.page.newAt?.[replaced.slot] ??
      renamed?.get(versionOf(file.sizeBytes, file.modifiedAt));
    if (replaced) index.removeFiles([id]);
    added.push(newAt ? { ...file, newAt } : file);
  });
  yield* addFiles(index, added);
}

/** Applying the same changes again does nothing. */
export function* applyChanges(index: FileIndex, changes: IndexChanges): Steps {
  const { removedFiles, writtenFiles, removedFolders, filledFolders } = changes;
  const { folders } = index;
  const ids = yield* findIds(index, removedFiles);
  const renamed = writtenFiles.length > 0 ? yield* newAtByVersion(index, ids) : undefined;
  yield* inRanges(ids.length, CHANGES_PER_STEP, (start, end) =>
    index.removeFiles(ids.subarray(start, end))
  );
  yield* writeFiles(index, writtenFiles, renamed);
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
