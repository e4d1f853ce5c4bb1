import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create, useStore } from 'zustand';

import type { CleanupProgress, CleanupSummary } from '@/services/cleanup/cleanup';
import { overviewOf, type Overview } from '@/services/cleanup/overview';
import { planWithout, type RemovalPlan } from '@/services/cleanup/plan';
import { runToEnd } from '@/services/tasks/steps';

import { services } from './appServices';
import { identityKeyOf } from './useIndexQuery';
import { useProgress, useTask, type TaskControls } from './useTask';

/** The one sheet shows a plan to review, or the latest cleanup: its progress, then its result. */
export type SheetSubject = RemovalPlan | 'cleanup' | null;

const useSheet = create<{ subject: SheetSubject }>(() => ({ subject: null }));

/** Opens the Review sheet, the only way to a removal. */
export function openReview(plan: RemovalPlan): void {
  services.cleaner.task.reset();
  useSheet.setState({ subject: plan });
}

export function showCleanup(): void {
  useSheet.setState({ subject: 'cleanup' });
}

export function closeSheet(): void {
  useSheet.setState({ subject: null });
}

export function useSheetSubject(): SheetSubject {
  // A result always takes the sheet, also from a review whose files that cleanup may have removed.
  useEffect(
    () =>
      services.cleaner.task.state.subscribe(
        ({ result }, before) => result && result !== before.result && showCleanup()
      ),
    []
  );
  return useSheet(({ subject }) => subject);
}

export function useIsLockHeld(): boolean {
  return useStore(services.lock.state, ({ isHeld }) => isHeld);
}

export function useCleanup(): TaskControls<RemovalPlan, CleanupSummary> {
  return useTask(services.cleaner.task, (plan: RemovalPlan) => {
    showCleanup();
    // Nothing was tried, so what was confirmed comes back for review, with the reason.
    return services.cleaner
      .confirm(plan)
      .catch(() => useSheet.getState().subject && useSheet.setState({ subject: plan }));
  });
}

export function useCleanupProgress(): CleanupProgress | null {
  return useProgress(services.cleaner.task);
}

export interface Reviewed {
  /** The plan less what is left out. */
  chosen: RemovalPlan;
  overview: Overview | undefined;
  /** Both are still those of an earlier choice, and must not be confirmed. */
  isBehind: boolean;
}

/** Worked out in steps, so that the sheet opens at once. */
export function useReviewed(plan: RemovalPlan, leftOut: ReadonlyMap<string, unknown>): Reviewed {
  const { data, isPlaceholderData, isPending } = useQuery({
    queryKey: ['reviewed', identityKeyOf(plan), identityKeyOf(leftOut)],
    async queryFn() {
      const { device, volumes } = services;
      const chosen = await runToEnd(planWithout(plan, leftOut), device);
      return { chosen, overview: await runToEnd(overviewOf(chosen, volumes.mounted), device) };
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
    structuralSharing: false,
  });
  return { chosen: plan, overview: undefined, ...data, isBehind: isPlaceholderData || isPending };
}
