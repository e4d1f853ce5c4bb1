import type { Outcome } from '@/services/operations/guard/guard';
import type { OperationServices } from '@/services/operations/operations';
import { FolderTotals } from '@/services/operations/plan/overview';
import {
  itemCountOf,
  needsKeptCopy,
  type PlannedFile,
  type Plan,
  type StayingFolder,
} from '@/services/operations/plan/plan';
import { errorCodeOf } from '@/services/platform/device/errors';
import { parentOf } from '@/services/platform/device/paths';
import type { ReasonCode } from '@/services/platform/errors/reasons';
import type { Failure } from '@/services/platform/records/schemas';
import { inParallel } from '@/services/platform/steps/inParallel';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import type { TaskContext } from '@/services/platform/task';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';
import type { FileEntry } from '@/types/storage';

import { tellMediaStore } from './mediaStore';

export interface OperationProgress {
  done: number;
  total: number;
}

export interface OperationResult {
  itemCount: number;
  doneCount: number;
  freedBytes: number;
  failures: Failure[];
  /** Something else had removed these first. */
  alreadyGone: string[];
  stayedFolders: StayingFolder[];
  /** Why the rest was not tried. */
  stoppedBy: ReasonCode | null;
}

const FILES_PER_CALL = 200;
/** Through FUSE each call mostly waits. */
const CALLS_AT_ONCE = 4;
const FOLDERS_PER_STEP = 1000;

/** The folders level by level. None holds another of its own level, so those can go together. */
function* deepestFirst(folders: string[]): Steps<string[][]> {
  const levels: string[][] = [];
  yield* eachInSteps(folders, FOLDERS_PER_STEP, path =>
    (levels[path.split('/').length] ??= []).push(path)
  );
  return levels.filter(Boolean).reverse();
}

/** Carries out one plan, and keeps the account of it. */
export class Cleanup {
  readonly summary: OperationResult;
  readonly removedByFolder = new FolderTotals();
  /** The folders above something that stayed, whose own row says why. */
  private readonly explainedFolders = new LargeMap<true>();
  private doneCount = 0;

  constructor(
    private readonly services: OperationServices,
    private readonly plan: Plan,
    private readonly changes: StorageChanges,
    private readonly context: TaskContext<OperationProgress>
  ) {
    this.summary = {
      itemCount: itemCountOf(plan),
      doneCount: 0,
      freedBytes: 0,
      failures: [],
      alreadyGone: [],
      stayedFolders: [...(plan.stayingFolders ?? [])],
      stoppedBy: null,
    };
  }

  /** Never throws: however it ends, the summary says what went. */
  async run(onProgress: () => Promise<void>): Promise<void> {
    try {
      await this.removeAll(onProgress);
    } catch (error) {
      const { access, errorLog } = this.services;
      this.summary.stoppedBy = errorLog.reasonCodeOf(await access.explain(error));
    }
  }

  private async removeAll(onProgress: () => Promise<void>): Promise<void> {
    const { services, plan, context } = this;
    const { reasonCodeOf } = services.errorLog;
    const id = services.device.newId();
    context.onStop(() => services.device.engine.cancel(id));
    const removeFiles = services.guard.fileRemoverFor(plan, id);
    // Duplicates go one at a time, since each is proved against what is there at that moment.
    const isOneByOne = plan.files.some(file => needsKeptCopy(plan, file));
    const size = isOneByOne ? 1 : FILES_PER_CALL;
    const starts = Array.from({ length: Math.ceil(plan.files.length / size) }, (_, i) => i * size);
    const step = async (count: number, work: () => Promise<void>): Promise<void> => {
      context.throwIfStopped();
      await work();
      this.doneCount += count;
      context.report(() => ({ done: this.doneCount, total: this.summary.itemCount }));
      await onProgress();
    };

    await inParallel(starts, isOneByOne ? 1 : CALLS_AT_ONCE, start => {
      const files = plan.files.slice(start, start + size);
      return step(files.length, async () => {
        const outcomes = await removeFiles(files).catch((error: unknown) =>
          Array<Outcome>(files.length).fill(reasonCodeOf(error))
        );
        await this.noteFiles(files, outcomes);
      });
    });
    for (const level of await context.runSteps(deepestFirst(plan.folders))) {
      await inParallel(level, CALLS_AT_ONCE, path =>
        step(1, async () =>
          this.noteFolder(
            path,
            await services.guard.removeFolder(path).then(() => '', reasonCodeOf)
          )
        )
      );
    }
  }

