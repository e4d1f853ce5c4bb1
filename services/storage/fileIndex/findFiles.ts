import { joinPath, nameOf, parentOf } from '@/services/platform/device/paths';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { eachInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';
import type { FileEntry } from '@/types/storage';

import type { FileIndex } from './fileIndex';
import { nameAt, REMOVED_SIZE, type FilePage } from './filePage';
import { NONE } from './folderTable';

export type FilePlace = Pick<FileEntry, 'path' | 'indexId'>;

const FILES_PER_STEP = 100;

/** Whether the index still holds that id, with this size and time. */
export function isSameVersion(index: FileIndex, id: number, file: FileEntry): boolean {
  const found = index.locate(id);
  return (
    found?.page.sizes[found.slot] === file.sizeBytes &&
    found.page.modifiedTimes[found.slot] === file.modifiedAt
  );
}

function isAt(
  index: FileIndex,
  id: number,
  path: string,
  pathOf = (folder: number): string => index.folders.pathOf(folder)
): boolean {
  const found = index.locate(id);
  if (!found) return false;
  const { page, slot } = found;
  return joinPath(pathOf(page.folders[slot]), nameAt(page, slot)) === path;
}

/** As `findIds`, for one file and at once, such as for a row that is being drawn. */
export function findOne(index: FileIndex, { path, indexId = NONE }: FileEntry): number {
  if (isAt(index, indexId, path)) return indexId;
  const folder = index.folders.finder()(parentOf(path));
  const name = nameOf(path);
  let id = NONE;
  if (folder === NONE) return id;
  index.forEachSpan(folder, (page, start, end) => {
    if (!page.names.includes(`/${name}`)) return;
    for (let slot = start; slot < end; slot++) {
      if (nameAt(page, slot) === name && page.sizes[slot] !== REMOVED_SIZE)
        id = page.firstId + slot;
    }
  });
  return id;
}

/** For each file in turn, the id under which the index holds its path, or `NONE`. */
export function* findIds(index: FileIndex, files: FilePlace[]): Steps<Float64Array> {
  const findFolder = index.folders.finder();
  const pathOf = index.folders.pathMaker();
  const ids = new Float64Array(files.length);
  const wantedByFolder = new Map<number, LargeMap<number[]>>();
  yield* inRanges(files.length, FILES_PER_STEP, (start, end) => {
    for (let position = start; position < end; position++) {
      const { path, indexId = NONE } = files[position];
      ids[position] = isAt(index, indexId, path, pathOf) ? indexId : NONE;
      if (ids[position] !== NONE) continue;
      const folder = findFolder(parentOf(path));
      if (folder === NONE) continue;
      const wanted = wantedByFolder.get(folder) ?? new LargeMap<number[]>();
      const name = nameOf(path);
      const positions = wanted.get(name);
      if (positions) positions.push(position);
      else wanted.set(name, [position]);
      wantedByFolder.set(folder, wanted);
    }
  });

  for (const [folder, wanted] of wantedByFolder) {
    const spans: [FilePage, number, number][] = [];
    index.forEachSpan(folder, (...span) => spans.push(span));
    yield* eachInSteps(spans, 1, ([page, start, end]) => {
      for (let slot = start; slot < end; slot++) {
        const positions = page.sizes[slot] !== REMOVED_SIZE && wanted.get(nameAt(page, slot));
        if (positions) for (const position of positions) ids[position] = page.firstId + slot;
      }
    });
  }
  return ids;
}

/** As `findIds`, by path. One that the index lacks is left out. */
export function* findByPath(index: FileIndex, files: FilePlace[]): Steps<LargeMap<number>> {
  const ids = yield* findIds(index, files);
  const byPath = new LargeMap<number>();
  yield* eachInSteps(files, FILES_PER_STEP, ({ path }, position) => {
    if (ids[position] !== NONE) byPath.set(path, ids[position]);
  });
  return byPath;
}

/** Every file with one of these names, in any letter case. */
export function* findByName(index: FileIndex, names: string[]): Steps<FileEntry[]> {
  const wanted = new Set(names.map(name => name.toLowerCase()));
  const files: FileEntry[] = [];
  if (wanted.size === 0) return files;
  yield* eachInSteps(index.pages, 1, page =>
    page.names
      .toLowerCase()
      .split('/')
      .forEach((name, position) => {
        const fileId = page.firstId + position - 1;
        if (wanted.has(name) && index.locate(fileId)) files.push(index.entryOf(fileId));
      })
  );
  return files;
}

/** Every file whose name holds exactly this text. It is quick while few do. */
export function* findByNamePart(index: FileIndex, part: string): Steps<FileEntry[]> {
  const files: FileEntry[] = [];
  yield* eachInSteps(index.pages, 1, page => {
    if (!page.names.includes(part)) return;
    page.sizes.forEach((size, slot) => {
      if (size !== REMOVED_SIZE && nameAt(page, slot).includes(part))
        files.push(index.entryOf(page.firstId + slot));
    });
  });
  return files;
}
