import { useMutation, type MutationState } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { AccessRemovedError, CancelledError, reasonOf } from '@/services/tasks/errors';
import type { Task } from '@/services/tasks/task';

import { queryClient } from './appServices';

export interface TaskControls<Input, Output> {
  isRunning: boolean;
  /** The latest start, from whichever screen. */
  latest: MutationState<Output, Error, Input> | undefined;
  /** Why the latest start failed. Null for a cancel, and for lost access, which the gate reports. */
  error: string | null;
  start(input: Input): void;
  cancel(): void;
  /** Forgets how earlier starts ended. */
  reset(): void;
}

const cache = queryClient.getMutationCache();
const subscribe = (onChange: () => void): (() => void) => cache.subscribe(onChange);

export function forgetSettled(name: string): void {
  for (const mutation of cache.findAll({ mutationKey: [name] })) {
    if (mutation.state.status !== 'pending') cache.remove(mutation);
  }
}

/** A task as a mutation, so that every tool starts, cancels and fails in the same way. */
export function useTask<Progress, Result, Input = void, Output = Result>(
  task: Task<Progress, Result>,
  work: (input: Input) => Promise<Output>
): TaskControls<Input, Output> {
  const { name } = task;
  const isRunning = useStore(task.state, ({ progress }) => progress !== null);
  const { mutate } = useMutation({ mutationKey: [name], mutationFn: work, gcTime: Infinity });
  // Not useMutationState, which deep-copies inputs: a plan is large, and is known by its identity.
  const latest = useSyncExternalStore(
    subscribe,
    () => cache.findAll({ mutationKey: [name] }).pop()?.state
  ) as TaskControls<Input, Output>['latest'];
  const failure = latest?.error;
  const isSilent = failure instanceof CancelledError || failure instanceof AccessRemovedError;

  return {
    isRunning,
    latest,
    error: failure && !isSilent && !isRunning ? reasonOf(failure) : null,
    start: useCallback(
      input => {
        forgetSettled(name);
        mutate(input);
      },
      [name, mutate]
    ),
    cancel: () => task.cancel(),
    reset: () => forgetSettled(name),
  };
}

/** Apart from `useTask`, so that only what shows progress is drawn again as it moves. */
export function useProgress<Progress, Result>(task: Task<Progress, Result>): Progress | null {
  return useStore(task.state, ({ progress }) => progress);
}
