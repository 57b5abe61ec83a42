import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { returnAtAirwallex, useBillingWorld } from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { forgottenTrip, startTrip } from '../../tests/support/started-trip';
import { end } from '../../tests/support/trips';
import { costsByMonth } from '../cover/costs';

useBillingWorld();

async function offAfterThreeHours(trip) {
  const offAt = new Date(Date.parse((await trip.read()).startedAt) + 3 * HOUR_S * 1000);
  await succeeded(end(trip.rider, trip.id, offAt));
  await world.advance(0);
}

test('a credit on a paid trip is refunded once, however often it is sent', async () => {
  const trip = await forgottenTrip();
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3].map(() => trip.credit('20.00', { id })));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  await world.advance(0);

  expect(trip.movedSoFar()).toEqual(['charge 180.00', 'refund 20.00']);
  expect(await trip.ledger()).toEqual([
    'bill 180.00',
    'payment 180.00',
    'credit 20.00',
    'refund 20.00',
  ]);
  expect(await trip.read()).toMatchObject({
    billedHours: 72,
    amount: '180.00',
    cost: '160.00',
    netPaid: '160.00',
    paid: { amount: '180.00', card: { brand: 'visa', last4: '0008' } },
    credits: [{ amount: '20.00', reason: 'Goodwill' }],
    refund: { amount: '20.00', status: 'refunded' },
  });
  const [, email, ...more] = await trip.moneyEmails();
  expect([email.subject, more]).toEqual(['You have been given a credit', []]);
  expect(email.text).toMatch(/credited US\$20\.00\.\nReason: Goodwill[^]*refunded US\$20\.00/);
  expect((await trip.credit('21.00', { id })).body.code).toBe('credit_id_taken');
});

test('a credit is refused above what is left, in the wrong decimals, and before the bill', async () => {
  const trip = await startTrip();
  expect((await trip.credit('1.00')).body.code).toBe('not_billed');
  await trip.finish();
  for (const amount of ['0', '0.001', '-1']) expect((await trip.credit(amount)).status).toBe(422);

  const racing = await Promise.all([trip.credit('3.00'), trip.credit('3.00')]);
  expect(racing.map(({ status }) => status).sort()).toEqual([200, 409]);
  await world.advance(0);
  await world.airwallex.refund(trip.id, '1.00');
  expect((await trip.credit('2.00')).body.detail).toContain('At most 1.00 USD');
});

test('a credit writes off a debt, and the rider is told what is left', async () => {
  const trip = await startTrip();
  await world.faults({ payments: 'decline' });
  await trip.finish();
  await succeeded(trip.credit('2.00'));
  await world.advance(0);
  expect((await trip.rider.get('/home')).body.debts).toMatchObject([{ amount: '3.00' }]);
  await succeeded(trip.credit('3.00'));
  await world.advance(0);

  expect((await trip.rider.get('/home')).body.debts).toEqual([]);
  expect(await trip.read()).toMatchObject({ chargeStatus: 'paid', paid: null, cost: '0.00' });
  expect(trip.movedSoFar()).toEqual([]);
  const [, part, whole] = await trip.moneyEmails();
  expect(part.text).toContain('You now owe US$3.00');
  expect(whole.text).toContain('You owe nothing');
});

test.each([
  ['20.00', '15.00'],
  ['170.00', '10.00'],
])('after a credit of %s, a bill lowered to 15.00 nets %s', async (credit, net) => {
  const trip = await forgottenTrip();
  await succeeded(trip.credit(credit));
  await world.advance(0);
  await offAfterThreeHours(trip);
  expect(await trip.read()).toMatchObject({ amount: '15.00', cost: net, netPaid: net });
});

test.each(['prompt', 'absent'])(
  'a refund made at Airwallex and a later, lower bill net that bill, with %s webhooks',
  async (webhooks) => {
    const trip = await forgottenTrip();
    world.airwallex.setWebhooks(webhooks);
    await succeeded(returnAtAirwallex('refund', trip, '20.00'));
    await world.advance(0);
    await offAfterThreeHours(trip);
    expect(trip.movedSoFar()).toEqual(['charge 180.00', 'refund 20.00', 'refund 145.00']);
    expect(await trip.read()).toMatchObject({ cost: '15.00', netPaid: '15.00' });
  },
);

