import { QueryClient } from '@tanstack/react-query';

import { connectDevice } from '@/services/device/connect';
import { createServices } from '@/services/services';

// Both live as long as the process: Android may rebuild the React tree while a job runs.

export const services = createServices(connectDevice());

/** Nothing here uses a network, and destructive work must never be tried again by itself. */
const local = { networkMode: 'always', retry: false } as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { ...local, staleTime: Infinity },
    mutations: local,
  },
});
