import { useDeferredValue } from 'react';

import { breakdownOf, type Breakdown, type CategoryTotals } from '@/services/categories/breakdown';

import { useAccess } from './useAccess';
import { useScanResults } from './useScan';
import { useProgress } from './useTask';
import { useVolume } from './useVolume';

export interface ShownBreakdown extends Breakdown {
  totals: CategoryTotals;
  /** The used figure that the rows add up to: a stored scan's own, not today's. */
  usedBytes: number;
  isLive: boolean;
}

/** The running scan's figures as they fill in, or else the shown snapshot's. */
export function useBreakdown(): ShownBreakdown | null {
  const { isGranted } = useAccess();
  const { volume, scanner } = useVolume();
  // Deferred, so that React draws the rows in slices and a tap is never kept waiting.
  const progress = useDeferredValue(useProgress(scanner.task));
  const { snapshot } = useScanResults();
  const scan = progress
    ? { totals: progress.totals, usedBytes: volume.capacity.usedBytes }
    : snapshot;
  if (!scan || !isGranted) return null;
  return {
    ...breakdownOf(scan),
    totals: scan.totals,
    usedBytes: scan.usedBytes,
    isLive: progress !== null,
  };
}
