import { NONE, type FolderTable } from '@/services/storage/fileIndex/folderTable';

import type { FolderPairs } from './pairFolders';

/** Among more new neighbours than this, a like name says nothing. */
const MOST_NEIGHBOURS = 1000;

function withoutDate(name: string): string {
  const rest = name.replace(/\d/g, '');
  return name.length - rest.length >= 6 ? rest : name;
}

/**
 * Returns a look-up of the later folder against whose growth an earlier folder's losses count. That
 * is the folder itself or, if it is gone, the one that most of it moved to, or a new neighbour named
 * like it but for its date, as backups are, or else its parent.
 */
export function heirFinder(
  earlier: FolderTable,
  later: FolderTable,
  { laterOf, earlierOf }: FolderPairs,
  movedTo: Int32Array,
  lostBytes: Float64Array
): (folder: number) => number {
  const heirs = laterOf.slice();
  const newChildren = new Map<number, Map<string, number>>();

  function namesakeIn(parent: number, name: string): number | undefined {
    if (!newChildren.has(parent)) {
      const ids = later.childrenOf(parent).filter(id => earlierOf[id] === NONE);
      const few = ids.length > MOST_NEIGHBOURS ? [] : ids;
      newChildren.set(parent, new Map(few.map(id => [withoutDate(later.names[id]), id])));
    }
    return newChildren.get(parent)?.get(withoutDate(name));
  }

  return function heirOf(folder): number {
    if (heirs[folder] !== NONE) return heirs[folder];
    if (movedTo[folder] !== NONE && lostBytes[folder] <= earlier.bytes[folder] / 2)
      return movedTo[folder];
    const parent = heirOf(earlier.parents[folder]);
    return (heirs[folder] = namesakeIn(parent, earlier.names[folder]) ?? parent);
  };
}
