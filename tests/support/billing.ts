import { afterEach, beforeEach } from 'vitest';
import type { Call, Interceptor } from '../../sandbox/airwallex/api';
import type { PaymentMethod } from '../../src/lib/contract/account';
import { send, succeeded, type Reply } from './client';
import type { Rider } from './controls';
import { HOUR_S, useWorld, world } from './shared-world';
import type { Trip } from './started-trip';

/** The shared world, in which each test starts with a sound processor that sends no webhooks. */
export function useBillingWorld(): void {
  useWorld();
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

export function returnAtAirwallex(kind: string, { id }: Trip, amount?: string): Promise<Reply> {
  return send('POST', `${world.url}/sandbox/payments`, { kind, sessionId: id, amount });
}
