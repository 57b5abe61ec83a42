import type { QueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createNavigator, type Navigator } from '../lib/navigation/navigator';
import type { Visit } from '../lib/navigation/visits';

export interface RiderQueries {
  client: QueryClient;
  stop: () => void;
}

/** Made by the first screen that asks, so that Home does not wait for TanStack Query to load. */
type QueriesSlot = (create: () => RiderQueries) => QueryClient;

export const QueriesSlotContext = createContext<QueriesSlot | null>(null);

export const NavigatorContext = createContext<Navigator | null>(null);

/** The visit that a page is drawn for. */
export const VisitContext = createContext<Visit | null>(null);

function createSlot(): { take: QueriesSlot; stop: () => void } {
  let queries: RiderQueries | undefined;
  return { take: (create) => (queries ??= create()).client, stop: () => queries?.stop() };
}

/** Holds what is in memory about one rider. It goes when they sign out and this unmounts. */
export function RiderProvider({ children }: { children: ReactNode }): ReactNode {
  const [slot] = useState(createSlot);
  const [navigator] = useState(createNavigator);
  useEffect(() => slot.stop, [slot]);
  return (
    <QueriesSlotContext value={slot.take}>
      <NavigatorContext value={navigator}>{children}</NavigatorContext>
    </QueriesSlotContext>
  );
}
