import { nameOf, parentOf } from '@/services/device/paths';
import type { FileEntry } from '@/types/storage';

const DATE = /(20\d\d)[-_.]?(0\d|1[0-2])[-_.]?([0-3]\d)/;

/**
 * The dated backups that a later one has replaced. A series is the files of one folder whose names
 * differ only in digits. Its newest stays, by name and by time, and the current one has no date.
 */
export function supersededBackups(files: FileEntry[]): FileEntry[] {
  const dated = files.flatMap(file => {
    const name = nameOf(file.path);
    const day = DATE.exec(name)?.slice(1).join('');
    return day
      ? { file, day: Number(day), series: `${parentOf(file.path)}/${name.replace(/\d/g, '')}` }
      : [];
  });
  const newest = new Map<string, { day: number; time: number }>();
  for (const { file, day, series } of dated) {
    const known = newest.get(series) ?? { day, time: file.modifiedAt };
    newest.set(series, {
      day: Math.max(day, known.day),
      time: Math.max(file.modifiedAt, known.time),
    });
  }
  // A restore can give a whole series one time, which then says nothing.
  const lastWritten = new Map<string, number>();
  for (const { file, day, series } of dated) {
    if (file.modifiedAt === newest.get(series)?.time)
      lastWritten.set(series, Math.max(day, lastWritten.get(series) ?? day));
  }
  return dated
    .filter(({ day, series }) => day !== newest.get(series)?.day && day !== lastWritten.get(series))
    .map(({ file }) => file);
}
