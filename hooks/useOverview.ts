import { useQuery } from '@tanstack/react-query';

import { overviewOf, type Overview } from '@/services/operations/plan/overview';
import { runToEnd } from '@/services/platform/steps/steps';
import type { FileEntry } from '@/types/storage';

import { services } from './appServices';
import { identityKeyOf } from './useIndexQuery';

export function useOverview(files: FileEntry[]): Overview | undefined {
  return useQuery({
    queryKey: ['overview', identityKeyOf(files)],
    queryFn: () => runToEnd(overviewOf(files), services.device),
    gcTime: 0,
    structuralSharing: false,
  }).data;
}
