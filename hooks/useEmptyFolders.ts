import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findEmptyFolders, type EmptyFolder } from '@/services/emptyFolders/findEmptyFolders';
import { runSteps } from '@/services/tasks/steps';

import { services } from './appServices';
import type { CurrentIndex } from './useScan';
import { useVolume } from './useVolume';

export function useEmptyFolders({ index, revision }: CurrentIndex): UseQueryResult<EmptyFolder[]> {
  const protectedPaths = services.protectedFolders.pathsOn(useVolume().volume.id);
  return useQuery({
    queryKey: ['emptyFolders', index.root, revision, protectedPaths],
    queryFn: () => runSteps(findEmptyFolders(index, protectedPaths), services.device.pause),
    gcTime: 0,
    structuralSharing: false,
  });
}
