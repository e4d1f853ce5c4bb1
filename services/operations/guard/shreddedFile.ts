import type { Device } from '@/services/platform/device/gateway';
import { inspectFile } from '@/services/platform/device/inspectFile';
import { withName } from '@/services/platform/device/paths';
import { Refusal } from '@/services/platform/errors/reasons';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';
import type { FileEntry } from '@/types/storage';

import { tellMediaStore } from './mediaStore';
import { renameBack } from './movedAside';
import { renameOne, unlinkOne } from './recheck';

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
  const now = await inspectFile(device, path);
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
  randomName: string,
  changes: StorageChanges
): Promise<void> {
  const { path } = target;
  const now = await inspectFile(device, path);
  if (now.inode !== target.inode) throw new Refusal('REPLACED');
  const aside = withName(path, randomName);
  // A failed rename must not stop the deletion.
  const current = await renameOne(device, { ...now, path }, randomName).then(
    () => aside,
    () => path
  );
  try {
    // Checked under the random name, where no other app will save anything.
    await unlinkOne(
      device,
      randomName,
      await requireAsOverwritten(device, current, target, firstBytes)
    );
    if (await device.exists(current)) throw new Refusal('STILL_THERE');
  } catch (error) {
    await renameBack(device, { path, aside }, changes);
    throw error;
  }
  changes.removedFiles.push(target, { path: aside });
  await tellMediaStore(device, [target]);
}
