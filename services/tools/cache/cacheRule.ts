import { joinPath, nameOf } from '@/services/platform/device/paths';
import { appNameOf } from '@/services/storage/categories/appNames';
import { isInTrash, type FileClass } from '@/services/storage/categories/fileClass';
import { folderInfoOf } from '@/services/storage/categories/folderInfo';
import { isStandardFolder } from '@/services/storage/categories/standardFolders';

/** Whose cache a folder is. Thumbnails with no `folder` lie in the volume's root. */
export type CacheOwner =
  | { kind: 'thisApp' }
  | { kind: 'otherApp'; name: string }
  | { kind: 'thumbnails'; folder?: string };

export interface CacheLocation {
  path: string;
  owner: CacheOwner;
}

/** The names of a folder's subfolders, hidden ones too. None for a folder that refuses. */
export type ListSubfolders = (path: string) => Promise<string[]>;

type NameTest = (lowerCaseName: string) => boolean;

const isThumbnails: NameTest = name => name === '.thumbnails';

/** Each pattern is one test per level, down from the volume's root. */
const PATTERNS: { levels: NameTest[]; ownerOf(names: string[]): CacheOwner }[] = [
  { levels: [isThumbnails], ownerOf: () => ({ kind: 'thumbnails' }) },
  {
    levels: [name => name !== 'android' && name[0] !== '.' && isStandardFolder(name), isThumbnails],
    ownerOf: ([folder]) => ({ kind: 'thumbnails', folder }),
  },
  {
    levels: [
      name => name === 'android',
      name => name === 'data' || name === 'media',
      () => true,
      name => name === 'cache' || name === '.cache',
    ],
    ownerOf: ([, , packageFolder]) => ({ kind: 'otherApp', name: appNameOf(packageFolder) }),
  },
];

export async function findCacheLocations(
  root: string,
  list: ListSubfolders
): Promise<CacheLocation[]> {
  const locations: CacheLocation[] = [];
  for (const { levels, ownerOf } of PATTERNS) {
    let matches: string[][] = [[]];
    for (const test of levels) {
      const deeper: string[][] = [];
      for (const names of matches) {
        const subfolders = await list(names.reduce(joinPath, root));
        deeper.push(
          ...subfolders.filter(name => test(name.toLowerCase())).map(name => [...names, name])
        );
      }
      matches = deeper.filter(names => !folderInfoOf(names).inRecycleBin);
    }
    locations.push(
      ...matches.map(names => ({ path: names.reduce(joinPath, root), owner: ownerOf(names) }))
    );
  }
  return locations;
}

/** `.nomedia` keeps the cache out of galleries, and what is in a recycle bin is never cache. */
export function isClearable(path: string, fileClass: FileClass): boolean {
  return nameOf(path).toLowerCase() !== '.nomedia' && !isInTrash(fileClass);
}
