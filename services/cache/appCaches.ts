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
export async function clearAppCaches(core: Core): Promise<AppCacheOutcome> {
  const { access, changes, device, guard, volumes } = core;
  await access.require();
  await volumes.refresh();
  const before = volumes.mounted;
  const folders = before.map(({ root }) => joinPath(root, 'Android/data'));
  // Android clears all of them or none, and knows nothing of protected folders.
  for (const folder of folders) await guard.requireAllowedThroughout(folder);
  const answer = await device.askToClearAppCaches();
  // No index lists those files, but each volume's used space is measured again.
  await changes.track(answer === 'cleared' || answer === 'failed' ? folders : [], async () => {});
  const freeBytesChange = sumOf(volumes.mounted, ({ id, capacity }) => {
    const earlier = before.find(volume => volume.id === id)?.capacity ?? capacity;
    return capacity.freeBytes - earlier.freeBytes;
  });
  return { answer, freeBytesChange };
}
