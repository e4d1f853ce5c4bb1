import { emptyTotals } from '@/services/categories/breakdown';
import type { FileIndex } from '@/services/fileIndex/fileIndex';
import type { WalkEnd } from '@/services/fileIndex/walkInto';
import type { FolderSizes, ScanSnapshot } from '@/services/records/schemas';
import type { Steps } from '@/services/tasks/steps';
import type { Capacity, ScanScope } from '@/types/storage';

import { buildDetails } from './details';
import { findGrowth, measureFolders } from './growth';
import type { StoredScan } from './subtraction';

export function runningSnapshot(
  identity: Pick<ScanSnapshot, 'id' | 'order' | 'volumeId'>,
  scope: ScanScope
): ScanSnapshot {
  return {
    ...identity,
    startedAt: Date.now(),
    finishedAt: null,
    status: 'running',
    reachedLimit: false,
    depthUsed: scope.depth,
    showHidden: scope.showHidden,
    totalBytes: 0,
    usedBytes: 0,
    measuredUsedBytes: 0,
    freeBytes: 0,
    fileCount: 0,
    folderCount: 0,
    skippedCount: 0,
    hiddenFolderCount: 0,
    tooDeepCount: 0,
    totals: emptyTotals(),
  };
}

export function finishedSnapshot(
  running: ScanSnapshot,
  index: FileIndex,
  end: WalkEnd,
  capacity: Capacity
): ScanSnapshot {
  const { fileCount, folderCount, skippedCount, hiddenFolderCount, tooDeepCount } = index;
  return {
    ...running,
    ...capacity,
    measuredUsedBytes: capacity.usedBytes,
    finishedAt: Date.now(),
    status: end === 'complete' ? 'done' : 'cancelled',
    reachedLimit: end === 'limit',
    fileCount,
    folderCount,
    skippedCount,
    hiddenFolderCount,
    tooDeepCount,
    totals: index.totals(),
  };
}

/** All that follows the walk: folder totals, lists, and growth against an earlier scan. */
export function* summarise(
  index: FileIndex,
  snapshot: ScanSnapshot,
  earlierSizes: FolderSizes | undefined
): Steps<Required<StoredScan>> {
  yield* index.folders.rollUp();
  const details = yield* buildDetails(index, snapshot);
  const folderSizes = yield* measureFolders(index);
  yield;
  const growth = earlierSizes ? findGrowth(index.root, earlierSizes, folderSizes) : [];
  return { snapshot, details: { ...details, growth }, folderSizes };
}
