import type { ScanSnapshot } from '@/services/platform/records/schemas';
import { emptyTotals } from '@/services/storage/categories/breakdown';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import type { WalkEnd } from '@/services/storage/fileIndex/walkInto';
import type { Capacity, ScanScope } from '@/types/storage';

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
    periodStart: identity.order,
  };
}

/** The snapshot with every count taken from the index. No figure of one is ever adjusted. */
export function summaryOf(
  index: FileIndex,
  snapshot: ScanSnapshot,
  usedBytes = snapshot.usedBytes
): ScanSnapshot {
  const { fileCount, folderCount, skippedCount, hiddenFolderCount, tooDeepCount } = index;
  return {
    ...snapshot,
    usedBytes,
    freeBytes: Math.max(0, snapshot.totalBytes - usedBytes),
    fileCount,
    folderCount,
    skippedCount,
    hiddenFolderCount,
    tooDeepCount,
    totals: index.totals(),
  };
}

export function finishedSnapshot(
  running: ScanSnapshot,
  index: FileIndex,
  end: WalkEnd,
  capacity: Capacity
): ScanSnapshot {
  return summaryOf(index, {
    ...running,
    ...capacity,
    measuredUsedBytes: capacity.usedBytes,
    finishedAt: Date.now(),
    status: end === 'complete' ? 'done' : 'cancelled',
    reachedLimit: end === 'limit',
  });
}
