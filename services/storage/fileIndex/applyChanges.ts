import { nameOf } from '@/services/platform/device/paths';
import type { BatchColumns } from '@/services/platform/device/walkBatch';
import { eachInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';
import type { IndexChanges } from '@/services/storage/changes/changeFeed';
import type { FileEntry } from '@/types/storage';

import type { FileIndex } from './fileIndex';
import { findByPath, isSameVersion } from './findFiles';
import { NONE } from './folderTable';

const CHANGES_PER_STEP = 100;
const FILES_PER_PAGE = 1000;

type Arrival = FileEntry & { folder: number };

function batchOf(files: Arrival[]): BatchColumns {
  return {
    joinedFileNames: files.map(({ path }) => `/${nameOf(path)}`).join(''),
    sizes: new Float64Array(files.map(({ sizeBytes }) => sizeBytes)),
    modifiedTimes: new Float64Array(files.map(({ modifiedAt }) => modifiedAt)),
    spans: new Float64Array(files.flatMap(({ folder }) => [folder, 1])),
    folderNames: [],
    folderParents: new Float64Array(0),
    marks: new Float64Array(0),
  };
}

export function* applyChanges(index: FileIndex, changes: IndexChanges): Steps {
  const { removedFiles, editedFiles, removedFolders } = changes;
  const findFolder = index.folders.finder();
  const ids = yield* findByPath(index, removedFiles.concat(editedFiles));
  yield* eachInSteps(removedFiles, CHANGES_PER_STEP, ({ path }) =>
    index.removeFile(ids.get(path) ?? NONE)
  );
  const arrivals: Arrival[] = [];
  yield* eachInSteps(editedFiles, CHANGES_PER_STEP, file => {
    const id = ids.get(file.path) ?? NONE;
    if (!index.locate(id) || isSameVersion(index, id, file)) return;
    arrivals.push({ ...file, folder: index.folderOf(id) });
    index.removeFile(id);
  });
  yield* inRanges(arrivals.length, FILES_PER_PAGE, (start, end) =>
    index.addLater(batchOf(arrivals.slice(start, end)))
  );
  yield* eachInSteps(removedFolders, CHANGES_PER_STEP, path => {
    const folder = findFolder(path);
    if (folder !== NONE) index.removeFolder(folder);
  });
}
