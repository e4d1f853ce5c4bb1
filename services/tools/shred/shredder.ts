import { deleteShredded, type ShredTarget } from '@/services/operations/guard/shreddedFile';
import type { OperationServices } from '@/services/operations/operations';
import { errorCodeOf } from '@/services/platform/device/errors';
import { nameOf } from '@/services/platform/device/paths';
import { CancelledError, Refusal } from '@/services/platform/errors/reasons';
import type { Collection } from '@/services/platform/records/collection';
import type { PassCount, ShredJob } from '@/services/platform/records/schemas';
import { Task, type TaskContext } from '@/services/platform/task';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';

import { overwriteOnce } from './overwrite';
import { isConfirmation, PASS_PATTERNS, progressOf } from './passPlan';
import { resolveTarget } from './shredTarget';

export interface ShredOrder {
  target: ShredTarget;
  passes: PassCount;
  typed: string;
  /** The user has been told that History cannot be saved. */
  evenIfUnrecorded?: boolean;
}

/** Changes the job's record, stores it and shows it. */
type Advance = (change: Partial<ShredJob>) => Promise<ShredJob>;

export class Shredder {
  /** Its progress is the job's record as it stands. */
  readonly task: Task<ShredJob, ShredJob>;

  constructor(
    private readonly services: OperationServices,
    private readonly jobs: Collection<ShredJob>
  ) {
    this.task = new Task('shred', services);
  }

  /** Opens the system's picker. Null when the user closes it. */
  async choose(): Promise<ShredTarget | null> {
    const { device, access, volumes, guard } = this.services;
    await access.require();
    const picked = await device.pickDocument();
    if (!picked) return null;
    await access.require();
    await volumes.refresh();
    const target = await resolveTarget(device, picked, volumes.mounted);
    await guard.requireAllowed(target.path);
    return target;
  }

  /** Resolves with the finished job, whether it is done, cancelled or failed. */
  async shred(order: ShredOrder): Promise<ShredJob> {
    const { target, passes, typed } = order;
    if (!isConfirmation(typed)) throw new Refusal('NOT_CONFIRMED');
    const queued: ShredJob = {
      id: this.services.device.newId(),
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
    return this.services.lock.hold(() =>
      this.task.start(queued, context =>
        this.services.changes.track([target.path], changes =>
          this.carryOut(order, queued, changes, context)
        )
      )
    );
  }

  private async carryOut(
    { target, evenIfUnrecorded }: ShredOrder,
    queued: ShredJob,
    changes: StorageChanges,
    context: TaskContext<ShredJob>
  ): Promise<ShredJob> {
    const { device } = this.services;
    let record = queued;
    let hasWritten = false;
    const advance: Advance = async change => {
      record = { ...record, ...change };
      context.report(() => record, true);
      const isStored = await this.jobs.put(record);
      const isAboutToWrite = change.currentPass === 1;
      if (isAboutToWrite && !isStored && !evenIfUnrecorded) throw new Refusal('UNRECORDED');
      return record;
    };

    await advance({});
    await this.jobs.trim();
    try {
      const firstBytes = await this.overwrite(target, queued.passes, context, advance, progress => {
        hasWritten = true;
        record = { ...record, progress };
        context.report(() => record);
      });
      context.throwIfStopped();
      await advance({ status: 'deleting', progress: 1 });
      changes.forgottenNames.push(queued.fileName);
      // The job's id is random, and says where the file is if the process dies here.
      await deleteShredded(device, target, firstBytes, queued.id, changes);
    } catch (error) {
      if (record.currentPass > 0) {
        changes.doubtfulFiles.push(target);
        changes.hasUnknownOutcome = true;
      }
      return advance(await this.endingFor(error, record, hasWritten));
    }
    return advance({ status: 'done', partlyOverwritten: false, finishedAt: Date.now() });
  }

  private async endingFor(
    error: unknown,
    record: ShredJob,
    hasWritten: boolean
  ): Promise<Partial<ShredJob>> {
    const { access, volumes } = this.services;
    const cause = await volumes.requireMounted([record.originalPath]).then(
      () => access.explain(error),
      (removal: unknown) => removal
    );
    const reason = this.services.errorLog.reasonCodeOf(cause);
    const isCancelled = cause instanceof CancelledError;
    const wasRefused = !hasWritten && errorCodeOf(cause) === 'DENIED';
    // Any other failure of the first write may have come after some of its bytes.
    const isUntouched =
      !hasWritten && (errorCodeOf(error) === 'DENIED' || error instanceof Refusal);
    return {
      status: isCancelled ? 'cancelled' : 'failed',
      error: isCancelled ? null : wasRefused ? 'CANNOT_WRITE' : reason,
      partlyOverwritten: record.partlyOverwritten && !isUntouched && reason !== 'REPLACED',
      finishedAt: Date.now(),
    };
  }

  private async overwrite(
    target: ShredTarget,
    passes: PassCount,
    context: TaskContext<ShredJob>,
    advance: Advance,
    onProgress: (progress: number) => void
  ): Promise<Uint8Array> {
    const { device, guard } = this.services;
    const handle = device.newId();
    let firstBytes: Uint8Array = new Uint8Array(0);
    try {
      await guard.openToShred(handle, target);
      for (const [index, pattern] of PASS_PATTERNS[passes].entries()) {
        const currentPass = index + 1;
        // Stored before the first write, so that the flag is there if the process is killed.
        await advance({
          status: 'overwriting',
          currentPass,
          progress: progressOf(currentPass, passes, 0, target.sizeBytes),
          partlyOverwritten: target.sizeBytes > 0,
        });
        context.throwIfStopped();
        firstBytes = await overwriteOnce(
          device,
          handle,
          target.sizeBytes,
          pattern,
          bytesWritten => {
            onProgress(progressOf(currentPass, passes, bytesWritten, target.sizeBytes));
            context.throwIfStopped();
          }
        );
      }
      return firstBytes;
    } finally {
      // Every finished pass is synced, so a failed close loses nothing.
      await device.engine.closeFile(handle).catch(() => {});
    }
  }
}
