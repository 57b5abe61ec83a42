import { useIonRouter } from '@ionic/react';
import { use, useEffect, useRef } from 'react';
import { pathTo, tabOf, type Destination } from '../lib/navigation/paths';
import { pathBack } from '../lib/navigation/visits';
import { VisitsContext } from '../providers/RiderProvider';

export interface Navigation {
  open: (...destination: Destination) => void;
  back: () => void;
  home: () => void;
}

/** Each does nothing if the rider has moved on, as they may while a call is under way. */
export function useNavigation(): Navigation {
  const router = useIonRouter();
  const [visits] = use(VisitsContext);
  const { pathname, pushedByRoute } = router.routeInfo;
  const tab = tabOf(pathname) ?? 'home';
  const isHere = () => location.pathname === pathname;

  /** The browser goes back a moment later, and a second tap meanwhile must not go back again. */
  const leaving = useRef(false);
  useEffect(() => {
    leaving.current = false;
  }, [pathname]);

  function backTo(path: string): void {
    if (!isHere() || leaving.current || path === pathname) return;
    leaving.current = true;
    if (pushedByRoute === path) router.goBack();
    else router.push(path, 'back', 'pop');
  }

  return {
    open(...destination) {
      if (isHere()) router.push(pathTo(tab, ...destination));
    },
    back: () => backTo(pathBack(visits)),
    home() {
      if (tab === 'home') backTo(pathTo('home'));
      else if (isHere()) router.push(pathTo('home'), 'none');
    },
  };
}
