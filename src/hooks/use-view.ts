import { useIonViewWillEnter, useIonViewWillLeave } from '@ionic/react';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { onResume } from '../lib/platform/lifecycle';

export function useOnResume(listener: () => void): void {
  const resumed = useEffectEvent(listener);
  useEffect(() => onResume(() => resumed()), []);
}

/** Ionic keeps a screen mounted after the rider has left it. */
export function useIsShowing(): boolean {
  const [showing, setShowing] = useState(true);
  useIonViewWillEnter(() => setShowing(true));
  useIonViewWillLeave(() => setShowing(false));
  return showing;
}

/** Called when the rider comes back to this screen, from another one or from another app. */
export function useOnReturn(listener: () => void): void {
  const latest = useRef(listener);
  const hasLeft = useRef(false);
  useLayoutEffect(() => {
    latest.current = listener;
  });
  useIonViewWillLeave(() => {
    hasLeft.current = true;
  });
  useIonViewWillEnter(() => {
    if (hasLeft.current) latest.current();
    hasLeft.current = false;
  });
  useOnResume(() => {
    if (!hasLeft.current) listener();
  });
}
