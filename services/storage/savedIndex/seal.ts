import type { BundleContent } from '@/services/platform/records/bundles';
import { eachInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';

// The seal is the small file without which a saved index does not count. It holds the ids of removed
// folders and then, after this number, the index's losses.
const LOSSES_FOLLOW = -1;
const NUMBERS_PER_LOSS = 4;
const ROWS_PER_STEP = 1000;

export function* encodeSeal(index: FileIndex | null): Steps<BundleContent> {
  const numbers = (index?.removedFolders ?? []).concat(LOSSES_FOLLOW);
  yield* eachInSteps(index?.arrivals.losses ?? [], ROWS_PER_STEP, loss =>
    numbers.push(loss.folder, loss.bytes, loss.newAt, loss.lostAt)
  );
  return { text: '', numbers: new Float64Array(numbers) };
}

export function* applySeal(index: FileIndex, { numbers }: BundleContent): Steps {
  const split = numbers.includes(LOSSES_FOLLOW) ? numbers.indexOf(LOSSES_FOLLOW) : numbers.length;
  yield* inRanges(split, ROWS_PER_STEP, (start, end) =>
    numbers.subarray(start, end).forEach(folder => index.removeFolder(folder))
  );
  const losses = numbers.subarray(split + 1);
  yield* inRanges(losses.length, ROWS_PER_STEP * NUMBERS_PER_LOSS, (start, end) => {
    for (let at = start; at < end;) {
      index.arrivals.losses.push({
        folder: losses[at++],
        bytes: losses[at++],
        newAt: losses[at++],
        lostAt: losses[at++],
      });
    }
  });
}
