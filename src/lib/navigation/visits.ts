import { pathTo, screenIn, tabOf, type Tab } from './paths';

/** One stay on a screen: from opening it until leaving it for good. A change of tab does not end it. */
export interface Visit {
  id: number;
  path: string;
}

/** The visits under way on every tab, each tab's first screen first. */
export interface Visits {
  all: Visit[];
  /** The one in view. */
  current: Visit | null;
  nextId: number;
  /** The vehicle whose switch the rider came to Home for. The next move forgets it. */
  soughtVehicleId?: string;
}

export const NO_VISITS: Visits = { all: [], current: null, nextId: 1 };

export const stackOf = (all: Visit[], tab: Tab | undefined): Visit[] =>
  all.filter(({ path }) => tabOf(path) === tab);

/** Ends a visit, and those that were opened from it. */
export function endVisit(visits: Visits, { id, path }: Visit): Visits {
  const all = visits.all.filter((other) => tabOf(other.path) !== tabOf(path) || other.id < id);
  return visits.all.some((visit) => visit.id === id) ? { ...visits, all } : visits;
}

/** A receipt is read once. Its tab reopens on the screen that it was opened from. */
const endsWithItsTab = ({ path }: Visit): boolean => screenIn(path) === 'receipt';

/** The rider is now at `path`: back on a visit under way, which ends those above it, or on a new one. */
export function arriveAt(before: Visits, path: string): Visits {
  const left = before.current;
  if (left?.path === path) return before;
  const changesTab = left && tabOf(left.path) !== tabOf(path);
  const visits = changesTab && endsWithItsTab(left) ? endVisit(before, left) : before;

  const tab = tabOf(path);
  const stack = stackOf(visits.all, tab);
  const resumed = stack.find((visit) => visit.path === path);
  const isFirstScreen = tab !== undefined && path === pathTo(tab);
  const firstEnded = resumed ? stack[stack.indexOf(resumed) + 1] : isFirstScreen && stack[0];
  const { all, nextId } = firstEnded ? endVisit(visits, firstEnded) : visits;
  if (resumed) return { all, current: resumed, nextId };
  const current = { id: nextId, path };
  return { all: [...all, current], current, nextId: nextId + 1 };
}

/** Where a tap on another tab leads. */
export function pathToResume({ all }: Visits, tab: Tab): string {
  return stackOf(all, tab).at(-1)?.path ?? pathTo(tab);
}

/** Where Back leads. After a direct link, that is the tab's first screen. */
export function pathBack({ all, current }: Visits): string {
  const tab = (current && tabOf(current.path)) ?? 'home';
  return stackOf(all, tab).at(-2)?.path ?? pathTo(tab);
}
