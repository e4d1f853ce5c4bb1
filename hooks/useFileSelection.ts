import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { isFolder, type FolderChild } from '@/services/fileIndex/folderNode';
import type { FileList } from '@/services/query/fileList';
import { allFiles, modifiedBetween, narrow } from '@/services/query/matches';
import {
  isSameVersion,
  planOf,
  selectedOf,
  type Selected,
} from '@/services/selection/selectedFiles';
import type { Total } from '@/types/storage';

import { derive, identityKeyOf, useIndexQuery } from './useIndexQuery';
import { openReview, useCleanup } from './useReview';
import { useShownScan } from './useScan';
import { useSelection } from './useSelection';
import { useVolume } from './useVolume';

export interface Period {
  from: number;
  before: number;
}

export interface FileSelection {
  list: FileList | undefined;
  /** Undefined while nothing is ticked. */
  selected: Selected | undefined;
  /** Why the user's selection is gone, when they did not clear it. */
  clearedBy: 'filter' | 'scan' | 'change' | null;
  has(row: FolderChild): boolean;
  toggle(row: FolderChild): void;
  setPeriod(period: Period, isTicked: boolean): void;
  selectAll(): void;
  clear(): void;
  review(): void;
}

/** `scope` names what the list holds. When that changes, nothing stays ticked out of sight. */
export function useFileSelection(list: FileList | undefined, scope: string): FileSelection {
  const { id } = useVolume().volume;
  const { index } = useShownScan();
  const selection = useSelection<FolderChild>();
  const { isAll, exceptions } = selection;
  const isEmpty = !isAll && exceptions.size === 0;
  const { data } = useIndexQuery(
    ['selected', identityKeyOf(list), isAll, identityKeyOf(exceptions)],
    list ? (_index, context) => selectedOf(list, selection, context) : null
  );
  const selected =
    !isEmpty && data && data.files.fileCount + data.folderIds.length > 0 ? data : undefined;

  const { result } = useCleanup();
  const [seen, setSeen] = useState({
    scope,
    index,
    result,
    clearedBy: null as FileSelection['clearedBy'],
  });
  if (seen.scope !== scope || seen.index !== index || seen.result !== result) {
    const hasMetChanges =
      seen.result !== result && result?.failures.some(({ reason }) => reason === 'CHANGED');
    const cause =
      seen.scope !== scope ? 'filter' : seen.index !== index ? 'scan' : hasMetChanges && 'change';
    // "All" and a whole folder would then take in files, or versions of them, that nobody has seen.
    const isVoid =
      cause && (cause === 'filter' || isAll || [...exceptions.values()].some(isFolder));
    setSeen({ scope, index, result, clearedBy: isVoid && selected ? cause : seen.clearedBy });
    if (isVoid) selection.clear();
  } else if (seen.clearedBy && !isEmpty) setSeen({ ...seen, clearedBy: null });

  const { mutate: run } = useMutation({
    mutationFn: (work: (shown: FileList) => Promise<void>) =>
      list ? work(list) : Promise.resolve(),
    throwOnError: true,
  });

  function has(row: FolderChild): boolean {
    const named = exceptions.get(row.path);
    return isAll ? !named : named !== undefined && isSameVersion(named, row);
  }

  return {
    list,
    selected,
    clearedBy: seen.clearedBy,
    has,
    toggle: row => selection.set([row], !has(row)),
    selectAll: selection.selectAll,

    clear() {
      selection.clear();
      setSeen({ ...seen, clearedBy: null });
    },

    setPeriod: ({ from, before }, isTicked) =>
      run(async ({ removable }) => {
        const files = await derive(removable.index, id, function* () {
          return yield* allFiles(yield* narrow(removable, modifiedBetween(from, before)));
        });
        selection.set(files, isTicked);
      }),

    review: () =>
      run(async shown => {
        const plan = await derive(shown.removable.index, id, function* (_index, context) {
          return yield* planOf(yield* selectedOf(shown, selection, context), context);
        });
        openReview(plan);
      }),
  };
}

/** How much of a month can be ticked, and whether all of that is. */
export function usePeriod(
  { list, selected }: FileSelection,
  { from, before }: Period
): (Total & { isTicked: boolean }) | undefined {
  const isInPeriod = modifiedBetween(from, before);
  const { data: total } = useIndexQuery(
    ['period', identityKeyOf(list), from],
    list ? () => narrow(list.removable, isInPeriod) : null
  );
  const { data: ticked } = useIndexQuery(
    ['ticked', identityKeyOf(selected), from],
    selected ? () => narrow(selected.files, isInPeriod) : null
  );
  return (
    total && {
      bytes: total.bytes,
      fileCount: total.fileCount,
      isTicked:
        selected !== undefined && total.fileCount > 0 && ticked?.fileCount === total.fileCount,
    }
  );
}
