import { useMemo } from 'react';

import type { OperationResult } from '@/services/operations/runner/account';
import { selectionOf } from '@/services/operations/selection/givenFiles';
import { sumOf } from '@/services/platform/sums';
import { volumeHolding } from '@/services/platform/volumes';
import { isInTrash } from '@/services/storage/categories/fileClass';
import { isListed } from '@/services/storage/categories/visibility';
import { narrow, ofClass, type Matches } from '@/services/storage/query/matches';
import type { Total } from '@/types/storage';

import { services } from './appServices';
import { identityKeyOf, useIndexQuery } from './useIndexQuery';
import { openReview } from './useReview';
import { useShownScan } from './useScan';

export function useTrashTotal(): Total {
  const shown = useShownScan();
  return useMemo(() => {
    const parts =
      shown.index?.classes.totals.filter(
        ({ fileClass }) =>
          isInTrash(fileClass) &&
          isListed(fileClass.visibility, shown.snapshot?.showHidden ?? false)
      ) ?? [];
    return {
      bytes: sumOf(parts, part => part.bytes),
      fileCount: sumOf(parts, part => part.fileCount),
    };
  }, [shown]);
}

export interface TrashedCounts {
  /** In Android's trash. */
  restorable: number;
  /** In an app's own bin. */
  inBins: number;
  others: number;
}

export function useTrashedAmong(files: Matches): TrashedCounts | undefined {
  return useIndexQuery(['trashed', identityKeyOf(files)], function* () {
    const all = yield* narrow(files, ofClass(files.index, isInTrash));
    const { fileCount } = yield* narrow(
      all,
      ofClass(files.index, ({ visibility }) => visibility === 'trashed')
    );
    return {
      restorable: fileCount,
      inBins: all.fileCount - fileCount,
      others: files.fileCount - all.fileCount,
    };
  }).data;
}

/** Opens the Review sheet on what this operation trashed, to delete it for good. */
export function reviewTrashed(result: OperationResult): void {
  const { placed, subject } = result;
  const volume = volumeHolding(services.volumes.mounted, placed[0].path);
  const tools = volume && services.toolsFor(volume);
  const index = tools?.shown.state.getState().index ?? null;
  openReview(
    selectionOf(placed, { index, subject, onUnticked: files => tools?.lists.keep(files) }),
    { origin: result }
  );
}
