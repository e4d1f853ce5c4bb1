import { LargeMap, pathSetOf } from '@/services/platform/steps/largeMap';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';
import type { FileEntry } from '@/types/storage';

const FILES_PER_STEP = 500;

/** Returns a test for the copies that a job removed or found changed. One that it left intact is neither. */
export function* staleTestFor(changes: StorageChanges): Steps<(copy: FileEntry) => boolean> {
  const removed = yield* pathSetOf(changes.removedFiles);
  const disproved = yield* pathSetOf(changes.disprovedFiles);
  const written = new LargeMap<FileEntry>();
  yield* eachInSteps(changes.writtenFiles, FILES_PER_STEP, file => written.set(file.path, file));
  return ({ path, sizeBytes, modifiedAt }) => {
    if (disproved.has(path)) return true;
    const now = written.get(path);
    return now ? now.sizeBytes !== sizeBytes || now.modifiedAt !== modifiedAt : removed.has(path);
  };
}
