import type { Plan } from '@/services/operations/plan/plan';
import type { Account, OperationResult } from '@/services/operations/runner/account';
import { foldCase, nameOf } from '@/services/platform/device/paths';
import { Refusal } from '@/services/platform/errors/reasons';
import { Collection } from '@/services/platform/records/collection';
import { cleanupJobSchema, type CleanupJob } from '@/services/platform/records/schemas';
import { originalNameOf, TRASH_DAYS } from '@/services/storage/categories/visibility';
import type { StorageServices } from '@/services/storage/storage';

import { Receipts } from './receipts';

/** The record of an operation that is under way. */
export interface OpenEntry {
  /** For the names of what it trashes. No two operations share it, so it also finds them again. */
  expirySeconds: number;
  /** Stores the progress now and then, in case the process dies. */
  checkpoint(): Promise<void>;
  finish(): Promise<void>;
}

const CHECKPOINT_MS = 1000;
const LISTING_MS_PER_FILE = 2;
const RECORDED_FOLDERS = 3;
const RECORDED_FAILURES = 5;

function statusOf({ failures, stoppedBy, doneCount }: OperationResult): CleanupJob['status'] {
  if (failures.length === 0 && !stoppedBy) return 'done';
  return doneCount > 0 ? 'partial' : 'failed';
}

export function isRunning({ status }: CleanupJob): boolean {
  return status === 'confirmed' || status === 'running';
}

/** The record of each operation. */
export class OperationHistory {
  readonly jobs: Collection<CleanupJob>;
  readonly receipts: Receipts;

  constructor(private readonly services: StorageServices) {
    this.jobs = new Collection(services.records, 'cleanup:', cleanupJobSchema);
    this.receipts = new Receipts(services.device, this.jobs);
    services.changes.subscribe({
      apply: async ({ forgottenNames }) => void (await this.forgetNames(forgottenNames)),
    });
  }

  async load(): Promise<void> {
    await this.jobs.load();
    await this.receipts.prune();
    if (
      await this.jobs.failUnfinished(isRunning, () => ({
        status: 'failed',
        stoppedBy: 'APP_CLOSED',
      }))
    ) {
      this.services.notices.post('cleanupInterrupted');
    }
  }

  async begin(
    { action, tool, subject = null, target }: Plan,
    { result, doneByFolder, doneFiles }: Account
  ): Promise<OpenEntry> {
    const { jobs, receipts } = this;
    let expirySeconds = Math.floor(Date.now() / 1000) + TRASH_DAYS * 86_400;
    const taken = new Set(jobs.items.map(job => job.expirySeconds));
    while (taken.has(expirySeconds)) expirySeconds++;
    const started = {
      id: this.services.device.newId(),
      order: jobs.nextOrder(),
      createdAt: Date.now(),
      action,
      tool,
      subject,
      ...(target && { target: { label: target.label, isPrimary: target.isPrimary } }),
      expirySeconds: action === 'trash' ? expirySeconds : null,
    };
    let recordedAt = 0;
    let listedAt = 0;
    async function record(status: CleanupJob['status']): Promise<void> {
      recordedAt = Date.now();
      const { itemCount, doneCount, doneBytes, freedBytes, failures, alreadyGone, stoppedBy } =
        result;
      await jobs.put({
        ...started,
        receipt: jobs.items.find(({ id }) => id === started.id)?.receipt ?? null,
        status,
        itemCount,
        doneCount,
        doneBytes,
        freedBytes,
        stoppedBy,
        alreadyGoneCount: alreadyGone.length,
        failedCount: failures.length,
        failures: failures.slice(0, RECORDED_FAILURES),
        folders: doneByFolder
          .largestFirst()
          .slice(0, RECORDED_FOLDERS)
          .map(total => ({ ...total })),
      });
    }
    await record('running');
    return {
      expirySeconds,
      async checkpoint() {
        if (Math.abs(Date.now() - recordedAt) < CHECKPOINT_MS) return;
        await record('running');
        // A move can take an hour. The longer its list, the less often that is written.
        if (
          action !== 'move' ||
          Math.abs(Date.now() - listedAt) < result.placed.length * LISTING_MS_PER_FILE
        )
          return;
        listedAt = Date.now();
        await receipts.keep(started, result.placed, false);
      },
      async finish() {
        await record(statusOf(result));
        await jobs.trim();
        void receipts.keep(started, action === 'delete' ? doneFiles : result.placed);
      },
    };
  }

  /** A running job stays. */
  async deleteEntries(entries: CleanupJob[]): Promise<void> {
    if (!(await this.jobs.remove(entries.filter(entry => !isRunning(entry)))))
      throw new Refusal('HISTORY_UNCHANGED');
    await this.receipts.prune();
  }

  /** Takes files with these names out of the failures and receipts. Resolves to whether that was stored. */
  async forgetNames(names: string[]): Promise<boolean> {
    if (names.length === 0) return true;
    const keyOf = (name: string): string => foldCase(originalNameOf(name));
    const forgotten = new Set(names.map(keyOf));
    const isForgotten = ({ path }: { path: string }): boolean => forgotten.has(keyOf(nameOf(path)));
    await this.receipts.forget(isForgotten);
    const saves = this.jobs.items.flatMap(job => {
      const failures = job.failures.filter(failure => !isForgotten(failure));
      return failures.length < job.failures.length ? this.jobs.put({ ...job, failures }) : [];
    });
    return (await Promise.all(saves)).every(Boolean);
  }
}
