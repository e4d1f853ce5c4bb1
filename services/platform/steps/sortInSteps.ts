import { inRanges, type Steps } from './steps';

const SORTED_AT_ONCE = 128;
const MERGED_PER_STEP = 1000;

type Compare<Item> = (a: Item, b: Item) => number;

function* merge<Item>(left: Item[], right: Item[], compare: Compare<Item>): Steps<Item[]> {
  const merged: Item[] = [];
  let [l, r] = [0, 0];
  yield* inRanges(left.length + right.length, MERGED_PER_STEP, (start, end) => {
    for (let position = start; position < end; position++) {
      const isLeftNext = r === right.length || (l < left.length && compare(left[l], right[r]) <= 0);
      merged.push(isLeftNext ? left[l++] : right[r++]);
    }
  });
  return merged;
}

/** A sorted copy. `Array.sort` is one step, and takes Hermes half a second for 50,000 items. */
export function* sortInSteps<Item>(items: readonly Item[], compare: Compare<Item>): Steps<Item[]> {
  let runs: Item[][] = [];
  yield* inRanges(items.length, SORTED_AT_ONCE, (start, end) =>
    runs.push(items.slice(start, end).sort(compare))
  );
  while (runs.length > 1) {
    const longer: Item[][] = [];
    for (let i = 0; i < runs.length; i += 2)
      longer.push(yield* merge(runs[i], runs[i + 1] ?? [], compare));
    runs = longer;
  }
  return runs[0] ?? [];
}
