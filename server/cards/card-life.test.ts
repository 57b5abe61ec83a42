import { readFile } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { addCard, cardsOf, useBillingWorld } from '../../tests/support/billing';
import { send, succeeded } from '../../tests/support/client';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { activate, approvedVehicle } from '../../tests/support/trips';
import { paymentMethods } from '../db/schema/cards';

useBillingWorld();

const DAY_S = 24 * HOUR_S;
const MASTERCARD = '5555555555554444';

const begin = (rider, query = '') => succeeded(rider.post(`/card-setups${query}`, {}));
const complete = (rider, { id }) => rider.post(`/card-setups/${id}/complete`, {});

/** Through the stand-in's own form, with the month that is `monthsAhead` on the server's clock. */
async function enterCard({ intentId, clientSecret }, monthsAhead = 600) {
  const now = new Date(world.ctx.clock.now());
  const month = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthsAhead));
  const [, year, number] = /^20(\d\d)-(\d\d)/.exec(month.toISOString())!;
  await succeeded(
    send('POST', `${world.url}/sandbox/airwallex/frame/confirm`, {
      intent_id: intentId,
      client_secret: clientSecret,
      number: MASTERCARD,
      expiry: `${number}${year}`,
      payment_consent: { next_triggered_by: 'merchant' },
    }),
  );
}

async function addExpiringCard(rider, monthsAhead) {
  const setup = await begin(rider);
  await enterCard(setup, monthsAhead);
  return succeeded(complete(rider, setup));
}

/** To noon, `days` after a date. */
const advanceTo = (date, days) =>
  world.advance(
    Math.round((Date.parse(date) - world.ctx.clock.now()) / 1000) + (days + 0.5) * DAY_S,
  );

const warnings = async ({ email }) =>
  (await world.mail(email)).filter(({ subject }) => subject === 'Your card is about to expire');

async function afterWebhooks() {
  await world.airwallex.webhooksTried();
  await world.advance(0);
}

describe('a webhook', () => {
  test('saves a card whose phone never came back, and only once', async () => {
    world.airwallex.setWebhooks('normal');
    const rider = await world.signIn();
    const setup = await begin(rider);
    await enterCard(setup);
    await afterWebhooks();
    expect(await cardsOf(rider)).toMatchObject([{ id: setup.id, last4: '4444', isDefault: true }]);
    expect((await complete(rider, setup)).body.id).toBe(setup.id);
    expect(await cardsOf(rider)).toHaveLength(1);
  });

  test('fails a card whose consent Airwallex has ended', async () => {
    const rider = await world.signIn();
    const setup = await begin(rider);
    await enterCard(setup);
    await complete(rider, setup);
    world.airwallex.setWebhooks('normal');
    await world.ctx.processor.disableConsent(world.airwallex.consentOf(setup.intentId).id);
    await afterWebhooks();
    expect(await cardsOf(rider)).toMatchObject([{ status: 'failed' }]);
  });
});

describe('a new card', () => {
  test('is a spare, and is not charged, while a trip is only pending', async () => {
    const trip = await startTrip();
    await world.faults({ payments: 'unreachable' });
    await trip.finish();
    await world.faults({});
    expect(await addCard(trip.rider, MASTERCARD)).toMatchObject({ isDefault: false });
    await world.advance(HOUR_S);
    const { paid } = await succeeded(trip.rider.get(`/sessions/${trip.id}`));
    expect(paid.card.last4).toBe('0008');
  });

  test('is not charged for a debt that arose after the screen said "nothing"', async () => {
    const trip = await startTrip();
    const setup = await begin(trip.rider, '?paysDebts=false');
    await world.faults({ payments: 'decline' });
    await trip.finish();
    await world.faults({});
    await enterCard(setup);
    await succeeded(complete(trip.rider, setup));
    await world.advance(HOUR_S);
    expect(trip.movedSoFar()).toEqual([]);

    for (let tap = 0; tap < 2; tap += 1) {
      await succeeded(trip.rider.put(`/payment-methods/${setup.id}/default`, {}));
      await world.advance(0);
    }
    expect(trip.movedSoFar()).toEqual(['charge 5.00']);
  });

  test('is refused when it has already expired', async () => {
    const rider = await world.signIn();
    const setup = await begin(rider);
    await enterCard(setup, -1);
    expect((await complete(rider, setup)).body.code).toBe('card_expired');
  });
});

describe('expiry', () => {
  test('is announced once, 30 days ahead, and the card works through its last day', async () => {
    const rider = await world.rider();
    const [first] = await cardsOf(rider);
    const vehicle = await approvedVehicle(world, rider);
    const card = await addExpiringCard(rider, 2);
    const choose = ({ id }) => rider.put(`/payment-methods/${id}/default`, {});
    await succeeded(choose(card));

    await advanceTo(card.expiresOn, -31);
    expect(await warnings(rider)).toEqual([]);
    await advanceTo(card.expiresOn, -30);
    expect((await warnings(rider))[0].text).toMatch(/Mastercard ending 4444.*your default card/);

    await advanceTo(card.expiresOn, 0);
    const trip = await startTrip({ rider });
    await advanceTo(card.expiresOn, 1);
    expect((await activate(rider, vehicle)).body.code).toBe('card_required');
    expect((await choose(card)).body.code).toBe('card_expired');
    expect((await rider.delete(`/payment-methods/${first.id}`)).body.code).toBe('last_card');
    await trip.finish();
    expect((await rider.get('/home')).body.debts).toMatchObject([{ reason: 'no_usable_card' }]);
    expect(await warnings(rider)).toHaveLength(1);
  });

  test('is not announced for a card that was removed while mail was down', async () => {
    const rider = await world.rider();
    const card = await addExpiringCard(rider, 2);
    await world.faults({ mailDown: true });
    await advanceTo(card.expiresOn, -30);
    await succeeded(rider.delete(`/payment-methods/${card.id}`));
    await world.faults({});
    await world.advance(2 * HOUR_S);
    expect(await warnings(rider)).toEqual([]);
  });

  test('is read from Airwallex for cards that were saved without one', async () => {
    const rider = await world.rider();
    const { db } = world.ctx;
    const owned = eq(paymentMethods.userId, rider.userId);
    await db.update(paymentMethods).set({ expiresOn: null, reviewOn: null }).where(owned);
    const migration = await readFile('server/db/migrations/0005_cards.sql', 'utf8');
    await db.execute(sql.raw(migration.split('--> statement-breakpoint').at(-1)!));
    await world.advance(0);
    expect(await cardsOf(rider)).toMatchObject([{ expiresOn: '2099-12-31' }]);
  });
});
