import { eachInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';
import { sumOf } from '@/services/platform/sums';
import type { FileClass } from '@/services/storage/categories/fileClass';
import { datesOf } from '@/services/storage/dates/pageDates';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { sizeBoundOf, type FilePage } from '@/services/storage/fileIndex/filePage';
import type { FileEntry, Total } from '@/types/storage';

import type { Period } from './age';

/** The matching files of one page. */
export interface PageMatches {
  page: FilePage;
  /** In rising order. */
  slots: Uint16Array;
  bytes: number;
  /** No match is larger, which lets a sort pass the page over. */
  sizeBound: number;
}

export interface Matches extends Total {
  index: FileIndex;
  pages: PageMatches[];
}

export function matchesOf(index: FileIndex, found: PageMatches[]): Matches {
  const pages = found.filter(({ slots }) => slots.length > 0);
  return {
    index,
    pages,
    bytes: sumOf(pages, page => page.bytes),
    fileCount: sumOf(pages, ({ slots }) => slots.length),
  };
}

/** For each page: keep all its matches, none of them, or those whose slots pass a test. */
export type PageTest = (page: FilePage) => boolean | ((slot: number) => boolean);

export function* narrow({ index, pages }: Matches, testOf: PageTest): Steps<Matches> {
  const kept: PageMatches[] = [];
  yield* eachInSteps(pages, 1, matches => {
    const test = testOf(matches.page);
    if (typeof test === 'boolean') return test && kept.push(matches);
    const { sizes } = matches.page;
    const slots = matches.slots.filter(test);
    kept.push({ ...matches, slots, bytes: slots.reduce((sum, slot) => sum + sizes[slot], 0) });
  });
  return matchesOf(index, kept);
}

export function datedWithin(index: FileIndex, { from, before }: Period): PageTest {
  return page => {
    const { dates, oldest, newest } = datesOf(index, page);
    if (newest < from || oldest >= before) return false;
    return slot => dates[slot] >= from && dates[slot] < before;
  };
}

export function ofClass(
  { classes }: FileIndex,
  accepts: (fileClass: FileClass) => boolean
): PageTest {
  const mask = classes.maskOf(accepts);
  return page => sizeBoundOf(page, mask) >= 0 && (slot => mask[page.classIds[slot]] === 1);
}

const FILES_PER_STEP = 500;

/** Every match, in no order. */
export function* allFiles({ index, pages }: Matches): Steps<FileEntry[]> {
  const files: FileEntry[] = [];
  for (const { page, slots } of pages) {
    yield* inRanges(slots.length, FILES_PER_STEP, (start, end) => {
      for (let position = start; position < end; position++)
        files.push(index.entryOf(page.firstId + slots[position]));
    });
  }
  return files;
}
