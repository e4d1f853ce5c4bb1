import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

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
