import type { PlannedFile } from '@/services/operations/plan/plan';
import type { BundleContent } from '@/services/platform/records/bundles';
import { eachInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';

// A row is a path, a size and a time. A moved file has a second row for its origin, which has one of
// these in place of a size. Each path starts with a slash and holds no two in a row, so one more
// separates them.
const COPIED = -1;
const WAS_THERE = -2;

const ROWS_PER_STEP = 1000;

export function* encodeReceipt(files: PlannedFile[]): Steps<BundleContent> {
  const paths: string[] = [];
  const numbers: number[] = [];
  yield* eachInSteps(files, ROWS_PER_STEP, ({ path, sizeBytes, modifiedAt, origin }) => {
    paths.push(path);
    numbers.push(sizeBytes, modifiedAt);
    if (!origin) return;
    paths.push(origin.path);
    numbers.push(origin.wasThere ? WAS_THERE : COPIED, origin.modifiedAt);
  });
  return { text: paths.join('/'), numbers: new Float64Array(numbers) };
}

export function* decodeReceipt({ text, numbers }: BundleContent): Steps<PlannedFile[]> {
  const paths = text.slice(1).split('//');
  const files: PlannedFile[] = [];
  yield* inRanges(paths.length, ROWS_PER_STEP, (start, end) => {
    for (let row = start; row < end; row++) {
      const path = `/${paths[row]}`;
      const sizeBytes = numbers[2 * row];
      const modifiedAt = numbers[2 * row + 1];
      if (sizeBytes >= 0) files.push({ path, sizeBytes, modifiedAt });
      else files[files.length - 1].origin = { path, modifiedAt, wasThere: sizeBytes === WAS_THERE };
    }
  });
  return files;
}
