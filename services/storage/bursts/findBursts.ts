import { comparePaths } from '@/services/platform/device/paths';
import { sortInSteps } from '@/services/platform/steps/sortInSteps';
import { eachInSteps, mapInSteps, type Steps } from '@/services/platform/steps/steps';
import { sumOf } from '@/services/platform/sums';
import { namedDayOf } from '@/services/storage/dates/namedTime';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { nameAt, REMOVED_SIZE } from '@/services/storage/fileIndex/filePage';
import type { Matches } from '@/services/storage/query/matches';
import { matchesOfIds } from '@/services/storage/query/matchSets';

import { shotNameOf, shotsOn, type PageShots } from './shots';

export interface Burst {
  takenAt: number;
  /** In the order that they were taken. */
  fileIds: number[];
}

export interface Bursts {
  bursts: Burst[];
  files: Matches;
}

interface Shot {
  fileId: number;
  folder: number;
  time: number;
  name: string;
}

const LONGEST_GAP_MS = 2000;
const LEAST_SHOTS = 3;
/** Phones end a burst here. A longer run that only modified times speak for is a copied folder. */
const MOST_UNDATED_SHOTS = 100;
const SHOTS_PER_STEP = 500;
const CELLS_PER_SHOT = 32;

/**
 * The shots with two more close by, and a few by chance. Counting them into cells of two seconds
 * spares Hermes the sort of a whole camera roll.
 */
function* crowdedShots(pages: PageShots[]): Steps<Shot[]> {
  const size = 1 + CELLS_PER_SHOT * sumOf(pages, ({ slots }) => slots.length);
  const counts = new Uint8ClampedArray(size);
  yield* eachInSteps(pages, 1, ({ times }) => {
    for (let i = 0; i < times.length; i++) counts[Math.floor(times[i] / LONGEST_GAP_MS) % size]++;
  });
  const crowded: Shot[] = [];
  yield* eachInSteps(pages, 1, ({ page, slots, times }) => {
    for (let i = 0; i < times.length; i++) {
      const cell = Math.floor(times[i] / LONGEST_GAP_MS);
      let near = 0;
      for (let other = cell - 2; other <= cell + 2; other++) near += counts[other % size];
      const slot = slots[i];
      if (near < LEAST_SHOTS || page.sizes[slot] === REMOVED_SIZE) continue;
      const folder = page.folders[slot];
      crowded.push({
        fileId: page.firstId + slot,
        folder,
        time: times[i],
        name: nameAt(page, slot),
      });
    }
  });
  return crowded;
}

function isBurst(run: Shot[]): boolean {
  if (run.length < LEAST_SHOTS) return false;
  const sample = run.slice(0, 2 * MOST_UNDATED_SHOTS + 1);
  const shotCount = new Set(sample.map(({ name }) => shotNameOf(name))).size;
  return (
    shotCount >= LEAST_SHOTS &&
    (shotCount <= MOST_UNDATED_SHOTS || sample.every(({ name }) => namedDayOf(name)))
  );
}

function* findBursts(index: FileIndex): Steps<Bursts> {
  const pages = yield* mapInSteps(index.pages, 1, page => shotsOn(index, page));
  const shots = yield* sortInSteps(
    yield* crowdedShots(pages),
    (a, b) => a.folder - b.folder || a.time - b.time || comparePaths(a.name, b.name)
  );
  const runs: Shot[][] = [];
  let last: Shot | undefined;
  yield* eachInSteps(shots, SHOTS_PER_STEP, shot => {
    if (last?.folder !== shot.folder || shot.time - last.time > LONGEST_GAP_MS) runs.push([]);
    runs[runs.length - 1].push((last = shot));
  });
  const bursts: Burst[] = [];
  const allIds: number[] = [];
  yield* eachInSteps(runs, SHOTS_PER_STEP / 10, run => {
    if (!isBurst(run)) return;
    bursts.push({ takenAt: run[0].time, fileIds: run.map(({ fileId }) => fileId) });
    run.forEach(({ fileId }) => allIds.push(fileId));
  });
  return { bursts, files: yield* matchesOfIds(index, allIds) };
}

const known = new WeakMap<FileIndex, { version: string; found: Bursts }>();

/** Three or more of the camera's photos in one folder, each within two seconds of the one before. */
export function* burstsOf(index: FileIndex): Steps<Bursts> {
  const version = `${index.pages.length}/${index.fileCount}`;
  const earlier = known.get(index);
  const found = earlier?.version === version ? earlier.found : yield* findBursts(index);
  known.set(index, { version, found });
  return found;
}
