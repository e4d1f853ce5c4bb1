import { LargeMap } from '@/services/platform/steps/largeMap';
import { eachInSteps, filterInSteps, type Steps } from '@/services/platform/steps/steps';

type SizeOf<Item> = (item: Item) => number;

/** More than a phone has cores, so that none idles between two calls. */
export const CALLS_AT_ONCE = 8;
// Small files share a call to the engine, which would otherwise cost more than reading them.
const ITEMS_PER_CALL = 64;
const BYTES_PER_CALL = 4_000_000;
const FILES_PER_STEP = 1000;

/** A smaller file costs more to open than to hash, and one that differs would be opened twice. */
const LEAST_COMPARED_BYTES = 65_536;
/** The engine has all files of a set open at once. */
const FILES_PER_SET = 16;
/** A set of this size takes so little time that it is never worth splitting. */
const SMALL_SET_BYTES = 64_000_000;

/**
 * Sets of two or more files of one size, of which only the first needs hashing, and the files that
 * are in no set. One thread reads a set, so none gets more than a thread's share of the bytes: a
 * few huge files are done sooner if each is hashed on a core of its own.
 */
export function* setsToCompare(
  fileIds: number[],
  sizeOf: SizeOf<number>
): Steps<{ sets: number[][]; rest: number[] }> {
  const large: number[] = [];
  const rest: number[] = [];
  let totalBytes = 0;
  yield* eachInSteps(fileIds, FILES_PER_STEP, fileId => {
    const size = sizeOf(fileId);
    totalBytes += size;
    (size < LEAST_COMPARED_BYTES ? rest : large).push(fileId);
  });

  const mostBytes = Math.max(SMALL_SET_BYTES, totalBytes / CALLS_AT_ONCE);
  const latestBySize = new LargeMap<number[]>();
  const begun: number[][] = [];
  yield* eachInSteps(large, FILES_PER_STEP / 4, fileId => {
    const size = sizeOf(fileId);
    const set = latestBySize.get(String(size));
    if (set && set.length < FILES_PER_SET && (set.length + 1) * size <= mostBytes) set.push(fileId);
    else {
      const next = [fileId];
      begun.push(next);
      latestBySize.set(String(size), next);
    }
  });
  const sets = yield* filterInSteps(begun, FILES_PER_STEP, set => {
    if (set.length === 1) rest.push(set[0]);
    return set.length > 1;
  });
  return { sets, rest };
}

export function* splitIntoCalls<Item>(items: Item[], sizeOf: SizeOf<Item>): Steps<Item[][]> {
  const calls: Item[][] = [];
  let bytes = Infinity;
  yield* eachInSteps(items, FILES_PER_STEP, item => {
    if (bytes >= BYTES_PER_CALL || calls[calls.length - 1].length >= ITEMS_PER_CALL) {
      calls.push([]);
      bytes = 0;
    }
    calls[calls.length - 1].push(item);
    bytes += sizeOf(item);
  });
  return calls;
}
