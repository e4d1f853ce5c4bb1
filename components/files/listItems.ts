import { indexedDateOf } from '@/services/storage/dates/pageDates';
import { isFolder, type FolderChild } from '@/services/storage/fileIndex/folderNode';
import { monthOf, type Period } from '@/services/storage/query/age';
import type { FileList } from '@/services/storage/query/fileList';
import type { ListedBurst } from '@/services/storage/query/listBursts';
import type { FileEntry } from '@/types/storage';

export type ListItem =
  | { type: 'row'; key: string; row: FolderChild }
  | { type: 'tiles'; key: string; files: FileEntry[] }
  | { type: 'burst'; key: string; burst: ListedBurst }
  | { type: 'month'; key: string; period: Period };

export function rowsIn(item: ListItem): FolderChild[] {
  return item.type === 'tiles' ? item.files : item.type === 'row' ? [item.row] : [];
}

/** With more than one column, files go side by side. Each burst, or each month of a list by date, has a heading. */
export function listItemsOf(
  { rows, sort, bursts, matches }: FileList,
  columns: number
): ListItem[] {
  const items: ListItem[] = [];
  const burstsByStart = new Map(bursts?.map(burst => [burst.start, burst]));
  const isByMonth = sort !== 'largest' && !bursts;
  let period: Period | undefined;
  rows.forEach((row, position) => {
    const key = row.path;
    const burst = burstsByStart.get(position);
    if (burst) items.push({ type: 'burst', key: `burst:${key}`, burst });
    const date = isByMonth && !isFolder(row) ? indexedDateOf(matches.index, row) : null;
    if (date !== null && !(period && date >= period.from && date < period.before)) {
      period = monthOf(date);
      items.push({ type: 'month', key: `month:${key}`, period });
    }
    const last = items[items.length - 1];
    if (columns === 1 || isFolder(row)) items.push({ type: 'row', key, row });
    else if (last?.type === 'tiles' && last.files.length < columns) last.files.push(row);
    else items.push({ type: 'tiles', key, files: [row] });
  });
  return items;
}
