import type { Device } from '@/services/platform/device/gateway';
import type { Collection } from '@/services/platform/records/collection';
import type { CleanupJob, ScanSnapshot, ShredJob } from '@/services/platform/records/schemas';
import type { StorageServices } from '@/services/storage/storage';

const PROBE_FILE = 'probe.bin';
/** Beside a record, SQLite writes whole pages and a journal of them. */
const OVERHEAD_BYTES = 65_536;

/** SQLite has one message for its own limit and for a full disk. Writing a file tells them apart. */
async function diskHasRoom({ privateFiles }: Device, bytes: number): Promise<boolean> {
  const hasRoom = await privateFiles.write(PROBE_FILE, new Uint8Array(bytes + OVERHEAD_BYTES)).then(
    () => true,
    () => false
  );
  await privateFiles.remove(PROBE_FILE).catch(() => {});
  return hasRoom;
}

/** Frees bytes in a full store, from what its user would miss least. Resolves to whether any went. */
export async function makeRoom(
  bytes: number,
  { device, records, scans, indexStore, notices }: StorageServices,
  cleanups: Collection<CleanupJob>,
  shreds: Collection<ShredJob>
): Promise<boolean> {
  // On a full disk the write would fail again, and the history be gone for nothing.
  if (!(await diskHasRoom(device, bytes))) return false;
  const isSpare = (scan: ScanSnapshot): boolean =>
    !scans.isInUse(scan) &&
    !indexStore.mayHaveUnread(scan.volumeId) &&
    indexStore.snapshotIdOf(scan.volumeId) !== scan.id;
  const hadSetAside = await records.removeSetAside();
  const sources = [
    (wanted: number) => scans.snapshots.giveUp(wanted, isSpare),
    (wanted: number) => cleanups.giveUp(wanted, ({ status }) => status !== 'running'),
    // An entry that flags a damaged file is the only record of it.
    (wanted: number) =>
      shreds.giveUp(wanted, job => job.finishedAt !== null && !job.partlyOverwritten),
  ];
  let freed = 0;
  for (const giveUp of sources) if (freed < bytes) freed += await giveUp(bytes - freed);
  if (freed > 0) notices.post('madeRoom');
  return hadSetAside || freed > 0;
}
