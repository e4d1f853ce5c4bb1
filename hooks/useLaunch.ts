import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { services } from './appServices';

/** Launches the services once, and checks access and volumes on each return to the foreground. */
export function useLaunch(): UseQueryResult<true> {
  const launch = useQuery({
    queryKey: ['launch'],
    queryFn: () => services.launch().then(() => true as const),
    gcTime: Infinity,
  });

  useEffect(() => {
    if (!launch.isSuccess) return;
    const subscription = AppState.addEventListener('change', state => {
      // Each job checks again for itself, so a failed check here costs nothing.
      if (state === 'active') services.resume().catch(() => {});
    });
    return () => subscription.remove();
  }, [launch.isSuccess]);

  return launch;
}
