import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { stillInTrash } from '@/services/operations/history/stillInTrash';
import { stillAtTheirPlaces } from '@/services/operations/plan/moveBack';
import type { PlannedFile } from '@/services/operations/plan/plan';
import type { CleanupJob } from '@/services/platform/records/schemas';
import { runToEnd } from '@/services/platform/steps/steps';
import { volumeHolding } from '@/services/platform/volumes';
import type { FileEntry } from '@/types/storage';

import { services } from './appServices';
import { identityKeyOf } from './useIndexQuery';
import { useIsLockHeld } from './useReview';
import { useVolume } from './useVolume';

export interface Receipt {
  job: CleanupJob | undefined;
  /** Undefined while it is being read, and null when there is none. */
  files: FileEntry[] | null | undefined;
  /** What the job trashed and is still there. Null when no scan can tell. */
  trashed: FileEntry[] | null | undefined;
  /** What the job moved, less what is known to have left its new place. */
  stillMoved: PlannedFile[] | undefined;
}

const LARGE = { gcTime: 0, structuralSharing: false } as const;

export function useReceipt(id: string): Receipt {
  const { history, device } = services;
  const job = useStore(history.jobs.state, ({ items }) => items.find(item => item.id === id));
  const { volume: selected, mounted } = useVolume();
  // A job that died early has recorded no folder.
  const volume = job?.folders[0] ? volumeHolding(mounted, job.folders[0].path) : selected;
  const shown = volume && services.toolsFor(volume).shown.state;
  const scan = useSyncExternalStore(
    useCallback((listener: () => void) => shown?.subscribe(listener) ?? (() => {}), [shown]),
    () => shown?.getState()
  );
  const { data: files } = useQuery({
    ...LARGE,
    queryKey: ['receipt', id, job?.receipt],
    queryFn: () => history.receipts.filesOf(id),
  });
  const { data: trashed } = useQuery({
    ...LARGE,
    placeholderData: keepPreviousData,
    queryKey: ['stillInTrash', id, volume?.root, scan?.revision],
    queryFn: async () =>
      scan?.index && job?.expirySeconds
        ? runToEnd(stillInTrash(scan.index, job.expirySeconds), device)
        : null,
  });
  const isLockHeld = useIsLockHeld();
  const { data: stillMoved } = useQuery({
    ...LARGE,
    placeholderData: keepPreviousData,
    queryKey: ['stillMoved', identityKeyOf(files ?? undefined), isLockHeld, mounted.length],
    queryFn:
      job?.action === 'move' && files ? () => stillAtTheirPlaces(services, files) : skipToken,
  });
  return { job, files, trashed, stillMoved };
}
