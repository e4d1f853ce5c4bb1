import fs from 'node:fs';
import path from 'node:path';

import dayjs from 'dayjs';

import { foldCase, relativeTo } from '@/services/platform/device/paths';
import type { Moment } from '@/services/storage/query/age';

export function wholeNumber(option: string, text: string, min: number, max: number): number {
  if (!/^\d+$/.test(text) || Number(text) < min || Number(text) > max) {
    throw new Error(`--${option} takes a whole number from ${min} to ${max}, not "${text}".`);
  }
  return Number(text);
}

export function oneOf<Value>(option: string, text: string, allowed: readonly Value[]): Value {
  const value = allowed.find(candidate => String(candidate) === text);
  if (value === undefined)
    throw new Error(`--${option} takes one of ${allowed.join(', ')}, not "${text}".`);
  return value;
}

export function calendarDay(option: string, text: string): Moment {
  if (dayjs(text).format('YYYY-MM-DD') !== text || !dayjs(text).isValid())
    throw new Error(`--${option} takes a date as YYYY-MM-DD, not "${text}".`);
  return { day: text };
}

/** A misspelt folder would protect nothing, so it is refused. Letter case is free, as on a phone. */
export function folderInside(option: string, root: string, named: string): string {
  const relative = relativeTo(root, path.resolve(root, named));
  const subfoldersNamed = (folder: string, name: string): string[] =>
    fs
      .readdirSync(folder, { withFileTypes: true })
      .filter(entry => entry.isDirectory() && foldCase(entry.name) === foldCase(name))
      .map(entry => path.join(folder, entry.name));
  const matching = (relative ?? '')
    .split('/')
    .filter(Boolean)
    .reduce<string[]>(
      (folders, name) => folders.flatMap(folder => subfoldersNamed(folder, name)),
      [root]
    );
  // A disk that heeds letter case can hold several.
  const found = matching.find(folder => folder === path.resolve(root, named)) ?? matching[0];
  if (named === '' || relative === null || !found) {
    throw new Error(`--${option} takes a folder inside ${root}, not "${named}".`);
  }
  return found;
}
