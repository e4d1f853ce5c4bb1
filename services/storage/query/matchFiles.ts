import { inRanges, type Steps } from '@/services/platform/steps/steps';
import { burstsOf } from '@/services/storage/bursts/findBursts';
import { isInTrash } from '@/services/storage/categories/fileClass';
import { isListed } from '@/services/storage/categories/visibility';
import { datesOf } from '@/services/storage/dates/pageDates';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { arrivalTimesOn, REMOVED_SIZE } from '@/services/storage/fileIndex/filePage';
import { NONE } from '@/services/storage/fileIndex/folderTable';
import { hasManagedTrees, managedTreesOf } from '@/services/storage/fileIndex/managedTrees';

import { periodOf } from './age';
import { acceptsClass, type FileFilter, type QueryContext } from './fileFilter';
import { searchWordsOf } from './foldedNames';
import { allFiles, narrow, type Matches } from './matches';
import { matchPages, type Predicate } from './matchPages';
import { within } from './matchSets';
import { SUGGESTION_RULES } from './suggestions';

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
  const barred = filter.outside?.map(folders.finder()) ?? [];
  // Under a new name, its files would join a list that was made to leave them out.
  if (barred.includes(NONE)) return new Uint8Array(folders.length);
  for (const path of filter.isRemovable || filter.suggestion ? protectedPaths : [])
    barred.push(...(yield* folders.findInAnyCase(path)));
  if (barred.length === 0) return mask;
  const isBarred = yield* folders.maskBeneath(barred);
  const allowed = mask ?? new Uint8Array(folders.length).fill(1);
  yield* inRanges(folders.length, FOLDERS_PER_STEP, (start, end) => {
    for (let id = start; id < end; id++) if (isBarred[id]) allowed[id] = 0;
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
  if (filter.isNew || rule?.goesByArrival) yield* index.arrivals.settled();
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
    newAfter: filter.isNew ? index.arrivals.periodStart : null,
    period: periodOf({ since, before }, context.now),
    timesOn: page => (rule?.goesByArrival ? arrivalTimesOn(page) : datesOf(index, page).dates),
  };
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
