import type { OperationServices } from '@/services/operations/operations';
import { itemCountOf, type Plan } from '@/services/operations/plan/plan';
import type { CleanupJob } from '@/services/platform/records/schemas';
import { mapInSteps, runToEnd } from '@/services/platform/steps/steps';
import { Task, type TaskContext } from '@/services/platform/task';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';

import { Cleanup, type OperationProgress, type OperationResult } from './account';

/** The stored job hears of progress this often, in case the process dies. */
const CHECKPOINT_MS = 1000;
const FILES_PER_STEP = 10_000;
const RECORDED_FOLDERS = 3;
const RECORDED_FAILURES = 5;

function statusOf({ failures, stoppedBy, doneCount }: OperationResult): CleanupJob['status'] {
  if (failures.length === 0 && !stoppedBy) return 'done';
  return doneCount > 0 ? 'partial' : 'failed';
}

/** Runs one operation at a time. */
export class Runner {
  readonly task: Task<OperationProgress, OperationResult>;
  private readonly confirmed = new WeakMap<Plan, Promise<OperationResult>>();

  constructor(private readonly services: OperationServices) {
    this.task = new Task('cleanup', services);
  }

  /** A plan runs once, however often it is confirmed. It rejects only if nothing was tried. */
  confirm(plan: Plan): Promise<OperationResult> {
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

  private async carryOut(
    plan: Plan,
    changes: StorageChanges,
    context: TaskContext<OperationProgress>
  ): Promise<OperationResult> {
    const { device, guard, history } = this.services;
    const cleanup = new Cleanup(this.services, plan, changes, context);
    const { summary } = cleanup;
    const started = { id: device.newId(), order: history.jobs.nextOrder(), createdAt: Date.now() };
    let recordedAt = 0;
    const record = async (status: CleanupJob['status']): Promise<void> => {
      recordedAt = Date.now();
      const { itemCount, doneCount, freedBytes, failures, stoppedBy } = summary;
      await history.jobs.put({
        ...started,
        action: plan.action,
        tool: plan.tool,
        alreadyGoneCount: summary.alreadyGone.length,
        status,
        itemCount,
        doneCount,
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
    if (summary.doneCount < summary.itemCount && summary.stoppedBy !== 'ACCESS_REMOVED')
      await guard.restoreNames();
    await record(statusOf(summary));
    await history.jobs.trim();
    return summary;
  }
}
