import { DeviceError } from '@/services/platform/device/errors';
import type {
  BatchOutcome,
  Device,
  FileDigest,
  FileFacts,
  HashOutcome,
} from '@/services/platform/device/gateway';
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

function expectationsOf(files: FileEntry[]): [paths: string[], expected: Uint8Array] {
  const expected = new Float64Array(2 * files.length);
  files.forEach(({ sizeBytes, modifiedAt }, position) => {
    expected[2 * position] = sizeBytes;
    expected[2 * position + 1] = modifiedAt;
  });
  return [files.map(({ path }) => path), new Uint8Array(expected.buffer)];
}

/** The engine looks at each file once more just before. It may answer for only the first few. */
export function unlinkIfUnchanged(
  { engine }: Device,
  id: string,
  files: FileEntry[]
): Promise<BatchOutcome[]> {
  return engine.unlinkFiles(id, ...expectationsOf(files));
}

export function renameIfUnchanged(
  { engine }: Device,
  id: string,
  files: FileEntry[],
  names: string[]
): Promise<BatchOutcome[]> {
  return engine.renameFiles(id, ...expectationsOf(files), names);
}

export async function unlinkOne(device: Device, id: string, file: FileEntry): Promise<void> {
  const [failure] = await unlinkIfUnchanged(device, id, [file]);
  if (failure) throw new DeviceError(failure);
}

/** Stop does not reach it, since it may be giving a file its name back. */
export async function renameOne(device: Device, file: FileEntry, name: string): Promise<void> {
  const [failure] = await renameIfUnchanged(device, device.newId(), [file], [name]);
  if (failure) throw new DeviceError(failure);
}
