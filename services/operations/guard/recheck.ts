import { DeviceError } from '@/services/platform/device/errors';
import type {
  Device,
  EngineErrorCode,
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

/** For each file, '' if it went, or else why not. The engine looks at it once more just before. */
export function unlinkIfUnchanged(
  { engine }: Device,
  id: string,
  files: FileEntry[]
): Promise<(EngineErrorCode | '')[]> {
  const expected = new Float64Array(2 * files.length);
  files.forEach(({ sizeBytes, modifiedAt }, position) => {
    expected[2 * position] = sizeBytes;
    expected[2 * position + 1] = modifiedAt;
  });
  return engine.unlinkFiles(
    id,
    files.map(({ path }) => path),
    new Uint8Array(expected.buffer)
  );
}

export async function unlinkOne(device: Device, id: string, file: FileEntry): Promise<void> {
  const [failure] = await unlinkIfUnchanged(device, id, [file]);
  if (failure) throw new DeviceError(failure);
}
