import { FOLDER_SIZES_PREFIX, LISTS_PREFIX } from '@/services/platform/records/formatOne';
import type { StorageServices } from '@/services/storage/storage';

import { isUsable } from './snapshots';

// Format 1 kept in records what now lies in files. Each record goes only after its successor is
// stored, so whatever stops the move, the next launch takes it up again.

async function moveFolderSizes({ records, scans }: StorageServices, key: string): Promise<void> {
  const snapshot = scans.find(key.slice(FOLDER_SIZES_PREFIX.length));
  if (snapshot && !snapshot.folderSizes) {
    const sizes = await scans.folderSizesOf(snapshot);
    if (!sizes || !(await scans.keepFolderSizes(snapshot, sizes))) return;
  }
  await records.remove([key]);
}

async function adoptFigures(
  { records, scans, indexStore }: StorageServices,
  keys: string[]
): Promise<void> {
  const listed = scans.snapshots.items.filter(
    snapshot => isUsable(snapshot) && keys.includes(LISTS_PREFIX + snapshot.id)
  );
  const latest = listed.filter(
    snapshot => listed.find(({ volumeId }) => volumeId === snapshot.volumeId) === snapshot
  );
  for (const { volumeId, id } of latest) await indexStore.adopt(volumeId, id, LISTS_PREFIX + id);
  await records.remove(keys.filter(key => !latest.some(({ id }) => key === LISTS_PREFIX + id)));
}

/** Lets format 1's last figures show until the next scan, and moves its folder sizes into files. */
export async function upgradeFormatOneScans(services: StorageServices): Promise<void> {
  // A record whose snapshot was not read would look like a leftover.
  if (!services.scans.snapshots.isComplete) return;
  const keys = await services.records.keysWith(LISTS_PREFIX, FOLDER_SIZES_PREFIX);
  const keysWith = (prefix: string): string[] => keys.filter(key => key.startsWith(prefix));
  await adoptFigures(services, keysWith(LISTS_PREFIX));
  for (const key of keysWith(FOLDER_SIZES_PREFIX)) await moveFolderSizes(services, key);
}
