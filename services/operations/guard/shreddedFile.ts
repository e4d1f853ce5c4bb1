import type { Device } from '@/services/platform/device/gateway';
import { joinPath, parentOf } from '@/services/platform/device/paths';
import { Refusal } from '@/services/platform/errors/reasons';
import type { FileEntry } from '@/types/storage';

import { whileRenamed } from './movedAside';
import { unlinkOne } from './recheck';

export interface ShredTarget extends FileEntry {
  /** Tells this file from another that is later put at its path. */
  inode: string;
}

/** The last pass is random, so its first bytes show that nobody has saved over it since. */
async function requireAsOverwritten(
  device: Device,
  path: string,
  { sizeBytes, inode }: ShredTarget,
  firstBytes: Uint8Array
): Promise<FileEntry> {
  const now = await device.engine.inspectFile(path);
  const isAsLeft =
    now.sizeBytes === sizeBytes &&
    (sizeBytes === 0 ||
      (await device.readRange(path, 0, firstBytes.length)).join() === firstBytes.join());
  if (!isAsLeft) throw new Refusal(now.inode === inode ? 'WRITTEN_MEANWHILE' : 'REPLACED');
  return { ...now, path };
}

/** Renames the overwritten file to a random name, deletes it, and confirms that it is gone. */
export async function deleteShredded(
  device: Device,
  target: ShredTarget,
  firstBytes: Uint8Array,
  randomName: string
): Promise<void> {
  const { engine } = device;
  const { path } = target;
  if ((await engine.inspectFile(path)).inode !== target.inode) throw new Refusal('REPLACED');
  const randomPath = joinPath(parentOf(path), randomName);
  // A failed rename must not stop the deletion.
  const current = await engine.renameFile(path, randomPath).then(
    () => randomPath,
    () => path
  );
  // Checked under the random name, where no other app will save anything.
  await whileRenamed(device, path, current, async () =>
    unlinkOne(device, randomName, await requireAsOverwritten(device, current, target, firstBytes))
  );
  if (await device.exists(current)) throw new Refusal('STILL_THERE');
}
