import { eachInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';
import { burstsOf } from '@/services/storage/bursts/findBursts';
import { isInTrash } from '@/services/storage/categories/fileClass';
import { isListed } from '@/services/storage/categories/visibility';
import { datesOf } from '@/services/storage/dates/pageDates';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { REMOVED_SIZE, sizeBoundOf, type FilePage } from '@/services/storage/fileIndex/filePage';
import { NONE } from '@/services/storage/fileIndex/folderTable';
import { hasManagedTrees, managedTreesOf } from '@/services/storage/fileIndex/managedTrees';

import { periodOf, type Period } from './age';
import { acceptsClass, type FileFilter, type QueryContext } from './fileFilter';
import { foldedNamesOf, IN_NO_NAME, searchWordsOf, slotsHolding } from './foldedNames';
import { allFiles, matchesOf, narrow, type Matches, type PageMatches } from './matches';
import { within } from './matchSets';
import { SUGGESTION_RULES } from './suggestions';

/** A filter in the form that the loop over files takes. */
interface Predicate {
  classMask: Uint8Array;
  /** Null lets every folder through. */
  folderMask: Uint8Array | null;
  /** Not 0 at each folder that is left out, whatever `folderMask` says. */
  barredFolders: Uint8Array | null;
  largerThan: number;
  /** Null lets every file through, also one of unknown date. */
  period: Period | null;
  timesOn(page: FilePage): Float64Array;
  /** Folded. A name must hold every one. */
  words: string[];
}

const FOLDERS_PER_STEP = 20_000;

function* folderMaskOf(
  index: FileIndex,
  filter: FileFilter,
  { protectedPaths }: QueryContext
): Steps<Uint8Array | null> {
  const { folders } = index;
  let mask: Uint8Array | null = null;
  if (filter.inFolder !== undefined) {
    mask = new Uint8Array(folders.length);
    const id = folders.finder()(filter.inFolder);
    if (id !== NONE) mask[id] = 1;
  } else if (filter.beneath) {
    mask = yield* folders.maskBeneath(
      filter.beneath.map(folders.finder()).filter(id => id !== NONE)
    );
  }
  if (protectedPaths.length === 0 || !(filter.isRemovable || filter.suggestion)) return mask;
  const isProtected = yield* folders.maskBeneathPaths(protectedPaths);
  const allowed = mask ?? new Uint8Array(folders.length).fill(1);
  yield* inRanges(folders.length, FOLDERS_PER_STEP, (start, end) => {
    for (let id = start; id < end; id++) if (isProtected[id]) allowed[id] = 0;
  });
  return allowed;
}

function* predicateOf(
  index: FileIndex,
  filter: FileFilter,
  context: QueryContext
): Steps<Predicate> {
  const rule = filter.suggestion && SUGGESTION_RULES[filter.suggestion];
  const managed = rule && !rule.entersManagedTrees && (yield* managedTreesOf(index));
  const { since, before = rule?.before } = filter;
  return {
    classMask: index.classes.maskOf(
      fileClass =>
        isListed(fileClass.visibility, index.scope.showHidden) &&
        acceptsClass(filter, fileClass) &&
        (!rule ||
          (rule.accepts(fileClass) && isInTrash(fileClass) === (filter.suggestion === 'trash')))
    ),
    folderMask: yield* folderMaskOf(index, filter, context),
    barredFolders: managed && hasManagedTrees(managed) ? managed : null,
    largerThan: Math.max(
      REMOVED_SIZE,
      filter.largerThan ?? REMOVED_SIZE,
      rule?.largerThan ?? REMOVED_SIZE
    ),
    words: searchWordsOf(filter.search),
    period: periodOf({ since, before }, context.now),
    timesOn: page => (rule?.goesByArrival ? page.modifiedTimes : datesOf(index, page).dates),
  };
}

/** Tests all but the names. `ranges` are pairs of a first slot and an end. */
function matchPage(page: FilePage, ranges: number[], predicate: Predicate): PageMatches {
  const { sizes, classIds } = page;
  const { classMask, largerThan, period } = predicate;
  const { from = 0, before = 0 } = period ?? {};
  // On Hermes each read of a typed array counts, and these spare three of them.
  const times = period && predicate.timesOn(page);
  const isEveryClassIn = [...page.largestByClass.keys()].every(classId => classMask[classId]);
  const slots = new Uint16Array(sizes.length);
  let count = 0;
  let bytes = 0;
  for (let range = 0; range < ranges.length; range += 2) {
    for (let slot = ranges[range], end = ranges[range + 1]; slot < end; slot++) {
      if (!isEveryClassIn && !classMask[classIds[slot]]) continue;
      const size = sizes[slot];
      if (size <= largerThan) continue;
      if (times) {
        const time = times[slot];
        if (time >= before || time < from) continue;
      }
      slots[count++] = slot;
      bytes += size;
    }
  }
  return { page, slots: slots.slice(0, count), bytes, sizeBound: sizeBoundOf(page, classMask) };
}

function holdingAll(words: string[], matches: PageMatches): PageMatches {
  const { page } = matches;
  const slots = words.reduce((left, word) => slotsHolding(page, left, word), matches.slots);
  if (slots.length === matches.slots.length) return matches;
  const { sizes } = page;
  let bytes = 0;
  for (let position = 0, end = slots.length; position < end; position++)
    bytes += sizes[slots[position]];
  return { ...matches, slots, bytes };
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

function* matchPages(index: FileIndex, predicate: Predicate): Steps<Matches> {
  const found: PageMatches[] = [];
  const { words } = predicate;
  const pages = words.some(word => word.includes(IN_NO_NAME)) ? [] : index.pages;
  yield* eachInSteps(pages, 1, page => {
    if (sizeBoundOf(page, predicate.classMask) <= predicate.largerThan) return;
    if (!words.every(word => foldedNamesOf(page).text.includes(word))) return;
    const ranges = rangesInFolders(page, predicate);
    if (ranges.length > 0) found.push(holdingAll(words, matchPage(page, ranges, predicate)));
  });
  return matchesOf(index, found);
}

/** The one query: every list, total and suggestion is some use of what this returns. */
export function* matchFiles(
  index: FileIndex,
  filter: FileFilter,
  context: QueryContext
): Steps<Matches> {
  const matches = yield* matchPages(index, yield* predicateOf(index, filter, context));
  const { suggestion } = filter;
  if (suggestion === 'bursts') return yield* within((yield* burstsOf(index)).files, matches);
  const pick = suggestion && SUGGESTION_RULES[suggestion].pick;
  if (!pick) return matches;
  // It sees every candidate, so that no other filter can change which is the newest.
  const candidates = yield* matchPages(index, yield* predicateOf(index, { suggestion }, context));
  const picked = new Set(pick(yield* allFiles(candidates)).map(({ indexId }) => indexId));
  return yield* narrow(
    matches,
    ({ firstId }) =>
      slot =>
        picked.has(firstId + slot)
  );
}
