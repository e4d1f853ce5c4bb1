import { overviewOf, type Overview } from '@/services/operations/plan/overview';
import { planTo, type Plan } from '@/services/operations/plan/plan';
import { stakesOf, type Stakes } from '@/services/operations/plan/stakes';
import { trashableTestOn } from '@/services/operations/plan/trashed';
import { filterInSteps, type Steps } from '@/services/platform/steps/steps';
import { isInTrash } from '@/services/storage/categories/fileClass';
import { narrow, ofClass } from '@/services/storage/query/matches';
import type { Volume } from '@/types/storage';

import { foldersEmptiedBy } from './emptiedFolders';
import type { Selection } from './selection';

/** What can be done with the ticked items, and what the user should know before choosing. */
export interface Ways {
  delete: Plan;
  /** Without what is in a trash already. It has no files where there is no such way. */
  trash: Plan;
  overview: Overview;
  untrashedOverview: Overview;
  stakes: Stakes | null;
  /** The folders that can go along when only trashed files are deleted. */
  emptiedFolders: string[];
}

const FILES_PER_STEP = 250;

export function* waysFor(plan: Plan, selection: Selection, volumes: Volume[]): Steps<Ways> {
  const files = selection.files ? yield* selection.files() : null;
  const overview = yield* overviewOf(plan.files);
  const ways: Ways = {
    delete: plan,
    trash: planTo('trash', [], plan.subject),
    overview,
    untrashedOverview: overview,
    stakes: files && (yield* stakesOf(files)),
    emptiedFolders: [],
  };
  if (!files || !ways.stakes) return ways;
  // When in doubt, a file is the user's own.
  ways.stakes.own += Math.max(0, plan.files.length - files.fileCount);
  const trashed = yield* narrow(files, ofClass(files.index, isInTrash));
  ways.trash.files =
    trashed.fileCount === 0
      ? plan.files
      : yield* filterInSteps(plan.files, FILES_PER_STEP, trashableTestOn(volumes));
  if (trashed.fileCount > 0) ways.untrashedOverview = yield* overviewOf(ways.trash.files);
  if (ways.trash.files.length + plan.folders.length === 0)
    ways.emptiedFolders = yield* foldersEmptiedBy(files);
  return ways;
}
