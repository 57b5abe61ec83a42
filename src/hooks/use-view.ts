import { useEffect, useEffectEvent, useRef } from 'react';
import { useLocation, useResolvedPath } from 'react-router-dom';
import { onResume } from '../lib/platform/lifecycle';

export function useOnResume(listener: () => void): void {
  const resumed = useEffectEvent(listener);
  useEffect(() => onResume(() => resumed()), []);
}

/**
 * Ionic keeps a screen mounted after the rider has left it. This goes by the address, since Ionic's
 * own view events can be skipped when a tab is tapped during a transition.
 */
export function useIsShowing(): boolean {
  return useResolvedPath('.').pathname === useLocation().pathname;
}

/** Called when the rider comes back to this screen, from another one or from another app. */
export function useOnReturn(listener: () => void): void {
  const showing = useIsShowing();
  const wasShowing = useRef(showing);
  const returned = useEffectEvent(listener);
  useEffect(() => {
    if (showing && !wasShowing.current) returned();
    wasShowing.current = showing;
  }, [showing]);
  useOnResume(() => {
    if (showing) listener();
  });
}
