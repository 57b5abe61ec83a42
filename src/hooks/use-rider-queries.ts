import { QueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasCode } from '../lib/api/api-error';
import { useRiderMemory } from './use-rider-memory';
import { useServices } from './use-services';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The browser's word on the network is only a hint, and a failure is shown at once.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

const wasCutOff = ({ state }: Query): boolean => hasCode(state.error, 'offline', 'unavailable');

/** The signed-in rider's cache. Every query and mutation is handed it. */
export function useRiderQueries(): QueryClient {
  const { cover } = useServices();
  const client = useRiderMemory().queries(createQueryClient);
  // A new Home shows that the server can be reached again.
  useEffect(() => {
    let lastAsOf = cover.getState().home?.asOf;
    return cover.subscribe(() => {
      const asOf = cover.getState().home?.asOf;
      if (asOf && asOf !== lastAsOf) {
        void client.refetchQueries(
          { type: 'active', predicate: wasCutOff },
          { cancelRefetch: false },
        );
      }
      lastAsOf = asOf;
    });
  }, [cover, client]);
  return client;
}
