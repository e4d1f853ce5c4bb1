import { nameOf } from '@/services/platform/device/paths';
import { filterInSteps, type Steps } from '@/services/platform/steps/steps';
import { trashPrefixOf } from '@/services/storage/categories/visibility';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { findByNamePart } from '@/services/storage/fileIndex/findFiles';
import type { FileEntry } from '@/types/storage';

const FILES_PER_STEP = 2000;

/** What one operation trashed and is still there. Their names tell, so it holds for any number of files. */
export function* stillInTrash(index: FileIndex, expirySeconds: number): Steps<FileEntry[]> {
  const prefix = trashPrefixOf(expirySeconds);
  return yield* filterInSteps(yield* findByNamePart(index, prefix), FILES_PER_STEP, ({ path }) =>
    nameOf(path).startsWith(prefix)
  );
}
