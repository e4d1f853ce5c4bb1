import type { Core } from '@/services/core';
import { Collection } from '@/services/records/collection';
import { shredJobSchema, type ShredJob } from '@/services/records/schemas';
import { AppError } from '@/services/tasks/errors';

function interruptionOf({ id, status }: ShredJob): Partial<ShredJob> {
  const error =
    status === 'deleting'
      ? `The app was closed after the last pass. The overwritten file may be left, under its own name or as ${id}`
      : 'The app was closed before it finished';
  return { status: 'failed', error };
}

export function isUnfinished({ status }: ShredJob): boolean {
  return status === 'queued' || status === 'overwriting' || status === 'deleting';
}

export class ShredHistory {
  readonly jobs: Collection<ShredJob>;

  constructor(private readonly core: Core) {
    this.jobs = new Collection(core.records, 'shred:', shredJobSchema);
  }

  async load(): Promise<void> {
    await this.jobs.load();
    if (await this.jobs.failUnfinished(isUnfinished, interruptionOf)) {
      this.core.notices.post('A shred stopped when the app was closed. History shows which file.');
    }
  }

  /** Deletes the entries, and their names and paths from every other record. A running job stays. */
  async delete(entries: ShredJob[]): Promise<void> {
    const { scans, records } = this.core;
    const finished = entries.filter(entry => !isUnfinished(entry));
    const ids = new Set(finished.map(({ id }) => id));
    const named = finished.filter(({ fileName }) => fileName !== '');
    const names = named.map(({ fileName }) => fileName);
    const paths = new Set(named.map(({ originalPath }) => originalPath.toLowerCase()));
    const twins = this.jobs.items.filter(
      job => paths.has(job.originalPath.toLowerCase()) && !ids.has(job.id) && !isUnfinished(job)
    );

    const outcomes = await Promise.all([
      // By name, because the file may have been scanned somewhere else.
      scans.forgetNames(names),
      records.removeSetAsideNaming(names),
      ...twins.map(twin => this.jobs.put({ ...twin, fileName: '', originalPath: '' })),
    ]);
    // The entry goes last: while it shows, the user can try again.
    if (!outcomes.every(Boolean) || !(await this.jobs.remove(finished))) {
      throw new AppError('The history could not be changed. Free some space and try again.');
    }
  }
}
