import type { Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import type { FolderChild, FolderNode } from '@/services/storage/fileIndex/folderNode';
import type { Total } from '@/types/storage';

import type { FileFilter, QueryContext } from './fileFilter';
import { firstFiles, largestFolders, type Sort } from './firstRows';
import { listBursts, type ListedBurst } from './listBursts';
import { listFolder } from './listFolder';
import type { Matches } from './matches';
import { matchFiles } from './matchFiles';
import { matchFolders } from './matchFolders';

export interface ListQuery {
  filter: FileFilter;
  sort: Sort;
  /** Lists this folder's subfolders and own files, which stand for all that the filter matches. */
  browsing?: string;
  rowCount: number;
}

export interface FileList {
  matches: Matches;
  /** The matches outside protected folders. */
  removable: Matches;
  protectedPaths: string[];
  rows: FolderChild[];
  /** The largest few of the folders that the search finds, and how many it finds. */
  found: { folders: FolderNode[]; count: number };
  sort: Sort;
  hasMore: boolean;
  /** Null unless a folder is browsed. */
  browsed: { subfolderIds: number[]; unnamed: Total } | null;
  /** Null unless the list is of bursts. */
  bursts: ListedBurst[] | null;
}

/** More would bury the files. */
const FOUND_FOLDERS = 10;

export function* fileListOf(
  index: FileIndex,
  query: ListQuery,
  context: QueryContext
): Steps<FileList> {
  const { filter, sort, browsing, rowCount } = query;
  const matches = yield* matchFiles(index, filter, context);
  const isAllRemovable = context.protectedPaths.length === 0 || filter.suggestion !== undefined;
  const removable = isAllRemovable
    ? matches
    : yield* matchFiles(index, { ...filter, isRemovable: true }, context);
  const browsed =
    browsing === undefined ? null : yield* listFolder(index, browsing, rowCount, context, matches);
  const byBurst =
    filter.suggestion === 'bursts' ? yield* listBursts(matches, sort, rowCount) : null;
  const rows = browsed?.children ?? byBurst?.rows ?? (yield* firstFiles(matches, sort, rowCount));
  const allRows = browsed
    ? browsed.files.fileCount + browsed.subfolderIds.length
    : matches.fileCount;
  const foundIds = yield* matchFolders(index, filter);
  return {
    found: {
      folders: yield* largestFolders(index, foundIds, FOUND_FOLDERS),
      count: foundIds.length,
    },
    matches,
    removable,
    protectedPaths: context.protectedPaths,
    rows,
    sort,
    hasMore: rows.length < allRows,
    browsed,
    bursts: byBurst?.bursts ?? null,
  };
}
