import type { Device, FileDigest, FileStat, HashOutcome } from '@/services/device/gateway';
import { GARBLED_NAME_MARK } from '@/services/device/walkBatch';
import { DeviceError } from '@/services/device/errors';
import { AppError } from '@/services/runs/errors';
import type { FileEntry } from '@/types/storage';

import type { PlannedFile } from './plan';

export const CHANGED_SINCE_SCAN = 'changed since scan';
const KEPT_COPY_CHANGED = 'The copy you kept is gone or has changed, so this one stays';

/** Times are compared in whole seconds, because Android's APIs differ in precision. */
export function isUnchanged(file: FileStat, now: FileStat | null): boolean {
  const seconds = ({ modifiedAt }: FileStat): number => Math.floor(modifiedAt / 1000);
  return now !== null && now.sizeBytes === file.sizeBytes && seconds(now) === seconds(file);
}

export function digestIfUnchanged(file: FileEntry, outcome: HashOutcome): FileDigest | null {
  return 'sha256' in outcome && isUnchanged(file, outcome) ? outcome : null;
}

export async function requireUnchanged(device: Device, file: FileEntry): Promise<void> {
  if (file.path.includes(GARBLED_NAME_MARK)) throw new DeviceError('GARBLED_NAME');
  if (!isUnchanged(file, await device.statFile(file.path))) throw new AppError(CHANGED_SINCE_SCAN);
}

/**
 * Both files are read again, because an edit can keep a file's size and time, and the copy about
 * to go would then be the last of its content.
 */
export async function requireKeptCopy(device: Device, file: PlannedFile): Promise<void> {
  const hash = async ({ path }: FileEntry): Promise<HashOutcome> =>
    (await device.engine.hashFiles(device.newId(), [path]))[0];

  const own = await hash(file);
  if ('error' in own) throw new DeviceError(own.error);
  if (own.sha256 !== file.twinOf?.sha256) throw new AppError(CHANGED_SINCE_SCAN);
  for (const copy of file.twinOf.keptCopies) {
    const kept = digestIfUnchanged(copy, await hash(copy));
    if (kept?.sha256 === own.sha256 && kept.identity !== own.identity) return;
  }
  throw new AppError(KEPT_COPY_CHANGED);
}
