import { nameOf, parentOf } from '@/services/platform/device/paths';
import type { FileEntry } from '@/types/storage';

interface Backup {
  file: FileEntry;
  /** The date in its name, as the number YYYYMMDD. */
  day: number;
  /** It holds only what changed since the full backup before it. */
  isIncrement: boolean;
}

const DATE = /(20\d\d)[-_.]?(0\d|1[0-2])[-_.]?([0-3]\d)/;
const INCREMENT = /[-_.]?increment(al)?([-_.]?\d{1,3}(?!\d))?/;
/** A backup under this share of an earlier one may have broken off, or be of emptied chats. */
const LEAST_SHARE = 0.5;

/** A series is the dated files of one folder whose names differ only in digits, and their increments. */
function seriesOf(files: FileEntry[]): Backup[][] {
  const all = new Map<string, Backup[]>();
  for (const file of files) {
    const name = nameOf(file.path).toLowerCase();
    const date = DATE.exec(name);
    if (!date) continue;
    const key = `${parentOf(file.path)}/${name.replace(INCREMENT, '').replace(/\d/g, '')}`;
    const series = all.get(key) ?? [];
    series.push({ file, day: Number(date.slice(1).join('')), isIncrement: INCREMENT.test(name) });
    all.set(key, series);
  }
  return [...all.values()];
}

/** It must be later by name and no earlier by time, since a wrong clock or a restore spoils either. */
function replaces(later: Backup, { day, file }: Backup): boolean {
  const { sizeBytes, modifiedAt } = later.file;
  const isWhole = sizeBytes > 0 && sizeBytes >= file.sizeBytes * LEAST_SHARE;
  return isWhole && later.day > day && modifiedAt >= file.modifiedAt;
}

function supersededIn(series: Backup[]): Backup[] {
  const fulls = series.filter(({ isIncrement }) => !isIncrement).sort((a, b) => b.day - a.day);
  // Only one that stays may replace another, or ever smaller backups would leave just the smallest.
  const staying: Backup[] = [];
  for (const full of fulls) if (!staying.some(later => replaces(later, full))) staying.push(full);
  const stayingDays = new Set(staying.map(({ day }) => day));
  return series.filter(backup => {
    if (!backup.isIncrement) return !staying.includes(backup);
    const base = fulls.find(({ day }) => day <= backup.day);
    return base !== undefined && !stayingDays.has(base.day);
  });
}

/**
 * The dated backups that a later full one has replaced, each with its increments. A messenger's
 * current backup has no date, and so is never among them.
 */
export function supersededBackups(files: FileEntry[]): FileEntry[] {
  return seriesOf(files)
    .flatMap(supersededIn)
    .map(({ file }) => file);
}
