import { DAY_MS } from '@/services/platform/time';
import type { StorageServices } from '@/services/storage/storage';

import { upgradeScans } from './upgradeScans';

const KEPT_WHILE_GONE_MS = 30 * DAY_MS;

/** False when in doubt. */
async function isLongGone(
  { device, scans, indexStore }: StorageServices,
  volumeId: string
): Promise<boolean> {
  if (indexStore.mayHaveUnread(volumeId)) return false;
  const lastSeenAt =
    indexStore.recordOf(volumeId)?.lastSeenAt ?? scans.snapshotsOf(volumeId)[0].startedAt;
  if (Date.now() - lastSeenAt <= KEPT_WHILE_GONE_MS) return false;
  // Android is asked, because `volumes.mounted` leaves out a card that failed to be measured.
  return device.listVolumes().then(
    volumes => !volumes.some(({ id }) => id === volumeId),
    () => false
  );
}

/** For launch, before anything is scanned. */
export async function openSavedScans(services: StorageServices): Promise<void> {
  const { scans, indexStore } = services;
  await Promise.all([scans.load(), indexStore.open()]);
  await upgradeScans(services);
  for (const volumeId of new Set(scans.snapshots.items.map(snapshot => snapshot.volumeId))) {
    const shown = scans.find(indexStore.snapshotIdOf(volumeId));
    if (await isLongGone(services, volumeId)) {
      // It names what is on a card that may have a new owner by now.
      await indexStore.drop(volumeId);
    } else if (shown) {
      scans.markShown(shown);
    }
  }
  if (!scans.snapshots.isComplete) return;
  for (const { volumeId, snapshotId } of indexStore.all) {
    if (!scans.find(snapshotId)) await indexStore.drop(volumeId);
  }
}
