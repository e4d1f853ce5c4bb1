import { useMemo } from 'react';

import type { PartName } from '@/services/categories/fileClass';
import { listRule } from '@/services/categories/listRules';
import { largestFiles } from '@/services/fileIndex/queries';
import { needsRefill } from '@/services/scan/details';
import { runAtOnce } from '@/services/tasks/steps';
import type { FileEntry, ListId } from '@/types/storage';

import { useIndex, useScanResults } from './useScan';

/** A list's largest files: stored ones at once, a filter or a refill from the index. Null until known. */
export function useFileList(id: ListId, part: PartName | null): FileEntry[] | null {
  const { snapshot, details } = useScanResults();
  const stored = part ? undefined : details?.lists[id];
  const needsIndex = !stored || needsRefill(stored);
  const current = useIndex(needsIndex ? 'shown' : 'none');

  return useMemo(
    () =>
      needsIndex && current && snapshot
        ? runAtOnce(largestFiles(current.index, listRule(id, snapshot, part)))
        : (stored?.files ?? null),
    [needsIndex, current, snapshot, id, part, stored]
  );
}
