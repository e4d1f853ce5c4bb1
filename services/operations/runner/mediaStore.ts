import type { Device } from '@/services/platform/device/gateway';

/** Without this, galleries go on showing removed files. The files are gone even if it fails. */
export async function tellMediaStore(device: Device, paths: string[]): Promise<void> {
  if (paths.length > 0) await device.notifyMediaStore(paths).catch(() => {});
}
