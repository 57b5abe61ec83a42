import { expect, test } from 'vitest';
import { TEST_CARDS } from '../../sandbox/airwallex/test-cards';
import { addCard, useBillingWorld } from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { forgottenTrip, startTrip } from '../../tests/support/started-trip';
import { activate, end } from '../../tests/support/trips';

useBillingWorld();

const subjectsOf = async (trip) => (await trip.moneyEmails()).map(({ subject }) => subject);
const debtsOf = async ({ rider }) => (await rider.get('/home')).body.debts;

async function declinedTrip(trip) {
  await world.faults({ payments: 'decline' });
  await trip.finish();
  await world.faults({});
  return trip;
}

test('a receipt gives the duration, the working and the card, once', async () => {
  const trip = await startTrip();
  const { startedAt } = await trip.read();
  await world.advance(2 * HOUR_S);
  await succeeded(end(trip.rider, trip.id, new Date(Date.parse(startedAt) + 110 * 60_000)));
  await world.advance(HOUR_S);
  await world.ctx.jobs.enqueue(world.ctx.db, 'email', {
    kind: 'trip_money',
    userId: trip.rider.userId,
    subjectId: trip.id,
  });
  await world.advance(HOUR_S);

  const [{ subject, text }, ...more] = await trip.moneyEmails();
  expect([subject, more]).toEqual(['Your receipt', []]);
  expect(text).toMatch(/^You paid US\$10\.00 for a trip .* by Visa ending 0008\./);
  expect(text).toContain('Duration: 1 h 50 min\n2 hours × US$5.00 = US$10.00');
});

test('a trip that no card was tried for says so, and offers the card that is saved', async () => {
  const rider = await world.rider();
  await addCard(rider, '2223000048410010');
  const other = await startTrip({ rider });
  await declinedTrip(await startTrip({ rider }));
  await other.finish();

  expect((await debtsOf(other))[1]).toMatchObject({
    reason: 'no_usable_card',
    card: null,
    declines: 0,
  });
  const [{ subject, text }] = await other.moneyEmails();
  expect(subject).toBe('A trip is unpaid');
  expect(text).not.toMatch(/declined/);
  expect(text).toMatch(/No card was tried[^]*Mastercard ending 0010 is saved/);
});

test('a second decline differs from the first', async () => {
  const trip = await declinedTrip(await startTrip());
  expect(await debtsOf(trip)).toMatchObject([{ declines: 1, card: { last4: '0008' } }]);
  await addCard(trip.rider, TEST_CARDS.declinesCharges);
  await world.advance(0);
  expect(await debtsOf(trip)).toMatchObject([{ declines: 2, card: { last4: '4518' } }]);
  expect(await subjectsOf(trip)).toEqual([
    'Your payment was declined',
    'Your payment was declined again',
  ]);
});

test('a late off that lowers a debt is told', async () => {
  await world.faults({ payments: 'decline' });
  const trip = await forgottenTrip();
  await succeeded(end(trip.rider, trip.id, (await trip.read()).startedAt));
  await world.advance(0);
  expect(await subjectsOf(trip)).toEqual(['Your payment was declined', 'You now owe less']);
  expect((await trip.moneyEmails())[1].text).toContain('You now owe US$5.00');
});

test('a late off that a credit had already outdone gets a corrected receipt', async () => {
  const trip = await forgottenTrip();
  await succeeded(trip.credit('179.00'));
  await world.advance(0);
  await succeeded(end(trip.rider, trip.id, (await trip.read()).startedAt));
  await world.advance(0);
  expect((await trip.moneyEmails()).at(-1)).toMatchObject({
    subject: 'Your receipt',
    text: expect.stringContaining('Credit replaced by a lower bill: US$175.00\nNet cost: US$1.00'),
  });
});

test('a refund that fails is taken back, and told again when it succeeds', async () => {
  const trip = await startTrip();
  await trip.finish();
  world.airwallex.setRefunds('ACCEPTED');
  await trip.lowerTo('0');
  await world.advance(0);
  world.airwallex.failRefund(world.airwallex.refundsOf((await trip.charge()).intentId)[0].id);
  await world.advance(HOUR_S);
  await world.advance(60);
  expect((await subjectsOf(trip)).slice(1)).toEqual([
    'Your refund is on its way',
    'Your refund is delayed',
    'Your refund is on its way',
  ]);
});

test('a payment that an outage holds up is told once, and then receipted', async () => {
  const rider = await world.rider();
  await world.faults({ payments: 'unreachable' });
  const trip = await forgottenTrip(rider);
  for (let hour = 0; hour < 3; hour += 1) await world.advance(HOUR_S);
  await world.faults({});
  await world.advance(HOUR_S);
  expect(await subjectsOf(trip)).toEqual(['Your payment is delayed', 'Your receipt']);
});

test.each([
  ['at once by “Try now”', ({ rider }) => succeeded(rider.post('/debts/retry', {})), 0],
  ['within a minute by itself', () => undefined, 60],
])('a debt retried in an outage is paid %s', async (_how, hurry, waitS) => {
  const trip = await declinedTrip(await startTrip());
  await world.faults({ payments: 'unreachable' });
  await succeeded(trip.rider.post('/debts/retry', {}));
  for (let hour = 0; hour < 6; hour += 1) await world.advance(HOUR_S);
  expect(await debtsOf(trip)).toMatchObject([{ retrying: true, delayed: true }]);

  await world.faults({});
  await hurry(trip);
  await world.advance(waitS);
  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
  expect((await activate(trip.rider, trip.vehicle)).status).toBe(201);
});
