import { comparePaths } from '@/services/platform/device/paths';
import { sortInSteps } from '@/services/platform/steps/sortInSteps';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { sumOf } from '@/services/platform/sums';
import { burstsOf, type Burst } from '@/services/storage/bursts/findBursts';
import type { FileEntry, Total } from '@/types/storage';

import type { Sort } from './firstRows';
import type { Matches } from './matches';
import { idTestOf } from './matchSets';

/** A burst's files are the rows from `start` on. */
export interface ListedBurst extends Total {
  start: number;
  takenAt: number;
}

const BURSTS_PER_STEP = 200;

/** The matches burst by burst. It lists only whole bursts, so there may be more than `count` rows. */
export function* listBursts(
  matches: Matches,
  sort: Sort,
  count: number
): Steps<{ rows: FileEntry[]; bursts: ListedBurst[] }> {
  const { index } = matches;
  const isMatch = idTestOf(matches);
  const matching: (Burst & { bytes: number; key: number })[] = [];
  yield* eachInSteps(
    (yield* burstsOf(index)).bursts,
    BURSTS_PER_STEP,
    ({ takenAt, fileIds: all }) => {
      const fileIds = all.filter(isMatch);
      const bytes = sumOf(fileIds, id => index.sizeOf(id));
      const key = sort === 'largest' ? bytes : sort === 'newest' ? takenAt : -takenAt;
      if (fileIds.length > 0) matching.push({ takenAt, fileIds, bytes, key });
    }
  );
  const pathOf = ({ fileIds }: Burst): string => index.entryOf(fileIds[0]).path;
  const sorted = yield* sortInSteps(
    matching,
    (a, b) => b.key - a.key || comparePaths(pathOf(a), pathOf(b))
  );
  const rows: FileEntry[] = [];
  const bursts: ListedBurst[] = [];
  yield* eachInSteps(sorted, BURSTS_PER_STEP, ({ takenAt, fileIds, bytes }) => {
    if (rows.length >= count) return;
    bursts.push({ start: rows.length, takenAt, bytes, fileCount: fileIds.length });
    fileIds.forEach(id => rows.push(index.entryOf(id)));
  });
  return { rows, bursts };
}
