import { useIonRouter } from '@ionic/react';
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
