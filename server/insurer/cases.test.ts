import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import {
  HOUR_S,
  resolveCase,
  startTrip,
  useCoverWorld,
  world,
  type Trip,
} from '../../tests/support/cover';
import { openCase } from '../cases/cases';
import { placeHold } from '../holds/holds';

useCoverWorld();

const resolve = (id: string, outcome: string) =>
  world.insurer.post(`/insurer/cases/${id}/resolution`, { outcome, note: 'Spoke to the rider' });
const holdOn = async ({ userId }: Trip) =>
  (await succeeded(world.insurer.get(`/insurer/riders/${userId}`))).hold?.cause ?? null;

/** Opens a case and holds the rider, as the rule of that name does. */
function raise({ userId, id }: Trip, kind: 'doubts' | 'chargeback'): Promise<void> {
  const onceFor = kind === 'chargeback' ? randomUUID() : undefined;
  return world.ctx.db.transaction(async (tx) => {
    await openCase(world.ctx, tx, { kind, userId, sessionId: id, onceFor, evidence: {} });
    await placeHold(world.ctx, tx, { userId, cause: kind });
  });
}

test('a case is listed with its evidence and outcomes, and resolved once', async () => {
  const trip = await startTrip({ seen: false });
  await world.advance(73 * HOUR_S);
  const [open] = await trip.cases();
  expect(open).toMatchObject({
    kind: 'unconfirmed_cover',
    sessionId: trip.id,
    evidence: { amount: '180.00' },
    outcomes: ['bill', 'waive'],
  });
  for (const outcome of ['dismiss', 'constructor']) {
    expect((await resolve(open.id, outcome)).body.errors[0].message).toContain('bill or waive');
  }

  const replies = await Promise.all([resolve(open.id, 'bill'), resolve(open.id, 'bill')]);
  expect(replies.map(({ body }) => body)).toMatchObject(
    Array(2).fill({ status: 'resolved', outcome: 'bill', note: 'Spoke to the rider' }),
  );
  expect((await resolve(open.id, 'waive')).body.code).toBe('case_resolved');
  expect(await trip.moved()).toEqual(['charge 180.00']);
  expect(await trip.cases()).toEqual([]);

  const { items } = await succeeded(world.insurer.get(`/insurer/audit?subjectId=${open.id}`));
  expect(items).toMatchObject([{ detail: { kind: 'unconfirmed_cover', outcome: 'bill' } }]);
  const listed = (query) =>
    succeeded(world.insurer.get(`/insurer/cases?sessionId=${trip.id}&${query}`));
  expect((await listed('status=resolved&kind=unconfirmed_cover')).items).toHaveLength(1);
  expect((await listed('kind=chargeback')).items).toEqual([]);
  expect((await resolve(randomUUID(), 'bill')).status).toBe(404);
});

test('a hold lasts until the last chargeback behind it is released', async () => {
  const trip = await startTrip();
  for (const kind of ['doubts', 'chargeback', 'chargeback'] as const) await raise(trip, kind);
  const causes = [await holdOn(trip)];
  for (const [kind, outcome] of [
    ['doubts', 'dismiss'],
    ['chargeback', 'release'],
    ['chargeback', 'release'],
  ]) {
    await resolveCase(trip, kind, outcome);
    causes.push(await holdOn(trip));
  }
  expect(causes).toEqual(['doubts', 'chargeback', 'chargeback', null]);
});

test.each([
  ['doubts', 'dismiss'],
  ['chargeback', 'release'],
] as const)('a bank’s mere question does not keep up a hold for %s', async (kind, outcome) => {
  const trip = await startTrip();
  await succeeded(trip.rider.post(`/sessions/${trip.id}/end`, {}));
  await world.advance(0);
  await raise(trip, kind);
  await world.airwallex.dispute(trip.id, undefined, { stage: 'RFI', status: 'REQUIRES_RESPONSE' });
  await world.advance(HOUR_S);
  const open = await trip.cases();
  const [held, ...others] = open.filter(({ evidence }) => evidence.stage !== 'RFI');
  expect([open.length, others]).toEqual([2, []]);
  await succeeded(resolve(held.id, outcome));
  expect(await holdOn(trip)).toBeNull();
});

test('a hold that one case upheld is not lifted by another’s outcome', async () => {
  const trip = await startTrip();
  await raise(trip, 'doubts');
  await raise(trip, 'chargeback');
  await resolveCase(trip, 'chargeback', 'hold');
  await resolveCase(trip, 'doubts', 'dismiss');
  expect(await holdOn(trip)).toBe('insurer');
});

test('a refund that Airwallex rejects cannot be written off', async () => {
  const trip = await startTrip();
  const about = { userId: trip.userId, sessionId: trip.id, evidence: { request: 'refund' } };
  await openCase(world.ctx, world.ctx.db, { kind: 'charge_rejected', ...about });
  const [{ id }] = await trip.cases();
  expect((await resolve(id, 'write_off')).status).toBe(422);
  expect(await trip.cases()).toHaveLength(1);
});
