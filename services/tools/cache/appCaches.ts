import type { OperationServices } from '@/services/operations/operations';
import type { CacheDialogAnswer } from '@/services/platform/device/gateway';
import { joinPath } from '@/services/platform/device/paths';
import { sumOf } from '@/services/platform/sums';

export interface AppCacheOutcome {
  answer: CacheDialogAnswer;
  /** Over all volumes. Other apps write meanwhile, so it can be negative. */
  freeBytesChange: number;
}

/** Lets Android clear the caches that it keeps from this app, and measures what that freed. */
export async function clearAppCaches(services: OperationServices): Promise<AppCacheOutcome> {
  const { access, changes, device, guard, volumes } = services;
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
