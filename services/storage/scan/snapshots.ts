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

export const PERIOD_DAYS = 7;

/**
 * Where What changed counts from: the latest complete scan that is a week older than this one, or
 * else the first. Only scans that were compared one after another up to `previous` count.
 */
export function periodStartOf(
  scan: ScanSnapshot,
  previous: ScanSnapshot,
  history: ScanSnapshot[]
): number {
  const latest = dayjs(scan.startedAt).subtract(PERIOD_DAYS, 'day').valueOf();
  const start = history.find(
    ({ status, startedAt, order }) =>
      status === 'done' && startedAt <= latest && order <= previous.order
  );
  return Math.max(previous.periodStart, start?.order ?? 0);
}

/** The scan that a period starts at, if its totals can be set against this one's. */
export function baselineOf(history: ScanSnapshot[], scan: ScanSnapshot): ScanSnapshot | undefined {
  return history.find(
    other =>
      other.order === scan.periodStart &&
      other.id !== scan.id &&
      isSameScope(scopeOf(other), scopeOf(scan))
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
