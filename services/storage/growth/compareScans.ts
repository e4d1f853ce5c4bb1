import {
  eachInSteps,
  filterInSteps,
  inRanges,
  mapInSteps,
  type Steps,
} from '@/services/platform/steps/steps';
import { noChanges } from '@/services/storage/changes/changeFeed';
import { applyChanges } from '@/services/storage/fileIndex/applyChanges';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { setNewAt } from '@/services/storage/fileIndex/filePage';
import type { FilePlace } from '@/services/storage/fileIndex/findFiles';
import { NONE } from '@/services/storage/fileIndex/folderTable';

import { lossesOf } from './losses';
import { pairFiles, unpairedOn, type Moves, type Side, type Unpaired } from './pairFiles';
import { pairFolders, seenBy } from './pairFolders';

const FOLDERS_PER_STEP = 20_000;

/** Leaves out the pages on which no folder has a key. */
function* byFolder(pages: Unpaired[], folderKeys: Int32Array): Steps<Side> {
  const hasKey = ({ page }: Unpaired): boolean =>
    page.batch.spans.some((folder, at) => at % 2 === 0 && folderKeys[folder] !== NONE);
  return { pages: yield* filterInSteps(pages, 4, hasKey), folderKeys };
}

/**
 * Tells the later of two complete scans which of its files are new, and what others have removed.
 * Files are paired by path and size, then by size and time wherever they lie, namesakes first.
 * `removedByApp` went in a job that is still under way, so the earlier scan still lists them.
 */
export function* compareScans(
  earlier: FileIndex,
  later: FileIndex,
  laterOrder: number,
  removedByApp: FilePlace[] = []
): Steps {
  yield* earlier.arrivals.settled();
  const folderPairs = yield* pairFolders(earlier.folders, later.folders);
  const { laterOf, earlierOf } = folderPairs;
  const ownIds = new Int32Array(earlierOf.length);
  yield* inRanges(ownIds.length, FOLDERS_PER_STEP, (start, end) => {
    for (let id = start; id < end; id++) ownIds[id] = earlierOf[id] === NONE ? NONE : id;
  });
  const gone = { pages: yield* mapInSteps(earlier.pages, 4, unpairedOn) };
  const come = { pages: yield* mapInSteps(later.pages, 4, unpairedOn) };
  const moves: Moves = { movedTo: new Int32Array(laterOf.length).fill(NONE), ofNewFiles: [] };
  const inFolder = yield* byFolder(gone.pages, laterOf);
  const inSameFolder = yield* byFolder(come.pages, ownIds);
  for (const isRough of [true, false])
    yield* pairFiles(inFolder, inSameFolder, { needsSameName: true, isRough });
  for (const isRough of [true, false])
    yield* pairFiles(gone, come, { needsSameName: true, isRough, moves });
  yield* pairFiles(gone, come, { needsSameName: false, moves });

  const wasSeen = yield* seenBy(earlier, later, earlierOf);
  yield* eachInSteps(come.pages, 1, ({ page, slots }) =>
    slots.forEach(slot => wasSeen[page.folders[slot]] && setNewAt(page, slot, laterOrder))
  );

  yield* applyChanges(earlier, { ...noChanges(), removedFiles: removedByApp });
  later.arrivals.losses = yield* lossesOf(
    { earlier, later, folderPairs, moves },
    gone.pages,
    laterOrder
  );
}
