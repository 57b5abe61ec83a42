import { expect, test } from 'vitest';
import { APPROVED, declinedWith } from '../../sandbox/airwallex/gateway';
import { TEST_CARDS } from '../../sandbox/airwallex/test-cards';
import {
  addCard,
  cardsOf,
  loseRequest,
  mishaps,
  named,
  useBillingWorld,
} from '../../tests/support/billing';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { activate } from '../../tests/support/trips';

useBillingWorld();

const DECLINED = declinedWith('issuer_declined');
const choose = (rider, card) => rider.put(`/payment-methods/${card.id}/default`, {});

async function declinedTrip(rider) {
  const trip = await startTrip({ rider });
  world.airwallex.script(trip.id, DECLINED);
  await trip.finish();
  return trip;
}

test('a debt blocks activation until a new card has paid it', async () => {
  const trip = await declinedTrip();
  const { rider, vehicle } = trip;
  expect((await activate(rider, vehicle)).body.code).toBe('payment_declined');

  mishaps(['confirmIntent', loseRequest]);
  expect(await addCard(rider)).toMatchObject({ isDefault: true, status: 'valid' });
  await world.advance(0);
  expect((await rider.get('/home')).body.debts).toMatchObject([{ amount: '5.00', retrying: true }]);
  expect((await activate(rider, vehicle)).body.code).toBe('payment_declined');

  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
  expect((await activate(rider, vehicle)).status).toBe(201);
});

test('a declined card is not tried again by itself, for this trip or another', async () => {
  const other = await startTrip();
  const calls = mishaps();
  const trip = await declinedTrip(other.rider);
  expect((await other.rider.get(`/sessions/${other.id}`)).body.state).toBe('active');
  await other.finish();
  await world.advance(30 * 24 * HOUR_S);

  expect(named(calls, 'confirmIntent')).toHaveLength(1);
  expect(await other.charge()).toMatchObject({ status: 'declined', debtReason: 'no_usable_card' });
  await addCard(trip.rider);
  await world.advance(0);
  expect([trip.movedSoFar(), other.movedSoFar()]).toEqual([['charge 5.00'], ['charge 5.00']]);
});

test('choosing the failed card tries it once, and payment makes it valid', async () => {
  const trip = await declinedTrip();
  const [card] = await cardsOf(trip.rider);
  world.airwallex.script(trip.id, DECLINED, APPROVED);
  expect((await choose(trip.rider, card)).body.status).toBe('failed');
  await world.advance(0);
  await world.advance(HOUR_S);
  expect((await trip.charge()).status).toBe('declined');

  await choose(trip.rider, card);
  await world.advance(0);
  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
  expect(trip.intentStatuses()).toEqual(['CANCELLED', 'CANCELLED', 'SUCCEEDED']);
  expect(await cardsOf(trip.rider)).toMatchObject([{ status: 'valid' }]);
});

test('a card that pays one debt and not the other stays failed', async () => {
  const other = await startTrip();
  const trip = await declinedTrip(other.rider);
  await other.finish();
  world.airwallex.script(other.id, DECLINED);
  await choose(trip.rider, (await cardsOf(trip.rider))[0]);
  await world.advance(0);
  expect([trip.movedSoFar(), other.movedSoFar()]).toEqual([['charge 5.00'], []]);
  expect(await cardsOf(trip.rider)).toMatchObject([{ status: 'failed' }]);
});

test('a card added while a decline is in flight pays the debt only once it is chosen', async () => {
  const trip = await startTrip();
  world.airwallex.script(trip.id, DECLINED);
  mishaps(['confirmIntent', (perform) => addCard(trip.rider).then(perform)]);
  await trip.finish();
  expect(trip.movedSoFar()).toEqual([]);
  const [, added] = await cardsOf(trip.rider);
  await trip.rider.put(`/payment-methods/${added.id}/default`, {});
  await world.advance(0);
  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
  expect(await cardsOf(trip.rider)).toMatchObject([
    { status: 'failed', isDefault: false },
    { status: 'valid', isDefault: true },
  ]);
});

test('a spare card is charged only once the rider chooses it', async () => {
  const rider = await world.rider();
  const spare = await addCard(rider);
  const trip = await declinedTrip(rider);
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual([]);
  await choose(rider, spare);
  await world.advance(0);
  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
});

test('a new card that is declined too leaves the debt, and the rider is told each time', async () => {
  const trip = await declinedTrip();
  await addCard(trip.rider, TEST_CARDS.declinesCharges);
  await world.advance(0);
  expect(await trip.charge()).toMatchObject({ status: 'declined', debtReason: 'declined' });
  expect(await cardsOf(trip.rider)).toMatchObject([{ status: 'failed' }, { status: 'failed' }]);
  const mail = await world.mail(trip.rider.email);
  expect(mail.filter(({ subject }) => /declined/i.test(subject))).toHaveLength(2);
});

test('a card removed while its confirm waits is not charged', async () => {
  const trip = await startTrip();
  const [first] = await cardsOf(trip.rider);
  await addCard(trip.rider);
  const calls = mishaps(['confirmIntent', loseRequest]);
  await trip.finish();
  await trip.rider.delete(`/payment-methods/${first.id}`);
  await world.advance(HOUR_S);
  const consents = named(calls, 'confirmIntent').map(({ input }) => input.payment_consent_id);
  expect(new Set(consents).size).toBe(2);
  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
  expect(await trip.events()).not.toContain('charge declined');
});

test('a charge that is only pending blocks nothing', async () => {
  const trip = await startTrip();
  await world.faults({ payments: 'unreachable' });
  await trip.finish();
  expect((await activate(trip.rider, trip.vehicle)).status).toBe(201);
});
