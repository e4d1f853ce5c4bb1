import { errorCodeOf } from '@/services/device/errors';
import type { Device, FileDigest, FileFacts, HashOutcome } from '@/services/device/gateway';
import { Refusal } from '@/services/tasks/errors';
import type { FileEntry } from '@/types/storage';

export function isUnchanged(file: FileEntry, now: FileFacts): boolean {
  return now.sizeBytes === file.sizeBytes && now.modifiedAt === file.modifiedAt;
}

export function digestIfUnchanged(file: FileEntry, outcome: HashOutcome): FileDigest | null {
  return 'sha256' in outcome && isUnchanged(file, outcome) ? outcome : null;
}

/** Equal for two paths to one file, on any mount that shows its inode number. */
export function identityOf({ inode, sizeBytes, modifiedAt }: FileFacts): string {
  return `${inode}/${sizeBytes}/${modifiedAt}`;
}

export function asChange(error: unknown): never {
  const isChange = ['NOT_FOUND', 'NOT_EMPTY', 'WRONG_KIND'].includes(errorCodeOf(error));
  throw isChange ? new Refusal('CHANGED') : error;
}

export async function requireUnchanged(device: Device, file: FileEntry): Promise<void> {
  const now = await device.engine.inspectFile(file.path).catch(asChange);
  if (!isUnchanged(file, now)) throw new Refusal('CHANGED');
}
