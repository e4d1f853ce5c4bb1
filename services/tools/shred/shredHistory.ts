import type { OperationServices } from '@/services/operations/operations';
import { Refusal } from '@/services/platform/errors/reasons';
import { Collection } from '@/services/platform/records/collection';
import { shredJobSchema, type ShredJob } from '@/services/platform/records/schemas';
import { lookUp } from '@/services/storage/changes/lookUp';

function interruptionOf({ status }: ShredJob): Partial<ShredJob> {
  return {
    status: 'failed',
    error: status === 'deleting' ? 'APP_CLOSED_WHILE_DELETING' : 'APP_CLOSED',
  };
}

export function isUnfinished({ status }: ShredJob): boolean {
  return status === 'queued' || status === 'overwriting' || status === 'deleting';
}

export function flagsDamage(job: ShredJob): boolean {
  return job.partlyOverwritten && !isUnfinished(job);
}

export class ShredHistory {
  readonly jobs: Collection<ShredJob>;

  constructor(private readonly services: OperationServices) {
    this.jobs = new Collection(services.records, 'shred:', shredJobSchema);
    services.changes.subscribe({
      apply: ({ removedFiles }) => (removedFiles.length > 0 ? this.recheckFlags() : undefined),
    });
  }

  async load(): Promise<void> {
    await this.jobs.load();
    if (await this.jobs.failUnfinished(isUnfinished, interruptionOf)) {
      this.services.notices.post('shredInterrupted');
    }
  }

  /** Takes the flag off each entry whose damaged file has since been deleted. */
  async recheckFlags(): Promise<void> {
    // Such a file may be left under the job's id.
    const flagged = this.jobs.items.filter(
      job => flagsDamage(job) && job.error !== 'APP_CLOSED_WHILE_DELETING'
    );
    const { gone } = await lookUp(
      this.services,
      flagged.map(job => ({ job, path: job.originalPath }))
    );
    for (const { job } of gone) {
      if (this.jobs.items.includes(job)) await this.jobs.put({ ...job, partlyOverwritten: false });
    }
  }

  /** Deletes the entries, and their files' names from all records but other entries. A running job stays. */
  async deleteEntries(entries: ShredJob[]): Promise<void> {
    const { changes, records, history } = this.services;
    const finished = entries.filter(entry => !isUnfinished(entry));
    const names = finished.map(({ fileName }) => fileName).filter(Boolean);
    await changes.track([], async ({ forgottenNames }) => forgottenNames.push(...names));
    const outcomes = await Promise.all([
      records.removeSetAsideNaming(names),
      history.forgetNames(names),
    ]);
    // The entry goes last: while it shows, the user can try again.
    if (!outcomes.every(Boolean) || !(await this.jobs.remove(finished)))
      throw new Refusal('HISTORY_UNCHANGED');
  }
}
