import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import {
  breakdownOf,
  type Breakdown,
  type CategoryTotals,
} from '@/services/storage/categories/breakdown';

import { useAccess } from './useAccess';
import { useShownScan } from './useScan';
import { useVolume } from './useVolume';

export interface ShownBreakdown extends Breakdown {
  totals: CategoryTotals;
  /** The used figure that the rows add up to: a stored scan's own, not today's. */
  usedBytes: number;
}

/** The shown scan's figures or, during a volume's first scan, those that are filling in. */
export function useBreakdown(): ShownBreakdown | null {
  const { isGranted } = useAccess();
  const { volume, scanner } = useVolume();
  const { snapshot } = useShownScan();
  // Deferred, so that React draws the rows in slices and a tap is never kept waiting.
  const progress = useDeferredValue(
    useStore(scanner.task.state, state => (snapshot ? null : state.progress))
  );
  const scan =
    snapshot ?? (progress && { totals: progress.totals, usedBytes: volume.capacity.usedBytes });
  if (!scan || !isGranted) return null;
  return { ...breakdownOf(scan), totals: scan.totals, usedBytes: scan.usedBytes };
}
