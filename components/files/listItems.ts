import { dateOf } from '@/services/storage/dates/fileDate';
import { isFolder, type FolderChild } from '@/services/storage/fileIndex/folderNode';
import { monthOf, type Period } from '@/services/storage/query/age';
import type { FileEntry } from '@/types/storage';

export type ListItem =
  | { type: 'row'; key: string; row: FolderChild }
  | { type: 'tiles'; key: string; files: FileEntry[] }
  | { type: 'month'; key: string; period: Period };

/** With more than one column, files go side by side. By month, each month starts under its name. */
export function listItemsOf(rows: FolderChild[], columns: number, isByMonth: boolean): ListItem[] {
  const items: ListItem[] = [];
  let period: Period | undefined;
  for (const row of rows) {
    const key = row.path;
    const date = isByMonth && !isFolder(row) ? dateOf(row) : null;
    if (date !== null && !(period && date >= period.from && date < period.before)) {
      period = monthOf(date);
      items.push({ type: 'month', key: `month:${key}`, period });
    }
    const last = items[items.length - 1];
    if (columns === 1 || isFolder(row)) items.push({ type: 'row', key, row });
    else if (last?.type === 'tiles' && last.files.length < columns) last.files.push(row);
    else items.push({ type: 'tiles', key, files: [row] });
  }
  return items;
}
