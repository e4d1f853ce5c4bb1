import type { OperationServices } from '@/services/operations/operations';
import { itemCountOf, type RemovalPlan } from '@/services/operations/plan/plan';
import { nameOf } from '@/services/platform/device/paths';
import { AppError, HISTORY_UNCHANGED } from '@/services/platform/errors/reasons';
import { Collection } from '@/services/platform/records/collection';
import { cleanupJobSchema, type CleanupJob } from '@/services/platform/records/schemas';
import { mapInSteps, runToEnd } from '@/services/platform/steps/steps';
import { Task, type TaskContext } from '@/services/platform/task';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';

import { Cleanup, type CleanupProgress, type CleanupSummary } from './account';

/** The stored job hears of progress this often, in case the process dies. */
const CHECKPOINT_MS = 1000;
const FILES_PER_STEP = 10_000;
const RECORDED_FOLDERS = 3;
const RECORDED_FAILURES = 5;

export function isRunning({ status }: CleanupJob): boolean {
  return status === 'confirmed' || status === 'running';
}

function statusOf({ failures, stoppedBy, removedCount }: CleanupSummary): CleanupJob['status'] {
  if (failures.length === 0 && !stoppedBy) return 'done';
  return removedCount > 0 ? 'partial' : 'failed';
}

/** Runs one cleanup at a time, and keeps the history of them. */
export class Cleaner {
  readonly task: Task<CleanupProgress, CleanupSummary>;
  readonly jobs: Collection<CleanupJob>;
  private readonly confirmed = new WeakMap<RemovalPlan, Promise<CleanupSummary>>();

  constructor(private readonly services: OperationServices) {
    this.task = new Task('cleanup', services);
    this.jobs = new Collection(services.records, 'cleanup:', cleanupJobSchema);
  }

  async load(): Promise<void> {
    await this.jobs.load();
    if (
      await this.jobs.failUnfinished(isRunning, () => ({
        status: 'failed',
        stoppedBy: 'APP_CLOSED',
      }))
    ) {
      this.services.notices.post(
        'A cleanup stopped when the app was closed. Scan again to see what is left.'
      );
    }
  }

  /** A plan runs once, however often it is confirmed. It rejects only if nothing was tried. */
  confirm(plan: RemovalPlan): Promise<CleanupSummary> {
    const { lock, protectedFolders, changes, device } = this.services;
    const summary =
      this.confirmed.get(plan) ??
      lock.hold(() =>
        this.task.start({ done: 0, total: itemCountOf(plan) }, async context => {
          await protectedFolders.requireKnown();
          const paths = await runToEnd(
            mapInSteps(plan.files, FILES_PER_STEP, ({ path }) => path),
            device
          );
          return changes.track(paths.concat(plan.folders), noted =>
            this.carryOut(plan, noted, context)
          );
        })
      );
    this.confirmed.set(plan, summary);
    summary.catch(() => this.confirmed.delete(plan));
    return summary;
  }

  /** A running job stays. */
  async deleteEntries(entries: CleanupJob[]): Promise<void> {
    if (!(await this.jobs.remove(entries.filter(entry => !isRunning(entry)))))
      throw new AppError(HISTORY_UNCHANGED);
  }

  /** Takes files with these names out of the recorded failures. Resolves to whether that was stored. */
  async forgetNames(names: string[]): Promise<boolean> {
    const forgotten = new Set(names.map(name => name.toLowerCase()));
    const saves = this.jobs.items.flatMap(job => {
      const failures = job.failures.filter(
        ({ path }) => !forgotten.has(nameOf(path).toLowerCase())
      );
      return failures.length < job.failures.length ? this.jobs.put({ ...job, failures }) : [];
    });
    return (await Promise.all(saves)).every(Boolean);
  }

  private async carryOut(
    plan: RemovalPlan,
    changes: StorageChanges,
    context: TaskContext<CleanupProgress>
  ): Promise<CleanupSummary> {
    const { device, guard } = this.services;
    const cleanup = new Cleanup(this.services, plan, changes, context);
    const { summary } = cleanup;
    const started = { id: device.newId(), order: this.jobs.nextOrder(), createdAt: Date.now() };
    let recordedAt = 0;
    const record = async (status: CleanupJob['status']): Promise<void> => {
      recordedAt = Date.now();
      const { itemCount, removedCount, freedBytes, failures, stoppedBy } = summary;
      await this.jobs.put({
        ...started,
        tool: plan.tool,
        status,
        itemCount,
        removedCount,
        freedBytes,
        stoppedBy,
        failedCount: failures.length,
        failures: failures.slice(0, RECORDED_FAILURES),
        folders: cleanup.removedByFolder
          .largestFirst()
          .slice(0, RECORDED_FOLDERS)
          .map(total => ({ ...total })),
      });
    };

    await record('running');
    await cleanup.run(async () => {
      if (Math.abs(Date.now() - recordedAt) >= CHECKPOINT_MS) await record('running');
    });
    if (summary.removedCount < summary.itemCount && summary.stoppedBy !== 'ACCESS_REMOVED')
      await guard.restoreNames();
    await record(statusOf(summary));
    await this.jobs.trim();
    return summary;
  }
}
