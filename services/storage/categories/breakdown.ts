import { sumOf } from '@/services/platform/sums';
import { CATEGORIES, type Capacity, type Category, type Total } from '@/types/storage';

export type CategoryTotals = Record<Category, Total>;

export interface BreakdownRow {
  category: Category;
  bytes: number;
  /** Whole numbers that add up to 100, unless nothing at all is used. */
  percent: number;
}

export interface Breakdown {
  rows: BreakdownRow[];
  /** Used space that the scan could not see. It is counted in Other's row. */
  unscannedBytes: number;
}

export function perCategory<Value>(
  valueOf: (category: Category) => Value
): Record<Category, Value> {
  const entries = CATEGORIES.map(category => [category, valueOf(category)]);
  return Object.fromEntries(entries) as Record<Category, Value>;
}

export function emptyTotals(): CategoryTotals {
  return perCategory(() => ({ bytes: 0, fileCount: 0 }));
}

/** Rounds down, then gives the missing points to the largest remainders. */
function wholePercents(values: number[]): number[] {
  const total = sumOf(values, value => value);
  if (total === 0) return values;
  const exact = values.map(value => (value / total) * 100);
  const percents = exact.map(Math.floor);
  const byRemainder = [...exact.keys()].sort((a, b) => (exact[b] % 1) - (exact[a] % 1));
  const missing = 100 - sumOf(percents, percent => percent);
  for (const position of byRemainder.slice(0, missing)) percents[position]++;
  return percents;
}

export function breakdownOf(scan: { totals: CategoryTotals; usedBytes: number }): Breakdown {
  const { totals, usedBytes } = scan;
  const unscannedBytes = Math.max(0, usedBytes - sumOf(CATEGORIES, id => totals[id].bytes));
  const bytes = CATEGORIES.map(id => totals[id].bytes + (id === 'other' ? unscannedBytes : 0));
  const percents = wholePercents(bytes);
  const rows = CATEGORIES.map((category, i) => ({
    category,
    bytes: bytes[i],
    percent: percents[i],
  }));
  return { rows, unscannedBytes };
}

/** Under 10% or 2 GB, whichever is less. */
export function isLowOnSpace({ freeBytes, totalBytes }: Capacity): boolean {
  return freeBytes < Math.min(totalBytes / 10, 2e9);
}
