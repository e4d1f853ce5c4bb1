import type { FolderChild } from '@/services/fileIndex/folderNode';
import type { FileFilter } from '@/services/query/fileFilter';
import { firstFiles, type Sort } from '@/services/query/firstRows';
import { listFolder } from '@/services/query/listFolder';
import { matchFiles } from '@/services/query/matchFiles';
import type { Total } from '@/types/storage';

import { useIndexQuery } from './useIndexQuery';

export function useFileList(
  filter: FileFilter,
  sort: Sort,
  count: number
): (Total & { rows: FolderChild[] }) | undefined {
  return useIndexQuery(['files', filter, sort, count], function* (index, context) {
    const matches = yield* matchFiles(index, filter, context);
    const listing = filter.inFolder
      ? yield* listFolder(index, filter.inFolder, count, context)
      : null;
    return { ...matches, rows: listing?.children ?? (yield* firstFiles(matches, sort, count)) };
  }).data;
}
