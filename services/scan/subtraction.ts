import { perCategory } from '@/services/categories/breakdown';
import { categoryOf, classify, type FileClass } from '@/services/categories/fileClass';
import { listRule, ruleTakes } from '@/services/categories/listRules';
import { parentOf, relativeTo, segmentsUnder } from '@/services/device/paths';
import type { FolderSizes, ScanDetails, ScanSnapshot } from '@/services/records/schemas';
import { bytesOf } from '@/services/sums';
import { inRanges, type Steps } from '@/services/tasks/steps';
import type { FileEntry, Total } from '@/types/storage';

import { addToParts, mapLists } from './details';
import { growthWithout } from './growth';

// Takes removed files out of stored results. It needs no index, so it works after a cold start.

const FILES_PER_STEP = 20;

export interface StoredScan {
  snapshot: ScanSnapshot;
  details?: ScanDetails;
  folderSizes?: FolderSizes;
}

type Removed = FileEntry & { fileClass: FileClass };

function less(total: Total, files: FileEntry[]): Total {
  return {
    bytes: Math.max(0, total.bytes - bytesOf(files)),
    fileCount: Math.max(0, total.fileCount - files.length),
  };
}

function snapshotWithout(snapshot: ScanSnapshot, files: Removed[]): ScanSnapshot {
  return {
    ...snapshot,
    fileCount: Math.max(0, snapshot.fileCount - files.length),
    totals: perCategory(category =>
      less(
        snapshot.totals[category],
        files.filter(({ fileClass }) => categoryOf(fileClass) === category)
      )
    ),
  };
}

function detailsWithout(
  details: ScanDetails,
  snapshot: ScanSnapshot,
  files: Removed[]
): ScanDetails {
  const paths = new Set(files.map(({ path }) => path));
  const withoutFiles = mapLists(details, (list, id) => {
    const rule = listRule(id, snapshot);
    const taken = files.filter(file => ruleTakes(rule, file.fileClass, file));
    return { ...less(list, taken), files: list.files.filter(({ path }) => !paths.has(path)) };
  });
  const amounts = files.map(({ fileClass, sizeBytes }) => ({
    fileClass,
    bytes: -sizeBytes,
    fileCount: -1,
  }));
  return { ...withoutFiles, parts: addToParts(details.parts, amounts) };
}

/** `files` are the removed files that the scan had counted. */
export function* subtractFiles(
  stored: StoredScan,
  root: string,
  files: FileEntry[]
): Steps<StoredScan> {
  let { snapshot, details } = stored;
  const bytesByFolder = new Map<string, number>();
  yield* inRanges(files.length, FILES_PER_STEP, (start, end) => {
    const chunk = files.slice(start, end);
    const removed = chunk.map(file => ({
      ...file,
      fileClass: classify(segmentsUnder(root, file.path) ?? []),
    }));
    snapshot = snapshotWithout(snapshot, removed);
    details &&= detailsWithout(details, snapshot, removed);
    for (const { path, sizeBytes } of chunk) {
      for (let folder = relativeTo(root, path) ?? ''; folder !== '';) {
        folder = parentOf(folder);
        bytesByFolder.set(folder, (bytesByFolder.get(folder) ?? 0) + sizeBytes);
      }
    }
  });
  const folderSizes: FolderSizes | undefined = stored.folderSizes && {
    floor: stored.folderSizes.floor,
    folders: stored.folderSizes.folders.map(([path, bytes]) => [
      path,
      Math.max(0, bytes - (bytesByFolder.get(path) ?? 0)),
    ]),
  };
  if (details && stored.folderSizes) {
    details = {
      ...details,
      growth: growthWithout(details.growth, root, stored.folderSizes, files),
    };
  }
  return { snapshot, details, folderSizes };
}
