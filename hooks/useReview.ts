import { create, useStore } from 'zustand';

import type { CleanupProgress, CleanupSummary } from '@/services/cleanup/cleaner';
import type { RemovalPlan } from '@/services/cleanup/plan';
import { countOf, formatBytes, formatCount } from '@/services/format/format';

import { services } from './appServices';
import { useProgress, useTask } from './useTask';

const useSheet = create<{ plan: RemovalPlan | null }>(() => ({ plan: null }));

/** Opens the Review sheet, the only way to a removal. */
export function openReview(plan: RemovalPlan): void {
  useSheet.setState({ plan });
}

export function closeReview(): void {
  useSheet.setState({ plan: null });
}

export function useReviewedPlan(): RemovalPlan | null {
  return useSheet(({ plan }) => plan);
}

export function useIsLockHeld(): boolean {
  return useStore(services.lock.state, ({ isHeld }) => isHeld);
}

/** The job goes on if its sheet closes. Its summary then comes back, or becomes a notice. */
async function confirmAndReport(plan: RemovalPlan): Promise<CleanupSummary> {
  const summary = await services.cleaner.confirm(plan);
  const shown = useSheet.getState().plan;
  if (!shown) openReview(plan);
  else if (shown !== plan) {
    const { removedCount, freedBytes, failures } = summary;
    services.notices.post(
      `A cleanup removed ${countOf(removedCount, 'item')} and freed ${formatBytes(freedBytes)}. Not removed: ${formatCount(failures.length)}.`
    );
  }
  return summary;
}

export interface Cleanup {
  isRunning: boolean;
  summary: CleanupSummary | null;
  error: string | null;
  confirm(): void;
}

export function useCleanup(plan: RemovalPlan): Cleanup {
  const { cleaner } = services;
  const { isRunning, result, error, start } = useTask(cleaner.task, confirmAndReport);
  const isOwn = useStore(cleaner.latestPlan) === plan;
  return {
    isRunning: isOwn && isRunning,
    summary: isOwn ? result : null,
    error: isOwn ? error : null,
    confirm: () => start(plan),
  };
}

export function useCleanupProgress(): CleanupProgress | null {
  return useProgress(services.cleaner.task);
}
