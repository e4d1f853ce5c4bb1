import { foldCase } from '@/services/platform/device/paths';
import { eachInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';
import { isStandardFolder, SYNC_MARKERS } from '@/services/storage/categories/standardFolders';
import { APP_BACKUP_FILE, BACKUP_WORDS } from '@/services/storage/categories/tellingNames';

import type { FileIndex } from './fileIndex';
import { nameAt, REMOVED_SIZE, sizeBoundOf, type FilePage } from './filePage';
import { ROOT } from './folderTable';

/** Bits. A file that goes from such a tree goes from other devices too, or spoils a backup. */
export const Managed = { synced: 1, backup: 2 } as const;

/** A file or folder of this name, in lower case, shows that its parent is synced. */
const SIGNS_OF_SYNC = [
  ...SYNC_MARKERS,
  '.stignore',
  '.megaignore',
  '.nextcloudsync.log',
  '.tresorit',
];

const FOLDED_SIGNS = SIGNS_OF_SYNC.map(foldCase);
const FOLDED_WORDS = BACKUP_WORDS.map(foldCase);
const FOLDERS_PER_STEP = 1000;

function markByFolderNames(
  { folders }: FileIndex,
  trees: Uint8Array,
  start: number,
  end: number
): void {
  // Most ranges have no such name, and a few searches of all their names at once show that.
  const joined = foldCase(folders.names.slice(start, end).join('/'));
  const signs = FOLDED_SIGNS.filter(sign => joined.includes(sign));
  const words = FOLDED_WORDS.filter(word => joined.includes(word));
  if (signs.length + words.length === 0) return;
  joined.split('/').forEach((name, offset) => {
    if (signs.includes(name)) trees[folders.parents[start + offset]] |= Managed.synced;
    if (words.some(word => name.includes(word))) trees[start + offset] |= Managed.backup;
  });
}

function markByFileNames(
  index: FileIndex,
  trees: Uint8Array,
  page: FilePage,
  mayTell: Uint8Array
): void {
  if (sizeBoundOf(page, mayTell) === REMOVED_SIZE) return;
  const { classIds, folders } = page;
  for (let slot = 0, end = classIds.length; slot < end; slot++) {
    if (!mayTell[classIds[slot]]) continue;
    const name = nameAt(page, slot).toLowerCase();
    const folder = folders[slot];
    if (name[0] === '.' && SIGNS_OF_SYNC.includes(name)) trees[folder] |= Managed.synced;
    if (APP_BACKUP_FILE.test(name) && !isStandardFolder(index.folders.relativePathOf(folder)))
      trees[folder] |= Managed.backup;
  }
}

const known = new WeakMap<FileIndex, { pageCount: number; trees: Uint8Array }>();

/**
 * Each folder's `Managed` bits, worked out once for an index. A sign that was removed since the scan
 * still counts, so that removing it does not lay its tree open. Do not write to the result.
 */
export function* managedTreesOf(index: FileIndex): Steps<Uint8Array> {
  const pageCount = index.pages.length;
  const earlier = known.get(index);
  if (earlier?.pageCount === pageCount) return earlier.trees;

  const { parents, length } = index.folders;
  const trees = new Uint8Array(length);
  const mayTell = index.classes.maskOf(
    ({ visibility, kind, folderInfo }) =>
      visibility === 'hidden' || (kind === 'installer' && folderInfo.origin === 'own')
  );
  yield* eachInSteps(index.pages, 1, page => markByFileNames(index, trees, page, mayTell));
  yield* inRanges(length, FOLDERS_PER_STEP, (start, end) =>
    markByFolderNames(index, trees, start, end)
  );
  yield* inRanges(length, 10 * FOLDERS_PER_STEP, (start, end) => {
    for (let id = Math.max(start, ROOT + 1); id < end; id++) trees[id] |= trees[parents[id]];
  });
  known.set(index, { pageCount, trees });
  return trees;
}

export function hasManagedTrees(trees: Uint8Array): boolean {
  return [Managed.synced, Managed.backup, Managed.synced | Managed.backup].some(bits =>
    trees.includes(bits)
  );
}
