import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { services } from './appServices';

/** Nothing here uses a network, and destructive work must never be tried again by itself. */
const local = { networkMode: 'always', retry: false } as const;

const logged = { onError: (error: unknown) => void services.errorLog.record(error) };

export const queryClient = new QueryClient({
  queryCache: new QueryCache(logged),
  mutationCache: new MutationCache(logged),
  defaultOptions: {
    queries: { ...local, staleTime: Infinity },
    // A mutation's input can be a plan with a hundred thousand files, or a name to be forgotten.
    mutations: { ...local, gcTime: 0 },
  },
});
