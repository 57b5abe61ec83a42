import { useEffect, useReducer, useState, useSyncExternalStore } from 'react';
import type { Home } from '../lib/contract/home';
import type { Vehicle } from '../lib/contract/vehicle';
import { displayedCover, type DisplayedCover } from '../lib/cover/displayed';
import type { CoverState } from '../lib/cover/state';
import { calendarDateAt, SECOND_MS, type CalendarDate } from '../lib/domain/time';
import { useServices } from './use-services';

/** `select` must return a primitive or a part of the state, not a new object. */
export function useCoverState<Selected>(select: (state: CoverState) => Selected): Selected {
  const { cover } = useServices();
  return useSyncExternalStore(cover.subscribe, () => select(cover.getState()));
}

/** For screens inside the signed-in app, which is drawn only once there is a Home. */
export function useHome(): Home {
  const home = useCoverState((state) => state.home);
  // At sign-out a screen may be asked to draw once more before it is taken down.
  const [first] = useState(home);
  const shown = home ?? first;
  if (!shown) throw new Error('This screen needs a signed-in rider');
  return shown;
}

export function useVehicle(id: string): Vehicle | undefined {
  return useHome().vehicles.find((vehicle) => vehicle.id === id);
}

/** The date where the insurer is. */
export function useToday(): CalendarDate {
  return calendarDateAt(useServices().clock.now(), useHome().insurer.timeZone);
}

/** The server's time. With `sinceMs`, the caller is redrawn on each whole second after it. */
export function useNow(sinceMs?: number): number {
  const { clock } = useServices();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (sinceMs === undefined) return;
    const timer = setTimeout(tick, SECOND_MS - (Math.abs(clock.now() - sinceMs) % SECOND_MS));
    return () => clearTimeout(timer);
  }, [clock, sinceMs, ticks]);
  return clock.now();
}

/** Redraws the caller when this vehicle's switch changes, and each second while its cover runs. */
export function useDisplayedCover(vehicle: Vehicle): { shown: DisplayedCover; nowMs: number } {
  const { cover, clock } = useServices();
  useCoverState((state) => JSON.stringify(displayedCover(state, vehicle, clock.now())));
  const shown = displayedCover(cover.getState(), vehicle, clock.now());
  return { shown, nowMs: useNow('startedAtMs' in shown ? shown.startedAtMs : undefined) };
}
