import type { StayingFolder } from '@/services/operations/plan/plan';
import { FolderMark } from '@/services/platform/device/walkBatch';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { isStandardFolder } from '@/services/storage/categories/standardFolders';
import { FILLED_MARK, REMOVED_MARK } from '@/services/storage/fileIndex/folderTable';
import type { Matches } from '@/services/storage/query/matches';

// Nothing is removed recursively. Ticking a folder ticks each file in it that the list holds, and
// each folder that this would empty. The arrays here are by folder id.

/** What can be ticked in the subfolders of a browsed folder. */
export interface FolderOffer {
  /** 1 for a folder that goes once all that is offered in it has. */
  canGo: Uint8Array;
  /** The files and folders that can go, at any depth and with the folder itself. */
  itemCounts: Int32Array;
  /** The folders that stay for a reason of their own, and not for a subfolder's. */
  obstacles: { id: number; reason: StayingFolder['reason'] }[];
}

export interface FolderTicks {
  /** 1 for a folder that goes. All that is offered in it is ticked too. */
  goes: Uint8Array;
  /** As the offer's, for what is ticked. */
  itemCounts: Int32Array;
}

function* countByFolder({ index, pages }: Matches): Steps<Int32Array> {
  const counts = new Int32Array(index.folders.length);
  yield* eachInSteps(pages, 1, ({ page: { folders }, slots }) => {
    for (let position = 0, end = slots.length; position < end; position++)
      counts[folders[slots[position]]]++;
  });
  return counts;
}

export function* folderOfferOf(
  removable: Matches,
  subfolderIds: number[],
  protectedPaths: string[]
): Steps<FolderOffer> {
  const { folders } = removable.index;
  const { marks, fileCounts } = folders;
  const isListed = yield* folders.maskBeneath(subfolderIds);
  const isProtected = yield* folders.maskBeneathPaths(protectedPaths);
  const ownCounts = yield* countByFolder(removable);
  const inSubfolders = new Int32Array(folders.length);
  const holdsHiddenFolder = new Uint8Array(folders.length);
  const canGo = isListed.slice();
  const itemCounts = ownCounts.slice();
  const obstacles: FolderOffer['obstacles'] = [];

  function obstacleAt(id: number): StayingFolder['reason'] | null {
    if (isProtected[id]) return 'protected';
    if (marks[id]) return marks[id] & FILLED_MARK ? 'filled' : 'unscanned';
    if (isStandardFolder(folders.relativePathOf(id))) return 'standard';
    const holdsHiddenFile = ownCounts[id] < fileCounts[id] - inSubfolders[id];
    return holdsHiddenFile || holdsHiddenFolder[id] ? 'hidden' : null;
  }

  yield* folders.bottomUp((id, parent) => {
    if (!isListed[id] || marks[id] & REMOVED_MARK) return void (canGo[id] = 0);
    const reason = obstacleAt(id);
    if (reason || !canGo[id]) canGo[id] = canGo[parent] = 0;
    // A hidden folder is not named, so its parent speaks for it.
    if (marks[id] & FolderMark.hidden) holdsHiddenFolder[parent] = 1;
    else if (reason && !isProtected[parent]) obstacles.push({ id, reason });
    inSubfolders[parent] += fileCounts[id];
    itemCounts[parent] += itemCounts[id] += canGo[id];
  });
  return { canGo, itemCounts, obstacles };
}

/** Of the wanted folders, only those go that these files leave empty. */
export function* folderTicksOf(
  offer: FolderOffer,
  files: Matches,
  isWanted: (id: number) => boolean
): Steps<FolderTicks> {
  const itemCounts = yield* countByFolder(files);
  const goes = new Uint8Array(itemCounts.length);
  yield* files.index.folders.bottomUp((id, parent) => {
    if (offer.canGo[id] && itemCounts[id] + 1 === offer.itemCounts[id] && isWanted(id))
      goes[id] = 1;
    itemCounts[parent] += itemCounts[id] += goes[id];
  });
  return { goes, itemCounts };
}
