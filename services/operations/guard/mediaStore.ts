import type { Device } from '@/services/platform/device/gateway';

/**
 * For paths that were unlinked or renamed. Up to Android 11, galleries would otherwise go on showing
 * what was there. The change stands even if this fails.
 */
export async function tellMediaStore(device: Device, places: { path: string }[]): Promise<void> {
  if (device.mediaStoreFollows || places.length === 0) return;
  await device.notifyMediaStore(places.map(({ path }) => path)).catch(() => {});
}
