import { comparePaths } from '@/services/platform/device/paths';
import { sortInSteps } from '@/services/platform/steps/sortInSteps';
import { eachInSteps, inRanges, mapInSteps, type Steps } from '@/services/platform/steps/steps';
import { UNKNOWN_DATE } from '@/services/storage/dates/fileDate';
import { datesOf } from '@/services/storage/dates/pageDates';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { nameAt, type FilePage } from '@/services/storage/fileIndex/filePage';
import {
  folderNodeOf,
  type FolderChild,
  type FolderNode,
} from '@/services/storage/fileIndex/folderNode';
import type { FileEntry } from '@/types/storage';

import { Leaders, type Contenders } from './leaders';
import type { Matches, PageMatches } from './matches';

export const SORTS = ['largest', 'newest', 'oldest'] as const;
export type Sort = (typeof SORTS)[number];

/** How many rows a list opens on. */
export const FIRST_ROW_COUNT = 100;
const ROWS_PER_STEP = 200;
const FOLDERS_PER_STEP = 2000;

/** Each sort puts the greatest of its keys first. No match on the page has a greater one. */
function boundOf(index: FileIndex, { page, sizeBound }: PageMatches, sort: Sort): number {
  if (sort === 'largest') return sizeBound;
  const { oldest, newest } = datesOf(index, page);
  return sort === 'newest' ? newest : -oldest;
}

/** An unknown date comes last in both directions. */
function valuesOf(index: FileIndex, page: FilePage, sort: Sort): Float64Array {
  if (sort === 'largest') return page.sizes;
  const { dates, oldest } = datesOf(index, page);
  return sort === 'oldest' && oldest === UNKNOWN_DATE
    ? dates.map(date => (date === UNKNOWN_DATE ? Number.MAX_VALUE : date))
    : dates;
}

const signOf = (sort: Sort): 1 | -1 => (sort === 'oldest' ? -1 : 1);

function contendersOf(index: FileIndex, { page, slots }: PageMatches, sort: Sort): Contenders {
  return {
    firstId: page.firstId,
    slots,
    values: valuesOf(index, page, sort),
    parents: page.folders,
    nameAt: slot => nameAt(page, slot),
  };
}

/** The first few matches in order, equal ones by path. Only they become objects. */
export function* firstFiles(
  { index, pages }: Matches,
  sort: Sort,
  count: number
): Steps<FileEntry[]> {
  const leaders = new Leaders(index.folders, count, signOf(sort));
  const bounded = yield* mapInSteps(pages, 1, page => ({
    page,
    bound: boundOf(index, page, sort),
  }));
  // With the most promising pages first, most of the others are never opened.
  for (const { page, bound } of bounded.sort((a, b) => b.bound - a.bound)) {
    if (bound < leaders.floor) break;
    yield leaders.offer(contendersOf(index, page, sort));
  }
  return yield* mapInSteps(yield* leaders.ids(), ROWS_PER_STEP, id => index.entryOf(id));
}

export function* largestFolders(
  index: FileIndex,
  folderIds: number[],
  count: number
): Steps<FolderNode[]> {
  const { bytes, parents, names } = index.folders;
  const leaders = new Leaders(index.folders, count, 1);
  yield* inRanges(folderIds.length, FOLDERS_PER_STEP, (start, end) =>
    leaders.offer({
      firstId: 0,
      slots: folderIds.slice(start, end),
      values: bytes,
      parents,
      nameAt: id => names[id],
    })
  );
  return yield* mapInSteps(yield* leaders.ids(), ROWS_PER_STEP, id => folderNodeOf(index, id));
}

/** The largest of the matches and of these folders, as one list. */
export function* largestChildren(
  matches: Matches,
  folderIds: number[],
  count: number
): Steps<FolderChild[]> {
  const files: FolderChild[] = yield* firstFiles(matches, 'largest', count);
  const folders = yield* largestFolders(matches.index, folderIds, count);
  const children = yield* sortInSteps(
    files.concat(folders),
    (a, b) => b.sizeBytes - a.sizeBytes || comparePaths(a.path, b.path)
  );
  return children.slice(0, count);
}

/** No fewer than the matches that stand before this file of the index. */
export function* countAhead({ index, pages }: Matches, sort: Sort, fileId: number): Steps<number> {
  const found = index.locate(fileId);
  if (!found) return 0;
  const sign = signOf(sort);
  const key = sign * valuesOf(index, found.page, sort)[found.slot];
  let count = 0;
  yield* eachInSteps(pages, 1, ({ page, slots }) => {
    const values = valuesOf(index, page, sort);
    count += slots.filter(slot => sign * values[slot] >= key).length;
  });
  return count;
}
