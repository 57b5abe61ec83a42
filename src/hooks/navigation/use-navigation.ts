import { use, useMemo, useSyncExternalStore } from 'react';
import type { Navigation, Navigator } from '../../lib/navigation/navigator';
import type { Visits } from '../../lib/navigation/visits';
import { NavigatorContext, VisitContext } from '../../providers/RiderProvider';

export function useNavigator(): Navigator {
  const navigator = use(NavigatorContext);
  if (!navigator) throw new Error('There is no RiderProvider above this component');
  return navigator;
}

/** `select` must return a primitive or a part of the visits, not a new object. */
export function useVisits<Selected>(select: (visits: Visits) => Selected): Selected {
  const navigator = useNavigator();
  return useSyncExternalStore(navigator.subscribe, () => select(navigator.getVisits()));
}

/** It stays the same for a whole visit, so a move redraws no screen that is out of view. */
export function useNavigation(): Navigation {
  const navigator = useNavigator();
  const visit = use(VisitContext);
  return useMemo(() => navigator.navigationFrom(visit), [navigator, visit]);
}
