import { removeOtherBundles } from '@/services/platform/records/bundles';
import { FOLDER_SIZES_PREFIX, LISTS_PREFIX } from '@/services/platform/records/formatOne';
import type { StorageServices } from '@/services/storage/storage';

import { isUsable } from './snapshots';

/** Each record goes only after its successor is stored, so the next launch takes up what this one could not finish. */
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

/** Lets format 1's last figures show until the next scan, and drops the folder sizes of formats 1 and 2. */
export async function upgradeScans(services: StorageServices): Promise<void> {
  const { device, records, scans } = services;
  await removeOtherBundles(device, 'sizes-', []);
  // A record whose snapshot was not read would look like a leftover.
  if (!scans.snapshots.isComplete) return;
  const keys = await records.keysWith(LISTS_PREFIX, FOLDER_SIZES_PREFIX);
  const keysWith = (prefix: string): string[] => keys.filter(key => key.startsWith(prefix));
  await adoptFigures(services, keysWith(LISTS_PREFIX));
  await records.remove(keysWith(FOLDER_SIZES_PREFIX));
}
