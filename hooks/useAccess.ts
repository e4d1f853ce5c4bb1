import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { AccessState } from '@/services/platform/access';

import { services } from './appServices';

export interface AccessControls extends AccessState {
  isGranted: boolean;
  isPastGate: boolean;
  /** Android 11 and later: access is a system setting, and other apps' folders are closed. */
  usesAllFilesAccess: boolean;
  request(): void;
  continueLimited(): void;
}

export function useAccess(): AccessControls {
  const state = useStore(services.access.state);
  const { mutate, isPending } = useMutation({ mutationFn: () => services.access.request() });
  const isGranted = state.status === 'granted';
  return {
    ...state,
    isGranted,
    isPastGate: isGranted || state.isLimited,
    usesAllFilesAccess: services.device.usesAllFilesAccess,
    continueLimited: () => services.access.continueLimited(),
    request: () => isPending || mutate(),
  };
}
