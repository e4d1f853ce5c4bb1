import { eachInSteps, mapInSteps, type Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import type { FilePage } from '@/services/storage/fileIndex/filePage';
import { findByPath, isSameVersion } from '@/services/storage/fileIndex/findFiles';
import { NONE } from '@/services/storage/fileIndex/folderTable';
import type { FileEntry } from '@/types/storage';

import { allFiles, matchesOf, narrow, type Matches, type PageMatches } from './matches';

// Matches as sets of files. They work page by page, with no object for each file.

const FILES_PER_STEP = 500;

function byPage({ pages }: Matches): Map<FilePage, PageMatches> {
  return new Map(pages.map(matches => [matches.page, matches]));
}

function maskOf({ page, slots }: PageMatches): Uint8Array {
  const mask = new Uint8Array(page.sizes.length);
  for (let position = 0, end = slots.length; position < end; position++) mask[slots[position]] = 1;
  return mask;
}

function pageOfMask(page: FilePage, mask: Uint8Array): PageMatches {
  const slots: number[] = [];
  let bytes = 0;
  for (let slot = mask.indexOf(1); slot >= 0; slot = mask.indexOf(1, slot + 1)) {
    slots.push(slot);
    bytes += page.sizes[slot];
  }
  return { page, slots: new Uint16Array(slots), bytes, sizeBound: bytes };
}

/** An id that the index does not hold is left out. */
export function* matchesOfIds(index: FileIndex, fileIds: number[]): Steps<Matches> {
  const masks = new Map<FilePage, Uint8Array>();
  yield* eachInSteps(fileIds, FILES_PER_STEP, id => {
    const found = index.locate(id);
    if (!found) return;
    const mask = masks.get(found.page) ?? new Uint8Array(found.page.sizes.length);
    mask[found.slot] = 1;
    masks.set(found.page, mask);
  });
  return matchesOf(index, yield* mapInSteps([...masks], 1, entry => pageOfMask(...entry)));
}

/** Those of the files that the index holds with the same size and time. */
export function* unchangedIn(index: FileIndex, files: FileEntry[]): Steps<Matches> {
  const ids = yield* findByPath(index, files);
  const unchanged = yield* mapInSteps(files, FILES_PER_STEP, file => {
    const id = ids.get(file.path) ?? NONE;
    return isSameVersion(index, id, file) ? id : NONE;
  });
  return yield* matchesOfIds(index, unchanged);
}

function sieve(files: Matches, others: Matches, keepsShared: boolean): Steps<Matches> {
  const othersByPage = byPage(others);
  return narrow(files, page => {
    const other = othersByPage.get(page);
    if (!other) return !keepsShared;
    if (other.slots.length === page.sizes.length) return keepsShared;
    const mask = maskOf(other);
    return slot => (mask[slot] === 1) === keepsShared;
  });
}

/** Those of `files` that are among `others`. Files of an earlier scan count while they are unchanged. */
export function* within(files: Matches, others: Matches): Steps<Matches> {
  if (files === others) return files;
  const { index } = others;
  const current = files.index === index ? files : yield* unchangedIn(index, yield* allFiles(files));
  return yield* sieve(current, others, true);
}

export function without(files: Matches, others: Matches): Steps<Matches> {
  return sieve(files, others, false);
}

export function* together(files: Matches, others: Matches): Steps<Matches> {
  const pages = byPage(files);
  yield* eachInSteps(others.pages, 1, added => {
    const { page } = added;
    const held = pages.get(page);
    if (!held) return pages.set(page, added);
    const mask = maskOf(held);
    added.slots.forEach(slot => (mask[slot] = 1));
    pages.set(page, pageOfMask(page, mask));
  });
  return matchesOf(files.index, [...pages.values()]);
}

export function holdsId({ index, pages }: Matches, fileId: number): boolean {
  const found = index.locate(fileId);
  return pages.some(({ page, slots }) => page === found?.page && slots.includes(found.slot));
}

/** As `holdsId`, for many ids. */
export function idTestOf(files: Matches): (fileId: number) => boolean {
  const pages = byPage(files);
  const masks = new Map<FilePage, Uint8Array>();
  return fileId => {
    const found = files.index.locate(fileId);
    const matches = found && pages.get(found.page);
    if (!found || !matches) return false;
    if (!masks.has(found.page)) masks.set(found.page, maskOf(matches));
    return masks.get(found.page)?.[found.slot] === 1;
  };
}
