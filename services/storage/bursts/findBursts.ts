import { comparePaths } from '@/services/platform/device/paths';
import { sortInSteps } from '@/services/platform/steps/sortInSteps';
import {
  eachInSteps,
  filterInSteps,
  mapInSteps,
  type Steps,
} from '@/services/platform/steps/steps';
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
/** Copying writes photos within seconds too, with pauses of up to a minute for the videos among them. */
const COPYING = { longestGapMs: 60_000, leastFiles: 21 };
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
  const names = new Set<string>();
  return (
    run.length >= LEAST_SHOTS &&
    run.some(({ name }) => names.add(shotNameOf(name)).size === LEAST_SHOTS)
  );
}

function* runsOf(shots: Shot[], longestGapMs: number): Steps<Shot[][]> {
  const runs: Shot[][] = [];
  let last: Shot | undefined;
  yield* eachInSteps(shots, SHOTS_PER_STEP, shot => {
    if (last?.folder !== shot.folder || shot.time - last.time > longestGapMs) runs.push([]);
    runs[runs.length - 1].push((last = shot));
  });
  return runs;
}

/** Leaves out the shots that only their modified times speak for, where those look like a copy's. */
function* withoutCopied(shots: Shot[]): Steps<Shot[]> {
  const undated = yield* filterInSteps(shots, SHOTS_PER_STEP, ({ name }) => !namedDayOf(name));
  const copied = new Set<Shot>();
  for (const run of yield* runsOf(undated, COPYING.longestGapMs)) {
    if (run.length >= COPYING.leastFiles)
      yield* eachInSteps(run, SHOTS_PER_STEP, shot => copied.add(shot));
  }
  return yield* filterInSteps(shots, SHOTS_PER_STEP, shot => !copied.has(shot));
}

function* findBursts(index: FileIndex): Steps<Bursts> {
  const pages = yield* mapInSteps(index.pages, 1, page => shotsOn(index, page));
  const shots = yield* sortInSteps(
    yield* crowdedShots(pages),
    (a, b) => a.folder - b.folder || a.time - b.time || comparePaths(a.name, b.name)
  );
  const runs = yield* runsOf(yield* withoutCopied(shots), LONGEST_GAP_MS);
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
