import dayjs from 'dayjs';

import { isSameScope } from '@/services/platform/preferences';
import type { ScanSnapshot } from '@/services/platform/records/schemas';
import { breakdownOf, perCategory } from '@/services/storage/categories/breakdown';
import { CATEGORIES, type Category, type ScanScope } from '@/types/storage';

// Every list of snapshots here is newest first.

export function scopeOf({ depthUsed, showHidden }: ScanSnapshot): ScanScope {
  return { depth: depthUsed, showHidden };
}

/** Complete, or as complete as the entry limit lets it be. */
export function isUsable(snapshot: ScanSnapshot): boolean {
  return snapshot.status === 'done' || snapshot.reachedLimit;
}

export function isComparable(a: ScanSnapshot, b: ScanSnapshot): boolean {
  return (
    a.status === 'done' &&
    b.status === 'done' &&
    a.volumeId === b.volumeId &&
    isSameScope(scopeOf(a), scopeOf(b))
  );
}

/**
 * What a scan is compared with: the last comparable scan of an earlier day or, when there is none,
 * the first of its own day. So scanning again never moves it.
 */
export function baselineOf(
  snapshots: ScanSnapshot[],
  current: ScanSnapshot
): ScanSnapshot | undefined {
  const earlier = snapshots.filter(
    other => other.order < current.order && isComparable(other, current)
  );
  const measured = earlier.filter(({ folderSizes }) => folderSizes);
  const candidates = measured.length > 0 ? measured : earlier;
  return (
    candidates.find(({ startedAt }) => !dayjs(startedAt).isSame(current.startedAt, 'day')) ??
    candidates[candidates.length - 1]
  );
}

export function changesBetween(
  before: ScanSnapshot,
  after: ScanSnapshot
): Record<Category, number> {
  const [rowsBefore, rowsAfter] = [before, after].map(snapshot => breakdownOf(snapshot).rows);
  return perCategory(category => {
    const row = CATEGORIES.indexOf(category);
    return rowsAfter[row].bytes - rowsBefore[row].bytes;
  });
}
