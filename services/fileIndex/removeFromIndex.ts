import { nameOf, parentOf } from '@/services/device/paths';
import { eachInSteps, type Steps } from '@/services/tasks/steps';
import type { FileEntry } from '@/types/storage';

import type { FileIndex } from './fileIndex';
import { nameAt, REMOVED_SIZE, type FilePage } from './filePage';
import { NONE, REMOVED_MARK, ROOT } from './folderTable';

export interface Removal {
  files: FileEntry[];
  folders: string[];
}

const REMOVALS_PER_STEP = 20;

/** Takes removed items out. Returns those that the index held, with the sizes that it had. */
export function* removeFromIndex(index: FileIndex, removal: Removal): Steps<Removal> {
  const { folders } = index;
  const findFolder = folders.finder();
  const held: Removal = { files: [], folders: [] };
  const unlocated = new Map<number, Set<string>>();

  function drop(page: FilePage, slot: number): void {
    const size = page.sizes[slot];
    if (size === REMOVED_SIZE) return;
    held.files.push(index.entryOf(page.firstId + slot));
    page.sizes[slot] = REMOVED_SIZE;
    const group = index.classes.totalOf(page.classIds[slot]);
    group.bytes -= size;
    group.fileCount--;
    index.fileCount--;
    folders.subtract(page.folders[slot], size, 1, 0);
  }

  yield* eachInSteps(removal.files, REMOVALS_PER_STEP, ({ path, indexId = NONE }) => {
    const hinted = index.locate(indexId);
    if (hinted && index.entryOf(indexId).path === path) return drop(hinted.page, hinted.slot);
    const folder = findFolder(parentOf(path));
    if (folder !== NONE)
      unlocated.set(folder, (unlocated.get(folder) ?? new Set<string>()).add(nameOf(path)));
  });

  for (const [folder, names] of unlocated) {
    const spans: [FilePage, number, number][] = [];
    index.forEachSpan(folder, (...span) => spans.push(span));
    yield* eachInSteps(spans, 1, ([page, start, end]) => {
      for (let slot = start; slot < end; slot++)
        if (names.has(nameAt(page, slot))) drop(page, slot);
    });
  }

  yield* eachInSteps(removal.folders, REMOVALS_PER_STEP, path => {
    const folder = findFolder(path);
    if (folder === NONE || folder === ROOT || folders.marks[folder] & REMOVED_MARK) return;
    folders.marks[folder] |= REMOVED_MARK;
    folders.subtract(folders.parents[folder], 0, 0, 1);
    held.folders.push(path);
  });
  return held;
}
