import type { Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { findOne } from '@/services/storage/fileIndex/findFiles';
import type { FolderChild, FolderNode } from '@/services/storage/fileIndex/folderNode';
import type { FileEntry, Total } from '@/types/storage';

import type { FileFilter, QueryContext } from './fileFilter';
import { countAhead, FIRST_ROW_COUNT, firstFiles, largestFolders, type Sort } from './firstRows';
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
  /** The rows go on past this file. */
  reaching?: FileEntry | null;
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
  browsed: { files: Matches; subfolderIds: number[]; unnamed: Total } | null;
  /** Null unless the list is of bursts. */
  bursts: ListedBurst[] | null;
}

/** More would bury the files. */
const FOUND_FOLDERS = 10;

function* rowCountFor(
  { sort, browsing, rowCount, reaching }: ListQuery,
  matches: Matches,
  context: QueryContext
): Steps<number> {
  if (!reaching) return rowCount;
  const { index } = matches;
  const browsed = browsing && (yield* listFolder(index, browsing, 1, context, matches));
  const filesAhead = yield* countAhead(
    browsed ? browsed.files : matches,
    sort,
    findOne(index, reaching)
  );
  const foldersAhead = browsed ? browsed.subfolderIds.length : 0;
  return Math.max(rowCount, filesAhead + foldersAhead + FIRST_ROW_COUNT);
}

export function* fileListOf(
  index: FileIndex,
  query: ListQuery,
  context: QueryContext
): Steps<FileList> {
  const { filter, sort, browsing } = query;
  const matches = yield* matchFiles(index, filter, context);
  const rowCount = yield* rowCountFor(query, matches, context);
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
