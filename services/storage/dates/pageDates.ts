import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { isMedia } from '@/services/storage/categories/fileClass';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { nameAt, sizeBoundOf, type FilePage } from '@/services/storage/fileIndex/filePage';
import { NONE } from '@/services/storage/fileIndex/folderTable';
import type { FileEntry } from '@/types/storage';

import { dateFrom, dateOf, FIRST_KNOWN_TIME, UNKNOWN_DATE } from './fileDate';
import { namedDayOf, type NamedDay } from './namedTime';
import { mayStartDatedName } from './namePatterns';

/** Each file's `dateOf`, as a column beside its page. */
export interface PageDates {
  dates: Float64Array;
  /** `UNKNOWN_DATE` if any file's date is unknown. */
  oldest: number;
  newest: number;
}

type DayReader = (page: FilePage, slot: number) => NamedDay | null;

const datedPages = new WeakMap<FilePage, PageDates>();
const readers = new WeakMap<FileIndex, DayReader>();

/** As `namedDayOf`. Many files share a day, and on Hermes a look-up costs a fraction of a pattern. */
export function dayReaderOf(index: FileIndex): DayReader {
  const known = readers.get(index);
  if (known) return known;
  const daysByHead = new Map<string, NamedDay>();
  const isPromising = new Map<string, boolean>();
  let headLength = 0;
  const read: DayReader = (page, slot) => {
    const start = page.nameStarts[slot] + 1;
    const seen = daysByHead.get(page.names.slice(start, start + headLength));
    if (seen) return seen;
    const opening = page.names.slice(start, start + 3);
    if (!isPromising.has(opening)) isPromising.set(opening, mayStartDatedName(opening));
    if (!isPromising.get(opening)) return null;
    const day = namedDayOf(nameAt(page, slot));
    if (day && day.noon !== null) {
      daysByHead.set(day.head, day);
      headLength = day.head.length;
    }
    return day;
  };
  readers.set(index, read);
  return read;
}

const extremeOf = (pick: typeof Math.min, values: Float64Array): number =>
  Reflect.apply(pick, null, values) as number;

function datePage(index: FileIndex, page: FilePage): PageDates {
  const { modifiedTimes, classIds, names, nameStarts } = page;
  const mayBeNamed = index.classes.maskOf(isMedia);
  // Most pages need no column of their own.
  let dates =
    extremeOf(Math.min, modifiedTimes) < FIRST_KNOWN_TIME
      ? modifiedTimes.map(time => (time < FIRST_KNOWN_TIME ? UNKNOWN_DATE : time))
      : modifiedTimes;
  const dayAt = dayReaderOf(index);
  const end = sizeBoundOf(page, mayBeNamed) < 0 ? 0 : classIds.length;
  for (let slot = 0; slot < end; slot++) {
    const day = mayBeNamed[classIds[slot]] ? dayAt(page, slot) : null;
    if (day === null) continue;
    const time = modifiedTimes[slot];
    const date = dateFrom(time, day, names, nameStarts[slot] + 1);
    if (date === time) continue;
    if (dates === modifiedTimes) dates = modifiedTimes.slice();
    dates[slot] = date;
  }
  return { dates, oldest: extremeOf(Math.min, dates), newest: extremeOf(Math.max, dates) };
}

/** Worked out at first need, so that neither a scan nor a launch waits for it. */
export function datesOf(index: FileIndex, page: FilePage): PageDates {
  const dates = datedPages.get(page) ?? datePage(index, page);
  datedPages.set(page, dates);
  return dates;
}

/** As `dateOf`, and much quicker, for an entry that came from this index. */
export function indexedDateOf(index: FileIndex, file: FileEntry): number {
  const found = index.locate(file.indexId ?? NONE);
  return found ? datesOf(index, found.page).dates[found.slot] : dateOf(file);
}

/** Does ahead of time what the first list by date would have to. */
export function dateAllFiles(index: FileIndex): Steps {
  return eachInSteps(index.pages, 1, page => datesOf(index, page));
}
