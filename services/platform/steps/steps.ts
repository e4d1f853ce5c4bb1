import type { Device } from '@/services/platform/device/gateway';

/** Long work that yields every few milliseconds, so that a caller can keep the UI running. */
export type Steps<Result = void> = Generator<void, Result, void>;

const SLICE_MS = 3;

/** Runs the steps, and awaits `pause` whenever they have held the thread for a slice. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  pause: () => Promise<void>
): Promise<Result> {
  let sliceStart = Date.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
      await pause();
      sliceStart = Date.now();
    }
  }
}

export function runAtOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/**
 * Covers [0, count) in ranges, one a step. The loop belongs in `visit`: on Hermes a loop inside a
 * generator is several times slower.
 */
export function* inRanges(
  count: number,
  perStep: number,
  visit: (start: number, end: number) => void
): Steps {
  for (let start = 0; start < count; start += perStep) {
    visit(start, Math.min(start + perStep, count));
    yield;
  }
}

export function* eachInSteps<Item>(
  items: ArrayLike<Item>,
  perStep: number,
  visit: (item: Item, position: number) => void
): Steps {
  yield* inRanges(items.length, perStep, (start, end) => {
    for (let at = start; at < end && at < items.length; at++) visit(items[at], at);
  });
}

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  perStep: number,
  convert: (item: Item) => Result
): Steps<Result[]> {
  const results: Result[] = [];
  yield* eachInSteps(items, perStep, item => results.push(convert(item)));
  return results;
}

export function* filterInSteps<Item>(
  items: readonly Item[],
  perStep: number,
  accepts: (item: Item) => boolean
): Steps<Item[]> {
  const accepted: Item[] = [];
  yield* eachInSteps(items, perStep, item => accepts(item) && accepted.push(item));
  return accepted;
}

/** Undefined if the result is no longer wanted after one of the steps. */
export function* whileWanted<Result>(
  steps: Steps<Result>,
  isWanted: () => boolean
): Steps<Result | undefined> {
  while (isWanted()) {
    const step = steps.next();
    if (step.done) return step.value;
    yield;
  }
}

/** For work that must end whatever happens, because half of it would leave a wrong result. */
export function runToEnd<Result>(
  steps: Steps<Result>,
  device: Pick<Device, 'pause'>
): Promise<Result> {
  return runSteps(steps, () => device.pause().catch(() => {}));
}
