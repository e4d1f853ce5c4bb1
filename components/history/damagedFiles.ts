import { foldCase } from '@/services/platform/device/paths';
import type { ShredJob } from '@/services/platform/records/schemas';
import { flagsDamage } from '@/services/tools/shred/shredHistory';

/** An entry whose path was removed is taken for a file of its own. */
const fileOf = ({ id, originalPath }: ShredJob): string => foldCase(originalPath) || id;

/** How many damaged files History could no longer point to without the `doomed` entries. */
export function countFilesLostWith(doomed: ShredJob[], all: ShredJob[]): number {
  const doomedIds = new Set(doomed.map(({ id }) => id));
  const stillNamed = new Set(
    all.filter(job => flagsDamage(job) && !doomedIds.has(job.id)).map(fileOf)
  );
  const lost = doomed.filter(flagsDamage).filter(
    // The shred may have renamed its file to the job's id, and only its own entry has that name.
    job => job.error === 'APP_CLOSED_WHILE_DELETING' || !stillNamed.has(fileOf(job))
  );
  return new Set(lost.map(fileOf)).size;
}
