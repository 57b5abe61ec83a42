import type { QueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { NO_VISITS, type Visits } from '../lib/navigation/visits';

export interface RiderQueries {
  client: QueryClient;
  stop: () => void;
}

/** Made by the first screen that asks, so that Home does not wait for TanStack Query to load. */
type QueriesSlot = (create: () => RiderQueries) => QueryClient;

export const QueriesSlotContext = createContext<QueriesSlot | null>(null);

export const VisitsContext = createContext<[Visits, Dispatch<SetStateAction<Visits>>]>([
  NO_VISITS,
  () => undefined,
]);

function createSlot(): { take: QueriesSlot; stop: () => void } {
  let queries: RiderQueries | undefined;
  return { take: (create) => (queries ??= create()).client, stop: () => queries?.stop() };
}

/** Holds what is in memory about one rider. It goes when they sign out and this unmounts. */
export function RiderProvider({ children }: { children: ReactNode }): ReactNode {
  const [slot] = useState(createSlot);
  useEffect(() => slot.stop, [slot]);
  return (
    <QueriesSlotContext value={slot.take}>
      <VisitsContext value={useState(NO_VISITS)}>{children}</VisitsContext>
    </QueriesSlotContext>
  );
}
