import { planToDelete, type Plan, type StayingFolder } from '@/services/operations/plan/plan';
import { eachInSteps, filterInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';
import { FIRST_ROW_COUNT, firstFiles } from '@/services/storage/query/firstRows';
import { allFiles, type Matches } from '@/services/storage/query/matches';
import type { FileEntry } from '@/types/storage';

import { folderTickOf, type TickedList } from './listTicks';

const FILES_PER_STEP = 5000;
const FOLDERS_PER_STEP = 250;

/** The largest lead, since a mistake with them matters most. The rest stay together by folder. */
export function* largestFirst(files: Matches): Steps<FileEntry[]> {
  const largest = yield* firstFiles(files, 'largest', FIRST_ROW_COUNT);
  const ids = new Set(largest.map(({ indexId }) => indexId));
  return largest.concat(
    yield* filterInSteps(yield* allFiles(files), FILES_PER_STEP, ({ indexId }) => !ids.has(indexId))
  );
}

/** The ticked files one by one, then the ticked folders that this empties. */
export function* planOf(state: TickedList): Steps<Plan> {
  const plan = planToDelete('dashboard', yield* largestFirst(state.files));
  if (!state.folders) return plan;
  const { goes, offer } = state.folders;
  const { folders } = state.files.index;
  const isListed = yield* folders.maskBeneath(state.list.browsed?.subfolderIds ?? []);
  const whole: number[] = [];
  yield* inRanges(goes.length, FOLDERS_PER_STEP, (start, end) => {
    for (let id = start; id < end; id++) {
      if (goes[id]) plan.folders.push(folders.pathOf(id));
      else if (isListed[id] && folderTickOf(state, id) === true) whole.push(id);
    }
  });
  const isInWhole = yield* folders.maskBeneath(whole);
  const stayingFolders: StayingFolder[] = [];
  yield* eachInSteps(offer.obstacles, FOLDERS_PER_STEP, ({ id, reason }) => {
    if (isInWhole[id]) stayingFolders.push({ path: folders.pathOf(id), reason });
  });
  return { ...plan, stayingFolders };
}
