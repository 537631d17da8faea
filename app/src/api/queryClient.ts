import { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from './RequestError';

/**
 * Creates the cache of one user. Nothing pauses offline: a request fails at once with the code
 * `offline`, so a screen keeps its cached data or explains itself, and a form keeps its input.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 30_000,
        // The persisted cache has its own age limit, and would lose whatever was collected here.
        gcTime: Infinity,
        // A timeout is not retried: its message is due after 15 s.
        retry: (failureCount, error) =>
          failureCount < 1 && hasErrorCode(error, 'network', 'unavailable'),
        retryDelay: 300,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
