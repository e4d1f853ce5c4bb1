import type { IndexChanges } from '@/services/changes/changeFeed';
import { parentOf, relativeTo } from '@/services/device/paths';
import { FolderMark } from '@/services/device/walkBatch';
import { eachInSteps, type Steps } from '@/services/tasks/steps';

import type { FileIndex } from './fileIndex';
import { REMOVED_SIZE } from './filePage';
import { findByPath } from './findFiles';
import { NONE } from './folderTable';

const CHANGES_PER_STEP = 100;
const NOT_ENTERED = FolderMark.hidden | FolderMark.tooDeep | FolderMark.refused;

/** Brings the index up to date. Returns by how much the used space of its scan has fallen. */
export function* applyChanges(index: FileIndex, changes: IndexChanges): Steps<number> {
  const { removedFiles, editedFiles, removedFolders } = changes;
  const { folders, root } = index;
  const findFolder = folders.finder();
  const bytesBefore = folders.bytes[0];
  let unscannedBytes = 0;

  /** A file that the index lacks was in its used space only if the scan did not look there. */
  function wasOutOfSight(path: string): boolean {
    if (relativeTo(root, path) === null) return true;
    let folder = NONE;
    for (let above = path; folder === NONE;) folder = findFolder((above = parentOf(above)));
    return !index.isComplete || (folders.marks[folder] & NOT_ENTERED) !== 0;
  }

  const ids = yield* findByPath(index, removedFiles.concat(editedFiles));
  yield* eachInSteps(editedFiles, CHANGES_PER_STEP, ({ path, sizeBytes, modifiedAt }) =>
    index.changeFile(ids.get(path) ?? NONE, sizeBytes, modifiedAt)
  );
  yield* eachInSteps(removedFiles, CHANGES_PER_STEP, ({ path, sizeBytes }) => {
    const id = ids.get(path);
    if (id !== undefined) index.changeFile(id, REMOVED_SIZE, 0);
    else if (wasOutOfSight(path)) unscannedBytes += sizeBytes;
  });
  yield* eachInSteps(removedFolders, CHANGES_PER_STEP, path => {
    const folder = findFolder(path);
    if (folder !== NONE) index.removeFolder(folder);
  });
  return bytesBefore - folders.bytes[0] + unscannedBytes;
}
