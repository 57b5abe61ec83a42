import { expect, test } from 'vitest';
import { returnAtAirwallex, useBillingWorld } from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { linkTo, wordsAt } from '../../tests/support/documents';
import { world } from '../../tests/support/shared-world';
import { forgottenTrip, startTrip } from '../../tests/support/started-trip';
import { end } from '../../tests/support/trips';

useBillingWorld();

const receiptOf = async ({ rider, id }) =>
  wordsAt(await linkTo(rider, { kind: 'receipt', sessionId: id }));

async function statementOf(trip) {
  const year = new Date((await trip.read()).startedAt).getUTCFullYear();
  return wordsAt(await linkTo(trip.rider, { kind: 'statement', year }));
}

async function settled(change) {
  world.airwallex.setWebhooks('prompt');
  await change();
  await world.airwallex.webhooksTried();
  await world.advance(0);
}

async function paidTrip(hourlyRate) {
  const trip = await startTrip({ hourlyRate, dailyCap: '500.00' });
  await trip.finish();
  return trip;
}

test('a chargeback shows its own amount, and counts towards a later credit', async () => {
  const trip = await paidTrip('120.00');
  await settled(() => succeeded(trip.credit('35.00')));
  await settled(() => succeeded(returnAtAirwallex('chargeback', trip, '30.00')));
  expect.soft(await receiptOf(trip)).toContain('US$30.00 · Charged back');

  await settled(() => succeeded(trip.credit('25.00')));
  const counts = /The chargeback counts towards your credit\.?\sUS\$25\.00/;
  expect.soft((await trip.moneyEmails()).at(-1).text).toMatch(counts);
  expect.soft(await receiptOf(trip)).toMatch(counts);
  expect(await statementOf(trip)).toContain(
    'Billed US$120.00 Credited −US$60.00 Chargeback beyond any credit −US$5.00 Net cost US$55.00',
  );
});

test('a full refund shows the amount refunded', async () => {
  const trip = await paidTrip('20.00');
  await settled(() => succeeded(trip.credit('20.00')));
  expect.soft(await receiptOf(trip)).toContain('US$20.00 · Refunded');
  expect(await statementOf(trip)).toContain('US$20.00 refunded');
});

test('a credit that a lower bill has replaced says so', async () => {
  const trip = await forgottenTrip();
  await settled(() => succeeded(trip.credit('170.00')));
  const offAt = new Date(Date.parse((await trip.read()).startedAt) + 3 * 3600_000);
  await settled(() => succeeded(end(trip.rider, trip.id, offAt)));
  const replaced = 'A lower bill has replaced US$165.00 of your credit';
  expect.soft((await trip.moneyEmails()).at(-1).text).toContain(replaced);
  const receipt = await receiptOf(trip);
  expect.soft(receipt).toContain(replaced);
  expect(receipt).toContain(
    'Amount US$15.00 Credited −US$170.00 Credit replaced by a lower bill US$165.00 Net cost US$10.00',
  );
});

test('a dispute that the insurer wins is told as a reversal, and not as a second receipt', async () => {
  const trip = await paidTrip('20.00');
  await settled(() => succeeded(returnAtAirwallex('dispute', trip, '20.00')));
  await settled(() => world.airwallex.decideDispute(trip.id, 'WON'));
  const { subject, text } = (await trip.moneyEmails()).at(-1);
  expect.soft(subject).toBe('The chargeback was reversed');
  expect.soft(text).toContain('This is not a new charge');
  expect(await receiptOf(trip)).toContain('The chargeback of US$20.00 was reversed');
});
