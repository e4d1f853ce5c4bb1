import type { RemovalPlan } from '@/services/cleanup/plan';
import { findByPath } from '@/services/fileIndex/findFiles';
import { isFolder, type FolderChild } from '@/services/fileIndex/folderNode';
import { NONE, REMOVED_MARK } from '@/services/fileIndex/folderTable';
import { isStandardFolder } from '@/services/guard/standardFolders';
import type { QueryContext } from '@/services/query/fileFilter';
import type { FileList } from '@/services/query/fileList';
import { FIRST_ROW_COUNT, firstFiles } from '@/services/query/firstRows';
import { allFiles, narrow, type Matches } from '@/services/query/matches';
import { eachInSteps, filterInSteps, type Steps } from '@/services/tasks/steps';
import type { FileEntry } from '@/types/storage';

import type { Selection } from './selection';

export interface Selected {
  files: Matches;
  /** The folders that are ticked whole. */
  folderIds: number[];
}

const ITEMS_PER_STEP = 500;
const FILES_PER_STEP = 5000;

/** A tick is for a file as it was seen. One that has changed since is no longer ticked. */
export function isSameVersion(a: FolderChild, b: FolderChild): boolean {
  return (
    isFolder(a) || isFolder(b) || (a.sizeBytes === b.sizeBytes && a.modifiedAt === b.modifiedAt)
  );
}

/** Reads a selection against the list as it is now, so it holds nothing that the list has lost. */
export function* selectedOf(
  { removable, browsed }: FileList,
  { isAll, exceptions }: Selection<FolderChild>,
  { protectedPaths }: QueryContext
): Steps<Selected> {
  const { index } = removable;
  const { folders } = index;
  const findFolder = folders.finder();
  const files: FileEntry[] = [];
  const namedFolders = new Set<number>();
  yield* eachInSteps([...exceptions.values()], ITEMS_PER_STEP, item =>
    isFolder(item) ? namedFolders.add(findFolder(item.path)) : files.push(item)
  );
  namedFolders.delete(NONE);

  const idsByPath = yield* findByPath(index, files);
  const namedIds = new Set<number>();
  const namedPages = new Set<unknown>();
  yield* eachInSteps(files, ITEMS_PER_STEP, file => {
    const id = idsByPath.get(file.path);
    if (id === undefined || !(isAll || isSameVersion(file, index.entryOf(id)))) return;
    namedIds.add(id);
    namedPages.add(index.locate(id)?.page);
  });

  const isInNamedFolder = yield* folders.maskBeneath([...namedFolders]);
  const selected = yield* narrow(removable, page => {
    if (namedFolders.size === 0 && !namedPages.has(page)) return isAll;
    return slot =>
      isAll !== (isInNamedFolder[page.folders[slot]] === 1 || namedIds.has(page.firstId + slot));
  });
  const isProtected = yield* folders.maskBeneathPaths(browsed ? protectedPaths : []);
  const folderIds = isAll
    ? (browsed?.subfolderIds.filter(id => !namedFolders.has(id)) ?? [])
    : [...namedFolders];
  return { files: selected, folderIds: folderIds.filter(id => !isProtected[id]) };
}

/** The largest lead, since a mistake with them matters most. The rest stay together by folder. */
function* largestFirst(files: Matches): Steps<FileEntry[]> {
  const largest = yield* firstFiles(files, 'largest', FIRST_ROW_COUNT);
  const ids = new Set(largest.map(({ indexId }) => indexId));
  return largest.concat(
    yield* filterInSteps(yield* allFiles(files), FILES_PER_STEP, ({ indexId }) => !ids.has(indexId))
  );
}

/** The files one by one, then the ticked folders that this empties. Nothing goes recursively. */
export function* planOf(
  { files, folderIds }: Selected,
  { protectedPaths }: QueryContext
): Steps<RemovalPlan> {
  const plan: RemovalPlan = { tool: 'dashboard', files: yield* largestFirst(files), folders: [] };
  if (folderIds.length === 0) return plan;
  const { folders } = files.index;
  const isTicked = yield* folders.maskBeneath(folderIds);
  const isProtected = yield* folders.maskBeneathPaths(protectedPaths);
  const goingCounts = new Int32Array(folders.length);
  yield* eachInSteps(files.pages, 1, ({ page, slots }) =>
    slots.forEach(slot => goingCounts[page.folders[slot]]++)
  );

  const stays = new Uint8Array(folders.length);
  let leavesUnseen = false;
  yield* folders.bottomUp((id, parent) => {
    goingCounts[parent] += goingCounts[id];
    if (!isTicked[id] || folders.marks[id] & REMOVED_MARK) return;
    const holdsUnseen =
      goingCounts[id] < folders.fileCounts[id] || folders.marks[id] || isProtected[id];
    if (holdsUnseen) leavesUnseen = true;
    if (holdsUnseen || stays[id] || isStandardFolder(folders.relativePathOf(id))) stays[parent] = 1;
    else plan.folders.push(folders.pathOf(id));
  });
  return { ...plan, wholeFolders: { leavesUnseen } };
}
