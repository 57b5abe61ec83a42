import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { resolveCase } from '../../tests/support/back-office';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { startTrip, type Trip } from '../../tests/support/started-trip';
import { activate } from '../../tests/support/trips';
import { holdForCase, openCase } from '../cases/cases';

useWorld();

const resolve = (id: string, outcome: string) =>
  world.insurer.post(`/insurer/cases/${id}/resolution`, { outcome, note: 'Spoke to the rider' });
const holdsOn = async ({ userId }: Trip) =>
  (await succeeded(world.insurer.get(`/insurer/riders/${userId}`))).holds;
const causesOn = async (trip: Trip) => (await holdsOn(trip)).map(({ cause }) => cause);

function chargeBack({ userId, id }: Trip): Promise<void> {
  const key = { kind: 'chargeback', userId, sessionId: id, onceFor: randomUUID() } as const;
  return world.ctx.db.transaction(async (tx) => {
    await openCase(world.ctx, tx, { ...key, evidence: {} });
    await holdForCase(world.ctx, tx, key);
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

test('each case lifts its own hold, and no other', async () => {
  const trip = await startTrip();
  for (let times = 0; times < 2; times += 1) await chargeBack(trip);
  await resolveCase(trip, 'chargeback', 'hold');
  expect(await causesOn(trip)).toEqual(['chargeback', 'chargeback']);
  await resolveCase(trip, 'chargeback', 'release');
  expect(await holdsOn(trip)).toMatchObject([{ cause: 'chargeback', sessionId: trip.id }]);
});

test('releasing a chargeback leaves a hold by rule standing', async () => {
  const trip = await startTrip({ seen: false });
  for (let more = 0; more < 2; more += 1) await startTrip({ rider: trip.rider, seen: false });
  await chargeBack(trip);
  await world.advance(73 * HOUR_S);
  expect(await causesOn(trip)).toEqual(['chargeback', 'doubts']);
  await resolveCase(trip, 'chargeback', 'release');
  expect(await causesOn(trip)).toEqual(['doubts']);
});

test('a bank’s mere question does not keep up a hold', async () => {
  const trip = await startTrip();
  await succeeded(trip.rider.post(`/sessions/${trip.id}/end`, {}));
  await world.advance(0);
  await chargeBack(trip);
  await world.airwallex.dispute(trip.id, undefined, { stage: 'RFI', status: 'REQUIRES_RESPONSE' });
  await world.advance(HOUR_S);
  const open = await trip.cases();
  const [held, ...others] = open.filter(({ evidence }) => evidence.stage !== 'RFI');
  expect([open.length, others]).toEqual([2, []]);
  await succeeded(resolve(held.id, 'release'));
  expect(await holdsOn(trip)).toEqual([]);
});

test('the insurer’s holds are a list, and the rider is released with the last', async () => {
  const trip = await startTrip();
  await trip.off();
  const path = `/insurer/riders/${trip.userId}`;
  for (const reason of ['Licence revoked', 'Call us', 'Licence revoked']) {
    await succeeded(world.insurer.put(`${path}/hold`, { reason }));
  }
  const { holds, hold } = await trip.home();
  expect([holds.map(({ reason }) => reason), hold.reason]).toEqual([
    ['Licence revoked', 'Call us'],
    'Licence revoked',
  ]);
  expect((await world.insurer.delete(`${path}/hold`)).body.code).toBe('several_holds');

  const stranger = await world.rider();
  await succeeded(world.insurer.delete(`/insurer/riders/${stranger.userId}/holds/${holds[0].id}`));
  await succeeded(world.insurer.delete(`${path}/holds/${holds[1].id}`));
  expect((await activate(trip.rider, trip.vehicle)).body.code).toBe('on_hold');
  const released = async () => {
    await world.advance(0);
    return (await world.mail(trip.rider.email)).filter(({ subject }) => subject.includes('lifted'));
  };
  expect(await released()).toEqual([]);

  expect((await succeeded(world.insurer.delete(`${path}/hold`))).holds).toEqual([]);
  expect(await released()).toHaveLength(1);
  expect((await activate(trip.rider, trip.vehicle)).status).toBe(201);
});

test('a refund that Airwallex rejects cannot be written off', async () => {
  const trip = await startTrip();
  const about = { userId: trip.userId, sessionId: trip.id, evidence: { request: 'refund' } };
  await openCase(world.ctx, world.ctx.db, { kind: 'charge_rejected', ...about });
  const [{ id }] = await trip.cases();
  expect((await resolve(id, 'write_off')).status).toBe(422);
  expect(await trip.cases()).toHaveLength(1);
});
