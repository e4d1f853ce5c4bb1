import { QueryClient } from '@tanstack/react-query';

/** Nothing here uses a network, and destructive work must never be tried again by itself. */
const local = { networkMode: 'always', retry: false } as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { ...local, staleTime: Infinity },
    // A mutation's input can be a plan with a hundred thousand files, or a name to be forgotten.
    mutations: { ...local, gcTime: 0 },
  },
});
