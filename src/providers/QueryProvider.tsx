import { QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { use, type ReactNode } from 'react';
import { hasCode } from '../lib/api/api-error';
import type { Cover } from '../lib/cover/cover';
import type { CoverState } from '../lib/cover/state';
import { SignOutContext } from './RiderProvider';
import { ServicesContext } from './services';

const wasCutOff = ({ state }: Query): boolean => hasCode(state.error, 'offline', 'unavailable');

/** Trips also start, end and get paid for on other phones and on the server, which Home reports. */
function tripsInHome({ home, queue }: CoverState): string {
  const unsent = queue.filter(({ kind }) => kind === 'off' || kind === 'abandon');
  return JSON.stringify([unsent.length, home?.activeSessions.map(({ id }) => id), home?.debts]);
}

/** Made by the first screen that asks, so that Home does not wait for TanStack Query to load. */
const clients = new WeakMap<AbortSignal, QueryClient>();

function createClient(cover: Cover, signOut: AbortSignal): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // The browser's word on the network is only a hint, and a failure is shown at once.
      // Each screen asks again as the rider returns to it, so those out of view need not.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });

  let before = cover.getState();
  const unsubscribe = cover.subscribe(() => {
    const now = cover.getState();
    if (now.home && tripsInHome(now) !== tripsInHome(before)) {
      void client.invalidateQueries({ queryKey: ['trips'] });
    }
    // A new Home shows that the server can be reached again.
    if (now.home && now.home.asOf !== before.home?.asOf) {
      const cutOff = { type: 'active', predicate: wasCutOff } as const;
      void client.refetchQueries(cutOff, { cancelRefetch: false });
    }
    before = now;
  });

  signOut.addEventListener('abort', () => {
    unsubscribe();
    client.clear();
  });
  clients.set(signOut, client);
  return client;
}

/** Gives a screen the signed-in rider's cache. All of their screens share the one. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const services = use(ServicesContext);
  const signOut = use(SignOutContext);
  if (!services || !signOut) throw new Error('This screen needs a signed-in rider');
  const client = clients.get(signOut) ?? createClient(services.cover, signOut);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
