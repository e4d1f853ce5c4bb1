import dayjs from 'dayjs';

import { FIRST_KNOWN_TIME, UNKNOWN_DATE } from '@/services/storage/dates/fileDate';

/** The start of a calendar day (`YYYY-MM-DD`), or a time counted back from whenever it is asked. */
export type Moment = { day: string } | { ago: number; unit: 'day' | 'week' | 'month' };

/** From `since` up to, and not including, `before`. A side that is not given is open. */
export interface AgeRange {
  since?: Moment;
  before?: Moment;
}

/** As an `AgeRange`, in milliseconds. */
export interface Period {
  from: number;
  before: number;
}

/** Files of unknown date have a period of their own. */
export function monthOf(date: number): Period {
  if (date === UNKNOWN_DATE) return { from: UNKNOWN_DATE, before: FIRST_KNOWN_TIME };
  const start = dayjs(date).startOf('month');
  return { from: start.valueOf(), before: start.add(1, 'month').valueOf() };
}

export const monthsAgo = (ago: number): Moment => ({ ago, unit: 'month' });
export const dayOf = (time: number): Moment => ({ day: dayjs(time).format('YYYY-MM-DD') });

export function timeOf(moment: Moment, now: number): number {
  const time = 'day' in moment ? dayjs(moment.day) : dayjs(now).subtract(moment.ago, moment.unit);
  return time.valueOf();
}

/** Null for a range that is open on both sides. No other holds a file of unknown date. */
export function periodOf({ since, before }: AgeRange, now: number): Period | null {
  if (!since && !before) return null;
  return {
    from: Math.max(FIRST_KNOWN_TIME, since ? timeOf(since, now) : 0),
    before: before ? timeOf(before, now) : Infinity,
  };
}

export const AGE_LIMITS = [1, 3, 6, 12, 24].map(monthsAgo);

const BAND_EDGES = [1, 6, 12, 24].map(monthsAgo);

/** Splits all that is older than `limit`, so that each file is in exactly one. The newest is first. */
export function ageBands(limit: Moment | undefined, now: number): AgeRange[] {
  const edges = BAND_EDGES.filter(edge => !limit || timeOf(edge, now) < timeOf(limit, now));
  return [limit, ...edges].map((before, position) => ({ before, since: edges[position] }));
}
