import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { ProtectedFolder } from '@/services/platform/records/schemas';
import { protectorOf, type ProtectionState } from '@/services/storage/protection/protectedFolders';

import { services } from './appServices';
import { useVolume } from './useVolume';

/** Returns a look-up of the protected folder that is at or above a path. */
export function useProtectorOf(): (path: string) => ProtectedFolder | undefined {
  const folders = useStore(services.protectedFolders.state, state => state.folders);
  const mounted = useStore(services.volumes.state, state => state.mounted);
  return useCallback(path => protectorOf(path, folders, mounted), [folders, mounted]);
}

export type Barrier = 'protected' | 'readOnly';

/** Why a path on the shown volume cannot be ticked, or null when it can. */
export function useBarrierAt(path: string): Barrier | null {
  const { isReadOnly } = useVolume().volume;
  return useProtectorOf()(path) ? 'protected' : isReadOnly ? 'readOnly' : null;
}

export interface ProtectionControls extends ProtectionState {
  protect(path: string): void;
  unprotect(folder: ProtectedFolder): void;
  undoUnprotect(folder: ProtectedFolder): void;
  acceptLost(folder: ProtectedFolder): void;
  readAgain(): void;
  startAgain(): void;
}

/** A change that fails shows as `problem`. */
export function useProtection(): ProtectionControls {
  const { protectedFolders } = services;
  const { mutate } = useMutation({ mutationFn: (change: () => Promise<void>) => change() });
  return {
    ...useStore(protectedFolders.state),
    protect: path => mutate(() => protectedFolders.protect(path)),
    unprotect: folder => mutate(() => protectedFolders.unprotect(folder)),
    undoUnprotect: folder => mutate(() => protectedFolders.undoUnprotect(folder)),
    acceptLost: folder => mutate(() => protectedFolders.acceptLost(folder)),
    readAgain: () => mutate(() => protectedFolders.load()),
    startAgain: () => mutate(() => protectedFolders.startAgain()),
  };
}

/** Undo is on offer until the user leaves the screen that offers it. */
export function useForgetEndedOnLeaving(): void {
  useFocusEffect(useCallback(() => () => services.protectedFolders.forgetEnded(), []));
}
