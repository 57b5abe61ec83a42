import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import type { Call, Interceptor } from '../../sandbox/airwallex/api';
import { setAmountDue } from '../../server/settlement/amount-due';
import { readCharge, type Charge } from '../../server/settlement/charge-record';
import { lockRider } from '../../server/db/lock-rider';
import { transitions } from '../../server/db/schema/sessions';
import type { PaymentMethod } from '../../src/lib/contract/account';
import type { InsurerCase } from '../../src/lib/contract/case';
import type { LedgerEntry } from '../../src/lib/contract/ledger';
import type { Session } from '../../src/lib/contract/session';
import { fromDecimal } from '../../src/lib/domain/money';
import { referenceOf } from '../../src/lib/domain/session';
import { send, succeeded, type Reply } from './client';
import type { Rider } from './controls';
import { activate, approvedVehicle, end } from './trips';
import { startWorld, type World } from './world';

export const HOUR_S = 3600;

export let world: World;

/** One world for the file. Each test starts with a sound processor that sends no webhooks. */
export function useBillingWorld(): void {
  beforeAll(async () => void (world = await startWorld()));
  beforeEach(() => world.airwallex.setWebhooks('absent'));
  afterEach(async () => {
    await world.faults({});
    world.airwallex.intercept(null);
    world.airwallex.setRepeats('reject');
    world.airwallex.setRefusedIds('used');
    world.airwallex.denyKey();
    world.airwallex.setRefunds('SETTLED');
    // So that no retry or auto-off of this test's meets the next test's faults.
    await world.airwallex.webhooksTried();
    await world.advance(72 * HOUR_S);
  });
  afterAll(() => world.close());
}

export interface Trip {
  id: string;
  rider: Rider;
  vehicle: Awaited<ReturnType<typeof approvedVehicle>>;
  /** Switches off, which bills one hour, and waits for the charge's job. */
  finish(): Promise<void>;
  /** What cover does when a late off or an abandon lowers the bill. */
  lowerTo(amount: string): Promise<void>;
  charge(): Promise<Charge>;
  /** What has moved by the stand-in's books, such as `charge 5.00`. */
  moved(): string[];
  /** The charge's and its refunds' events in the session's record. */
  events(): Promise<string[]>;
  intentStatuses(): string[];
  /** The ledger's entries, such as `bill 5.00`. */
  ledger(): Promise<string[]>;
  credit(amount: string, fields?: object): Promise<Reply>;
  read(): Promise<Session>;
  /** The letters about the trip's money, oldest first. */
  letters(): Promise<{ subject: string; text: string }[]>;
}

export async function startTrip(rates: Record<string, string> = {}, by?: Rider): Promise<Trip> {
  const rider = by ?? (await world.rider());
  const vehicle = await approvedVehicle(world, rider, rates);
  const { id, currency } = await succeeded(activate(rider, vehicle));
  const { userId } = rider;
  return {
    id,
    rider,
    vehicle,
    async finish() {
      await succeeded(end(rider, id));
      await world.advance(0);
    },
    lowerTo: (amount) =>
      world.ctx.db.transaction(async (tx) => {
        await lockRider(tx, userId);
        const due = fromDecimal(amount, currency);
        await setAmountDue(world.ctx, tx, { sessionId: id, userId, due });
      }),
    charge: async () => (await readCharge(world.ctx.db, id))!,
    moved: () =>
      world.airwallex
        .books()
        .filter(({ sessionId }) => sessionId === id)
        .map(({ kind, amount }) => `${kind} ${amount}`),
    async events() {
      const rows = await world.ctx.db
        .select()
        .from(transitions)
        .where(eq(transitions.sessionId, id))
        .orderBy(transitions.seq);
      return rows.filter((row) => row.subject !== 'session').map((r) => `${r.subject} ${r.event}`);
    },
    async ledger() {
      const { items } = await succeeded(world.insurer.get(`/insurer/ledger?sessionId=${id}`));
      return items.map(({ kind, amount }: LedgerEntry) => `${kind} ${amount}`);
    },
    credit: (amount, fields) =>
      world.insurer.post(`/insurer/sessions/${id}/credits`, {
        id: randomUUID(),
        amount,
        reason: 'Goodwill',
        ...fields,
      }),
    read: () => succeeded(rider.get(`/sessions/${id}`)),
    letters: async () =>
      (await world.mail(rider.email))
        .filter(
          ({ subject, text }) =>
            text.includes(referenceOf(id)) && !/cover|trip’s|another day/.test(subject),
        )
        .reverse(),
    intentStatuses: () => world.airwallex.intentsOf(id).map(({ status }) => status),
  };
}

export async function addCard(rider: Rider, number?: string): Promise<PaymentMethod> {
  const setup = await succeeded(rider.post('/card-setups', {}));
  await world.airwallex.confirmCardSetup(setup.intentId, setup.clientSecret, number);
  return succeeded(rider.post(`/card-setups/${setup.id}/complete`, {}));
}

export async function cardsOf(rider: Rider): Promise<PaymentMethod[]> {
  return (await succeeded(rider.get('/payment-methods'))).items;
}

type Perform = Parameters<Interceptor>[1];
export type Mishap = (perform: Perform, call: Call) => ReturnType<Interceptor>;

export const loseRequest: Mishap = () => Promise.resolve('drop');
export const loseReply: Mishap = (perform) => perform().then(() => 'drop');
export const answerWith =
  (status: number, code: string): Mishap =>
  () =>
    Promise.resolve({ status, body: { code } });

/** Has each mishap befall the next call of its name. Returns the list that all calls are added to. */
export function mishaps(...planned: [Call['name'], Mishap][]): Call[] {
  const calls: Call[] = [];
  world.airwallex.intercept((call, perform) => {
    // The hourly scan belongs to no trip.
    if (call.input.from_created_at ?? call.input.from_updated_at) return perform();
    calls.push(call);
    const index = planned.findIndex(([name]) => name === call.name);
    return index < 0 ? perform() : planned.splice(index, 1)[0]![1](perform, call);
  });
  return calls;
}

export const named = (calls: Call[], name: Call['name']): Call[] =>
  calls.filter((call) => call.name === name);

export function errorsAbout({ id }: Trip): string[] {
  return world.logs
    .map((line) => JSON.parse(line))
    .filter(({ level, sessionId }) => level >= 50 && sessionId === id)
    .map(({ msg }) => msg);
}

/** A trip that was shown as on and left to run to auto-off, which bills 180.00. */
export async function forgottenTrip(by?: Rider): Promise<Trip> {
  const trip = await startTrip({}, by);
  await succeeded(trip.rider.post(`/sessions/${trip.id}/seen`, {}));
  await world.advance(72 * HOUR_S + 1);
  return trip;
}

export const casesOf = async ({ rider }: Trip): Promise<InsurerCase[]> =>
  (await succeeded(world.insurer.get(`/insurer/cases?userId=${rider.userId}`))).items;

export function returnAtAirwallex(kind: string, { id }: Trip, amount?: string): Promise<Reply> {
  return send('POST', `${world.url}/sandbox/payments`, { kind, sessionId: id, amount });
}
