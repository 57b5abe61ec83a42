import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createNavigator, type Navigator } from '../lib/navigation/navigator';
import type { Visit } from '../lib/navigation/visits';

/** Aborted when the rider signs out. */
export const SignOutContext = createContext<AbortSignal | null>(null);

export const NavigatorContext = createContext<Navigator | null>(null);

/** The visit that a page is drawn for. */
export const VisitContext = createContext<Visit | null>(null);

/** Holds what is in memory about one rider. It goes when they sign out and this unmounts. */
export function RiderProvider({ children }: { children: ReactNode }): ReactNode {
  const [signOut] = useState(() => new AbortController());
  const [navigator] = useState(createNavigator);
  useEffect(() => () => signOut.abort(), [signOut]);
  return (
    <SignOutContext value={signOut.signal}>
      <NavigatorContext value={navigator}>{children}</NavigatorContext>
    </SignOutContext>
  );
}
