import type { Job, Outcome, Pace } from '@/services/operations/guard/executor';
import type { OperationServices } from '@/services/operations/operations';
import type { PlannedFile } from '@/services/operations/plan/plan';
import { Refusal } from '@/services/platform/errors/reasons';
import { inBatches, inParallel } from '@/services/platform/steps/inParallel';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import type { TaskContext } from '@/services/platform/task';

import type { Account } from './account';

const FOLDERS_AT_ONCE = 4;
const ITEMS_PER_STEP = 1000;

/** The folders level by level. None holds another of its own level, so those can go together. */
function* deepestFirst(folders: string[]): Steps<string[][]> {
  const levels: string[][] = [];
  yield* eachInSteps(folders, ITEMS_PER_STEP, path =>
    (levels[path.split('/').length] ??= []).push(path)
  );
  return levels.filter(Boolean).reverse();
}

/** Cuts the items into parts, and takes one from each part in turn. */
function interleaved<Item>(items: Item[], partCount: number): Item[] {
  const partLength = Math.ceil(items.length / partCount);
  const taken: Item[] = [];
  for (let turn = 0; turn < partLength; turn++)
    for (let at = turn; at < items.length; at += partLength) taken.push(items[at]);
  return taken;
}

/** Splits the files into runs that can go side by side. */
function* lanesOf(
  files: PlannedFile[],
  { filesPerCall, callsAtOnce, mustFollow, spreadsOut }: Pace
): Steps<PlannedFile[][]> {
  const lanes: PlannedFile[][] = [];
  let lane: PlannedFile[] = [];
  yield* eachInSteps(files, ITEMS_PER_STEP, file => {
    if (lane.length >= filesPerCall && !mustFollow?.(file, lane[lane.length - 1])) lane = [];
    if (lane.push(file) === 1) lanes.push(lane);
  });
  return spreadsOut ? interleaved(lanes, callsAtOnce) : lanes;
}

/** Takes a plan through the guard: its files in batches, then its folders. Throws why it had to stop. */
export async function carryOut(
  { guard, device, access, volumes, errorLog }: OperationServices,
  job: Job,
  account: Account,
  context: Omit<TaskContext<never>, 'report'>,
  onProgress: () => Promise<void>
): Promise<void> {
  const executor = guard.executorFor(job);
  context.onStop(() => device.engine.cancel(job.id));

  /** Without access, or on a pulled card, every item would merely look gone. */
  async function requireStorage(paths: string[]): Promise<void> {
    await access.require();
    await volumes.requireMounted(paths.concat(job.plan.target?.root ?? []));
  }

  /** Returns the files that there was no time for. */
  async function tryFiles(files: PlannedFile[]): Promise<PlannedFile[]> {
    context.throwIfStopped();
    const outcomes = await executor.run(files);
    const left: PlannedFile[] = [];
    const failed: [PlannedFile, Outcome][] = [];
    files.forEach((file, position) => {
      const outcome = outcomes[position];
      if (outcome === '') account.noteFile(file, outcome);
      else if (outcome === undefined || (outcome === 'CANCELLED' && context.isStopped))
        left.push(file);
      else failed.push([file, outcome]);
    });
    if (failed.length > 0) await requireStorage(failed.map(([{ path }]) => path));
    for (const [file, outcome] of failed) account.noteFile(file, outcome);
    await onProgress();
    if (outcomes.includes('OUTCOME_UNKNOWN')) throw new Refusal('OUTCOME_UNKNOWN');
    return left;
  }

  async function tryFolder(path: string): Promise<void> {
    context.throwIfStopped();
    const outcome = await Promise.resolve(executor.beforeRemoving?.(path))
      .then(() => guard.removeFolder(path))
      .then((): Outcome => '', errorLog.reasonCodeOf);
    if (outcome) await requireStorage([path]);
    account.noteFolder(path, outcome);
    await onProgress();
  }

  const { filesPerCall, callsAtOnce } = executor;
  try {
    await inParallel(await context.runSteps(lanesOf(job.plan.files, executor)), callsAtOnce, lane =>
      inBatches(lane, filesPerCall, 1, async batch => {
        for (let files = batch; files.length > 0;) files = await tryFiles(files);
      })
    );
    for (const level of await context.runSteps(deepestFirst(job.plan.folders)))
      await inParallel(level, FOLDERS_AT_ONCE, tryFolder);
  } finally {
    await executor.finish?.();
  }
}
