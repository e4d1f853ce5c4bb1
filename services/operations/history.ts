import { nameOf } from '@/services/platform/device/paths';
import { AppError, HISTORY_UNCHANGED } from '@/services/platform/errors/reasons';
import type { PlatformServices } from '@/services/platform/platform';
import { Collection } from '@/services/platform/records/collection';
import { cleanupJobSchema, type CleanupJob } from '@/services/platform/records/schemas';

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
      this.services.notices.post(
        'A cleanup stopped when the app was closed. Scan again to see what is left.'
      );
    }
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
}
