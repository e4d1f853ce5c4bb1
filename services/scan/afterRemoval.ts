import type { FileIndex } from '@/services/fileIndex/fileIndex';
import { removeFromIndex, type Removal } from '@/services/fileIndex/removeFromIndex';
import type { Steps } from '@/services/runs/steps';

import { refillLists } from './details';
import { subtractFiles, wasInScan, type StoredScan } from './subtraction';

/** Brings a scan's results, and its index if it still has one, up to date with a removal. */
export function* afterRemoval(
  stored: StoredScan,
  root: string,
  index: FileIndex | null,
  removal: Removal
): Steps<StoredScan> {
  const counted = index
    ? yield* removeFromIndex(index, removal)
    : { files: removal.files.filter(file => wasInScan(stored, root, file)), folders: [] };
  const { snapshot, details, folderSizes } = yield* subtractFiles(stored, root, counted.files);
  return {
    snapshot: { ...snapshot, folderCount: snapshot.folderCount - counted.folders.length },
    details: index && details ? yield* refillLists(details, index, snapshot) : details,
    folderSizes,
  };
}
