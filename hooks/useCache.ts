import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { reasonCodeOf, type ReasonCode } from '@/services/platform/errors/reasons';
import type { AppCacheOutcome } from '@/services/tools/cache/appCaches';
import type { CacheItem, CacheProgress } from '@/services/tools/cache/cacheFinder';
import type { CacheSelection } from '@/services/tools/cache/cacheSelection';

import { services } from './appServices';
import { useTicksOf } from './useReview';
import { useProgress, useTask, type TaskControls } from './useTask';
import { useVolume } from './useVolume';

export interface CacheSearch extends TaskControls<void, CacheItem[]> {
  items: CacheItem[] | null;
  progress: CacheProgress | null;
  selection: CacheSelection;
}

/** Searches on each visit: caches change all the time, and the walk is short. */
export function useCache(): CacheSearch {
  const { cache } = useVolume();
  const search = useTask(cache.task, () => cache.find());
  const { start } = search;
  useEffect(() => start(), [start]);
  const { selection } = cache;
  useTicksOf(selection);
  return {
    ...search,
    selection,
    items: useStore(cache.state).result,
    progress: useProgress(cache.task),
  };
}

export interface AppCacheDialog {
  open(): void;
  isOpen: boolean;
  outcome: AppCacheOutcome | undefined;
  refusal: ReasonCode | null;
}

export function useAppCacheDialog(onCleared?: () => void): AppCacheDialog {
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: () => services.clearAppCaches(),
    // This app's own external cache goes with the others.
    onSuccess: ({ answer }) => answer === 'cleared' && onCleared?.(),
  });
  return {
    open: () => mutate(),
    isOpen: isPending,
    outcome: data,
    refusal: error && reasonCodeOf(error),
  };
}
