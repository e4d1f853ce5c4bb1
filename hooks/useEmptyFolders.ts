import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findEmptyFolders, type EmptyFolder } from '@/services/emptyFolders/findEmptyFolders';
import { runSteps } from '@/services/runs/steps';

import { services } from './appServices';
import type { CurrentIndex } from './useScan';

export function useEmptyFolders({ index, revision }: CurrentIndex): UseQueryResult<EmptyFolder[]> {
  return useQuery({
    queryKey: ['emptyFolders', index.root, revision],
    queryFn: () => runSteps(findEmptyFolders(index), services.device.pause),
    gcTime: 0,
    structuralSharing: false,
  });
}
