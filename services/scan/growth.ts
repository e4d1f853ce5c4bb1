import { joinPath, parentOf, relativeTo } from '@/services/device/paths';
import type { FileIndex } from '@/services/fileIndex/fileIndex';
import { ROOT } from '@/services/fileIndex/folderTable';
import { TopItems } from '@/services/fileIndex/topItems';
import type { FolderSizes, Growth } from '@/services/records/schemas';
import { eachInSteps, type Steps } from '@/services/tasks/steps';
import type { FileEntry } from '@/types/storage';

export const NOTABLE_CHANGE_BYTES = 1_000_000;
const NAMED_FOLDERS = 3;
const KEPT_FOLDERS = 1000;
const KEPT_PATH_CHARACTERS = 80_000;
const PATHS_PER_STEP = 50;

/** The largest folders. A parent is never smaller than its child, so each kept one has its own. */
export function* measureFolders({ folders }: FileIndex): Steps<FolderSizes> {
  const { bytes } = folders;
  const top = new TopItems(KEPT_FOLDERS, 0);
  yield* folders.bottomUp(id => bytes[id] > top.floor && top.offer(id, bytes[id]));

  let { floor } = top;
  let room = KEPT_PATH_CHARACTERS;
  const kept: FolderSizes['folders'] = [];
  const largest = top.largestFirst();
  yield;
  yield* eachInSteps(largest, PATHS_PER_STEP, id => {
    if (bytes[id] <= floor) return;
    const path = folders.relativePathOf(id);
    room -= path.length;
    if (room >= 0) kept.push([path, bytes[id]]);
    else floor = bytes[id];
  });
  return { floor, folders: [['', bytes[ROOT]], ...kept.filter(([, size]) => size > floor)] };
}

/**
 * The folders that grew most, each counted without the growth of its subfolders, so that an
 * ancestor is not named for what happened beneath it. Where an earlier size was not kept, the
 * figure is the least that the folder can have grown.
 */
export function findGrowth(root: string, before: FolderSizes, after: FolderSizes): Growth[] {
  const sizesBefore = new Map(before.folders);
  const sizesAfter = new Map(after.folders);

  const ownBytes = (
    sizes: Map<string, number>,
    isApart: (path: string) => boolean
  ): Map<string, number> => {
    const own = new Map(sizes);
    for (const [path, size] of sizes) {
      if (path !== '' && isApart(path))
        own.set(parentOf(path), (own.get(parentOf(path)) ?? 0) - size);
    }
    return own;
  };
  // A subfolder that is too small to be named counts with its parent, in both scans alike.
  const isApart = (path: string): boolean => (sizesAfter.get(path) ?? 0) >= NOTABLE_CHANGE_BYTES;
  const ownBefore = ownBytes(sizesBefore, isApart);
  const unkeptBefore = ownBytes(sizesBefore, () => true);

  /** The most that a folder can have held, when the earlier scan did not keep its size. */
  function boundBefore(path: string): number {
    let ancestor = parentOf(path);
    while (ancestor !== '' && !sizesBefore.has(ancestor)) ancestor = parentOf(ancestor);
    return Math.min(before.floor, unkeptBefore.get(ancestor) ?? 0);
  }

  return [...ownBytes(sizesAfter, isApart)]
    .filter(([path, bytes]) => bytes >= NOTABLE_CHANGE_BYTES && (path === '' || isApart(path)))
    .map(([path, bytes]) => ({ path, bytes: bytes - (ownBefore.get(path) ?? boundBefore(path)) }))
    .filter(({ bytes }) => bytes >= NOTABLE_CHANGE_BYTES)
    .sort((a, b) => b.bytes - a.bytes)
    .slice(0, NAMED_FOLDERS)
    .map(({ path, bytes }) => ({ path: joinPath(root, path), bytes }));
}

/** Takes each removed file out of the folder that `findGrowth` counted it under. */
export function growthWithout(
  growth: Growth[],
  root: string,
  sizes: FolderSizes,
  removed: FileEntry[]
): Growth[] {
  if (growth.length === 0) return growth;
  const apart = new Set(
    sizes.folders.flatMap(([path, bytes]) => (bytes >= NOTABLE_CHANGE_BYTES ? [path] : []))
  );
  const left = growth.map(grown => ({ ...grown }));
  for (const { path, sizeBytes } of removed) {
    let folder = parentOf(relativeTo(root, path) ?? '');
    while (folder !== '' && !apart.has(folder)) folder = parentOf(folder);
    const grown = left.find(candidate => candidate.path === joinPath(root, folder));
    if (grown) grown.bytes -= sizeBytes;
  }
  return left.filter(({ bytes }) => bytes >= NOTABLE_CHANGE_BYTES);
}
