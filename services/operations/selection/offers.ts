import type { PlanGroup } from '@/services/operations/plan/plan';
import { stakesOf } from '@/services/operations/plan/stakes';
import type { Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import type { FileFilter, QueryContext } from '@/services/storage/query/fileFilter';
import type { Matches } from '@/services/storage/query/matches';
import { matchFiles } from '@/services/storage/query/matchFiles';
import type { SavedList } from '@/services/storage/savedLists';
import { SUGGESTIONS, type Total } from '@/types/storage';

/** One row of Worth a look. */
export interface Offer extends Total, PlanGroup {
  /** A saved list's own id, or one made from the suggestion's. */
  id: string;
  filter: FileFilter;
  matches: Matches;
  /** Some of its files could not be got again. */
  holdsOwn: boolean;
}

export function isOfTrash({ suggestion, inTrash }: FileFilter): boolean {
  return suggestion === 'trash' || inTrash === true;
}

/** The saved lists, and then the suggestions that hold a file, the safest first. */
export function* offersOf(
  index: FileIndex,
  context: QueryContext,
  saved: SavedList[]
): Steps<Offer[]> {
  const suggested = [false, true].flatMap(fromCamera =>
    SUGGESTIONS.map(suggestion => ({
      id: `${suggestion}/${fromCamera}`,
      suggestion,
      filter: { suggestion, fromCamera },
    }))
  );
  const offers: Offer[] = [];
  for (const list of [
    ...saved.map(({ id, name, filter }) => ({ id, name, filter })),
    ...suggested,
  ]) {
    const filter: FileFilter = list.filter;
    const matches = yield* matchFiles(index, { ...filter, isRemovable: true }, context);
    const { bytes, fileCount } = matches;
    if (fileCount === 0 && !('name' in list)) continue;
    // The trash is the last place from which its files can be had back.
    offers.push({
      ...list,
      matches,
      bytes,
      fileCount,
      holdsOwn: isOfTrash(filter) || (yield* stakesOf(matches)).own > 0,
    });
  }
  return offers;
}

/** All of a burst would leave no shot of it. */
export function canBeTickedWhole({ filter, fileCount }: Offer): boolean {
  return fileCount > 0 && filter.suggestion !== 'bursts';
}
