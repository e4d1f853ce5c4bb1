import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { sizeBoundOf, type FilePage } from '@/services/storage/fileIndex/filePage';

import type { Period } from './age';
import { foldedNamesOf, IN_NO_NAME, rarestFirst } from './foldedNames';
import { matchesOf, type Matches, type PageMatches } from './matches';

/** A filter in the form that the loop over files takes. */
export interface Predicate {
  classMask: Uint8Array;
  /** Null lets every folder through. */
  folderMask: Uint8Array | null;
  /** Not 0 at each folder that is left out, whatever `folderMask` says. */
  barredFolders: Uint8Array | null;
  largerThan: number;
  /** Null lets every file through, also one of unknown date. */
  period: Period | null;
  timesOn(page: FilePage): Float64Array;
  /** Null lets every file through. */
  newAfter: number | null;
  /** Folded. A name must hold every one. */
  words: string[];
}

/** The one test of whether a file is in a list. `ranges` are pairs of a first slot and an end. */
function matchPage(
  page: FilePage,
  ranges: number[],
  predicate: Predicate,
  [word = '', ...otherWords]: string[]
): PageMatches {
  const { sizes, classIds } = page;
  const { classMask, largerThan, period, newAfter } = predicate;
  const newAt = newAfter !== null && page.newAt;
  const { from = 0, before = 0 } = period ?? {};
  const { text, starts } = word ? foldedNamesOf(page) : { text: '', starts: page.nameStarts };
  // One search of the joined names finds a word's next hit, so the names before it cost little.
  let hit = text.indexOf(word);
  const otherHits = Array<number>(otherWords.length).fill(-1);
  const otherCount = otherWords.length;
  // On Hermes each read of a typed array counts, and these spare three of them.
  const times = period && predicate.timesOn(page);
  const isEveryClassIn = [...page.largestByClass.keys()].every(classId => classMask[classId]);
  const slots = new Uint16Array(sizes.length);
  let count = 0;
  let bytes = 0;
  for (let range = 0; range < ranges.length && hit >= 0; range += 2) {
    for (let slot = ranges[range], end = ranges[range + 1]; slot < end; slot++) {
      if (!isEveryClassIn && !classMask[classIds[slot]]) continue;
      if (newAt && newAt[slot] <= newAfter) continue;
      if (times) {
        const time = times[slot];
        if (time >= before || time < from) continue;
      }
      if (word) {
        const nameEnd = starts[slot + 1];
        if (hit >= nameEnd) continue;
        const start = starts[slot];
        if (hit < start && (hit = text.indexOf(word, start)) < 0) break;
        if (hit >= nameEnd) continue;
        let held = 0;
        for (; held < otherCount; held++) {
          let at = otherHits[held];
          // As an unsigned number, "not found" lies beyond every name.
          if (at < start) at = otherHits[held] = text.indexOf(otherWords[held], start) >>> 0;
          if (at >= nameEnd) break;
        }
        if (held < otherCount) continue;
      }
      const size = sizes[slot];
      if (size <= largerThan) continue;
      slots[count++] = slot;
      bytes += size;
    }
  }
  return { page, slots: slots.slice(0, count), bytes, sizeBound: sizeBoundOf(page, classMask) };
}

function rangesInFolders(
  { batch, sizes }: FilePage,
  { folderMask, barredFolders }: Predicate
): number[] {
  if (!folderMask && !barredFolders) return [0, sizes.length];
  const { spans } = batch;
  const ranges: number[] = [];
  // Neighbouring folders share a range, so an edge is noted only where the answer changes.
  let isInRange = false;
  for (
    let span = 0, start = 0, end = spans.length;
    span < end;
    start += spans[span + 1], span += 2
  ) {
    const folder = spans[span];
    const isWanted = folderMask?.[folder] !== 0 && !barredFolders?.[folder];
    if (isWanted !== isInRange) ranges.push(start);
    isInRange = isWanted;
  }
  if (isInRange) ranges.push(sizes.length);
  return ranges;
}

export function* matchPages(index: FileIndex, predicate: Predicate): Steps<Matches> {
  const found: PageMatches[] = [];
  const { words } = predicate;
  const pages = words.some(word => word.includes(IN_NO_NAME)) ? [] : index.pages;
  yield* eachInSteps(pages, 1, page => {
    if (sizeBoundOf(page, predicate.classMask) <= predicate.largerThan) return;
    if (predicate.newAfter !== null && !page.newAt) return;
    const sought = rarestFirst(words, page);
    if (!sought) return;
    const ranges = rangesInFolders(page, predicate);
    if (ranges.length > 0) found.push(matchPage(page, ranges, predicate, sought));
  });
  return matchesOf(index, found);
}
