import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { reasonOf } from '@/locales/phrases';
import { AccessRemovedError, CancelledError } from '@/services/platform/errors/reasons';
import type { Task } from '@/services/platform/task';

export interface TaskControls<Input, Result> {
  isRunning: boolean;
  /** How the latest start ended, from whichever screen it came. */
  result: Result | null;
  /** Null for a cancel, and for lost access, which the gate reports. */
  error: string | null;
  start(input: Input): void;
  cancel(): void;
  /** Forgets how the latest start ended. */
  reset(): void;
}

/** A task as a mutation, so that every tool starts, cancels and fails in the same way. */
export function useTask<Progress, Result, Input = void>(
  task: Task<Progress, Result>,
  begin: (input: Input) => Promise<unknown>
): TaskControls<Input, Result> {
  const isRunning = useStore(task.state, ({ progress }) => progress !== null);
  const result = useStore(task.state, state => state.result);
  const failure = useStore(task.state, state => state.error);
  const { mutate } = useMutation({ mutationFn: begin });
  const isSilent = failure instanceof CancelledError || failure instanceof AccessRemovedError;
  return {
    isRunning,
    result,
    error: failure && !isSilent ? reasonOf(failure) : null,
    start: mutate,
    cancel: () => task.cancel(),
    reset: () => task.reset(),
  };
}

/** Apart from `useTask`, so that only what shows progress is drawn again as it moves. */
export function useProgress<Progress, Result>(task: Task<Progress, Result>): Progress | null {
  return useStore(task.state, ({ progress }) => progress);
}
