import type { Core } from '@/services/core';
import type { CacheDialogAnswer } from '@/services/device/gateway';
import { joinPath } from '@/services/device/paths';
import { sumOf } from '@/services/sums';

export interface AppCacheOutcome {
  answer: CacheDialogAnswer;
  /** Over all volumes. Other apps write meanwhile, so it can be negative. */
  freeBytesChange: number;
}

/** Lets Android clear the caches that it keeps from this app, and measures what that freed. */
export async function clearAppCaches({
  access,
  device,
  guard,
  volumes,
}: Core): Promise<AppCacheOutcome> {
  await access.require();
  await volumes.refresh();
  const before = volumes.mounted;
  // Android clears all of them or none, and knows nothing of protected folders.
  for (const { root } of before) await guard.requireAllowed(joinPath(root, 'Android/data'));
  const answer = await device.askToClearAppCaches();
  await volumes.refresh();
  const freeBytesChange = sumOf(volumes.mounted, ({ id, capacity }) => {
    const earlier = before.find(volume => volume.id === id)?.capacity ?? capacity;
    return capacity.freeBytes - earlier.freeBytes;
  });
  return { answer, freeBytesChange };
}
