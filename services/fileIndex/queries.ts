import { LIST_LENGTH, type ListRule } from '@/services/categories/listRules';
import { comparePaths } from '@/services/device/paths';
import { sumOf } from '@/services/sums';
import { eachInSteps, type Steps } from '@/services/tasks/steps';
import type { FileEntry, Total } from '@/types/storage';

import type { FileIndex } from './fileIndex';
import { REMOVED_SIZE, sizeBoundOf, type FilePage } from './filePage';
import { TopItems } from './topItems';

const PAGES_PER_STEP = 64;
const ENTRIES_PER_STEP = 25;

/** The pages that may hold a file of the rule's, the most promising first. */
function* candidatePages(
  index: FileIndex,
  rule: ListRule,
  mask: Uint8Array
): Steps<{ page: FilePage; bound: number }[]> {
  const candidates: { page: FilePage; bound: number }[] = [];
  yield* eachInSteps(index.pages, PAGES_PER_STEP, page => {
    const bound = sizeBoundOf(page, mask);
    if (bound > rule.largerThan) candidates.push({ page, bound });
  });
  return candidates.sort((a, b) => b.bound - a.bound);
}

function offerPage(page: FilePage, rule: ListRule, mask: Uint8Array, top: TopItems): void {
  const { sizes, classIds, modifiedTimes, firstId } = page;
  const { modifiedBefore } = rule;
  let { floor } = top;
  for (let slot = 0, end = sizes.length; slot < end; slot++) {
    if (sizes[slot] > floor && mask[classIds[slot]] && modifiedTimes[slot] < modifiedBefore) {
      top.offer(firstId + slot, sizes[slot]);
      floor = top.floor;
    }
  }
}

export function* largestFiles(index: FileIndex, rule: ListRule): Steps<FileEntry[]> {
  const mask = index.classes.maskOf(rule.accepts);
  const top = new TopItems(LIST_LENGTH, rule.largerThan);
  for (const { page, bound } of yield* candidatePages(index, rule, mask)) {
    if (bound <= top.floor) break;
    offerPage(page, rule, mask, top);
    yield;
  }
  const files: FileEntry[] = [];
  yield* eachInSteps(top.largestFirst(), ENTRIES_PER_STEP, id => files.push(index.entryOf(id)));
  return files.sort((a, b) => b.sizeBytes - a.sizeBytes || comparePaths(a.path, b.path));
}

function addPage(page: FilePage, rule: ListRule, mask: Uint8Array, total: Total): void {
  const { sizes, classIds, modifiedTimes } = page;
  const { largerThan, modifiedBefore } = rule;
  for (let slot = 0, end = sizes.length; slot < end; slot++) {
    if (mask[classIds[slot]] && sizes[slot] > largerThan && modifiedTimes[slot] < modifiedBefore) {
      total.bytes += sizes[slot];
      total.fileCount++;
    }
  }
}

export function* totalOf(index: FileIndex, rule: ListRule): Steps<Total> {
  if (rule.largerThan === REMOVED_SIZE && rule.modifiedBefore === Infinity) {
    const groups = index.classes.totals.filter(({ fileClass }) => rule.accepts(fileClass));
    return { bytes: sumOf(groups, g => g.bytes), fileCount: sumOf(groups, g => g.fileCount) };
  }
  const mask = index.classes.maskOf(rule.accepts);
  const total = { bytes: 0, fileCount: 0 };
  for (const { page } of yield* candidatePages(index, rule, mask)) {
    addPage(page, rule, mask, total);
    yield;
  }
  return total;
}
