import { useMemo } from 'react';

import { dateAllFiles } from '@/services/storage/dates/pageDates';
import { folderNodeOf, type FolderNode } from '@/services/storage/fileIndex/folderNode';
import { NONE } from '@/services/storage/fileIndex/folderTable';
import type { Period } from '@/services/storage/query/age';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import type { FileList } from '@/services/storage/query/fileList';
import { foldAllNames } from '@/services/storage/query/foldedNames';
import { matchFiles } from '@/services/storage/query/matchFiles';
import { foldedFolderNames } from '@/services/storage/query/matchFolders';
import { monthsHolding } from '@/services/storage/query/months';
import { partsOf, type Parts } from '@/services/storage/query/parts';
import { suggestionTotals, type SuggestionTotals } from '@/services/storage/query/suggestionTotals';
import type { Total } from '@/types/storage';

import { identityKeyOf, useIndexQuery } from './useIndexQuery';
import { useShownScan } from './useScan';

/** Worked out after the list, so that its rows come first. */
export function useParts(list: FileList | undefined): Parts | undefined {
  return useIndexQuery(['parts', identityKeyOf(list)], list ? () => partsOf(list.matches) : null)
    .data;
}

/** What the list would hold with each of these changes to its filter. */
export function useTotalsWith(filter: FileFilter, changes: FileFilter[]): Total[] | undefined {
  return useIndexQuery(['totals', filter, changes], function* (index, context) {
    const totals: Total[] = [];
    for (const change of changes) {
      const { bytes, fileCount } = yield* matchFiles(index, { ...filter, ...change }, context);
      totals.push({ bytes, fileCount });
    }
    return totals;
  }).data;
}

/** The months in which the list has files, whatever dates are chosen now. */
export function useMonths(filter: FileFilter): Period[] {
  const undated = { ...filter, since: undefined, before: undefined };
  const { data = [] } = useIndexQuery(['months', undated], function* (index, context) {
    return yield* monthsHolding(yield* matchFiles(index, undated, context), context.now);
  });
  return data;
}

/** Gets the dates ready while the user looks at a list's first rows. */
export function useDateWarmUp(isWanted: boolean): void {
  useIndexQuery(
    ['dates'],
    isWanted
      ? function* (index) {
          yield* dateAllFiles(index);
          return true;
        }
      : null
  );
}

/** Gets the names ready while the user reaches for the first letter. */
export function useSearchWarmUp(isWanted: boolean): void {
  useIndexQuery(
    ['foldedNames'],
    isWanted
      ? function* (index) {
          yield* foldAllNames(index.pages);
          yield* foldedFolderNames(index);
          return true;
        }
      : null
  );
}

export function useSuggestionTotals(): SuggestionTotals | undefined {
  return useIndexQuery(['suggestions'], suggestionTotals).data;
}

/** Null for a folder that the shown index does not hold. */
export function useFolderNode(path: string): FolderNode | null {
  const shown = useShownScan();
  return useMemo(() => {
    const id = shown.index?.folders.finder()(path) ?? NONE;
    return shown.index && id !== NONE ? folderNodeOf(shown.index, id) : null;
  }, [shown, path]);
}
