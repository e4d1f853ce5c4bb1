import { categoryOf, classify } from '@/services/categories/fileClass';
import { isListed } from '@/services/categories/visibility';
import { segmentsUnder } from '@/services/device/paths';
import type { FileIndex } from '@/services/fileIndex/fileIndex';
import { removeFromIndex, type Removal } from '@/services/fileIndex/removeFromIndex';
import type { ScanSnapshot } from '@/services/records/schemas';
import { bytesOf } from '@/services/sums';
import { eachInSteps, type Steps } from '@/services/tasks/steps';
import type { Capacity, FileEntry } from '@/types/storage';

import { refillLists } from './details';
import { subtractFiles, type StoredScan } from './subtraction';

/** What one cleanup or shred removed. */
export interface JobRemoval extends Removal {
  startedAt: number;
}

export interface ScannedVolume {
  root: string;
  index: FileIndex | null;
  /** Its figures now, if it is still there. */
  capacity: Capacity | undefined;
}

const FILES_PER_STEP = 100;

/** Whether the scan counted a file that no stored list names, as far as that can be told. */
function wasCountedUnlisted(
  { snapshot, details }: StoredScan,
  root: string,
  file: FileEntry
): boolean {
  const segments = segmentsUnder(root, file.path) ?? [];
  if (snapshot.status !== 'done' || file.modifiedAt > (snapshot.finishedAt ?? 0)) return false;
  if (segments.length > (snapshot.depthUsed ?? Infinity)) return false;
  if (!snapshot.showHidden && segments.slice(0, -1).some(name => name.startsWith('.')))
    return false;
  const fileClass = classify(segments);
  const list = details?.lists[categoryOf(fileClass)];
  if (!list || !isListed(fileClass.visibility, snapshot.showHidden)) return true;
  // One that would have made its list was moved here after the scan.
  const smallestListed = list.files[list.files.length - 1]?.sizeBytes ?? Infinity;
  return list.files.length < list.fileCount && file.sizeBytes <= smallestListed;
}

/** The removed files as the scan counted them, for when its index is gone. */
function* countedWithoutIndex(
  stored: StoredScan,
  root: string,
  files: FileEntry[]
): Steps<Removal> {
  const lists = Object.values(stored.details?.lists ?? {});
  const listed = new Map(lists.flatMap(list => list.files).map(file => [file.path, file]));
  const counted: FileEntry[] = [];
  yield* eachInSteps(files, FILES_PER_STEP, file => {
    const known = listed.get(file.path);
    if (known || wasCountedUnlisted(stored, root, file)) counted.push(known ?? file);
  });
  return { files: counted, folders: [] };
}

function spaceAfter(
  snapshot: ScanSnapshot,
  removal: JobRemoval,
  counted: FileEntry[],
  capacity: Capacity | undefined
): Partial<Capacity> | undefined {
  const measuredAt = snapshot.finishedAt ?? 0;
  // Measured while the job ran, the figure already lacks an unknown part of what went.
  if (measuredAt >= removal.startedAt) return capacity;
  const countedPaths = new Set(counted.map(({ path }) => path));
  const unseen = removal.files.filter(
    file => !countedPaths.has(file.path) && file.modifiedAt <= measuredAt
  );
  const freed = Math.min(snapshot.usedBytes, bytesOf(counted) + bytesOf(unseen));
  return { usedBytes: snapshot.usedBytes - freed, freeBytes: snapshot.freeBytes + freed };
}

/** Brings a scan's results, and its index if it still has one, up to date with a removal. */
export function* afterRemoval(
  stored: StoredScan,
  { root, index, capacity }: ScannedVolume,
  removal: JobRemoval
): Steps<StoredScan> {
  const counted = index
    ? yield* removeFromIndex(index, removal)
    : yield* countedWithoutIndex(stored, root, removal.files);
  const { snapshot, details, folderSizes } = yield* subtractFiles(stored, root, counted.files);
  return {
    snapshot: {
      ...snapshot,
      ...spaceAfter(snapshot, removal, counted.files, capacity),
      folderCount: snapshot.folderCount - counted.folders.length,
    },
    details: index && details ? yield* refillLists(details, index, snapshot) : details,
    folderSizes,
  };
}
