import { and, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { casesOf } from '../../tests/support/back-office';
import {
  errorsAbout,
  loseReply,
  loseRequest,
  mishaps,
  returnAtAirwallex,
  useBillingWorld,
} from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { OPEN } from '../../sandbox/airwallex/returns';
import { DAY_MS } from '../../src/lib/domain/time';
import { events } from '../db/schema/events';
import { oldestUnsettledAt } from './unsettled';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { forgottenTrip, startTrip } from '../../tests/support/started-trip';
import { activate } from '../../tests/support/trips';

useBillingWorld();

const holdOf = async ({ rider }) => (await rider.get('/home')).body.hold;

async function paidTrip() {
  const trip = await startTrip();
  await trip.finish();
  return trip;
}

test.each([
  ['doubled', 0],
  ['absent', HOUR_S],
])('with %s webhooks, a chargeback is recorded, opens a case and holds', async (mode, waitS) => {
  const trip = await paidTrip();
  world.airwallex.setWebhooks(mode);
  await succeeded(returnAtAirwallex('chargeback', trip, '5.00'));
  await world.advance(waitS);

  expect(await trip.ledger()).toEqual(['bill 5.00', 'payment 5.00', 'chargeback 5.00']);
  expect(await trip.read()).toMatchObject({ chargeStatus: 'charged_back', netPaid: '0.00' });
  expect(await casesOf(trip)).toMatchObject([
    { kind: 'chargeback', sessionId: trip.id, dueAt: expect.any(String) },
  ]);
  expect((await activate(trip.rider, trip.vehicle)).body.code).toBe('on_hold');

  expect((await trip.credit('1.00')).body.code).toBe('credit_too_large');
  await succeeded(trip.rider.post('/debts/retry', {}));
  await trip.lowerTo('0');
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'chargeback 5.00']);
});

test('a refund allows for a chargeback that arrives while it waits', async () => {
  const trip = await forgottenTrip();
  mishaps(['createRefund', loseRequest]);
  await succeeded(trip.credit('50.00'));
  await world.advance(0);
  await world.airwallex.dispute(trip.id, '20.00');
  await world.advance(60);
  expect(trip.movedSoFar()).toEqual(['charge 180.00', 'chargeback 20.00', 'refund 30.00']);
});

test('an inquiry moves nothing, and a chargeback that is won is taken back', async () => {
  const trip = await paidTrip();
  const id = await world.airwallex.dispute(trip.id, '5.00', {
    stage: 'RFI',
    status: 'REQUIRES_RESPONSE',
  });
  await world.advance(HOUR_S);
  expect([(await trip.read()).chargeStatus, await holdOf(trip)]).toEqual(['paid', null]);
  expect(await casesOf(trip)).toMatchObject([{ evidence: { stage: 'RFI' } }]);

  world.airwallex.moveDispute(id, { stage: 'CHARGEBACK', status: 'CHALLENGED' });
  await world.advance(HOUR_S);
  expect(await holdOf(trip)).not.toBeNull();
  await trip.lowerTo('4.00');
  await world.advance(0);
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'chargeback 5.00']);

  world.airwallex.moveDispute(id, { stage: 'CHARGEBACK', status: 'WON' });
  await world.advance(HOUR_S);
  expect((await trip.ledger()).slice(2)).toEqual([
    'chargeback 5.00',
    'bill_reduction 1.00',
    'chargeback_reversal 5.00',
    'refund 1.00',
  ]);
  expect(await trip.read()).toMatchObject({ chargeStatus: 'paid', netPaid: '4.00' });
});

test('the sandbox returns no more than was paid', async () => {
  const trip = await startTrip();
  expect((await returnAtAirwallex('refund', trip, '1.00')).body.detail).toContain(
    'Nothing has been paid',
  );
  await trip.finish();
  expect((await returnAtAirwallex('chargeback', trip, '5.01')).status).toBe(422);
  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
});

