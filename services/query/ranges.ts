import dayjs from 'dayjs';

import { formatBytes, formatDate } from '@/services/format/format';

import type { FileFilter } from './fileFilter';

/** A limit on age or size, as a person picks it. */
export interface Range {
  label: string;
  /** Among its like, under a heading that says the rest. */
  shortLabel?: string;
  filter: Pick<FileFilter, 'modifiedBefore' | 'modifiedFrom' | 'largerThan'>;
}

const AGES: [months: number, label: string][] = [
  [1, 'a month'],
  [3, '3 months'],
  [6, '6 months'],
  [12, 'a year'],
  [24, '2 years'],
];

const BANDS: [fromMonths: number, toMonths: number, label: string][] = [
  [-Infinity, 1, 'The last month'],
  [1, 6, '1 to 6 months old'],
  [6, 12, '6 to 12 months old'],
  [12, 24, '1 to 2 years old'],
  [24, Infinity, 'Older than 2 years'],
];

function monthsAgo(now: number, months: number): number | undefined {
  return Number.isFinite(months) ? dayjs(now).subtract(months, 'month').valueOf() : undefined;
}

export function ageLimits(now: number): Range[] {
  return AGES.map(([months, age]) => ({
    label: `Older than ${age}`,
    shortLabel: age.replace('a ', '1 '),
    filter: { modifiedBefore: monthsAgo(now, months) },
  }));
}

/** Each file is in exactly one. */
export function ageBands(now: number): Range[] {
  return BANDS.map(([from, to, label]) => ({
    label,
    filter: { modifiedBefore: monthsAgo(now, from), modifiedFrom: monthsAgo(now, to) },
  }));
}

export function dateLimit(side: 'Before' | 'Since', day: number): Range {
  const start = dayjs(day).startOf('day').valueOf();
  return {
    label: `${side} ${formatDate(start)}`,
    filter: side === 'Before' ? { modifiedBefore: start } : { modifiedFrom: start },
  };
}

export const SIZE_LIMITS: Range[] = [1e6, 1e7, 1e8, 1e9].map(largerThan => ({
  label: `Over ${formatBytes(largerThan)}`,
  filter: { largerThan },
}));
