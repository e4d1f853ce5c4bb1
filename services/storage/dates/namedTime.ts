import { clockAfter, NO_PREFIX } from './namePatterns';

/** What the start of a name says, up to the end of its date. */
export interface NamedDay {
  /** That start, with the letter after it. Names that share it share all of this. */
  head: string;
  /** Where the date ends in the name. */
  end: number;
  startsAt: number;
  /** Hours count from noon, which a change to summer time never moves. Null for an exact time. */
  noon: number | null;
  /** A bare date could be anybody's note, so it counts only with a time after it. */
  needsTime: boolean;
}

const DATED_NAME =
  /^(?:\.trashed-\d+-)?(?:\d{5}[a-z]+_\d{5}_)?(\D{0,24})(?:(1\d{12})(?!\d)|((?:199|20\d)\d)([-_.]?)(\d\d)\4(\d\d))/i;
const HOUR_MS = 3_600_000;
const [ZERO, NINE] = [48, 57];
/** Of the characters that may stand before and between the digits of a time, as in " at 10.15.00". */
const IS_FILLER = new Uint8Array(128);
for (const filler of ' _-.Tat') IS_FILLER[filler.charCodeAt(0)] = 1;

export function namedDayOf(name: string): NamedDay | null {
  const found = DATED_NAME.exec(name);
  const clock = found && clockAfter(found[1], found[2] !== undefined);
  if (!found || !clock) return null;
  const end = found[0].length;
  const head = name.slice(0, end + 1);
  const needsTime = found[1] === NO_PREFIX;
  if (clock === 'epoch') return { head, end, needsTime, startsAt: +found[2], noon: null };
  const [year, month, day] = [+found[3], +found[5] - 1, +found[6]];
  const inUtc = Date.UTC(year, month, day);
  if (month < 0 || month > 11 || day < 1 || inUtc >= Date.UTC(year, month + 1, 1)) return null;
  const at = (hour: number): number =>
    clock === 'utc' ? inUtc + hour * HOUR_MS : new Date(year, month, day, hour).getTime();
  return { head, end, needsTime, startsAt: at(0), noon: at(12) };
}

/** The time that follows the day in the name at `start` of `text`. NaN if there is none. */
export function timeAfter(day: NamedDay, text: string, start: number): number {
  if (day.noon === null) return day.startsAt;
  let digits = 0;
  for (let at = start + day.end, count = 0; count < 6; at++) {
    const code = text.charCodeAt(at);
    if (code >= ZERO && code <= NINE) {
      digits = digits * 10 + code - ZERO;
      count++;
    } else if (count % 2 === 1 || !IS_FILLER[code]) return NaN;
  }
  const second = digits % 100;
  const minute = ((digits - second) / 100) % 100;
  const hour = (digits / 10_000) | 0;
  if (hour > 23 || minute > 59 || second > 59) return NaN;
  const time = day.noon + ((hour - 12) * 3600 + minute * 60 + second) * 1000;
  return time < day.startsAt ? day.startsAt : time;
}
