import { nameOf, parentOf } from '@/services/platform/device/paths';
import { folderInfoAt } from '@/services/storage/categories/placeOf';
import { visibilityOf } from '@/services/storage/categories/visibility';
import type { Volume } from '@/types/storage';

/** A file in an app's own bin is that app's to restore, since only it knows where the file came from. */
export function canBeRestored({ path }: { path: string }): boolean {
  return visibilityOf(nameOf(path)) === 'trashed';
}

/** Returns a test for files that are in no trash yet. It is quick for neighbours in one folder. */
export function trashableTestOn(volumes: Volume[]): (file: { path: string }) => boolean {
  let last = { folder: '', isBin: false };
  return file => {
    const folder = parentOf(file.path);
    if (folder !== last.folder)
      last = { folder, isBin: folderInfoAt(folder, volumes).inRecycleBin };
    return !last.isBin && !canBeRestored(file);
  };
}
