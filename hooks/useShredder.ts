import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ShredTarget } from '@/services/guard/shreddedFile';
import type { PassCount, ShredJob } from '@/services/records/schemas';
import { reasonOf } from '@/services/tasks/errors';

import { services } from './appServices';
import { useProgress, useTask } from './useTask';

export interface ShredOrder {
  target: ShredTarget;
  passes: PassCount;
  typed: string;
}

export interface ShredderControls {
  target: ShredTarget | null;
  isRunning: boolean;
  finished: ShredJob | null;
  error: string | null;
  choose(): void;
  start(order: ShredOrder): void;
  cancel(): void;
}

export function useShredder(): ShredderControls {
  const { shredder } = services;
  const picking = useMutation({
    // Closing the picker keeps the file that was chosen before.
    mutationFn: async (before: ShredTarget | null) => (await shredder.choose()) ?? before,
  });
  const task = useTask(shredder.task, ({ target, passes, typed }: ShredOrder) =>
    shredder.shred(target, passes, typed)
  );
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
    start: order => {
      picking.reset();
      task.start(order);
    },
    cancel: task.cancel,
  };
}

export function useShredProgress(): ShredJob | null {
  return useProgress(services.shredder.task);
}
