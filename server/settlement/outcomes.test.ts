import { describe, expect, test } from 'vitest';
import { APPROVED, declinedWith } from '../../sandbox/airwallex/gateway';
import {
  answerWith,
  cardsOf,
  errorsAbout,
  loseReply,
  mishaps,
  named,
  useBillingWorld,
} from '../../tests/support/billing';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { oldestUnsettledAt } from './unsettled';

useBillingWorld();

test('a trip is charged once, in three calls, and the rider gets a receipt', async () => {
  const trip = await startTrip();
  const calls = mishaps();
  await trip.finish();

  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
  expect(calls.map(({ name }) => name)).toEqual(['listIntents', 'createIntent', 'confirmIntent']);
  expect((await trip.rider.get(`/sessions/${trip.id}`)).body).toMatchObject({
    chargeStatus: 'paid',
    chargeId: world.airwallex.intentsOf(trip.id)[0].id,
  });
  expect(await trip.events()).toEqual(['charge due', 'charge intent_created', 'charge paid']);
  const receipt = (await world.mail(trip.rider.email)).find(({ subject }) =>
    /receipt/i.test(subject),
  );
  expect(receipt.text).toContain('5.00');
});

test.each([
  ['JPY', '750', '200', 750, ['charge 750', 'refund 550']],
  ['KWD', '1.005', '0.001', 1.005, ['charge 1.005', 'refund 1.004']],
  ['USD', '19.99', '0.07', 19.99, ['charge 19.99', 'refund 19.92']],
])('%s goes to Airwallex in major units', async (currency, hourlyRate, lower, major, moved) => {
  const trip = await startTrip({ currency, hourlyRate, dailyCap: '9000' });
  await trip.finish();
  await trip.lowerTo(lower);
  await world.advance(0);
  expect(world.airwallex.intentsOf(trip.id)[0]).toMatchObject({ amount: major, currency });
  expect(trip.movedSoFar()).toEqual(moved);
});

test('a pending payment is watched and never confirmed again', async () => {
  const trip = await startTrip();
  world.airwallex.script(trip.id, { status: 'PENDING', attemptStatus: 'RECEIVED' });
  const calls = mishaps();
  await trip.finish();
  await world.advance(60);
  const { intentId, ...charge } = await trip.charge();
  expect(charge).toMatchObject({ status: 'pending', debtReason: null });

  world.airwallex.conclude(intentId, APPROVED);
  await world.advance(HOUR_S);
  expect((await trip.charge()).status).toBe('paid');
  expect(named(calls, 'confirmIntent')).toHaveLength(1);
});

describe('a decline', () => {
  async function expectDeclined(trip) {
    await world.advance(HOUR_S);
    expect(await trip.charge()).toMatchObject({
      status: 'declined',
      debtReason: 'declined',
      step: 'idle',
    });
    expect(await cardsOf(trip.rider)).toMatchObject([{ status: 'failed' }]);
    expect(trip.intentStatuses()).toEqual(['CANCELLED']);
    expect(trip.movedSoFar()).toEqual([]);
  }

  test('is a 400 with a decline’s code', async () => {
    const code = 'risk_declined';
    const trip = await startTrip();
    mishaps(['confirmIntent', answerWith(400, code)]);
    await trip.finish();
    await expectDeclined(trip);
  });

  test.each([
    ['a failed attempt', declinedWith('issuer_declined')],
    ['a request for 3-D Secure', { status: 'REQUIRES_CUSTOMER_ACTION', attemptStatus: 'RECEIVED' }],
  ])('is found from %s when the reply is lost', async (_name, verdict) => {
    const trip = await startTrip();
    world.airwallex.script(trip.id, verdict);
    mishaps(['confirmIntent', loseReply]);
    await trip.finish();
    await expectDeclined(trip);
  });

  test('is also a consent that was disabled at Airwallex', async () => {
    const trip = await startTrip();
    mishaps([
      'confirmIntent',
      async (perform, { input }) => {
        await world.ctx.processor.disableConsent(input.payment_consent_id);
        return perform();
      },
    ]);
    await trip.finish();
    await expectDeclined(trip);
  });
});

describe('no decline', () => {
  async function expectPaidLater(trip) {
    expect(await trip.charge()).toMatchObject({ status: 'pending', debtReason: null });
    await world.advance(HOUR_S);
    expect(await trip.charge()).toMatchObject({ status: 'paid', debtReason: null, step: 'idle' });
    expect(await cardsOf(trip.rider)).toMatchObject([{ status: 'valid' }]);
    expect(trip.movedSoFar()).toEqual(['charge 5.00']);
  }

  test.each([
    [400, 'duplicate_request'],
    [500, 'internal_error'],
  ])('is a %i with %s', async (status, code) => {
    const trip = await startTrip();
    mishaps(['confirmIntent', answerWith(status, code)]);
    await trip.finish();
    await expectPaidLater(trip);
    expect(errorsAbout(trip)).toEqual([]);
  });

  test('is an attempt that failed in an outage', async () => {
    const code = 'provider_unavailable';
    const trip = await startTrip();
    world.airwallex.script(trip.id, { ...declinedWith(code), error: undefined });
    await trip.finish();
    await expectPaidLater(trip);
    expect(trip.intentStatuses()).toEqual(['CANCELLED', 'SUCCEEDED']);
  });

  test('is an intent that someone cancelled, which is replaced', async () => {
    const trip = await startTrip();
    mishaps([
      'confirmIntent',
      async (perform, { id }) => {
        await world.ctx.processor.cancelIntent({ requestId: crypto.randomUUID(), intentId: id });
        return perform();
      },
    ]);
    await trip.finish();
    await expectPaidLater(trip);
  });

  test('is a rejection, which alerts the operator', async () => {
    const code = 'configuration_error';
    const trip = await startTrip();
    mishaps(['confirmIntent', answerWith(400, code)]);
    await trip.finish();
    expect(errorsAbout(trip)).toEqual(['The processor rejected a charge or a refund']);
    await expectPaidLater(trip);
  });
});

test('retries back off, and a charge that stays stuck is logged with ids only', async () => {
  const trip = await startTrip();
  await world.faults({ payments: 'unreachable' });
  await trip.finish();
  const waits = [];
  for (let retry = 0; retry < 12; retry += 1) {
    const waitMs = (await trip.charge()).retryAt - world.ctx.clock.now();
    waits.push(Math.ceil(waitMs / 5000) * 5);
    await world.advance(waitMs / 1000 + 1);
  }
  expect(waits).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 1280, 2560, 3600, 3600]);
  expect(errorsAbout(trip)).toContain('A charge is stuck');
  expect(world.logs.join()).not.toContain(trip.rider.email);
  const { createdAt } = await trip.charge();
  expect(Math.abs((await oldestUnsettledAt(world.ctx.db)) - createdAt)).toBeLessThan(1000);

  await world.faults({});
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
  expect(await oldestUnsettledAt(world.ctx.db)).toBeNull();
});
