import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';

/** Forms that were left unsaved, by name. */
export const FormDraftsContext = createContext(new Map<string, unknown>());

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The browser's word on the network is only a hint, and screens refresh as they are entered.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Holds what is in memory about one rider. It goes when they sign out and this unmounts. */
export function RiderProvider({ children }: { children: ReactNode }): ReactNode {
  const [queries] = useState(createQueryClient);
  const [drafts] = useState(() => new Map<string, unknown>());
  useEffect(() => () => queries.clear(), [queries]);

  return (
    <QueryClientProvider client={queries}>
      <FormDraftsContext value={drafts}>{children}</FormDraftsContext>
    </QueryClientProvider>
  );
}
