import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ShredTarget } from '@/services/guard/shreddedFile';
import type { PassCount, ShredJob } from '@/services/records/schemas';
import { reasonOf } from '@/services/tasks/errors';

import { services } from './appServices';
import { forgetSettled, useTask } from './useTask';

export interface ShredOrder {
  target: ShredTarget;
  passes: PassCount;
  typed: string;
}

export interface ShredderControls {
  target: ShredTarget | null;
  isRunning: boolean;
  finished: ShredJob | undefined;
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
  useEffect(() => () => forgetSettled(shredder.task.name), [shredder]);

  return {
    target,
    isRunning: task.isRunning,
    finished: task.latest?.data,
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
