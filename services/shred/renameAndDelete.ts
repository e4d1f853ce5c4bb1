import type { Device } from '@/services/device/gateway';
import { joinPath, parentOf } from '@/services/device/paths';
import { AppError } from '@/services/runs/errors';

/** Renames the file to a random name, deletes it, and confirms that it is gone. */
export async function renameAndDelete(
  device: Device,
  path: string,
  randomName: string
): Promise<void> {
  const { engine } = device;
  const randomPath = joinPath(parentOf(path), randomName);
  // A failed rename must not stop the deletion.
  const current = await engine.renameFile(path, randomPath).then(
    () => randomPath,
    () => path
  );
  try {
    await engine.unlinkFile(current);
  } catch (error) {
    // Under its own name the user can still find it.
    if (current !== path) await engine.renameFile(current, path).catch(() => {});
    throw error;
  }
  if (await device.statFile(current)) throw new AppError('The file is still there after deleting');
}
