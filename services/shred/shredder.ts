import { tellMediaStore } from '@/services/cleanup/mediaStore';
import type { Core } from '@/services/core';
import { nameOf } from '@/services/device/paths';
import type { Removal } from '@/services/fileIndex/removeFromIndex';
import { KEPT_JOBS, type Collection } from '@/services/records/collection';
import type { PassCount, ShredJob } from '@/services/records/schemas';
import { AppError, CancelledError, reasonOf } from '@/services/runs/errors';
import { Run, type Job } from '@/services/runs/run';

import { renameAndDelete } from './renameAndDelete';
import { overwriteOnce } from './overwrite';
import { CONFIRMATION_WORD, isConfirmation, PASS_PATTERNS, progressOf } from './passPlan';
import { CANNOT_WRITE, requireSameFile, resolveTarget, type ShredTarget } from './shredTarget';

/** Changes the job's record, stores it and shows it. */
type Advance = (change: Partial<ShredJob>) => Promise<ShredJob>;

export class Shredder {
  /** Its progress is the job's record as it stands. */
  readonly run: Run<ShredJob, ShredJob>;

  constructor(
    private readonly core: Core,
    private readonly jobs: Collection<ShredJob>,
    private readonly applyRemoval: (removal: Removal) => Promise<void>
  ) {
    this.run = new Run('shred', core.device, core.access);
  }

  /** Opens the system's picker. Null when the user closes it. */
  async choose(): Promise<ShredTarget | null> {
    const { device, access, volumes } = this.core;
    await access.require();
    const picked = await device.pickDocument();
    if (!picked) return null;
    await access.require();
    await volumes.refresh();
    return resolveTarget(device, picked, volumes.mounted);
  }

  /** Resolves with the finished job, whether it is done, cancelled or failed. */
  async shred(target: ShredTarget, passes: PassCount, typed: string): Promise<ShredJob> {
    if (!isConfirmation(typed)) throw new AppError(`Type ${CONFIRMATION_WORD} to confirm`);
    const queued: ShredJob = {
      id: this.core.device.newId(),
      order: this.jobs.nextOrder(),
      fileName: nameOf(target.path),
      originalPath: target.path,
      sizeBytes: target.sizeBytes,
      passes,
      status: 'queued',
      currentPass: 0,
      progress: 0,
      partlyOverwritten: false,
      error: null,
      startedAt: Date.now(),
      finishedAt: null,
    };
    return this.core.lock.hold(() =>
      this.run.start(queued, job => this.carryOut(target, queued, job))
    );
  }

  private async carryOut(
    target: ShredTarget,
    queued: ShredJob,
    job: Job<ShredJob>
  ): Promise<ShredJob> {
    const { device, access } = this.core;
    let record = queued;
    const advance: Advance = async change => {
      record = { ...record, ...change };
      job.report(() => record, true);
      await this.jobs.put(record);
      return record;
    };

    await advance({});
    await this.jobs.keepNewest(KEPT_JOBS);
    try {
      await this.overwrite(target, queued.passes, job, advance, progress => {
        record = { ...record, progress };
        job.report(() => record);
      });
      // The path may have come to name another file while this one was open.
      await requireSameFile(device, target, true);
      await advance({ status: 'deleting', progress: 1 });
      await renameAndDelete(device, target.path);
    } catch (error) {
      const cause = await access.explain(error);
      const isCancelled = cause instanceof CancelledError;
      return advance({
        status: isCancelled ? 'cancelled' : 'failed',
        error: isCancelled ? null : reasonOf(cause),
        finishedAt: Date.now(),
      });
    }
    await tellMediaStore(device, [target.path]);
    await this.applyRemoval({ files: [target], folders: [] });
    return advance({ status: 'done', partlyOverwritten: false, finishedAt: Date.now() });
  }

  private async overwrite(
    target: ShredTarget,
    passes: PassCount,
    job: Job<ShredJob>,
    advance: Advance,
    onProgress: (progress: number) => void
  ): Promise<void> {
    const { device } = this.core;
    const handle = device.newId();
    await device.engine.openForOverwrite(handle, target.path).catch(() => {
      throw new AppError(CANNOT_WRITE);
    });
    try {
      await requireSameFile(device, target, false);
      for (const [index, pattern] of PASS_PATTERNS[passes].entries()) {
        const currentPass = index + 1;
        job.throwIfStopped();
        // Stored before the first write, so that the flag is there if the process is killed.
        await advance({
          status: 'overwriting',
          currentPass,
          progress: index / passes,
          partlyOverwritten: target.sizeBytes > 0,
        });
        await overwriteOnce(device, handle, target.sizeBytes, pattern, bytesWritten => {
          onProgress(progressOf(currentPass, passes, bytesWritten, target.sizeBytes));
          job.throwIfStopped();
        });
      }
    } finally {
      // Every finished pass is synced, so a failed close loses nothing.
      await device.engine.closeFile(handle).catch(() => {});
    }
  }
}
