import dayjs from 'dayjs';

import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { FIRST_KNOWN_TIME } from '@/services/storage/dates/fileDate';
import { datesOf } from '@/services/storage/dates/pageDates';

import { dayOf, monthOf, type AgeRange, type Period } from './age';
import type { Matches } from './matches';

/** Every time zone's midnight falls on one of these. */
const QUARTER_HOUR_MS = 900_000;

/** The months up to now in which any of the matches is dated, the earliest first. */
export function* monthsHolding({ index, pages }: Matches, now: number): Steps<Period[]> {
  const isHeld = new Uint8Array(monthOf(now).before / QUARTER_HOUR_MS);
  yield* eachInSteps(pages, 1, ({ page, slots }) => {
    const { dates } = datesOf(index, page);
    for (let position = 0, end = slots.length; position < end; position++)
      isHeld[(dates[slots[position]] / QUARTER_HOUR_MS) | 0] = 1;
  });
  const months: Period[] = [];
  for (let from = FIRST_KNOWN_TIME; ; yield) {
    const held = isHeld.indexOf(1, from / QUARTER_HOUR_MS);
    if (held < 0) return months;
    const month = monthOf(held * QUARTER_HOUR_MS);
    months.push(month);
    from = month.before;
  }
}

export function yearOf(time: number): Period {
  const start = dayjs(time).startOf('year');
  return { from: start.valueOf(), before: start.add(1, 'year').valueOf() };
}

/** From the first of these periods through the last, in whichever order they come. */
export function rangeThrough(...periods: Period[]): AgeRange {
  return {
    since: dayOf(Math.min(...periods.map(({ from }) => from))),
    before: dayOf(Math.max(...periods.map(({ before }) => before))),
  };
}

/** Null unless the range is some whole months. */
export function wholeMonthsOf({ since, before }: AgeRange): Period | null {
  const [from, end] = [since, before].map(moment =>
    moment && 'day' in moment && moment.day.endsWith('-01') ? dayjs(moment.day).valueOf() : NaN
  );
  return from < end ? { from, before: end } : null;
}
