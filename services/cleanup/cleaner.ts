import { createStore } from 'zustand/vanilla';

import type { StorageChanges } from '@/services/changes/changeFeed';
import type { Core } from '@/services/core';
import { Collection } from '@/services/records/collection';
import { cleanupJobSchema, type CleanupJob } from '@/services/records/schemas';
import { AccessRemovedError, reasonCodeOf, reasonOf } from '@/services/tasks/errors';
import { Task, type TaskContext } from '@/services/tasks/task';
import { volumeHolding } from '@/services/volumes/volumes';

import { tellMediaStore } from './mediaStore';
import { itemCountOf, type RemovalPlan } from './plan';

export interface CleanupProgress {
  done: number;
  total: number;
}

export interface CleanupSummary {
  removedCount: number;
  freedBytes: number;
  failures: { path: string; reason: string }[];
  /** A folder that was ticked whole still holds something that the Review sheet did not show. */
  hasLeftovers?: boolean;
}

/** MediaStore and the stored job hear of removals this often, in case the process dies. */
const CHECKPOINT_ITEMS = 200;

/** The one path by which the app removes files and folders. */
export class Cleaner {
  readonly task: Task<CleanupProgress, CleanupSummary>;
  readonly jobs: Collection<CleanupJob>;
  /** The plan that the task's state is about. */
  readonly latestPlan = createStore<RemovalPlan | null>(() => null);
  private readonly confirmed = new WeakMap<RemovalPlan, Promise<CleanupSummary>>();

  constructor(private readonly core: Core) {
    this.task = new Task('cleanup', core.device, core.access);
    this.jobs = new Collection(core.records, 'cleanup:', cleanupJobSchema);
  }

  async load(): Promise<void> {
    await this.jobs.load();
    const isUnfinished = ({ status }: CleanupJob): boolean =>
      status === 'confirmed' || status === 'running';
    if (await this.jobs.failUnfinished(isUnfinished, () => ({ status: 'failed' }))) {
      this.core.notices.post(
        'A cleanup stopped when the app was closed. Scan again to see what is left.'
      );
    }
  }

  /** A plan runs once, however often it is confirmed. */
  confirm(plan: RemovalPlan): Promise<CleanupSummary> {
    return (
      this.confirmed.get(plan) ??
      this.core.lock.hold(() => {
        this.latestPlan.setState(plan, true);
        const summary = this.task.start({ done: 0, total: itemCountOf(plan) }, async context => {
          await this.core.protectedFolders.requireKnown().catch((error: unknown) => {
            // Nothing has gone, so the user may confirm it again once they have seen to the list.
            this.confirmed.delete(plan);
            throw error;
          });
          const paths = plan.files.map(({ path }) => path).concat(plan.folders);
          return this.core.changes.track(paths, changes => this.carryOut(plan, changes, context));
        });
        this.confirmed.set(plan, summary);
        return summary;
      })
    );
  }

  private async carryOut(
    plan: RemovalPlan,
    changes: StorageChanges,
    context: TaskContext<CleanupProgress>
  ): Promise<CleanupSummary> {
    const { device, access, notices, volumes, guard } = this.core;
    const removeFile = guard.fileRemoverFor(plan);
    const cards = volumes.mounted.filter(volume => !volume.isPrimary);
    const total = itemCountOf(plan);
    const started = { id: device.newId(), order: this.jobs.nextOrder(), createdAt: Date.now() };
    const summary: CleanupSummary = { removedCount: 0, freedBytes: 0, failures: [] };
    if (plan.wholeFolders?.leavesUnseen) summary.hasLeftovers = true;
    const unknownToMediaStore: string[] = [];

    const checkpoint = async (status: CleanupJob['status']): Promise<void> => {
      await tellMediaStore(device, unknownToMediaStore.splice(0));
      const { freedBytes, failures } = summary;
      await this.jobs.put({
        ...started,
        tool: plan.tool,
        itemCount: total,
        freedBytes,
        failedCount: failures.length,
        status,
      });
    };

    const attempt = async (
      path: string,
      remove: () => Promise<void>,
      isFolder = false
    ): Promise<boolean> => {
      context.throwIfStopped();
      if (unknownToMediaStore.length >= CHECKPOINT_ITEMS) await checkpoint('running');
      context.report(() => ({ done: summary.removedCount + summary.failures.length, total }));
      try {
        await remove();
      } catch (error) {
        const cause = await access.explain(error);
        if (cause instanceof AccessRemovedError) throw cause;
        // On a pulled card every file would merely look changed.
        const card = volumeHolding(cards, path);
        if (card) await volumes.require(card);
        if (plan.wholeFolders && isFolder && reasonCodeOf(cause) === 'CHANGED')
          summary.hasLeftovers = true;
        else summary.failures.push({ path, reason: reasonOf(cause) });
        return false;
      }
      summary.removedCount++;
      unknownToMediaStore.push(path);
      return true;
    };

    let status: CleanupJob['status'] = 'failed';
    await checkpoint('running');
    try {
      for (const file of plan.files) {
        if (!(await attempt(file.path, () => removeFile(file)))) continue;
        changes.removedFiles.push(file);
        summary.freedBytes += file.sizeBytes;
      }
      // A path is longer than its parent's, so this is deepest first.
      for (const folder of [...plan.folders].sort((a, b) => b.length - a.length)) {
        if (await attempt(folder, () => guard.removeFolder(folder), true))
          changes.removedFolders.push(folder);
      }
      if (summary.failures.length === 0) status = 'done';
      else if (summary.removedCount > 0) status = 'partial';
      return summary;
    } catch (error) {
      notices.post(`A cleanup stopped after removing ${summary.removedCount} of ${total}.`);
      throw error;
    } finally {
      if (summary.removedCount < total && !context.isStopped) await guard.restoreNames();
      await checkpoint(status);
      await this.jobs.trim();
    }
  }
}
