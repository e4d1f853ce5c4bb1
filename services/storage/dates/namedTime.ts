import { DAY_MS } from '@/services/platform/time';

import { clockAfter, NO_PREFIX } from './namePatterns';

/** What the start of a name says, up to the end of its date. */
export interface NamedDay {
  /** That start, with the letter after it. Names that share it share all of this. */
  head: string;
  /** Where the date ends in the name. */
  end: number;
  startsAt: number;
  /** Null where `startsAt` is the exact time. */
  noon: number | null;
  /** A bare date could be anybody's note, so it counts only with a time after it. */
  needsTime: boolean;
}

const DATED_NAME =
  /^(?:\.trashed-\d+-)?(?:\d{5}[a-z]+_\d{5}_)?(\D{0,24})(?:(1\d{12})(?!\d)|((?:199|20\d)\d)([-_.]?)(\d\d)\4(\d\d))/i;
const HALVES_OF_A_DAY = ['AM', 'PM'];
/** Of the characters that may stand before and between the digits of a time, as in " at 10.15.00". */
const IS_FILLER = new Uint8Array(128);
for (const filler of ' _-.Tat') IS_FILLER[filler.charCodeAt(0)] = 1;

const localMonthStarts = new Map<number, number>();

/** Remembered, because on Hermes each local time is a slow question to the system. */
function startOfMonth(year: number, month: number, isUtc: boolean): number {
  if (isUtc) return Date.UTC(year, month);
  const key = year * 12 + month;
  const start = localMonthStarts.get(key) ?? new Date(year, month).getTime();
  localMonthStarts.set(key, start);
  return start;
}

/** The day's start and its noon. Null for a day that the month does not have. */
function timesOfDay(year: number, month: number, day: number, isUtc: boolean): number[] | null {
  const first = startOfMonth(year, month, isUtc);
  const length = (startOfMonth(year, month + 1, isUtc) - first) / DAY_MS;
  if (day < 1 || day > Math.round(length)) return null;
  const isClockChanged = !Number.isInteger(length);
  if (isClockChanged) return [0, 12].map(hour => new Date(year, month, day, hour).getTime());
  return [first + (day - 1) * DAY_MS, first + (day - 0.5) * DAY_MS];
}

export function namedDayOf(name: string): NamedDay | null {
  const found = DATED_NAME.exec(name);
  const clock = found && clockAfter(found[1], found[2] !== undefined);
  if (!found || !clock) return null;
  const end = found[0].length;
  const head = name.slice(0, end + 1);
  const needsTime = found[1] === NO_PREFIX;
  if (clock === 'epoch') return { head, end, needsTime, startsAt: +found[2], noon: null };
  const month = +found[5] - 1;
  const times =
    month >= 0 && month < 12 && timesOfDay(+found[3], month, +found[6], clock === 'utc');
  return times ? { head, end, needsTime, startsAt: times[0], noon: times[1] } : null;
}

/** The time that follows the day in the name at `start` of `text`. NaN if there is none. */
export function timeAfter(day: NamedDay, text: string, start: number): number {
  if (day.noon === null) return day.startsAt;
  let digits = 0;
  let at = start + day.end;
  for (let count = 0; count < 6; at++) {
    const code = text.charCodeAt(at);
    const digit = code - 48;
    if (digit >= 0 && digit <= 9) {
      digits = digits * 10 + digit;
      count++;
    } else if (count % 2 === 1 || !IS_FILLER[code]) return NaN;
  }
  const second = digits % 100;
  const minute = ((digits - second) / 100) % 100;
  let hour = (digits / 10_000) | 0;
  const half =
    text[at] === ' ' ? HALVES_OF_A_DAY.indexOf(text.slice(at + 1, at + 3).toUpperCase()) : -1;
  if (half >= 0) hour = (hour % 12) + 12 * half;
  if (hour > 23 || minute > 59 || second > 59) return NaN;
  const isClockChanged = day.noon - day.startsAt !== DAY_MS / 2;
  return isClockChanged
    ? new Date(day.noon).setHours(hour, minute, second)
    : day.startsAt + (hour * 3600 + minute * 60 + second) * 1000;
}
