import { breakdownOf, perCategory } from '@/services/categories/breakdown';
import type { ScanSnapshot } from '@/services/records/schemas';
import { isSameScope } from '@/services/settings/preferences';
import { CATEGORIES, type Category, type ScanScope } from '@/types/storage';

// Every list of snapshots here is newest first.

function scopeOf({ depthUsed, showHidden }: ScanSnapshot): ScanScope {
  return { depth: depthUsed, showHidden };
}

/** Complete, or as complete as the entry limit lets it be. */
export function isUsable(snapshot: ScanSnapshot): boolean {
  return snapshot.status === 'done' || snapshot.reachedLimit;
}

/** What the dashboard shows. A cancelled scan shows only while there is nothing better. */
export function shownSnapshot(
  snapshots: ScanSnapshot[],
  volumeId: string
): ScanSnapshot | undefined {
  const own = snapshots.filter(snapshot => snapshot.volumeId === volumeId);
  return own.find(isUsable) ?? own.find(({ status }) => status === 'cancelled');
}

export function previousComparable(
  snapshots: ScanSnapshot[],
  current: ScanSnapshot
): ScanSnapshot | undefined {
  if (current.status !== 'done') return undefined;
  return snapshots.find(
    other =>
      other.order < current.order &&
      other.status === 'done' &&
      other.volumeId === current.volumeId &&
      isSameScope(scopeOf(other), scopeOf(current))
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

/** The scans that measured used space, oldest first. */
export function usageHistory(snapshots: ScanSnapshot[], volumeId: string): ScanSnapshot[] {
  return snapshots.filter(s => s.volumeId === volumeId && isUsable(s)).reverse();
}
