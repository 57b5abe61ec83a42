import { describe, expect, test } from 'vitest';
import { TEST_CARDS } from '../../sandbox/airwallex/test-cards';
import { addCard, cardsOf, loseReply, mishaps, useBillingWorld } from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { deletionRequests } from '../db/schema/privacy';
import { forgetCards } from './forget-cards';

useBillingWorld();

const begin = (rider) => succeeded(rider.post('/card-setups', {}));
const complete = (rider, { id }) => rider.post(`/card-setups/${id}/complete`, {});
const confirm = ({ intentId, clientSecret }, number) =>
  world.airwallex.confirmCardSetup(intentId, clientSecret, number);
const remove = (rider, { id }) => rider.delete(`/payment-methods/${id}`);
const consentStatus = ({ intentId }) => world.airwallex.consentOf(intentId).status;

describe('adding a card', () => {
  test('makes the first the default, shows no provider id, and is safe to repeat', async () => {
    const rider = await world.signIn();
    const setup = await begin(rider);
    await confirm(setup);
    const replies = await Promise.all([1, 2, 3].map(() => complete(rider, setup)));
    const { id } = setup;
    const { userId } = rider;
    const card = {
      id,
      userId,
      brand: 'visa',
      last4: '0008',
      isDefault: true,
      status: 'valid',
      expiresOn: '2099-12-31',
    };
    expect(replies.map(({ body }) => body)).toEqual([card, card, card]);
    expect(await addCard(rider, '378282246310005')).toMatchObject({
      brand: 'american express',
      isDefault: false,
    });
    expect(await cardsOf(rider)).toHaveLength(2);
  });

  test('needs a consent that Airwallex has verified', async () => {
    const rider = await world.signIn();
    const setup = await begin(rider);
    const code = async () => (await complete(rider, setup)).body.code;
    expect(await code()).toBe('card_not_verified');
    await expect(confirm(setup, TEST_CARDS.refusedAtOnce)).rejects.toThrow('risk_declined');
    expect(await code()).toBe('card_not_verified');
    await confirm(setup, TEST_CARDS.challenged);
    expect(await code()).toBe('card_not_verified');
    await confirm(setup);
    expect((await complete(rider, setup)).status).toBe(200);
  });

  test.each([
    { customer_id: 'cus_other' },
    { next_triggered_by: 'customer' },
    { status: 'PAUSED' },
  ])('refuses a consent with %o', async (difference) => {
    const rider = await world.signIn();
    const setup = await begin(rider);
    await confirm(setup);
    const altered = async (perform) => ({
      status: 200,
      body: { ...(await perform()).body, ...difference },
    });
    mishaps(['readConsent', altered]);
    expect((await complete(rider, setup)).body.code).toBe('card_not_verified');
    expect(await cardsOf(rider)).toEqual([]);
  });

  test('answers 503 when a reply is lost, and finds the customer on the next try', async () => {
    const rider = await world.signIn();
    mishaps(['createCustomer', loseReply]);
    expect((await rider.post('/card-setups', {})).status).toBe(503);
    expect((await addCard(rider)).status).toBe('valid');
  });

  test('stops at five, even for a form that was already open', async () => {
    const rider = await world.rider();
    const open = await begin(rider);
    await confirm(open);
    for (let count = 1; count < 5; count += 1) await addCard(rider);
    expect((await rider.post('/card-setups', {})).body.code).toBe('card_limit');
    expect((await complete(rider, open)).body.code).toBe('card_limit');
    await world.advance(2 * HOUR_S);
    expect(consentStatus(open)).toBe('DISABLED');
  });

  test('that no phone or webhook reports is saved when its form runs out', async () => {
    const rider = await world.signIn();
    const [unreported, unused] = [await begin(rider), await begin(rider)];
    await confirm(unreported);
    await world.advance(2 * HOUR_S);
    expect(await cardsOf(rider)).toMatchObject([{ id: unreported.id, isDefault: true }]);
    expect((await complete(rider, unused)).status).toBe(404);
    await expect(confirm(unused)).rejects.toThrow('invalid_status_for_operation');
  });
});

describe('removing a card', () => {
  test('promotes another, and disables it at Airwallex even after an outage', async () => {
    const rider = await world.signIn();
    const setup = await begin(rider);
    await confirm(setup);
    await complete(rider, setup);
    const second = await addCard(rider);
    await world.faults({ payments: 'unreachable' });
    expect((await remove(rider, setup)).status).toBe(200);
    await world.advance(0);
    expect(await cardsOf(rider)).toEqual([{ ...second, isDefault: true }]);

    await world.faults({});
    await world.advance(HOUR_S);
    expect(consentStatus(setup)).toBe('DISABLED');
  });

  test('is refused for the last one while cover runs, a charge is pending or a debt stands', async () => {
    const trip = await startTrip();
    const [card] = await cardsOf(trip.rider);
    const refusal = async (which) => (await remove(trip.rider, which)).body.code;
    expect(await refusal(card)).toBe('last_card');
    await world.faults({ payments: 'unreachable' });
    await trip.finish();
    expect(await refusal(card)).toBe('last_card');
    await world.faults({ payments: 'decline' });
    await world.advance(HOUR_S);
    expect(await refusal(card)).toBe('last_card');

    await world.faults({});
    const second = await addCard(trip.rider);
    await world.advance(0);
    for (const each of [second, card]) expect((await remove(trip.rider, each)).status).toBe(200);
  });

  test('cannot leave running cover with none, by removing two at once', async () => {
    const { rider } = await startTrip();
    await addCard(rider);
    const replies = await Promise.all((await cardsOf(rider)).map((card) => remove(rider, card)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await cardsOf(rider)).toMatchObject([{ isDefault: true }]);
  });
});

test('erasure disables every consent, completed or not, and lets no card be added', async () => {
  const rider = await world.signIn();
  const [saved, unreported, open] = [await begin(rider), await begin(rider), await begin(rider)];
  await Promise.all([confirm(saved), confirm(unreported)]);
  await complete(rider, saved);
  await world.ctx.db.insert(deletionRequests).values({
    userId: rider.userId,
    status: 'processing',
    requestedAt: new Date(),
    processAfter: new Date('2999-01-01'),
  });
  expect((await rider.post('/card-setups', {})).body.code).toBe('deletion_requested');
  expect((await complete(rider, unreported)).body.code).toBe('deletion_requested');

  mishaps(['disableConsent', loseReply]);
  await expect(forgetCards(world.ctx, rider.userId)).rejects.toThrow('no_reply');
  await forgetCards(world.ctx, rider.userId);
  expect([consentStatus(saved), consentStatus(unreported)]).toEqual(['DISABLED', 'DISABLED']);
  await expect(confirm(open)).rejects.toThrow('invalid_status_for_operation');
});

test('cards and set-ups are their own rider’s alone', async () => {
  const [owner, other] = [await world.rider(), await world.rider()];
  const [card] = await cardsOf(owner);
  const setup = await begin(owner);
  await confirm(setup);
  const statuses = async (client) =>
    [
      await complete(client, setup),
      await complete(client, card),
      await client.put(`/payment-methods/${card.id}/default`, {}),
      await remove(client, card),
    ].map(({ status }) => status);
  expect(await statuses(other)).toEqual([404, 404, 404, 404]);
  expect(await statuses(world.anonymous)).toEqual([401, 401, 401, 401]);
  expect((await world.anonymous.get('/payment-methods')).status).toBe(401);
  expect((await world.anonymous.post('/card-setups', {})).status).toBe(401);
  expect(await cardsOf(owner)).toEqual([card]);
});
