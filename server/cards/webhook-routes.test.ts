import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { APPROVED, declinedWith } from '../../sandbox/airwallex/gateway';
import { addCard, mishaps, named, useBillingWorld } from '../../tests/support/billing';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';

useBillingWorld();

const PENDING = { status: 'PENDING', attemptStatus: 'RECEIVED' };

async function hearWebhooks() {
  await world.airwallex.webhooksTried();
  await world.advance(0);
}

/** A pending charge whose own next look is most of an hour away, so only a webhook can move it. */
async function pendingTrip() {
  const trip = await startTrip();
  world.airwallex.script(trip.id, PENDING);
  await trip.finish();
  for (let look = 0; look < 6; look += 1) await world.advance(HOUR_S);
  return { ...trip, intentId: (await trip.charge()).intentId };
}

function post(body, { secret = world.ctx.config.airwallex.webhookSecret, ageMs = 0, sent = body }) {
  const timestamp = String(Date.now() - ageMs);
  return fetch(`${world.url}/api/v1/webhooks/airwallex`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'client-secret-key': secret,
      'x-timestamp': timestamp,
      'x-signature': createHmac('sha256', secret).update(`${timestamp}${body}`).digest('hex'),
    },
    body: sent,
  });
}

const succeededEvent = (id) =>
  JSON.stringify({ name: 'payment_intent.succeeded', data: { object: { id } } }, null, 3);

test.each(['prompt', 'late', 'doubled', 'reordered'])(
  '%s webhooks carry a charge through a decline, a retry and a refund',
  async (mode) => {
    const trip = await pendingTrip();
    world.airwallex.setWebhooks(mode);
    world.airwallex.conclude(trip.intentId, declinedWith('issuer_declined'));
    await hearWebhooks();
    expect((await trip.charge()).status).toBe('declined');

    await addCard(trip.rider);
    await world.advance(0);
    await trip.lowerTo('4.00');
    await world.advance(0);
    await hearWebhooks();
    expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 1.00']);
    expect(await trip.charge()).toMatchObject({ status: 'paid', debtReason: null, step: 'idle' });
    expect((await trip.events()).filter((event) => /paid|declined/.test(event))).toEqual([
      'charge declined',
      'charge paid',
    ]);
  },
);

test('a signed event only prompts a read: the intent itself decides', async () => {
  const trip = await pendingTrip();
  const announce = async () => {
    expect((await post(succeededEvent(trip.intentId), {})).status).toBe(200);
    await world.advance(0);
    return (await trip.charge()).status;
  };
  expect(await announce()).toBe('pending');
  world.airwallex.conclude(trip.intentId, APPROVED);
  expect(await announce()).toBe('paid');
});

test('forged, altered, stale and unsigned events are refused and start nothing', async () => {
  const trip = await pendingTrip();
  world.airwallex.conclude(trip.intentId, APPROVED);
  const body = succeededEvent(trip.intentId);
  const replies = [
    await post(body, { secret: 'another secret' }),
    await post(body, { sent: `${body} ` }),
    await post(body, { ageMs: 6 * 60_000 }),
    await post(body, { ageMs: -6 * 60_000 }),
    await world.anonymous.post('/webhooks/airwallex', JSON.parse(body)),
    await world.anonymous.post('/webhooks/airwallex'),
  ];
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 401, 401, 401, 401]);
  await world.advance(0);
  expect((await trip.charge()).status).toBe('pending');
});

test.each(['{}', 'not json', succeededEvent('int_unknown')])(
  'a signed event of no use is acknowledged, so that it is not sent again (%#)',
  async (body) => expect((await post(body, {})).status).toBe(200),
);

test('a refund that fails after it had settled is made again', async () => {
  world.airwallex.setWebhooks('prompt');
  const trip = await startTrip();
  await trip.finish();
  await trip.lowerTo('4.00');
  await world.advance(0);
  await hearWebhooks();
  const { intentId, step } = await trip.charge();
  expect(step).toBe('idle');

  world.airwallex.failRefund(world.airwallex.refundsOf(intentId)[0].id);
  await hearWebhooks();
  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
  await world.advance(60);
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 1.00']);
});

test('the events of a failing attempt do not hurry its retry', async () => {
  const trip = await pendingTrip();
  world.airwallex.setWebhooks('doubled');
  const calls = mishaps();
  world.airwallex.conclude(trip.intentId, declinedWith('provider_unavailable'));
  await hearWebhooks();
  await hearWebhooks();
  expect(trip.intentStatuses()).toEqual(['CANCELLED']);
  expect(named(calls, 'confirmIntent')).toEqual([]);
});

test('the stand-in delivers again an event that was not acknowledged', async () => {
  const trip = await pendingTrip();
  world.airwallex.setWebhooks('prompt');
  await world.faults({ unavailable: true });
  world.airwallex.conclude(trip.intentId, APPROVED);
  await world.airwallex.webhooksTried();
  await world.faults({});
  await expect.poll(async () => (await trip.charge()).status, { timeout: 15_000 }).toBe('paid');
});
