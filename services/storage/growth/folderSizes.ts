import { nameOf, parentOf } from '@/services/platform/device/paths';
import { joinNumbers } from '@/services/platform/device/walkBatch';
import type { BundleContent } from '@/services/platform/records/bundles';
import { eachInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { NONE, ROOT } from '@/services/storage/fileIndex/folderTable';
import { TopValues } from '@/services/storage/fileIndex/topValues';

/** A scan's folders as columns. The root is row 0, and a parent comes before its children. */
export interface FolderSizes {
  /** No folder that is left out was larger. Its files count as its parent's own. */
  floor: number;
  names: string[];
  parents: ArrayLike<number>;
  /** Of the files that are in no listed subfolder. */
  ownBytes: ArrayLike<number>;
  /** Made from the oldest of those files, which a rename or a move leaves alone. 0 is unknown. */
  fingerprints: ArrayLike<number>;
}

const KEPT_FOLDERS = 30_000;
const ROWS_PER_STEP = 2000;
const SIZE_DIGITS = 999_983;

function* floorOf({ folders }: FileIndex): Steps<number> {
  if (folders.length <= KEPT_FOLDERS) return 0;
  const top = new TopValues(KEPT_FOLDERS, 0);
  const { bytes } = folders;
  yield* inRanges(folders.length, ROWS_PER_STEP, (start, end) => {
    for (let id = start; id < end; id++) if (bytes[id] > top.floor) top.offer(bytes[id]);
  });
  return top.floor;
}

export function* measureFolders(index: FileIndex): Steps<FolderSizes> {
  const { folders } = index;
  const floor = yield* floorOf(index);
  const names = [''];
  const parents = [NONE];
  const ownBytes = [folders.bytes[ROOT]];
  // A parent is never smaller than its child, so each listed folder has its own parent listed.
  const rows = new Int32Array(folders.length);
  yield* inRanges(folders.length, ROWS_PER_STEP, (start, end) => {
    for (let id = start || 1; id < end; id++) {
      const parent = (rows[id] = rows[folders.parents[id]]);
      const bytes = folders.bytes[id];
      if (bytes <= floor) continue;
      rows[id] = names.push(folders.names[id]) - 1;
      parents.push(parent);
      ownBytes.push(bytes);
      ownBytes[parent] -= bytes;
    }
  });

  const oldestTimes = new Float64Array(names.length).fill(Infinity);
  const fingerprints = new Float64Array(names.length);
  yield* eachInSteps(index.pages, 1, ({ sizes, modifiedTimes, folders: folderIds }) => {
    for (let slot = 0, end = sizes.length; slot < end; slot++) {
      const row = rows[folderIds[slot]];
      const time = modifiedTimes[slot];
      if (time > oldestTimes[row] || sizes[slot] <= 0) continue;
      const fingerprint = Math.floor(time / 1000) * SIZE_DIGITS + (sizes[slot] % SIZE_DIGITS);
      // Of equally old files the same one must win, in whatever order a walk meets them.
      if (time < oldestTimes[row] || fingerprint < fingerprints[row])
        fingerprints[row] = fingerprint;
      oldestTimes[row] = time;
    }
  });
  return { floor, names, parents, ownBytes, fingerprints };
}

/** From relative paths with the bytes of their whole trees, as format 1 stored them. */
export function folderSizesOfPaths(
  floor: number,
  folders: [path: string, bytes: number][]
): FolderSizes {
  const sorted = [...folders].sort(([a], [b]) => a.length - b.length);
  const rows = new Map(sorted.map(([path], row) => [path, row]));
  const parents = sorted.map(([path], row) =>
    row === ROOT ? NONE : (rows.get(parentOf(path)) ?? ROOT)
  );
  const ownBytes = sorted.map(([, bytes]) => bytes);
  sorted.forEach(([, bytes], row) => row !== ROOT && (ownBytes[parents[row]] -= bytes));
  const names = sorted.map(([path]) => nameOf(path));
  return { floor, names, parents, ownBytes, fingerprints: new Float64Array(names.length) };
}

export function encodeFolderSizes({
  floor,
  names,
  parents,
  ownBytes,
  fingerprints,
}: FolderSizes): BundleContent {
  return {
    text: names.join('/'),
    numbers: joinNumbers([[floor], parents, ownBytes, fingerprints]),
  };
}

export function decodeFolderSizes({ text, numbers }: BundleContent): FolderSizes {
  const names = text.split('/');
  const column = (position: number): Float64Array =>
    numbers.subarray(1 + position * names.length, 1 + (position + 1) * names.length);
  return {
    floor: numbers[0],
    names,
    parents: column(0),
    ownBytes: column(1),
    fingerprints: column(2),
  };
}
