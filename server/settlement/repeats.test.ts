import { describe, expect, test } from 'vitest';
import {
  answerWith,
  loseReply,
  loseRequest,
  mishaps,
  named,
  useBillingWorld,
} from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { settlementContext } from '../cover/settlement-context';
import { settleCharge } from './settle';

useBillingWorld();

const emptyList = () => Promise.resolve({ status: 200, body: { has_more: false, items: [] } });
const requestIds = (calls) => new Set(calls.map(({ input }) => input.request_id));

describe.each([
  ['request', loseRequest, 2],
  ['reply', loseReply, 1],
])('when a %s is lost', (_lost, mishap, sendings) => {
  test.each(['createIntent', 'confirmIntent', 'createRefund'])(
    '%s is looked up, and sent again only if it did nothing',
    async (name) => {
      const { finish, lowerTo, movedSoFar, intentStatuses, charge } = await startTrip();
      const calls = mishaps([name, mishap]);
      await finish();
      await world.advance(HOUR_S);
      await lowerTo('4.00');
      await world.advance(0);
      await world.advance(HOUR_S);

      expect(movedSoFar()).toEqual(['charge 5.00', 'refund 1.00']);
      expect(intentStatuses()).toEqual(['SUCCEEDED']);
      expect(await charge()).toMatchObject({ capturedMinor: 500, refundedMinor: 100 });
      expect(named(calls, name)).toHaveLength(sendings);
      expect(requestIds(named(calls, name)).size).toBe(1);
      expect(calls[calls.findIndex((call) => call.name === name) + 1].name).toMatch(/^(list|read)/);
    },
  );

  test('a declined intent is still cancelled', async () => {
    const { finish, intentStatuses, charge } = await startTrip();
    await world.faults({ payments: 'decline' });
    mishaps(['cancelIntent', mishap]);
    await finish();
    await world.advance(HOUR_S);
    expect(intentStatuses()).toEqual(['CANCELLED']);
    expect(await charge()).toMatchObject({ status: 'declined', step: 'idle' });
  });
});

describe.each(['reject', 'replay'])('when Airwallex would %s a repeated request', (repeats) => {
  async function trip() {
    world.airwallex.setRepeats(repeats);
    return startTrip();
  }

  test('lists that lag behind a lost reply double nothing', async () => {
    const { finish, lowerTo, movedSoFar, intentStatuses } = await trip();
    mishaps(
      ['createIntent', loseReply],
      ['createRefund', loseReply],
      ...['listIntents', 'listRefunds']
        .flatMap((name) => [name, name, name])
        .map((name) => [name, emptyList]),
    );
    await finish();
    for (let round = 0; round < 2; round += 1) await world.advance(HOUR_S);
    await lowerTo('4.00');
    for (let round = 0; round < 4; round += 1) await world.advance(HOUR_S);
    expect(movedSoFar()).toEqual(['charge 5.00', 'refund 1.00']);
    expect(intentStatuses()).toEqual(['SUCCEEDED']);
  });

  test('twenty workers on one charge move its money once', async () => {
    const { id, finish, lowerTo, movedSoFar, events } = await trip();
    const crowd = () =>
      Promise.all(Array.from({ length: 20 }, () => settleCharge(settlementContext(world.ctx), id)));
    mishaps(['createIntent', loseRequest]);
    await finish();
    await crowd();
    await world.advance(HOUR_S);
    await lowerTo('4.00');
    await crowd();
    await world.advance(HOUR_S);
    expect(movedSoFar()).toEqual(['charge 5.00', 'refund 1.00']);
    expect((await events()).filter((event) => event === 'charge paid')).toHaveLength(1);
  });

  test('a confirm that arrives after its intent was replaced takes nothing', async () => {
    const { finish, lowerTo, movedSoFar } = await trip();
    let arrive;
    mishaps(['confirmIntent', async (perform) => ((arrive = perform), 'drop')]);
    await finish();
    await lowerTo('3.00');
    await world.advance(HOUR_S);
    expect((await arrive()).status).toBe(400);
    expect(movedSoFar()).toEqual(['charge 3.00']);
  });
});

test.each([
  ['createIntent', ['SUCCEEDED']],
  ['confirmIntent', ['CANCELLED', 'SUCCEEDED']],
])('an id that a failed %s used up does not hold the charge for ever', async (name, intents) => {
  const trip = await startTrip();
  const usedUp = [name, answerWith(400, 'duplicate_request')];
  mishaps([name, answerWith(500, 'internal_error')], usedUp, usedUp);
  await trip.finish();
  for (let round = 0; round < 3; round += 1) await world.advance(HOUR_S);
  expect(trip.intentStatuses()).toEqual(intents);
  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
});

test('an old decline that a lagging list shows is not held against the new card', async () => {
  const trip = await startTrip();
  await world.faults({ payments: 'decline' });
  await trip.finish();
  await world.faults({});
  const stale = { ...world.airwallex.intentsOf(trip.id)[0], status: 'REQUIRES_PAYMENT_METHOD' };
  const staleList = () =>
    Promise.resolve({ status: 200, body: { has_more: false, items: [stale] } });
  const setup = await succeeded(trip.rider.post('/card-setups', {}));
  await world.airwallex.confirmCardSetup(setup.intentId, setup.clientSecret);
  mishaps(['createIntent', loseRequest], ['listIntents', staleList], ['listIntents', staleList]);
  await trip.rider.post(`/card-setups/${setup.id}/complete`, {});
  await world.advance(0);
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
});

test.each(['unreachable', 'lose_reply'])(
  'one hour after the %s fault clears, everything has settled',
  async (payments) => {
    const [charged, refunded] = [await startTrip(), await startTrip()];
    await refunded.finish();
    await world.faults({ payments });
    await refunded.lowerTo('0');
    await charged.finish();
    expect((await charged.charge()).status).toBe('pending');
    await world.restartServer();

    await world.faults({});
    await world.advance(HOUR_S);
    expect(charged.movedSoFar()).toEqual(['charge 5.00']);
    expect(refunded.movedSoFar()).toEqual(['charge 5.00', 'refund 5.00']);
    expect(await charged.charge()).toMatchObject({ status: 'paid', unsettledSince: null });
    expect(await refunded.charge()).toMatchObject({ refundedMinor: 500, unsettledSince: null });
  },
);
