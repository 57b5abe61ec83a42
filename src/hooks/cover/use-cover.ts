import { useEffect, useReducer, useState, useSyncExternalStore } from 'react';
import type { Vehicle } from '../../lib/contract/vehicle';
import { displayedCover, type DisplayedCover } from '../../lib/cover/displayed';
import { contentOf, type HomeContent } from '../../lib/cover/home-content';
import type { CoverState } from '../../lib/cover/state';
import { vehicleNotices, type VehicleNotice } from '../../lib/wording/vehicle';
import { calendarDateAt, SECOND_MS, type CalendarDate } from '../../lib/domain/time';
import { useServices } from '../use-services';

/** `select` must return a primitive or a part of the state, not a new object. */
export function useCoverState<Selected>(select: (state: CoverState) => Selected): Selected {
  const { cover } = useServices();
  return useSyncExternalStore(cover.subscribe, () => select(cover.getState()));
}

/** For screens inside the signed-in app, which is drawn only once there is a Home. */
export function useHome(): HomeContent {
  const home = useCoverState((state) => state.home && contentOf(state.home));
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
  const { clock } = useServices();
  const { timeZone } = useHome().insurer;
  return useCoverState(() => calendarDateAt(clock.now(), timeZone));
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

interface VehicleCover {
  shown: DisplayedCover;
  notices: VehicleNotice[];
}

/** Redraws the caller each second while time can change what is shown. */
function useNowFor(shown: DisplayedCover): number {
  const timed = shown.state === 'off' ? shown.ranOut : shown;
  const sinceMs = timed && ('startedAtMs' in timed ? timed.startedAtMs : 0);
  return useNow(sinceMs ?? undefined);
}

/** Redraws the caller when what is said of this vehicle changes. */
export function useDisplayedCover(vehicle: Vehicle): VehicleCover & { nowMs: number } {
  const { cover, clock } = useServices();
  function read(state: CoverState): VehicleCover {
    const nowMs = clock.now();
    const shown = displayedCover(state, vehicle, nowMs);
    return { shown, notices: vehicleNotices(state, vehicle, nowMs, shown) };
  }
  useCoverState((state) => JSON.stringify(read(state)));
  const { shown, notices } = read(cover.getState());
  return { shown, notices, nowMs: useNowFor(shown) };
}

/** Only what its switch shows, which costs a long list less to follow. */
export function useSwitchState(vehicle: Vehicle): DisplayedCover['state'] {
  const { cover, clock } = useServices();
  const read = (state: CoverState): DisplayedCover => displayedCover(state, vehicle, clock.now());
  useNowFor(read(cover.getState()));
  return useCoverState((state) => read(state).state);
}
