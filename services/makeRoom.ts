import type { Collection } from '@/services/platform/records/collection';
import type { CleanupJob, ShredJob } from '@/services/platform/records/schemas';
import type { StorageServices } from '@/services/storage/storage';

/** Frees bytes in a full store, from what its user would miss least. Resolves to whether any went. */
export async function makeRoom(
  bytes: number,
  { records, scans, notices }: StorageServices,
  cleanups: Collection<CleanupJob>,
  shreds: Collection<ShredJob>
): Promise<boolean> {
  const hadSetAside = await records.removeSetAside();
  const sources = [
    (wanted: number) => scans.snapshots.giveUp(wanted, scan => !scans.isInUse(scan)),
    (wanted: number) => cleanups.giveUp(wanted, ({ status }) => status !== 'running'),
    // An entry that flags a damaged file is the only record of it.
    (wanted: number) =>
      shreds.giveUp(wanted, job => job.finishedAt !== null && !job.partlyOverwritten),
    (wanted: number) => scans.snapshots.giveUp(wanted, scan => !scans.isShown(scan)),
  ];
  let freed = 0;
  for (const giveUp of sources) if (freed < bytes) freed += await giveUp(bytes - freed);
  if (freed > 0) notices.post("The app's own records were full, so the oldest of them made room.");
  return hadSetAside || freed > 0;
}
