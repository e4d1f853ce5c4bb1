import { useCallback } from 'react';
import { useStore } from 'zustand';

import { formatPath } from '@/services/format/format';
import type { VolumeTools } from '@/services/services';
import type { MountedVolume } from '@/services/volumes/volumes';

import { services } from './appServices';

/** The volume that the dashboard and the tools are on. */
export function useVolume(): VolumeTools & { volume: MountedVolume; mounted: MountedVolume[] } {
  const { mounted, selectedId } = useStore(services.volumes.state);
  const volume = mounted.find(({ id }) => id === selectedId) ?? mounted[0];
  return { volume, mounted, ...services.toolsFor(volume) };
}

export function usePathFormat(): (path: string) => string {
  const mounted = useStore(services.volumes.state, state => state.mounted);
  return useCallback(path => formatPath(path, mounted), [mounted]);
}
