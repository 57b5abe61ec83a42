import { useIonRouter } from '@ionic/react';
import { use, useLayoutEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { useLocation, useNavigationType } from 'react-router-dom';
import type { Navigation, Navigator, NavigatorState } from '../../lib/navigation/navigator';
import { NavigatorContext, VisitContext } from '../../providers/RiderProvider';

export function useNavigator(): Navigator {
  const navigator = use(NavigatorContext);
  if (!navigator) throw new Error('There is no RiderProvider above this component');
  return navigator;
}

/** `select` must return a primitive or a part of the state, not a new object. */
export function useNavigatorState<Selected>(select: (state: NavigatorState) => Selected): Selected {
  const navigator = useNavigator();
  return useSyncExternalStore(navigator.subscribe, () => select(navigator.getState()));
}

/** It stays the same for a whole visit, so a move redraws no screen that is out of view. */
export function useNavigation(): Navigation {
  const navigator = useNavigator();
  const visit = use(VisitContext);
  return useMemo(() => navigator.navigationFrom(visit), [navigator, visit]);
}

/**
 * Keeps the visits in step with the address. Ionic's own view events would not do: they can be
 * skipped when a tab is tapped during a transition.
 */
export function useFollowAddress(): void {
  const navigator = useNavigator();
  const router = useIonRouter();
  const { pathname, key } = useLocation();
  const action = useNavigationType();
  const entry = useRef<unknown>(null);
  useLayoutEffect(() => {
    entry.current = history.state;
    navigator.follow({ path: pathname, key, action }, router);
  }, [navigator, pathname, key, action, router]);

  // The browser's Back cannot be cancelled. While there is typed text to lose, it is kept from the
  // router, whose listener is added after this one, and the screen's entry is put back.
  useLayoutEffect(() => {
    function putBack(event: Event): void {
      if (!navigator.refuseMove()) return;
      event.stopImmediatePropagation();
      history.pushState(entry.current, '', navigator.getState().visits.current?.path);
    }
    addEventListener('popstate', putBack);
    return () => removeEventListener('popstate', putBack);
  }, [navigator]);
}
