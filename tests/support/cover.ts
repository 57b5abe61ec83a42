import { afterAll, beforeAll } from 'vitest';
import type { Session } from '../../src/lib/contract/session';
import type { Vehicle } from '../../src/lib/contract/vehicle';
import { referenceOf } from '../../src/lib/domain/session';
import { succeeded } from './client';
import type { Controls, Rider } from './controls';
import { activate, approvedVehicle, end, renew } from './trips';
import { startWorld, type World } from './world';

export const HOUR_S = 3600;
export const DAY_S = 24 * HOUR_S;

export let world: World;

/** One world for the file. */
export function useCoverWorld(): void {
  beforeAll(async () => void (world = await startWorld()));
  afterAll(() => world.close());
}

function tripOf(on: Controls, rider: Rider, vehicle: Vehicle, session: Session) {
  const { id } = session;
  const after = (seconds: number): string =>
    new Date(Date.parse(session.startedAt!) + seconds * 1000).toISOString();
  const tell = (what: string) => succeeded(rider.post(`/sessions/${id}/${what}`, {}));

  /** The letters that name this trip, oldest first. */
  async function letters() {
    await on.advance(0);
    return (await on.mail(rider.email))
      .reverse()
      .filter(({ text }) => text.includes(referenceOf(id)));
  }

  return {
    ...session,
    rider,
    vehicle,
    after,
    tell,
    letters,
    subjects: async () => (await letters()).map(({ subject }) => subject),
    read: () => succeeded(rider.get(`/sessions/${id}`)),
    record: () => succeeded(on.insurer.get(`/insurer/sessions/${id}`)),
    home: () => succeeded(rider.get('/home')),
    /** An off dated so many seconds after the start, or at its receipt. */
    off: (seconds?: number) =>
      succeeded(end(rider, id, seconds === undefined ? undefined : after(seconds))),
    /** What has moved by the payment stand-in's books, such as `charge 5.00`. */
    async moved() {
      await on.advance(0);
      const own = (await on.payments()).filter(({ sessionId }) => sessionId === id);
      return own.map(({ kind, amount }) => `${kind} ${amount}`);
    },
    /** All the rider's open cases, in the order of their kinds. */
    async cases() {
      const { items } = await succeeded(
        on.insurer.get(`/insurer/cases?status=open&userId=${rider.userId}`),
      );
      return items.sort((a, b) => a.kind.localeCompare(b.kind));
    },
  };
}
export type Trip = ReturnType<typeof tripOf>;

interface TripOptions {
  rider?: Rider;
  vehicle?: Vehicle;
  plate?: string;
  /** False for cover whose reply was lost. */
  seen?: boolean;
  on?: Controls;
}

export async function startTrip(options: TripOptions = {}): Promise<Trip> {
  const { on = world, plate, seen = true } = options;
  const rider = options.rider ?? (await on.rider());
  const vehicle = options.vehicle ?? (await approvedVehicle(on, rider, plate ? { plate } : {}));
  const trip = tripOf(on, rider, vehicle, await succeeded(activate(rider, vehicle)));
  if (seen) await trip.tell('seen');
  return trip;
}

/** Another trip with the same vehicle. */
export function startAgain({ rider, vehicle }: Trip, seen = true): Promise<Trip> {
  return startTrip({ rider, vehicle, seen });
}

export async function renewTrip(
  { id, rider, vehicle }: Trip,
  seen = true,
  on: Controls = world,
): Promise<Trip> {
  const { renewalSession } = await succeeded(renew(rider, id, vehicle));
  const renewal = tripOf(on, rider, vehicle, renewalSession);
  if (seen) await renewal.tell('seen');
  return renewal;
}

export async function caseKinds(trip: Trip): Promise<string[]> {
  return (await trip.cases()).map(({ kind }) => kind);
}

export async function resolveCase(trip: Trip, kind: string, outcome: string): Promise<void> {
  const { id } = (await trip.cases()).find((each) => each.kind === kind);
  await succeeded(
    world.insurer.post(`/insurer/cases/${id}/resolution`, { outcome, note: 'Checked' }),
  );
}

export async function putOnHold({ rider }: Trip): Promise<void> {
  await succeeded(world.insurer.put(`/insurer/riders/${rider.userId}/hold`, { reason: 'Call us' }));
}

export async function isCovered({ plate }: Trip, at?: string): Promise<boolean> {
  const query = new URLSearchParams({ plate, ...(at && { at }) });
  return (await succeeded(world.insurer.get(`/insurer/coverage?${query}`))).covered;
}
