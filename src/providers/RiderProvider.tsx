import type { QueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';

export interface RiderMemory {
  /** Forms that were left unsaved, by name. */
  formDrafts: Map<string, unknown>;
  /** Made by the first screen that asks, so that Home does not wait for TanStack Query to load. */
  queries: (create: () => QueryClient) => QueryClient;
}

export const RiderContext = createContext<RiderMemory | null>(null);

function createMemory(): RiderMemory & { clear: () => void } {
  let client: QueryClient | undefined;
  return {
    formDrafts: new Map(),
    queries: (create) => (client ??= create()),
    clear: () => client?.clear(),
  };
}

/** Holds what is in memory about one rider. It goes when they sign out and this unmounts. */
export function RiderProvider({ children }: { children: ReactNode }): ReactNode {
  const [memory] = useState(createMemory);
  useEffect(() => memory.clear, [memory]);
  return <RiderContext value={memory}>{children}</RiderContext>;
}
