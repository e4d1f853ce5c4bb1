import { nameOf } from '@/services/platform/device/paths';
import { DAY_MS } from '@/services/platform/time';
import { isMedia } from '@/services/storage/categories/fileClass';
import { kindOf } from '@/services/storage/categories/fileKinds';
import type { FileEntry } from '@/types/storage';

import { namedDayOf, timeAfter, type NamedDay } from './namedTime';

export const UNKNOWN_DATE = 0;
/** An earlier time is a clock's or an archive's default, such as 1970 or 1980. */
export const FIRST_KNOWN_TIME = Date.UTC(1990, 0, 1);
const TWO_DAYS_MS = 2 * DAY_MS;

/** A transfer or a restore resets times, so a date in the name wins over a much later time. */
export function dateFrom(
  modifiedAt: number,
  day: NamedDay | null,
  text: string,
  nameStart: number
): number {
  if (modifiedAt < FIRST_KNOWN_TIME) return UNKNOWN_DATE;
  if (day === null || modifiedAt - day.startsAt <= TWO_DAYS_MS) return modifiedAt;
  const named = timeAfter(day, text, nameStart) || (day.needsTime ? modifiedAt : day.startsAt);
  return modifiedAt - named > TWO_DAYS_MS ? named : modifiedAt;
}

/** The date that lists show, sort and filter by. A recheck goes by `modifiedAt`. */
export function dateOf({ path, modifiedAt }: FileEntry): number {
  const name = nameOf(path);
  return dateFrom(modifiedAt, isMedia({ kind: kindOf(name) }) ? namedDayOf(name) : null, name, 0);
}
