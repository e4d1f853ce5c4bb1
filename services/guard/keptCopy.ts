import type { PlannedFile } from '@/services/cleanup/plan';
import { DeviceError, errorCodeOf } from '@/services/device/errors';
import type { Device, HashOutcome } from '@/services/device/gateway';
import { foldCase, joinPath, nameOf, parentOf } from '@/services/device/paths';
import { Refusal } from '@/services/tasks/errors';
import type { FileEntry } from '@/types/storage';

import { digestIfUnchanged, identityOf, requireUnchanged } from './recheck';

/**
 * A kept copy that has the file's bytes now, and that the same plan does not remove. Both are read
 * again, because an edit can keep a file's size and time, and the copy about to go would then be
 * the last of its content.
 */
export async function findKeptCopy(
  device: Device,
  file: PlannedFile,
  plannedPaths: ReadonlySet<string>
): Promise<FileEntry> {
  const hash = async ({ path }: FileEntry): Promise<HashOutcome> =>
    (await device.engine.hashFiles(device.newId(), [path]))[0];

  if (!file.twinOf) throw new Refusal('KEPT_COPY_CHANGED');
  const own = await hash(file);
  if ('error' in own) throw new DeviceError(own.error);
  if (own.sha256 !== file.twinOf.sha256) throw new Refusal('CHANGED');
  let isSameFile = false;
  for (const copy of file.twinOf.keptCopies) {
    const kept = !plannedPaths.has(copy.path) && digestIfUnchanged(copy, await hash(copy));
    if (!kept || kept.sha256 !== own.sha256) continue;
    if (identityOf(kept) !== identityOf(own)) return copy;
    isSameFile = true;
  }
  throw new Refusal(isSameFile ? 'KEPT_COPY_IS_SAME_FILE' : 'KEPT_COPY_CHANGED');
}

export async function requireStillKept(device: Device, kept: FileEntry): Promise<void> {
  await requireUnchanged(device, kept).catch(() => {
    throw new Refusal('KEPT_COPY_CHANGED');
  });
}

/** Some mounts number their inodes afresh, so two paths that look this alike may be one file. */
export function mayBeAlias(file: FileEntry, kept: FileEntry): boolean {
  return (
    file.modifiedAt === kept.modifiedAt &&
    foldCase(nameOf(file.path)) === foldCase(nameOf(kept.path))
  );
}

/**
 * With the file renamed to `aside`, throws unless the kept copy stayed where it was. A mount may
 * answer for the old name from its cache, but it cannot have cached the new one.
 */
export async function requireOutlives(
  device: Device,
  kept: FileEntry,
  aside: string
): Promise<void> {
  const besideKept = joinPath(parentOf(kept.path), nameOf(aside));
  const hasFollowed =
    besideKept !== aside &&
    (await device.engine.inspectFile(besideKept).then(
      () => true,
      (error: unknown) => (errorCodeOf(error) === 'NOT_FOUND' ? false : Promise.reject(error))
    ));
  if (hasFollowed) throw new Refusal('KEPT_COPY_IS_SAME_FILE');
  await requireStillKept(device, kept);
}
