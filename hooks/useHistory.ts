import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create, useStore } from 'zustand';

import { reasonOf } from '@/locales/phrases';
import type { CleanupJob, ShredJob } from '@/services/platform/records/schemas';

import { services } from './appServices';

export type HistoryEntry = ShredJob | CleanupJob;

export const isShred = (entry: HistoryEntry): entry is ShredJob => 'passes' in entry;
const isCleanup = (entry: HistoryEntry): entry is CleanupJob => !isShred(entry);

export interface History {
  shreds: ShredJob[];
  cleanups: CleanupJob[];
  remove(entries: HistoryEntry[]): void;
  error: string | null;
}

async function remove(entries: HistoryEntry[]): Promise<void> {
  await services.history.deleteEntries(entries.filter(isCleanup));
  if (!entries.some(isShred)) return;
  await services.shredHistory.deleteEntries(entries.filter(isShred));
  // The Shredder's last result names a file too.
  services.shredder.task.reset();
}

/** `onFailure` is for putting back a row that was swiped away. */
export function useHistory(onFailure: () => void): History {
  const { mutate, error } = useMutation({ mutationFn: remove, onError: onFailure });
  // A flag that cannot be checked stays.
  useFocusEffect(useCallback(() => void services.shredHistory.recheckFlags().catch(() => {}), []));
  return {
    shreds: useStore(services.shredHistory.jobs.state, ({ items }) => items),
    cleanups: useStore(services.history.jobs.state, ({ items }) => items),
    remove: mutate,
    error: error && reasonOf(error),
  };
}

type HistoryView = 'shreds' | 'cleanups';

/** The view that the user or a link asked for. It holds until History is left. */
const useChosenView = create<HistoryView | null>(() => null);
const chooseView = (view: HistoryView | null): void => useChosenView.setState(view, true);

export function openShredHistory(): void {
  chooseView('shreds');
  router.dismissTo('/history');
}

/** Unless one was chosen, the view that has the latest entry. */
export function useHistoryView(): [HistoryView, (view: HistoryView) => void] {
  const shred = useStore(services.shredHistory.jobs.state, ({ items }) => items[0]?.order ?? 0);
  const cleanup = useStore(services.history.jobs.state, ({ items }) => items[0]?.order ?? 0);
  useFocusEffect(useCallback(() => () => chooseView(null), []));
  return [useChosenView() ?? (cleanup > shred ? 'cleanups' : 'shreds'), chooseView];
}
