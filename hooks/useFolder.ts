import { useMemo } from 'react';

import type { FileIndex } from '@/services/fileIndex/fileIndex';
import { NONE } from '@/services/fileIndex/folderTable';

import type { CurrentIndex } from './useScan';

export interface IndexedFolder {
  index: FileIndex;
  id: number;
}

/** The folder in the index, as a new object whenever the index changes. Null if it is not there. */
export function useFolder(current: CurrentIndex | null, path: string): IndexedFolder | null {
  return useMemo(() => {
    const id = current?.index.folders.finder()(path) ?? NONE;
    return current && id !== NONE ? { index: current.index, id } : null;
  }, [current, path]);
}
