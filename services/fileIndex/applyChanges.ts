import type { IndexChanges } from '@/services/changes/changeFeed';
import { eachInSteps, type Steps } from '@/services/tasks/steps';

import type { FileIndex } from './fileIndex';
import { REMOVED_SIZE } from './filePage';
import { findByPath } from './findFiles';
import { NONE } from './folderTable';

const CHANGES_PER_STEP = 100;

export function* applyChanges(index: FileIndex, changes: IndexChanges): Steps {
  const { removedFiles, editedFiles, removedFolders } = changes;
  const findFolder = index.folders.finder();
  const ids = yield* findByPath(index, removedFiles.concat(editedFiles));
  yield* eachInSteps(editedFiles, CHANGES_PER_STEP, ({ path, sizeBytes, modifiedAt }) =>
    index.changeFile(ids.get(path) ?? NONE, sizeBytes, modifiedAt)
  );
  yield* eachInSteps(removedFiles, CHANGES_PER_STEP, ({ path }) =>
    index.changeFile(ids.get(path) ?? NONE, REMOVED_SIZE, 0)
  );
  yield* eachInSteps(removedFolders, CHANGES_PER_STEP, path => {
    const folder = findFolder(path);
    if (folder !== NONE) index.removeFolder(folder);
  });
}
