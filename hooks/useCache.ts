import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { CacheItem, CacheProgress } from '@/services/cache/cacheFinder';

import { useProgress, useTask, type TaskControls } from './useTask';
import { useVolume } from './useVolume';

export interface CacheSearch extends TaskControls<void, CacheItem[]> {
  items: CacheItem[] | null;
  progress: CacheProgress | null;
}

/** Searches on each visit: caches change all the time, and the walk is short. */
export function useCache(): CacheSearch {
  const { cache } = useVolume();
  const search = useTask(cache.task, () => cache.find());
  const { start } = search;
  useEffect(() => start(), [start]);
  return { ...search, ...useStore(cache.state), progress: useProgress(cache.task) };
}
