import { nameOf } from '@/services/platform/device/paths';
import { Refusal } from '@/services/platform/errors/reasons';
import type { PlatformServices } from '@/services/platform/platform';
import { Collection } from '@/services/platform/records/collection';
import { cleanupJobSchema, type CleanupJob } from '@/services/platform/records/schemas';

import type { Plan } from './plan/plan';
import type { Account, OperationResult } from './runner/account';

/** The record of an operation that is under way. */
export interface OpenEntry {
  /** Stores the progress now and then, in case the process dies. */
  checkpoint(): Promise<void>;
  finish(): Promise<void>;
}

const CHECKPOINT_MS = 1000;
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

  constructor(private readonly services: PlatformServices) {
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
      this.services.notices.post('cleanupInterrupted');
    }
  }

  async begin({ action, tool }: Plan, { result, doneByFolder }: Account): Promise<OpenEntry> {
    const { jobs } = this;
    const started = {
      id: this.services.device.newId(),
      order: jobs.nextOrder(),
      createdAt: Date.now(),
      action,
      tool,
    };
    let recordedAt = 0;
    async function record(status: CleanupJob['status']): Promise<void> {
      recordedAt = Date.now();
      const { itemCount, doneCount, freedBytes, failures, alreadyGone, stoppedBy } = result;
      await jobs.put({
        ...started,
        status,
        itemCount,
        doneCount,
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
      async checkpoint() {
        if (Math.abs(Date.now() - recordedAt) >= CHECKPOINT_MS) await record('running');
      },
      finish: () => record(statusOf(result)).then(() => jobs.trim()),
    };
  }

  /** A running job stays. */
  async deleteEntries(entries: CleanupJob[]): Promise<void> {
    if (!(await this.jobs.remove(entries.filter(entry => !isRunning(entry)))))
      throw new Refusal('HISTORY_UNCHANGED');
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
}
