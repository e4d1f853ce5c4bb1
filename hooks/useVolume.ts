import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { formatPath } from '@/locales/phrases';
import type { MountedVolume } from '@/services/platform/volumes';
import type { VolumeTools } from '@/services/services';

import { services } from './appServices';

/** The volume that the dashboard and the tools are on. */
export function useVolume(): VolumeTools & { volume: MountedVolume; mounted: MountedVolume[] } {
  const { mounted, selectedId } = useStore(services.volumes.state);
  const volume = mounted.find(({ id }) => id === selectedId) ?? mounted[0];
  return { volume, mounted, ...services.toolsFor(volume) };
}

export function selectVolume(id: string): void {
  services.volumes.select(id);
}

/** When a card is pulled, its screens must not carry on over another volume. */
export function useLeaveScreensWithVolume(): void {
  useEffect(
    () =>
      services.volumes.state.subscribe((now, before) => {
        if (now.selectedId !== before.selectedId && router.canDismiss()) router.dismissAll();
      }),
    []
  );
}

/** A search that failed for a pulled card must not go on saying so once the card is back. */
export function useForgetFailuresOnReturn(): void {
  useEffect(
    () =>
      services.volumes.state.subscribe((now, before) => {
        for (const volume of now.mounted) {
          if (before.mounted.some(({ id }) => id === volume.id)) continue;
          const { scanner, duplicates, emptyFolders, cache } = services.toolsFor(volume);
          for (const { task } of [scanner, duplicates, emptyFolders, cache]) task.reset();
        }
      }),
    []
  );
}

export function usePathFormat(): (path: string) => string {
  const mounted = useStore(services.volumes.state, state => state.mounted);
  return useCallback(path => formatPath(path, mounted), [mounted]);
}
