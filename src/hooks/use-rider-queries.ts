import { QueryClient } from '@tanstack/react-query';
import { useRiderMemory } from './use-rider-memory';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The browser's word on the network is only a hint, and a failure is the rider's to retry.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** The signed-in rider's cache. Every query and mutation is handed it. */
export function useRiderQueries(): QueryClient {
  return useRiderMemory().queries(createQueryClient);
}
