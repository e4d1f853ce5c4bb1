import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CleanupJob } from '@/services/platform/records/schemas';
import { volumeHolding } from '@/services/platform/volumes';
import { findGrowth, type Growth } from '@/services/storage/growth/findGrowth';
import { matchFiles } from '@/services/storage/query/matchFiles';
import type { Total } from '@/types/storage';

import { services } from './appServices';
import { folderParamOf } from './useFolderTrail';
import { useIndexQuery } from './useIndexQuery';
import { useScanHistory, useShownScan } from './useScan';
import { useVolume } from './useVolume';

/** When the period of What changed began. Null while there is no earlier scan to compare with. */
export function usePeriodStart(): number | null {
  const { snapshot } = useShownScan();
  const history = useScanHistory();
  if (!snapshot || snapshot.periodStart === snapshot.order) return null;
  const { periodStart } = snapshot;
  return history.find(({ order }) => order === periodStart)?.startedAt ?? periodStart;
}

export function useGrowth(): { folders: Growth[]; newFiles: Total } | undefined {
  return useIndexQuery(['growth'], function* (index, context) {
    const { bytes, fileCount } = yield* matchFiles(index, { isNew: true }, context);
    return { folders: yield* findGrowth(index), newFiles: { bytes, fileCount } };
  }).data;
}

/** Those that freed space on the shown volume since this time, the earliest first. */
export function useCleanupsSince(time: number): CleanupJob[] {
  const { volume, mounted } = useVolume();
  const isHere = ({ folders }: CleanupJob): boolean =>
    folders.some(({ path }) => volumeHolding(mounted, path)?.id === volume.id);
  return useStore(
    services.history.jobs.state,
    useShallow(({ items }) =>
      items.filter(job => job.freedBytes > 0 && job.createdAt > time && isHere(job)).reverse()
    )
  );
}

/** Without a path, all of them. */
export function openNewFiles(path?: string): void {
  router.push({ pathname: '/new', params: path ? { at: folderParamOf(path) } : {} });
}
