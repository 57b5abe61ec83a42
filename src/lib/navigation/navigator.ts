import { pathTo, tabOf, type Destination, type Tab } from './paths';
import {
  arriveAt,
  endVisit,
  NO_VISITS,
  pathBack,
  pathToResume,
  type Visit,
  type Visits,
} from './visits';

/** In the browser's history, `back` leaves no entry behind for the screen that was left. */
export type Move = [path: string, direction: 'forward' | 'back'];

/** Each does nothing if the rider has moved on, as they may while a call is under way. */
export interface Navigation {
  open: (...destination: Destination) => void;
  back: () => void;
  home: () => void;
  /** Goes to Home, which brings this vehicle's switch into view. */
  showSwitch: (vehicleId: string) => void;
}

/** Only a screen's own `back` and `finish` throw typed text away. Every other move asks first. */
export interface Navigator {
  getVisits: () => Visits;
  subscribe: (listener: () => void) => () => void;
  recordWith(record: (...move: Move) => void): void;
  /** The browser has moved by itself: it has opened a link, or gone back or forward. */
  follow(path: string): void;
  /** While a visit has typed text to lose, `ask` is called in place of ending it. */
  setAskToLeave(visit: Visit, ask: (() => void) | null): void;
  hasDraft(): boolean;
  /** Another tab reopens where it was left, and the tab in view goes to its first screen. */
  openTab(tab: Tab): void;
  openHome(): void;
  goBack: () => void;
  navigationFrom(visit: Visit | null): Navigation;
  /** Goes back from a visit, or takes it off its tab if the rider is elsewhere. */
  finish(visit: Visit | null): void;
}

/** Decides every move. The pages and the address bar both follow its visits. */
export function createNavigator(): Navigator {
  const listeners = new Set<() => void>();
  const drafts = new Map<Visit | null, () => void>();
  let visits = NO_VISITS;
  let record: ((...move: Move) => void) | undefined;

  function update(next: Visits): void {
    visits = next;
    for (const listener of listeners) listener();
  }

  const isAt = (visit: Visit | null): visit is Visit => visit !== null && visit === visits.current;
  const isOn = (tab: Tab): boolean => tabOf(visits.current?.path ?? '') === tab;

  function go(...[path, direction]: Move): void {
    if (path === visits.current?.path) return;
    update(arriveAt(visits, path));
    record?.(path, direction);
  }

  function draftEndedBy(path: string): Visit | undefined {
    const kept = arriveAt(visits, path).all;
    return visits.all.findLast((visit) => drafts.has(visit) && !kept.includes(visit));
  }

  /** A move that would end a draft leads to that draft instead, which asks. */
  function goOrAsk(...[path, direction]: Move): void {
    const draft = draftEndedBy(path);
    go(draft?.path ?? path, direction);
    if (draft) drafts.get(draft)?.();
  }

  const openHome = (): void => goOrAsk(pathTo('home'), isOn('home') ? 'back' : 'forward');

  return {
    getVisits: () => visits,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    recordWith(latest) {
      record = latest;
    },
    follow(path) {
      if (path === visits.current?.path) return;
      const draft = drafts.has(visits.current) ? visits.current : draftEndedBy(path);
      update(arriveAt(visits, draft?.path ?? path));
      if (!draft) return;
      // The browser's move cannot be cancelled, so the draft's address is put back on top of it.
      record?.(draft.path, 'forward');
      drafts.get(draft)?.();
    },
    setAskToLeave(visit, ask) {
      if (ask) drafts.set(visit, ask);
      else drafts.delete(visit);
    },
    hasDraft: () => drafts.has(visits.current),
    openTab(tab) {
      if (isOn(tab)) goOrAsk(pathTo(tab), 'back');
      else go(pathToResume(visits, tab), 'forward');
    },
    openHome,
    goBack: () => goOrAsk(pathBack(visits), 'back'),
    navigationFrom: (visit) => ({
      open(...destination) {
        if (isAt(visit)) goOrAsk(pathTo(tabOf(visit.path) ?? 'home', ...destination), 'forward');
      },
      back() {
        if (isAt(visit)) go(pathBack(visits), 'back');
      },
      home() {
        if (isAt(visit)) openHome();
      },
      showSwitch(soughtVehicleId) {
        if (!isAt(visit)) return;
        openHome();
        update({ ...visits, soughtVehicleId });
      },
    }),
    finish(visit) {
      if (isAt(visit)) go(pathBack(visits), 'back');
      else if (visit && !isInViewAbove(visits, visit)) update(endVisit(visits, visit));
    },
  };
}

/** Whether the rider is on a screen that they opened from this one. */
function isInViewAbove({ current }: Visits, { id, path }: Visit): boolean {
  return current !== null && tabOf(current.path) === tabOf(path) && current.id > id;
}
