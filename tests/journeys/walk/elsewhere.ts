import { randomUUID } from 'node:crypto';
import type { Home } from '../../../src/lib/contract/home';
import type { Vehicle } from '../../../src/lib/contract/vehicle';
import { send, succeeded } from '../../support/client';
import type { Controls, Rider } from '../../support/controls';
import { activate, end, renew, submitVehicle } from '../../support/trips';
import { choose } from './steps';

export type Elsewhere = ReturnType<typeof elsewhereOf>;

const RATES = { hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD' };

/** Switches cover on if the server will, and moves into its last day, when it can be renewed. */
export async function startTour(sandbox: Controls, rider: Rider, vehicle: Vehicle): Promise<void> {
  const { status, body } = await activate(rider, vehicle);
  if (status < 300) await rider.post(`/sessions/${body.id}/seen`, {});
  await sandbox.advance(50 * 60 * 60);
}

/** A pause is for every rider of a sandbox, so it would otherwise outlast the walk that began it. */
export const endPause = ({ insurer }: Controls) =>
  succeeded(insurer.patch('/insurer/config', { pause: null }));

/** The rider's second phone, and the insurer. The server may refuse what they try. */
export function elsewhereOf(sandbox: Controls, first: Rider) {
  let rider = first;

  async function home(): Promise<Home> {
    // The rider may have signed out everywhere.
    if ((await rider.get('/home')).status === 401) rider = await sandbox.rider(rider.email);
    return succeeded(rider.get('/home'));
  }
  const decide = ({ id, revision }: Vehicle, decision: object) =>
    sandbox.insurer.post(`/insurer/vehicles/${id}/decision`, { ...decision, revision });
  const holdPath = `/insurer/riders/${first.userId}/hold`;

  async function stopNewCover(vehicle: Vehicle, choice: number): Promise<void> {
    const reason = 'For a check.';
    const ways = [
      () => decide(vehicle, { status: 'suspended', reason }),
      () => sandbox.insurer.put(holdPath, { reason }),
      () => sandbox.insurer.patch('/insurer/config', { pause: { reason } }),
    ];
    await choose(ways, choice)!();
  }

  /** A credit, a refund at Airwallex or a chargeback, of the latest trip that was paid. */
  async function giveMoneyBack(choice: number): Promise<void> {
    await sandbox.advance(0);
    const { items } = await succeeded(rider.get('/sessions'));
    const trip = items.find(({ chargeStatus }) => chargeStatus === 'paid');
    if (!trip) return;
    const kind = choose(['credit', 'refund', 'chargeback'], choice);
    const amount = choose(['2.00', trip.netPaid], choice >> 4);
    const credit = { id: randomUUID(), amount, reason: 'Goodwill' };
    await (kind === 'credit'
      ? sandbox.insurer.post(`/insurer/sessions/${trip.id}/credits`, credit)
      : send('POST', `${sandbox.url}/sandbox/payments`, { kind, sessionId: trip.id, amount }));
    await sandbox.advance(0);
  }

  const deeds: Record<string, (vehicle: Vehicle, now: Home, choice: number) => Promise<unknown>> = {
    'changes a plate': ({ id }, _, choice) =>
      rider.patch(`/vehicles/${id}`, { plate: `P ${choice}` }),
    'requests a change': ({ id }, _, choice) =>
      rider.post(`/vehicles/${id}/changes`, { plate: `C ${choice}` }),
    'deletes a vehicle': ({ id }) => rider.delete(`/vehicles/${id}`),
    'adds a vehicle': () => submitVehicle(rider),
    'switches on': (vehicle) => activate(rider, vehicle),
    async 'switches on, and dies before it can show that'(vehicle, { vehicles }) {
      await activate(rider, vehicles.find(({ status }) => status === 'approved') ?? vehicle);
      await sandbox.advance(20 * 60);
    },
    async 'switches on, and shows it'(vehicle, { vehicles }) {
      const chosen = vehicles.find(({ status }) => status === 'approved') ?? vehicle;
      const { status, body } = await activate(rider, chosen);
      if (status < 300) await rider.post(`/sessions/${body.id}/seen`, {});
    },
    'starts a tour, and lets two days pass': (vehicle) => startTour(sandbox, rider, vehicle),
    renews: (_, { activeSessions, vehicles }) =>
      Promise.all(
        activeSessions.map(({ id, vehicleId }) =>
          renew(
            rider,
            id,
            vehicles.find((each) => each.id === vehicleId)!,
          ),
        ),
      ),
    'switches off': (_, { activeSessions }) =>
      Promise.all(activeSessions.map(({ id }) => end(rider, id))),
    'changes the phone number': async (_vehicle, _now, choice) =>
      rider.put('/profile', { ...(await rider.get('/profile')).body, phone: `07700${choice}9` }),
    approves: (vehicle) =>
      decide(vehicle, { status: 'approved', allowSharedFrame: true, ...RATES }),
    rejects: (vehicle) => decide(vehicle, { status: 'rejected', reason: 'Unclear.' }),
    'changes a rate': ({ id }, _, choice) =>
      sandbox.insurer.post(`/insurer/vehicles/${id}/rates`, {
        ...RATES,
        hourlyRate: `${5 + (choice % 5)}.00`,
      }),
    'stops new cover': (vehicle, { vehicles, activeSessions: [trip] }, choice) =>
      stopNewCover(vehicles.find(({ id }) => id === trip?.vehicleId) ?? vehicle, choice),
    async 'allows new cover'(_, { holds, vehicles }) {
      await endPause(sandbox);
      for (const { id } of holds) await sandbox.insurer.delete(`${holdPath}s/${id}`);
      for (const vehicle of vehicles.filter(({ status }) => status === 'suspended')) {
        await decide(vehicle, { status: 'approved', allowSharedFrame: true, ...RATES });
      }
    },
    'gives money back': (_vehicle, _now, choice) => giveMoneyBack(choice),
    'lets a day and an hour pass': () => sandbox.advance(25 * 60 * 60),
  };

  return {
    async act(choice: number, deed = choose(Object.keys(deeds), choice)!): Promise<string> {
      const now = await home();
      const vehicle = choose(now.vehicles, Math.floor(choice / 100));
      const name = vehicle ? deed : 'adds a vehicle';
      await deeds[name]!(vehicle!, now, choice);
      return `${name} (${vehicle?.plate})`;
    },
    /** What the server holds. */
    async truth() {
      const now = await home();
      const [profile, trips] = await Promise.all([rider.get('/profile'), rider.get('/sessions')]);
      return { home: now, profile: profile.body, trips: trips.body.items };
    },
  };
}
