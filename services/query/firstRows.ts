import { comparePaths } from '@/services/device/paths';
import { folderNodeOf, type FolderChild } from '@/services/fileIndex/folderNode';
import { TopItems } from '@/services/fileIndex/topItems';
import { eachInSteps, type Steps } from '@/services/tasks/steps';
import type { FileEntry } from '@/types/storage';

import type { Matches, PageMatches } from './matches';

export const SORTS = ['largest', 'newest', 'oldest'] as const;
export type Sort = (typeof SORTS)[number];

/** How many rows a list opens on. */
export const FIRST_ROW_COUNT = 100;
const PAGES_PER_STEP = 20;
const ROWS_PER_STEP = 200;
const FOLDERS_PER_STEP = 2000;

/** Each sort puts the greatest of its keys first. */
function keyOf(sort: Sort, { sizeBytes, modifiedAt }: FileEntry): number {
  return sort === 'largest' ? sizeBytes : sort === 'newest' ? modifiedAt : -modifiedAt;
}

/** No match on the page has a greater key. */
function boundOf({ page, sizeBound }: PageMatches, sort: Sort): number {
  if (sort === 'largest') return sizeBound;
  page.timeRange ??= [Math.min, Math.max].map(
    extreme => Reflect.apply(extreme, null, page.modifiedTimes) as number
  );
  return sort === 'newest' ? page.timeRange[1] : -page.timeRange[0];
}

function offerPage({ page, slots }: PageMatches, sort: Sort, top: TopItems): void {
  const values = sort === 'largest' ? page.sizes : page.modifiedTimes;
  const sign = sort === 'oldest' ? -1 : 1;
  const { firstId } = page;
  let { floor } = top;
  for (let position = 0, end = slots.length; position < end; position++) {
    const key = sign * values[slots[position]];
    if (key > floor) {
      top.offer(firstId + slots[position], key);
      floor = top.floor;
    }
  }
}

/** The first few matches in order. Only they become objects. */
export function* firstFiles(
  { index, pages }: Matches,
  sort: Sort,
  count: number
): Steps<FileEntry[]> {
  const top = new TopItems(count, -Infinity);
  const bounded: [PageMatches, number][] = [];
  yield* eachInSteps(pages, PAGES_PER_STEP, page => bounded.push([page, boundOf(page, sort)]));
  // With the most promising pages first, most of the others are never opened.
  for (const [page, bound] of bounded.sort((a, b) => b[1] - a[1])) {
    if (bound <= top.floor) break;
    yield offerPage(page, sort, top);
  }
  const files: FileEntry[] = [];
  yield* eachInSteps(top.largestFirst(), ROWS_PER_STEP, id => files.push(index.entryOf(id)));
  return files.sort((a, b) => keyOf(sort, b) - keyOf(sort, a) || comparePaths(a.path, b.path));
}

/** The largest of the matches and of these folders, as one list. */
export function* largestChildren(
  matches: Matches,
  folderIds: number[],
  count: number
): Steps<FolderChild[]> {
  const { index } = matches;
  const { bytes } = index.folders;
  const top = new TopItems(count, -Infinity);
  yield* eachInSteps(
    folderIds,
    FOLDERS_PER_STEP,
    id => bytes[id] > top.floor && top.offer(id, bytes[id])
  );
  const children: FolderChild[] = yield* firstFiles(matches, 'largest', count);
  yield* eachInSteps(top.largestFirst(), ROWS_PER_STEP, id =>
    children.push(folderNodeOf(index, id))
  );
  return children
    .sort((a, b) => b.sizeBytes - a.sizeBytes || comparePaths(a.path, b.path))
    .slice(0, count);
}
