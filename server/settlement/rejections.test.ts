import { expect, test } from 'vitest';
import { casesOf } from '../../tests/support/back-office';
import { answerWith, mishaps, useBillingWorld } from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';

useBillingWorld();

const DAY_S = 24 * HOUR_S;

async function rejectedTrip() {
  const trip = await startTrip();
  const reject = answerWith(400, 'currency_not_supported');
  world.airwallex.intercept((call, perform) =>
    call.name === 'createIntent' ? reject(perform, call) : perform(),
  );
  await trip.finish();
  await world.advance(HOUR_S / 2);
  return trip;
}

test('a charge that keeps being rejected opens one case, which lapses once it is paid', async () => {
  const trip = await rejectedTrip();
  await world.advance(HOUR_S);
  expect(await casesOf(trip)).toMatchObject([
    { kind: 'charge_rejected', status: 'open', evidence: { code: 'currency_not_supported' } },
  ]);
  world.airwallex.intercept(null);
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
  expect(await casesOf(trip)).toMatchObject([{ status: 'resolved' }]);
});

test('an outage opens no case', async () => {
  const trip = await startTrip();
  await world.faults({ payments: 'unreachable' });
  await trip.finish();
  await world.advance(2 * HOUR_S);
  expect(await casesOf(trip)).toEqual([]);
});

test('erasure waits 30 days for a rejected charge, then keeps it as a debt', async () => {
  const trip = await rejectedTrip();
  const { id } = await succeeded(trip.rider.post('/deletion-requests', {}));
  const statusOf = async () =>
    (await succeeded(world.insurer.get('/insurer/deletion-requests'))).items.find(
      (request) => request.id === id,
    ).status;
  await world.advance(29 * DAY_S);
  expect(await statusOf()).toBe('processing');
  await world.advance(DAY_S);
  expect(await statusOf()).toBe('done');
  expect((await succeeded(world.insurer.get('/insurer/debts'))).items).toMatchObject([
    { sessionId: trip.id, amount: '5.00', reason: 'not_collected', email: null },
  ]);
  expect(await casesOf(trip)).toMatchObject([{ status: 'open' }]);
});

test('a refund whose rejection used up its id is made with another', async () => {
  const trip = await startTrip();
  await trip.finish();
  const calls = mishaps(['createRefund', answerWith(400, 'validation_error')]);
  await succeeded(trip.credit('1.00'));
  await world.advance(0);
  await world.advance(60);
  const ids = calls
    .filter(({ name }) => name === 'createRefund')
    .map(({ input }) => input.request_id);
  expect(new Set(ids).size).toBe(2);
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 1.00']);
});

test('a refund that keeps failing opens a case', async () => {
  const trip = await startTrip();
  await trip.finish();
  world.airwallex.setRefunds('FAILED');
  await succeeded(trip.credit('1.00'));
  for (let hour = 0; hour < 7; hour += 1) await world.advance(HOUR_S);
  expect(await casesOf(trip)).toMatchObject([{ evidence: { request: 'refund', amount: '1.00' } }]);
});

test('a key that may not read disputes opens a case, and refunds once it may', async () => {
  const trip = await startTrip();
  await trip.finish();
  world.airwallex.denyKey('listDisputes');
  await succeeded(trip.credit('1.00'));
  await world.advance(0);
  await world.advance(HOUR_S);
  expect(await casesOf(trip)).toMatchObject([{ evidence: { code: 'unauthorized' } }]);
  world.airwallex.denyKey();
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 1.00']);
  await world.advance(HOUR_S);
  expect(await casesOf(trip)).toMatchObject([{ status: 'resolved' }]);
});