test('each time that a bank takes the money, the hold comes with one open case', async () => {
  const trip = await paidTrip();
  const openCases = async () => (await casesOf(trip)).filter(({ status }) => status === 'open');
  async function release() {
    const [{ id }] = await openCases();
    const resolution = { outcome: 'release', note: 'Answered' };
    await succeeded(world.insurer.post(`/insurer/cases/${id}/resolution`, resolution));
    expect(await holdOf(trip)).toBeNull();
  }
  const warning = { stage: 'PRE_CHARGEBACK', status: 'REQUIRES_RESPONSE' };
  const id = await world.airwallex.dispute(trip.id, '5.00', warning);
  async function moveTo(stage, status) {
    world.airwallex.moveDispute(id, { stage, status });
    await world.advance(HOUR_S);
  }
  await world.advance(HOUR_S);
  await release();

  await moveTo('CHARGEBACK', 'REQUIRES_RESPONSE');
  expect(await openCases()).toMatchObject([{ evidence: { stage: 'CHARGEBACK' } }]);
  await moveTo('CHARGEBACK', 'WON');
  const released = and(eq(events.type, 'rider.released'), eq(events.subjectId, trip.userId));
  const releases = await world.ctx.db.$count(events, released);
  await moveTo('PRE_ARBITRATION', 'REQUIRES_RESPONSE');
  expect(await world.ctx.db.$count(events, released)).toBe(releases);
  expect(await openCases()).toMatchObject([{ evidence: { stage: 'PRE_ARBITRATION' } }]);
  await release();

  await moveTo('PRE_ARBITRATION', 'LOST');
  expect([await openCases(), await holdOf(trip)]).toEqual([[], null]);
});

test.each([
  ['dispute_won', ['charge 180.00', 'refund 50.00']],
  ['dispute_lost', ['charge 180.00', 'chargeback 20.00', 'refund 30.00']],
])('a credit waits for an open chargeback, and is refunded after %s', async (kind, moved) => {
  const trip = await forgottenTrip();
  await succeeded(returnAtAirwallex('dispute', trip, '20.00'));
  await succeeded(trip.credit('50.00'));
  await world.advance(0);
  await world.advance(2 * HOUR_S);
  expect(trip.movedSoFar()).toEqual(['charge 180.00', 'chargeback 20.00']);
  expect((await trip.moneyEmails()).at(-1).text).toContain('US$30.00 is due to you');
  expect([errorsAbout(trip), await oldestUnsettledAt(world.ctx.db)]).toEqual([[], null]);
  const [{ dueAt, openedAt }, ...others] = await casesOf(trip);
  expect([Math.round((Date.parse(dueAt) - Date.parse(openedAt)) / DAY_MS), others]).toEqual([
    15,
    [],
  ]);

  await succeeded(returnAtAirwallex(kind, trip));
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual(moved);
  expect((await returnAtAirwallex(kind, trip)).body.detail).toContain('no open chargeback');
});

test.each([
  ['uses up its id', 'used', (perform) => perform()],
  ['leaves its id free', 'free', (perform) => perform()],
  ['uses up its id, and the reply is lost', 'used', loseReply],
])('a refund that a new chargeback refuses is made later, if that %s', async (_, ids, answer) => {
  const trip = await paidTrip();
  world.airwallex.setRefusedIds(ids);
  mishaps([
    'createRefund',
    (perform) => world.airwallex.dispute(trip.id, '1.00', OPEN).then(() => answer(perform)),
  ]);
  await succeeded(trip.credit('2.00'));
  await world.advance(0);
  await world.advance(60);
  await world.airwallex.decideDispute(trip.id, 'WON');
  for (let hour = 0; hour < 15 && (await trip.charge()).step !== 'idle'; hour += 1) {
    await world.advance(HOUR_S);
  }
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 2.00']);
  expect((await casesOf(trip)).filter(({ status }) => status === 'open')).toMatchObject([
    { kind: 'chargeback' },
  ]);
});

test('a chargeback in another currency opens a case, is not booked, and stops refunds', async () => {
  const trip = await paidTrip();
  await world.airwallex.dispute(trip.id, '4', { ...OPEN, status: 'LOST', currency: 'JPY' });
  await succeeded(trip.credit('2.00'));
  await world.advance(HOUR_S);
  expect(await trip.ledger()).toEqual(['bill 5.00', 'payment 5.00', 'credit 2.00']);
  expect(await casesOf(trip)).toMatchObject([
    { kind: 'chargeback', evidence: { amount: '4', currency: 'JPY', booked: false } },
  ]);
  expect(await holdOf(trip)).not.toBeNull();
});
