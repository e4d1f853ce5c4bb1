import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { services } from './appServices';
import { onReturnToApp } from './onReturnToApp';

/** Launches the services once, and checks access and volumes on each return to the foreground. */
export function useLaunch(): UseQueryResult<true> {
  const launch = useQuery({
    queryKey: ['launch'],
    queryFn: () => services.launch().then(() => true as const),
    gcTime: Infinity,
  });

  useEffect(() => {
    if (!launch.isSuccess) return;
    // Each job checks again for itself, so a failed check here costs nothing.
    return onReturnToApp(() => services.resume().catch(() => {}));
  }, [launch.isSuccess]);

  return launch;
}
