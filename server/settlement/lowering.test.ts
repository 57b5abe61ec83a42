import { expect, test } from 'vitest';
import { money } from '../../src/lib/domain/money';
import {
  addCard,
  errorsAbout,
  loseReply,
  loseRequest,
  mishaps,
  useBillingWorld,
} from '../../tests/support/billing';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { activate } from '../../tests/support/trips';
import { lockRider } from '../db/lock-rider';
import { setAmountDue } from './amount-due';
import { hasUnpaidTrips, hasUnsettledCharges } from './unsettled';

useBillingWorld();

test.each([
  ['before the intent is made', 'createIntent', loseRequest, ['charge 3.00']],
  ['when the intent may have been made', 'createIntent', loseReply, ['charge 3.00']],
  ['when an unanswered confirm did nothing', 'confirmIntent', loseRequest, ['charge 3.00']],
  ['when an unanswered confirm paid', 'confirmIntent', loseReply, ['charge 5.00', 'refund 2.00']],
])('a bill lowered %s nets the lower amount', async (_when, name, mishap, moved) => {
  const trip = await startTrip();
  mishaps([name, mishap]);
  await trip.finish();
  await trip.lowerTo('3.00');
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual(moved);
  expect(trip.intentStatuses().filter((status) => status !== 'CANCELLED')).toEqual(['SUCCEEDED']);
});

test.each([
  ['3.00', ['charge 3.00']],
  ['0', []],
])('a bill lowered to %s between create and confirm is never overcharged', async (to, moved) => {
  const trip = await startTrip();
  mishaps(['createIntent', (perform) => trip.lowerTo(to).then(perform)]);
  await trip.finish();
  expect(trip.movedSoFar()).toEqual(moved);
  expect(trip.intentStatuses()[0]).toBe('CANCELLED');
  expect(await trip.charge()).toMatchObject({ status: 'paid', step: 'idle' });
});

test('a bill lowered again while its refund is in flight gets a second refund', async () => {
  const trip = await startTrip();
  await trip.finish();
  mishaps(['createRefund', (perform) => trip.lowerTo('0').then(perform)]);
  await trip.lowerTo('4.00');
  await world.advance(0);
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 1.00', 'refund 4.00']);
});

test('a bill is never raised', async () => {
  const trip = await startTrip();
  await trip.finish();
  await trip.lowerTo('9.00');
  await world.advance(0);
  expect((await trip.charge()).dueMinor).toBe(500);
});

test('a lowered debt waits for the rider, and is then paid at the lower amount', async () => {
  const trip = await startTrip();
  await world.faults({ payments: 'decline' });
  await trip.finish();
  await world.faults({});
  await trip.lowerTo('3.00');
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual([]);
  await addCard(trip.rider);
  await world.advance(0);
  expect(trip.movedSoFar()).toEqual(['charge 3.00']);
});

test('a debt lowered to zero is gone, and its card can be chosen again', async () => {
  const trip = await startTrip();
  const { rider, vehicle } = trip;
  await world.faults({ payments: 'decline' });
  await trip.finish();
  await trip.lowerTo('0');
  const home = (await rider.get('/home')).body;
  expect(home.debts).toEqual([]);
  expect((await activate(rider, vehicle)).body.code).toBe('card_required');

  const chosen = await rider.put(`/payment-methods/${home.paymentMethods[0].id}/default`, {});
  expect(chosen.body.status).toBe('valid');
  expect((await activate(rider, vehicle)).status).toBe(201);
});

test('a debt lowered to zero is not owed even before its job has run', async () => {
  const { id: sessionId, rider, finish } = await startTrip();
  const { userId } = rider;
  await world.faults({ payments: 'decline' });
  await finish();
  await world.ctx.db.transaction(async (tx) => {
    await lockRider(tx, userId);
    expect(await hasUnpaidTrips(tx, userId)).toBe(true);
    await setAmountDue(world.ctx, tx, { sessionId, userId, due: money(0, 'USD') });
    expect(await hasUnpaidTrips(tx, userId)).toBe(false);
  });
});

test('a refund is watched until it settles, and made again if it fails', async () => {
  const trip = await startTrip();
  const unsettled = () => hasUnsettledCharges(world.ctx.db, trip.rider.userId);
  await trip.finish();
  world.airwallex.setRefunds('ACCEPTED');
  await trip.lowerTo('2.00');
  await world.advance(0);
  await world.advance(HOUR_S);
  expect(await unsettled()).toBe(true);

  world.airwallex.setRefunds('SETTLED');
  world.airwallex.failRefund(world.airwallex.refundsOf((await trip.charge()).intentId)[0].id);
  await world.advance(HOUR_S);
  expect((await trip.charge()).refundedMinor).toBe(0);
  expect(errorsAbout(trip)).toEqual(['A refund failed']);

  await world.advance(60);
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 3.00']);
  expect(await unsettled()).toBe(false);
  expect((await trip.events()).filter((event) => event.startsWith('refund'))).toEqual([
    'refund accepted',
    'refund failed',
    'refund accepted',
    'refund settled',
  ]);
});

test('a refund that never settles is watched for two weeks only', async () => {
  const trip = await startTrip();
  await trip.finish();
  world.airwallex.setRefunds('ACCEPTED');
  await trip.lowerTo('2.00');
  await world.advance(0);
  await world.advance(14 * 24 * HOUR_S);
  expect(await trip.charge()).toMatchObject({ refundedMinor: 300, step: 'idle' });
});

test('a refund that an operator makes for a stuck one is taken as that one', async () => {
  const trip = await startTrip();
  await trip.finish();
  mishaps(['createRefund', loseRequest]);
  await trip.lowerTo('4.00');
  await world.advance(0);
  await world.ctx.processor.createRefund({
    requestId: crypto.randomUUID(),
    intentId: (await trip.charge()).intentId,
    amount: { minor: 100, currency: 'USD' },
    credits: [],
  });
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 1.00']);
  expect((await trip.charge()).refundedMinor).toBe(100);
});
