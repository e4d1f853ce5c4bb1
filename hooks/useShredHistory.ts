import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { ShredJob } from '@/services/records/schemas';
import { reasonOf } from '@/services/tasks/errors';

import { services } from './appServices';

export interface ShredHistoryControls {
  items: ShredJob[];
  remove(entries: ShredJob[]): void;
  error: string | null;
  failureCount: number;
}

export function useShredHistory(): ShredHistoryControls {
  const { mutate, error, failureCount } = useMutation({
    mutationFn: (entries: ShredJob[]) => services.shredHistory.delete(entries),
    // The Shredder's last result names a file too.
    onSuccess: () => services.shredder.task.reset(),
  });
  return {
    ...useStore(services.shredHistory.jobs.state),
    remove: mutate,
    error: error && reasonOf(error),
    failureCount,
  };
}
