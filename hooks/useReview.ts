import { useEffect } from 'react';
import { create, useStore } from 'zustand';

import type { OperationProgress, OperationResult } from '@/services/operations/runner/account';
import { Review, type ReviewState } from '@/services/operations/selection/review';
import type { Selection } from '@/services/operations/selection/selection';

import { services } from './appServices';
import { useProgress, useTask, type TaskControls } from './useTask';

/** The one sheet shows a review, or the latest operation: its progress, then its result. */
export type SheetSubject = Review | 'operation' | null;

const useSheet = create(() => ({
  subject: null as SheetSubject,
  closedCount: 0,
  error: null as unknown,
}));

function show(subject: SheetSubject): void {
  const { subject: earlier, closedCount } = useSheet.getState();
  if (earlier instanceof Review) earlier.close();
  useSheet.setState({
    subject,
    closedCount: closedCount + Number(earlier !== null && !subject),
    error: null,
  });
}

async function review(selection: Selection): Promise<void> {
  const { subject } = useSheet.getState();
  const opened = await Review.of(selection, services);
  // A second tap, made while the plan was being worked out, must not open the sheet again.
  if (useSheet.getState().subject === subject) show(opened);
  else opened?.close();
}

/** Opens the Review sheet, the only way to a removal. */
export function openReview(selection: Selection): void {
  services.runner.task.reset();
  review(selection).catch((error: unknown) => useSheet.setState({ error }));
}

export const showOperation = (): void => show('operation');
export const closeSheet = (): void => show(null);

/** Goes up each time that the sheet closes. */
export function useSheetClosedCount(): number {
  return useSheet(({ closedCount }) => closedCount);
}

export function useSheetSubject(): SheetSubject {
  // A result always takes the sheet, also from a review whose files that cleanup may have removed.
  useEffect(
    () =>
      services.runner.task.state.subscribe(
        ({ result }, before) => result && result !== before.result && showOperation()
      ),
    []
  );
  const { subject, error } = useSheet();
  if (error) throw error;
  return subject;
}

export function useIsLockHeld(): boolean {
  return useStore(services.lock.state, ({ isHeld }) => isHeld);
}

export function useOperation(): TaskControls<Review, OperationResult> {
  return useTask(services.runner.task, (confirmed: Review) =>
    confirmed
      .confirm(plan => {
        showOperation();
        return services.runner.confirm(plan);
      })
      // Nothing was tried, so what was confirmed comes back for review, with the reason.
      .catch(() => useSheet.getState().subject && review(confirmed.selection))
  );
}

export function useOperationProgress(): OperationProgress | null {
  return useProgress(services.runner.task);
}

/** Draws again whenever a tick changes. */
export function useTicksOf(selection: Selection): void {
  useStore(selection.state);
}

export function useReviewState({ state, selection }: Review): ReviewState {
  useTicksOf(selection);
  return useStore(state);
}
