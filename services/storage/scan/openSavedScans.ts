import {
  FOLDER_SIZES_PREFIX,
  formatOneFolderSizesSchema,
  LISTS_PREFIX,
} from '@/services/platform/records/formatOne';
import { folderSizesOfPaths } from '@/services/storage/growth/folderSizes';
import type { StorageServices } from '@/services/storage/storage';

import { isUsable } from './snapshots';

const DAY_MS = 86_400_000;
const KEPT_WHILE_GONE_MS = 30 * DAY_MS;

/** Moves format 1's folder sizes into files, and lets its last figures show until the next scan. */
async function upgradeFormatOne({ records, scans, indexStore }: StorageServices): Promise<void> {
  const keys = await records.keysWith(LISTS_PREFIX, FOLDER_SIZES_PREFIX);
  for (const key of keys) {
    const snapshot = scans.find(key.slice(key.indexOf(':') + 1));
    if (snapshot && key.startsWith(FOLDER_SIZES_PREFIX)) {
      const [old] = await records.read([key], formatOneFolderSizesSchema);
      // On a full disk the record waits for the next launch.
      if (
        old &&
        !(await scans.keepFolderSizes(snapshot, folderSizesOfPaths(old.floor, old.folders)))
      )
        continue;
    }
    if (!(await records.remove([key])) || !snapshot || !key.startsWith(LISTS_PREFIX)) continue;
    const { volumeId, id } = snapshot;
    if (scans.snapshotsOf(volumeId).find(isUsable)?.id === id && !indexStore.recordOf(volumeId)) {
      await indexStore.save(volumeId, id, null);
    }
  }
}

/** For launch, after the volumes are known and before anything is scanned. */
export async function openSavedScans(services: StorageServices): Promise<void> {
  const { scans, indexStore, volumes } = services;
  await Promise.all([scans.load(), indexStore.open()]);
  await upgradeFormatOne(services);
  for (const volumeId of new Set(scans.snapshots.items.map(snapshot => snapshot.volumeId))) {
    const record = indexStore.recordOf(volumeId);
    const shown = scans.find(record?.snapshotId);
    const lastSeenAt = record?.lastSeenAt ?? scans.snapshotsOf(volumeId)[0].startedAt;
    const isHere = volumes.mounted.some(({ id }) => id === volumeId);
    if (isHere || Date.now() - lastSeenAt <= KEPT_WHILE_GONE_MS) {
      if (shown) scans.markShown(shown);
    } else {
      // Both name what is on a card that may have a new owner by now.
      await indexStore.drop(volumeId);
      await scans.dropFolderSizes(volumeId);
    }
  }
  for (const { volumeId, snapshotId } of indexStore.all) {
    if (!scans.find(snapshotId)) await indexStore.drop(volumeId);
  }
}
