import { createEntries, type Move } from './entries';
import { pathTo, tabOf, type Destination } from './paths';
import { arriveAt, endVisit, NO_VISITS, pathBack, type Visit, type Visits } from './visits';

/** What is needed of Ionic's router. */
export interface Router {
  push(path: string, direction?: 'back' | 'none', action?: 'pop'): void;
  goBack(): void;
  routeInfo: { pushedByRoute?: string };
}

/** Each does nothing if the rider has moved on, as they may while a call is under way. */
export interface Navigation {
  open: (...destination: Destination) => void;
  back: () => void;
  home: () => void;
}

export interface NavigatorState {
  visits: Visits;
  /** Set while the screen in view has typed text to lose. It asks the rider, and then goes back. */
  askToLeave: (() => void) | null;
}

export interface Navigator {
  getState: () => NavigatorState;
  subscribe: (listener: () => void) => () => void;
  /** Call it whenever the address or the router changes. */
  follow(move: Move, router: Router): void;
  setAskToLeave(visit: Visit, ask: (() => void) | null): void;
  /** Goes to Home, or to a draft on its tab that this would end, which then asks. */
  openHome(): void;
  /** Call it when the browser has moved. If true, the rider is being asked, and it must be put back. */
  refuseMove(): boolean;
  navigationFrom(visit: Visit | null): Navigation;
  /** Goes back from a visit, or takes it off its tab if the rider is elsewhere. */
  finish(visit: Visit | null): void;
}

/** The visits under way, and the moves between them. `address` is where the browser is this instant. */
export function createNavigator(address: () => string): Navigator {
  const listeners = new Set<() => void>();
  let state: NavigatorState = { visits: NO_VISITS, askToLeave: null };
  let router: Router | undefined;
  /** The browser goes back a moment after it is asked, and a second tap must not ask again. */
  let isGoingBack = false;
  const entries = createEntries();

  const drafts = new Map<Visit | null, () => void>();
  let askOnArrival: Visit | undefined;

  function update(visits = state.visits): void {
    state = { visits, askToLeave: drafts.get(visits.current) ?? null };
    for (const listener of listeners) listener();
  }

  const isAt = (visit: Visit | null): visit is Visit =>
    visit === state.visits.current && visit?.path === address() && !isGoingBack;

  function goBackTo(path: string): void {
    if (path === address()) return;
    isGoingBack = true;
    // Ionic steps back through the browser's history on its own belief, which tabs can make wrong.
    if (router?.routeInfo.pushedByRoute === path && entries.pathBehind() === path) router.goBack();
    else router?.push(path, 'back', 'pop');
  }

  function openHome(): void {
    const draft = state.visits.all.find((each) => drafts.has(each) && tabOf(each.path) === 'home');
    const path = draft?.path ?? pathTo('home');
    if (path === address()) return state.askToLeave?.();
    askOnArrival = draft;
    router?.push(path, 'none');
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    follow(move, latest) {
      router = latest;
      isGoingBack = false;
      entries.follow(move);
      update(arriveAt(state.visits, move.path));
      if (askOnArrival === state.visits.current) state.askToLeave?.();
      askOnArrival = undefined;
    },
    setAskToLeave(visit, ask) {
      if (ask) drafts.set(visit, ask);
      else drafts.delete(visit);
      update();
    },
    openHome,
    refuseMove() {
      if (isGoingBack || !state.askToLeave) return false;
      entries.putBackAfter(address());
      state.askToLeave();
      return true;
    },
    navigationFrom: (visit) => ({
      open(...destination) {
        if (isAt(visit)) router?.push(pathTo(tabOf(visit.path) ?? 'home', ...destination));
      },
      back() {
        if (isAt(visit)) goBackTo(pathBack(state.visits));
      },
      home() {
        if (!isAt(visit)) return;
        if (tabOf(visit.path) === 'home') goBackTo(pathTo('home'));
        else openHome();
      },
    }),
    finish(visit) {
      if (isAt(visit)) goBackTo(pathBack(state.visits));
      else if (visit && !isInViewAbove(state.visits, visit)) {
        update(endVisit(state.visits, visit));
      }
    },
  };
}

/** Whether the rider is on a screen that they opened from this one. */
function isInViewAbove({ current }: Visits, { id, path }: Visit): boolean {
  return current !== null && tabOf(current.path) === tabOf(path) && current.id > id;
}