test('a refund made at Airwallex becomes a credit within the hour, with no webhook', async () => {
  const trip = await startTrip();
  await trip.finish();
  await world.airwallex.refund(trip.id, '2.00');
  await world.faults({ payments: 'unreachable' });
  await world.advance(HOUR_S);
  await world.faults({});
  await world.advance(0);
  expect(await trip.ledger()).toEqual(['bill 5.00', 'payment 5.00', 'credit 2.00', 'refund 2.00']);
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 2.00']);
});

const refundAtAirwallex = (amount: string) => (trip) => world.airwallex.refund(trip.id, amount);
const giveCredit = (amount: string) => (trip) => succeeded(trip.credit(amount));

test.each([
  ['before a credit adds to it', [refundAtAirwallex('20.00'), giveCredit('30.00')], '130.00'],
  ['after a credit pays it', [giveCredit('30.00'), refundAtAirwallex('20.00')], '150.00'],
  [
    'between two credits pays the first alone',
    [giveCredit('5.00'), refundAtAirwallex('20.00'), giveCredit('30.00')],
    '130.00',
  ],
  [
    'on each side of a credit adds to it once',
    [refundAtAirwallex('20.00'), giveCredit('30.00'), refundAtAirwallex('30.00')],
    '130.00',
  ],
  ['leaves a credit only what is left', [refundAtAirwallex('170.00'), giveCredit('30.00')], '0.00'],
])('while Airwallex cannot be read, a refund made there %s', async (_, steps, net) => {
  const trip = await forgottenTrip();
  await world.faults({ payments: 'unreachable' });
  for (const step of steps) {
    await step(trip);
    await world.advance(HOUR_S);
  }
  await world.faults({});
  await world.advance(2 * HOUR_S);
  expect(await trip.read()).toMatchObject({ cost: net, netPaid: net });
});

test('a refund of a payment whose reply was lost adds to a later credit', async () => {
  const trip = await startTrip();
  world.airwallex.intercept(async ({ name }, perform) => {
    if (name !== 'confirmIntent') return perform();
    await perform();
    world.airwallex.intercept(async () => 'drop');
    return 'drop';
  });
  await trip.finish();
  await world.airwallex.refund(trip.id, '1.00');
  expect(await succeeded(trip.credit('2.00'))).toMatchObject({ paid: null });
  world.airwallex.intercept(null);
  await world.advance(2 * HOUR_S);
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 1.00', 'refund 2.00']);
});

test('a month costs what its trips cost in the end, by currency', async () => {
  const first = await startTrip();
  const { rider } = first;
  const yen = await startTrip({ rider, currency: 'JPY', hourlyRate: '700', dailyCap: '7000' });
  const [disputed, owed] = [await startTrip({ rider }), await startTrip({ rider })];
  for (const trip of [first, yen, disputed]) await trip.finish();
  await succeeded(first.credit('1.25'));
  await world.airwallex.dispute(disputed.id, '4.00');
  await world.faults({ payments: 'decline' });
  await owed.finish();
  await world.advance(HOUR_S);

  const month = (await first.read()).startedAt.slice(0, 7);
  const costs = (vehicleId) =>
    costsByMonth(world.ctx.db, rider.userId, { timeZone: 'UTC', vehicleId });
  expect(await costs()).toEqual([
    { month, currency: 'JPY', amount: '700' },
    { month, currency: 'USD', amount: '9.75' },
  ]);
  expect(await costs(first.vehicle.id)).toEqual([{ month, currency: 'USD', amount: '3.75' }]);
});

test('a trip past its deadline is listed as pending and can be credited, before any sweep', async () => {
  const trip = await startTrip();
  await world.ctx.clock.advance(72 * HOUR_S * 1000);
  const listed = async (status) =>
    (await succeeded(world.insurer.get(`/insurer/sessions?chargeStatus=${status}`))).items;
  // A sweep may yet come between these, and only ever moves it from the first list to the second.
  const ids = [...(await listed('pending')), ...(await listed('paid'))].map(({ id }) => id);
  expect.soft(ids).toContain(trip.id);

  expect(await succeeded(trip.credit('20.00'))).toMatchObject({ cost: '160.00' });
  await world.advance(0);
  expect(await trip.read()).toMatchObject({ netPaid: '160.00' });
});
