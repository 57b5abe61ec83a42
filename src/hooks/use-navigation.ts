import { useIonRouter } from '@ionic/react';
import { useEffect, useEffectEvent, useState } from 'react';
import { useResolvedPath } from 'react-router-dom';
import { pathTo, tabOf, type Destination } from '../lib/navigation/paths';

export interface Navigation {
  open: (...destination: Destination) => void;
  back: () => void;
  home: () => void;
}

/** Each does nothing if the rider has moved on, as they may while a call is under way. */
export function useNavigation(): Navigation {
  const router = useIonRouter();
  const { pathname, pushedByRoute } = router.routeInfo;
  const tab = tabOf(pathname) ?? 'home';
  const isHere = () => location.pathname === pathname;

  return {
    open(...destination) {
      if (isHere()) router.push(pathTo(tab, ...destination));
    },
    back() {
      if (!isHere()) return;
      if (pushedByRoute) router.goBack();
      else router.push(pathTo(tab), 'back', 'pop');
    },
    home() {
      if (tab !== 'home') router.push(pathTo('home'), 'none');
      else if (pushedByRoute === pathTo('home')) router.goBack();
      else router.push(pathTo('home'), 'back', 'pop');
    },
  };
}

/** Leaves a screen whose work is done: at once, or on the rider's return if they are on another tab. */
export function useLeaveWhenDone(): () => void {
  const leave = useEffectEvent(useNavigation().back);
  const showing = useIonRouter().routeInfo.pathname === useResolvedPath('.').pathname;
  const [done, setDone] = useState(false);
  useEffect(() => {
    if (done && showing) leave();
  }, [done, showing]);
  return () => setDone(true);
}
