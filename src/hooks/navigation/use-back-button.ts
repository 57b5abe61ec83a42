import type { BackButtonEvent } from '@ionic/react';
import { useEffect, useEffectEvent } from 'react';
import { exitApp } from '../../lib/platform/lifecycle';

/** The highest wins. An open sheet has 100. */
const PRIORITIES = { app: 1, tabs: 2, screen: 3 };

/** Takes Android's back button for as long as `onBack` is given. */
export function useBackButton(level: keyof typeof PRIORITIES, onBack: (() => void) | null): void {
  const offer = useEffectEvent((event: Event) => {
    if (onBack) (event as BackButtonEvent).detail.register(PRIORITIES[level], onBack);
  });
  useEffect(() => {
    const listener = (event: Event) => offer(event);
    document.addEventListener('ionBackButton', listener);
    return () => document.removeEventListener('ionBackButton', listener);
  }, []);
}

export function useExitOnBack(): void {
  useBackButton('app', exitApp);
}
