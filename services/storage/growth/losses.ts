import { LargeMap } from '@/services/platform/steps/largeMap';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import type { Loss } from '@/services/storage/fileIndex/arrivals';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';

import { heirFinder } from './heirs';
import type { Moves, Unpaired } from './pairFiles';
import { seenBy, type FolderPairs } from './pairFolders';

interface Pairing {
  earlier: FileIndex;
  later: FileIndex;
  folderPairs: FolderPairs;
  moves: Moves;
}

const LOSSES_PER_STEP = 500;

/** Sums up neighbouring files, by their earlier folder. */
function addLosses(
  losses: Loss[],
  { page, slots }: Unpaired,
  periodStart: number,
  lostAt: number
): void {
  const { sizes, folders } = page;
  let inFolder: Loss[] = [];
  for (let i = 0; i < slots.length; i++) {
    const slot = slots[i];
    const folder = folders[slot];
    const newAt = page.newAt && page.newAt[slot] > periodStart ? page.newAt[slot] : 0;
    if (inFolder[0]?.folder !== folder) inFolder = [];
    let at = 0;
    while (at < inFolder.length && inFolder[at].newAt !== newAt) at++;
    if (at === inFolder.length) losses.push((inFolder[at] = { folder, bytes: 0, newAt, lostAt }));
    if (sizes[slot] > 0) inFolder[at].bytes += sizes[slot];
  }
}

/** The later scan's losses: the files that are `gone` now, and the earlier scan's that are still in the period. */
export function* lossesOf(
  { earlier, later, folderPairs, moves }: Pairing,
  gone: Unpaired[],
  laterOrder: number
): Steps<Loss[]> {
  const { periodStart } = later.arrivals;
  const fresh: Loss[] = [];
  yield* eachInSteps(gone, 1, page => addLosses(fresh, page, periodStart, laterOrder));
  const all = fresh.concat(earlier.arrivals.losses);
  if (all.length === 0) return [];

  const merged: Loss[] = [];
  const byKey = new LargeMap<Loss>();
  function keep(folder: number, bytes: number, { newAt, lostAt }: Loss): void {
    const key = `${newAt}/${lostAt}/${folder}`;
    const loss = byKey.get(key) ?? { folder, bytes: 0, newAt, lostAt };
    if (loss.bytes === 0) merged.push(loss);
    loss.bytes += bytes;
    byKey.set(key, loss);
  }

  // A new file that replaced another takes that loss along, or moving it would look like growth.
  const departures = new Map<number, Moves['ofNewFiles']>();
  yield* eachInSteps(moves.ofNewFiles, LOSSES_PER_STEP, move => {
    if (move.newAt <= periodStart || move.bytes === 0) return;
    if (!departures.get(move.from)?.push(move)) departures.set(move.from, [move]);
  });
  const lostBytes = new Float64Array(earlier.folders.length);
  yield* eachInSteps(fresh, 10 * LOSSES_PER_STEP, loss => (lostBytes[loss.folder] += loss.bytes));
  const isSeen = yield* seenBy(later, earlier, folderPairs.laterOf);
  const heirOf = heirFinder(earlier.folders, later.folders, folderPairs, moves.movedTo, lostBytes);
  yield* eachInSteps(all, LOSSES_PER_STEP, loss => {
    if (!isSeen[loss.folder] || loss.lostAt <= periodStart) return;
    let left = loss.bytes;
    const departed = (loss.newAt <= periodStart && departures.get(loss.folder)) || [];
    for (const move of departed) {
      const share = loss.lostAt <= move.newAt ? Math.min(left, move.bytes) : 0;
      if (share > 0) keep(move.to, share, loss);
      move.bytes -= share;
      if ((left -= share) === 0) break;
    }
    if (left > 0) keep(heirOf(loss.folder), left, loss);
  });
  return merged;
}
