import type { Core } from '@/services/core';
import { Collection } from '@/services/records/collection';
import { shredJobSchema, type ShredJob } from '@/services/records/schemas';
import { AppError, REASONS } from '@/services/tasks/errors';

function interruptionOf({ status }: ShredJob): Partial<ShredJob> {
  return {
    status: 'failed',
    error: status === 'deleting' ? 'APP_CLOSED_WHILE_DELETING' : 'APP_CLOSED',
  };
}

export function failureOf({ id, error }: ShredJob): string | null {
  if (error !== 'APP_CLOSED_WHILE_DELETING') return error && REASONS[error];
  return `${REASONS[error]}. The overwritten file may be left, under its own name or as ${id}`;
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
    const { changes, records } = this.core;
    const finished = entries.filter(entry => !isUnfinished(entry));
    const ids = new Set(finished.map(({ id }) => id));
    const named = finished.filter(({ fileName }) => fileName !== '');
    const names = named.map(({ fileName }) => fileName);
    const paths = new Set(named.map(({ originalPath }) => originalPath.toLowerCase()));
    const twins = this.jobs.items.filter(
      job => paths.has(job.originalPath.toLowerCase()) && !ids.has(job.id) && !isUnfinished(job)
    );

    await changes.track([], async ({ forgottenNames }) => forgottenNames.push(...names));
    const outcomes = await Promise.all([
      records.removeSetAsideNaming(names),
      ...twins.map(twin => this.jobs.put({ ...twin, fileName: '', originalPath: '' })),
    ]);
    // The entry goes last: while it shows, the user can try again.
    if (!outcomes.every(Boolean) || !(await this.jobs.remove(finished))) {
      throw new AppError('The history could not be changed. Free some space and try again.');
    }
  }
}
