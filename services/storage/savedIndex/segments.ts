import {
  joinNumbers,
  numbersIn,
  readBatch,
  writeBatch,
  type BatchColumns,
} from '@/services/platform/device/walkBatch';
import type { BundleContent } from '@/services/platform/records/bundles';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { currentBatchOf, type FilePage } from '@/services/storage/fileIndex/filePage';

// A segment is some of a walk's batches, as the walk gave them. Nothing derived is saved, so a
// loaded index is built by the code that builds a scanned one, under the rules of the day.

/** Small enough to write within a frame, and so that a removal rewrites little. */
const ENTRIES_PER_SEGMENT = 8000;
const LENGTHS_PER_BATCH = 3;

export function splitIntoSegments(pages: FilePage[]): FilePage[][] {
  const segments: FilePage[][] = [];
  let entries = Infinity;
  for (const page of pages) {
    if (entries >= ENTRIES_PER_SEGMENT) {
      segments.push([]);
      entries = 0;
    }
    segments[segments.length - 1].push(page);
    entries += page.sizes.length + page.batch.folderNames.length;
  }
  return segments;
}

/**
 * The numbers start with the count of batches, and the lengths of the three parts of each. After the
 * batches comes each `newAt` column that there is, led by its batch's position.
 */
export function* encodeSegment(pages: FilePage[]): Steps<BundleContent> {
  const header = [pages.length];
  const texts: string[] = [];
  const columns: Float64Array[] = [];
  const arrivals: ArrayLike<number>[] = [];
  yield* eachInSteps(pages, 1, page => {
    const batch = currentBatchOf(page);
    const { fileNames, folderNames, numbers } = writeBatch(batch);
    if (batch.newAt) arrivals.push([columns.length], batch.newAt);
    header.push(fileNames.length, folderNames.length, numbers.length);
    texts.push(fileNames, folderNames);
    columns.push(numbersIn(numbers));
  });
  return { text: texts.join(''), numbers: joinNumbers([header, ...columns, ...arrivals]) };
}

export function* decodeSegment(
  { text, numbers }: BundleContent,
  visit: (batch: BatchColumns) => void
): Steps {
  const headerLength = 1 + numbers[0] * LENGTHS_PER_BATCH;
  let textAt = 0;
  let byteAt = numbers.byteOffset + headerLength * numbers.BYTES_PER_ELEMENT;
  let arrivalsAt = headerLength;
  for (let at = 1; at < headerLength; at += LENGTHS_PER_BATCH)
    arrivalsAt += numbers[at + 2] / numbers.BYTES_PER_ELEMENT;
  for (let at = 1, position = 0; at < headerLength; at += LENGTHS_PER_BATCH, position++) {
    const batch = readBatch({
      fileNames: text.slice(textAt, (textAt += numbers[at])),
      folderNames: text.slice(textAt, (textAt += numbers[at + 1])),
      numbers: new Uint8Array(numbers.buffer, byteAt, numbers[at + 2]),
    });
    if (numbers[arrivalsAt] === position)
      batch.newAt = numbers.subarray(++arrivalsAt, (arrivalsAt += batch.sizes.length));
    visit(batch);
    byteAt += numbers[at + 2];
    yield;
  }
}
