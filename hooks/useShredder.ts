import { useMutation } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { reasonOf } from '@/locales/phrases';
import type { ShredTarget } from '@/services/operations/guard/shreddedFile';
import type { NoticeId } from '@/services/platform/notices';
import type { ShredJob } from '@/services/platform/records/schemas';
import type { ShredOrder } from '@/services/tools/shred/shredder';

import { services } from './appServices';
import { useProgress, useTask } from './useTask';

export interface ShredderControls {
  target: ShredTarget | null;
  isRunning: boolean;
  finished: ShredJob | null;
  error: string | null;
  choose(): void;
  start(order: ShredOrder): void;
  /** After a refusal to start while History cannot be saved. */
  startUnrecorded(): void;
  cancel(): void;
}

export function useShredder(): ShredderControls {
  const { shredder } = services;
  const picking = useMutation({
    // Closing the picker keeps the file that was chosen before.
    mutationFn: async (before: ShredTarget | null) => (await shredder.choose()) ?? before,
  });
  const task = useTask(shredder.task, (order: ShredOrder) => shredder.shred(order));
  const [lastOrder, setLastOrder] = useState<ShredOrder>();
  const target = (picking.isPending ? picking.variables : picking.data) ?? null;

  // A finished job's name belongs in History, where it can be deleted, and not on the next visit.
  useEffect(() => () => shredder.task.reset(), [shredder]);

  return {
    target,
    isRunning: task.isRunning,
    finished: task.result,
    error: picking.error ? reasonOf(picking.error) : task.error,
    choose: () => {
      task.reset();
      if (!picking.isPending) picking.mutate(target);
    },
    startUnrecorded: () => lastOrder && task.start({ ...lastOrder, evenIfUnrecorded: true }),
    start: order => {
      setLastOrder(order);
      picking.reset();
      task.start(order);
    },
    cancel: task.cancel,
  };
}

export function useShredProgress(): ShredJob | null {
  return useProgress(services.shredder.task);
}

/** The file that is being shredded. It does not draw again as the progress moves. */
export function useShreddedPath(): string | undefined {
  return useStore(services.shredder.task.state, ({ progress }) => progress?.originalPath);
}

const ENDINGS = new Map<ShredJob['status'] | undefined, NoticeId>([
  ['done', 'shredDone'],
  ['cancelled', 'shredCancelled'],
  ['failed', 'shredFailed'],
]);

/** Says how a shred ended, wherever the user has gone meanwhile. */
export function useShredNotice(): void {
  const isOnItsScreen = usePathname() === '/shredder';
  useEffect(
    () =>
      services.shredder.task.state.subscribe(({ result, progress }, before) => {
        // Beside a new shred, an earlier one's notice would seem to speak of it.
        if (progress && !before.progress) ENDINGS.forEach(id => services.notices.dismiss(id));
        const ending = ENDINGS.get(result?.status);
        if (!ending || isOnItsScreen) return;
        services.notices.post(ending);
        services.shredder.task.reset();
      }),
    [isOnItsScreen]
  );
}
