import { NONE, type FolderTable } from '@/services/storage/fileIndex/folderTable';

import type { FolderPairs } from './pairFolders';

/** Among more new neighbours than this, a like name says nothing. */
const MOST_NEIGHBOURS = 1000;

const withoutDigits = (name: string): string => name.replace(/\d/g, '');

/**
 * Returns a look-up of the later folder against whose growth an earlier folder's losses count. That
 * is the folder itself or, if it is gone, the one that its files moved to, or a new neighbour named
 * like it but for digits, as dated backups are, or else its parent.
 */
export function heirFinder(
  earlier: FolderTable,
  later: FolderTable,
  { laterOf, earlierOf }: FolderPairs,
  movedTo: Int32Array
): (folder: number) => number {
  const heirs = laterOf.slice();
  const newChildren = new Map<number, Map<string, number>>();

  function namesakeIn(parent: number, name: string): number | undefined {
    if (!newChildren.has(parent)) {
      const ids = later.childrenOf(parent).filter(id => earlierOf[id] === NONE);
      const few = ids.length > MOST_NEIGHBOURS ? [] : ids;
      newChildren.set(parent, new Map(few.map(id => [withoutDigits(later.names[id]), id])));
    }
    return newChildren.get(parent)?.get(withoutDigits(name));
  }

  return function heirOf(folder): number {
    if (heirs[folder] !== NONE) return heirs[folder];
    if (movedTo[folder] !== NONE) return movedTo[folder];
    const parent = heirOf(earlier.parents[folder]);
    return (heirs[folder] = namesakeIn(parent, earlier.names[folder]) ?? parent);
  };
}
