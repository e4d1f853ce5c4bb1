import { create, useStore } from 'zustand';

import { planTo, type Plan } from '@/services/operations/plan/plan';
import type { OperationProgress, OperationResult } from '@/services/operations/runner/account';
import { Review, type ReviewState, type Wanted } from '@/services/operations/selection/review';
import type { Selection } from '@/services/operations/selection/selection';
import type { FileEntry } from '@/types/storage';

import { services } from './appServices';
import { useProgress, useTask, type TaskControls } from './useTask';

/** The one sheet shows a review, the running operation's progress, or a result. */
export type SheetSubject = Review | 'progress' | OperationResult | null;

const useSheet = create(() => ({
  subject: null as SheetSubject,
  /** Results that came while the sheet was in use. Each shows when the sheet is closed. */
  unread: [] as OperationResult[],
  /** The result that the shown review was opened from. Cancel goes back to it. */
  origin: null as OperationResult | null,
  closedCount: 0,
  error: null as unknown,
}));

function show(subject: SheetSubject, origin: OperationResult | null = null): void {
  const earlier = useSheet.getState().subject;
  if (earlier instanceof Review) earlier.close();
  useSheet.setState({ subject, origin, error: null });
}

services.runner.task.state.subscribe(({ result }, before) => {
  if (!result || result === before.result) return;
  const { subject, unread } = useSheet.getState();
  if (subject === null || subject === 'progress') show(result);
  else useSheet.setState({ unread: [...unread, result] });
});

// A result still shows without access. A review could only fail.
services.access.state.subscribe(({ status }) => {
  if (status !== 'granted' && useSheet.getState().subject instanceof Review) closeSheet();
});

type Opening = Wanted & { origin?: OperationResult };

async function review(selection: Selection, { origin, ...wanted }: Opening): Promise<void> {
  const { subject } = useSheet.getState();
  const opened = await Review.of(selection, services, wanted);
  // A second tap, made while the plan was being worked out, must not open the sheet again.
  if (useSheet.getState().subject === subject) show(opened, opened && origin);
  else opened?.close();
}

/** Opens the Review sheet, the only way to a removal. */
export function openReview(selection: Selection, opening: Opening = {}): void {
  services.runner.task.reset();
  review(selection, opening).catch((error: unknown) => useSheet.setState({ error }));
}

export const showProgress = (): void => show('progress');

export function closeSheet(): void {
  const { origin, unread, closedCount } = useSheet.getState();
  const [next = null, ...later] = origin ? [origin, ...unread] : unread;
  useSheet.setState({ unread: later, closedCount: closedCount + 1 });
  show(next);
}

/** For a plan that takes an earlier one back. It loses nothing, so it needs no review. */
export function undoWith(plan: Plan): void {
  if (plan.files.length === 0 || services.lock.state.getState().isHeld) return;
  showProgress();
  services.runner.confirm(plan).catch(closeSheet);
}

export function restore(files: FileEntry[], subject: Plan['subject']): void {
  undoWith(planTo('restore', files, subject));
}

export function useHasUnreadResult(): boolean {
  return useSheet(({ unread }) => unread.length > 0);
}

/** Goes up each time that the sheet closes. */
export function useSheetClosedCount(): number {
  return useSheet(({ closedCount }) => closedCount);
}

export function useSheetSubject(): SheetSubject {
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
        showProgress();
        return services.runner.confirm(plan);
      })
      // Nothing was tried, so what was confirmed comes back for review, with the reason.
      .catch(
        () => useSheet.getState().subject && review(confirmed.selection, confirmed.state.getState())
      )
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
