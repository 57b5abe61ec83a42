import { use, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useLocation, useResolvedPath } from 'react-router-dom';
import { arriveAt, endVisit, type Visit, type Visits } from '../lib/navigation/visits';
import { VisitsContext } from '../providers/RiderProvider';
import { useNavigation } from './use-navigation';
import { useOnResume } from './use-resume';

/**
 * Keeps the visits in step with the address. Ionic's own view events would not do: they can be
 * skipped when a tab is tapped during a transition.
 */
export function useFollowAddress(): Visits {
  const [visits, setVisits] = use(VisitsContext);
  const { pathname } = useLocation();
  useLayoutEffect(() => setVisits((before) => arriveAt(before, pathname)), [pathname, setVisits]);
  return visits;
}

/** The visit that is under way on this route, if any is, and the one in view. */
export function useVisitOfRoute(): { visit: Visit | undefined; current: Visit | null } {
  const { pathname } = useResolvedPath('.');
  const [{ all, current }] = use(VisitsContext);
  return { visit: all.find(({ path }) => path === pathname), current };
}

interface Options {
  /** Called when the rider comes back to this screen, from another one or from another app. */
  onReturn?: () => void;
}

export interface OwnVisit {
  /** False under another screen, on a tab that is not in view, and once the visit has ended. */
  showing: boolean;
  /** For a screen whose work is done: goes back, or takes it off its tab if the rider is elsewhere. */
  finish: () => void;
}

/** The visit that this component belongs to. Its state lasts as long as that does, and no longer. */
export function useVisit({ onReturn }: Options = {}): OwnVisit {
  const [{ current }, setVisits] = use(VisitsContext);
  const [visit] = useState(useVisitOfRoute().visit);
  const showing = visit === current;

  const wasShowing = useRef(showing);
  const returned = useEffectEvent(() => onReturn?.());
  useEffect(() => {
    if (showing && !wasShowing.current) returned();
    wasShowing.current = showing;
  }, [showing]);
  useOnResume(() => {
    if (showing) onReturn?.();
  });

  const { back } = useNavigation();
  const [finished, setFinished] = useState(false);
  const leave = useEffectEvent(() => {
    if (showing) back();
    else if (visit) setVisits((visits) => endVisit(visits, visit));
  });
  useEffect(() => {
    if (finished) leave();
  }, [finished]);

  return { showing, finish: () => setFinished(true) };
}