  private async noteFiles(files: PlannedFile[], outcomes: Outcome[]): Promise<void> {
    const { summary, changes } = this;
    const removed = files.filter((_, position) => !outcomes[position]);
    for (const file of removed) {
      changes.removedFiles.push(file);
      this.removedByFolder.add(file);
      summary.freedBytes += file.sizeBytes;
    }
    summary.doneCount += removed.length;
    await tellMediaStore(
      this.services.device,
      removed.map(({ path }) => path)
    );
    if (removed.length === files.length) return;

    await this.requireStorage(
      files.filter((_, position) => outcomes[position]).map(({ path }) => path)
    );
    const doubtful: FileEntry[] = [];
    files.forEach((file, position) => {
      const outcome = outcomes[position];
      if (!outcome || outcome === 'CANCELLED') return;
      const reason = outcome === 'WRONG_KIND' ? 'CHANGED' : outcome;
      if (reason === 'NOT_FOUND') summary.alreadyGone.push(file.path);
      else this.noteFailure({ path: file.path, reason });
      if (reason === 'NOT_FOUND' || reason === 'CHANGED') doubtful.push(file);
      if (reason === 'KEPT_COPY_CHANGED') doubtful.push(...(file.twinOf?.keptCopies ?? []));
    });
    await inParallel(doubtful, CALLS_AT_ONCE, file => this.noteAsItIs(file));
    if (outcomes.includes('CANCELLED')) this.context.throwIfStopped();
  }

  /** So that its row and its group follow, and another try does not fail in the same way. */
  private async noteAsItIs(file: FileEntry): Promise<void> {
    const now = await this.services.device.engine.inspectFile(file.path).catch(errorCodeOf);
    if (typeof now !== 'string') this.changes.editedFiles.push({ ...file, ...now });
    else if (now === 'NOT_FOUND' || now === 'WRONG_KIND') this.changes.removedFiles.push(file);
  }

  private async noteFolder(path: string, outcome: Outcome): Promise<void> {
    const { summary, changes } = this;
    if (outcome) await this.requireStorage([path]);
    if (!outcome || outcome === 'NOT_FOUND') {
      changes.removedFolders.push(path);
      if (outcome) summary.alreadyGone.push(path);
      else summary.doneCount++;
      return tellMediaStore(this.services.device, [path]);
    }
    const hasChanged = outcome === 'NOT_EMPTY' || outcome === 'WRONG_KIND';
    if (hasChanged) changes.filledFolders.push(path);
    if (!hasChanged || !this.plan.stayingFolders)
      return this.noteFailure({ path, reason: hasChanged ? 'CHANGED' : outcome });
    if (!this.explainedFolders.has(path)) summary.stayedFolders.push({ path, reason: 'filled' });
    this.explainFoldersAbove(path);
  }

  private noteFailure(failure: Failure): void {
    this.summary.failures.push(failure);
    this.explainFoldersAbove(failure.path);
  }

  private explainFoldersAbove(path: string): void {
    for (let above = parentOf(path); !this.explainedFolders.has(above); above = parentOf(above))
      this.explainedFolders.set(above, true);
  }

  /** Without access, or on a pulled card, every item would merely look gone. */
  private async requireStorage(paths: string[]): Promise<void> {
    await this.services.access.require();
    await this.services.volumes.requireMounted(paths);
  }
}
