import { once } from 'node:events';
import { createServer, request as httpRequest } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { declinedWith } from '../../sandbox/airwallex/gateway';
import { succeeded } from '../support/client';
import { startCluster } from '../support/processes';
import { activate, approvedVehicle, end } from '../support/trips';

const HOUR_S = 3600;
const CALLS = {
  create: /payment_intents\/create$/,
  confirm: /\/confirm$/,
  cancel: /\/cancel$/,
  refund: /refunds\/create$/,
};

let cluster, proxy, rider;
/** The call to hold, and whether Airwallex gets to act on it first. */
let trap = null;

/** Stands between the server and the stand-in, to hold the call at which the server is to die. */
async function startProxy(target) {
  proxy = createServer((request, response) => {
    const sprung = trap && CALLS[trap.call].test(request.url) ? trap : null;
    if (sprung) trap = null;
    if (sprung?.moment === 'before') return sprung.reached();
    const { method, headers } = request;
    const onward = httpRequest(target + request.url, { method, headers }, (reply) => {
      if (sprung) reply.resume().on('end', sprung.reached);
      else reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    });
    request.pipe(onward.on('error', () => response.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${proxy.address().port}`;
}

beforeAll(async () => {
  cluster = await startCluster({
    configure: async (config) => ({
      ...config,
      airwallex: { ...config.airwallex, url: await startProxy(config.airwallex.url) },
    }),
  });
  // The server must recover by itself.
  await cluster.airwallex('setWebhooks', 'absent');
  rider = await cluster.rider();
});

afterAll(async () => {
  await cluster.close();
  proxy.close().closeAllConnections();
});

async function killAt(call, moment, cause) {
  const reached = new Promise((resolve) => (trap = { call, moment, reached: resolve }));
  await cause();
  await reached;
  await cluster.servers[0].kill();
}

/** The dead server's job has not expired yet, and the new one does not wait for it to. */
async function recover() {
  await cluster.startServer();
  await cluster.advance(0);
}

async function startTrip(by = rider) {
  const session = await succeeded(activate(by, await approvedVehicle(cluster, by)));
  await succeeded(by.post(`/sessions/${session.id}/seen`, {}));
  return {
    ...session,
    read: () => succeeded(by.get(`/sessions/${session.id}`)),
    moved: async () =>
      (await cluster.payments())
        .filter(({ sessionId }) => sessionId === session.id)
        .map(({ kind, amount }) => `${kind} ${amount}`),
    intents: async () => (await cluster.airwallex('intentsOf', session.id)).map((i) => i.status),
  };
}

test.each([
  ['before', 'create', []],
  ['after', 'create', ['REQUIRES_PAYMENT_METHOD']],
  ['before', 'confirm', ['REQUIRES_PAYMENT_METHOD']],
  ['after', 'confirm', ['SUCCEEDED']],
])('killed %s %s takes effect, the trip is charged once', async (moment, call, atDeath) => {
  const trip = await startTrip();
  await killAt(call, moment, () => succeeded(end(rider, trip.id)));
  expect(await trip.intents()).toEqual(atDeath);

  await recover();
  expect(await trip.moved()).toEqual(['charge 5.00']);
  expect(await trip.intents()).toEqual(['SUCCEEDED']);
  expect((await trip.read()).chargeStatus).toBe('paid');
});

test('killed as soon as the off is acknowledged, the trip is charged once', async () => {
  const trip = await startTrip();
  await succeeded(end(rider, trip.id));
  await cluster.servers[0].kill();
  await recover();
  expect(await trip.moved()).toEqual(['charge 5.00']);
});

test.each([
  ['before', ['charge 180.00']],
  ['after', ['charge 180.00', 'refund 175.00']],
])('killed %s a refund takes effect, it is made once', async (moment, atDeath) => {
  const trip = await startTrip();
  await cluster.advance(73 * HOUR_S);
  await killAt('refund', moment, () => succeeded(end(rider, trip.id, trip.startedAt)));
  expect(await trip.moved()).toEqual(atDeath);

  await recover();
  expect(await trip.moved()).toEqual(['charge 180.00', 'refund 175.00']);
  expect((await trip.read()).refund).toEqual({ amount: '175.00', status: 'refunded' });
});

test.each([
  ['before', ['charge 5.00']],
  ['after', ['charge 5.00', 'refund 2.00']],
])('killed %s a credit’s refund takes effect, both are made once', async (moment, atDeath) => {
  const trip = await startTrip();
  await succeeded(end(rider, trip.id));
  await cluster.advance(0);
  const credit = { id: crypto.randomUUID(), amount: '2.00', reason: 'Goodwill' };
  const give = () =>
    succeeded(cluster.insurer.post(`/insurer/sessions/${trip.id}/credits`, credit));
  await killAt('refund', moment, give);
  expect(await trip.moved()).toEqual(atDeath);

  await recover();
  await give();
  await cluster.advance(0);
  expect(await trip.moved()).toEqual(['charge 5.00', 'refund 2.00']);
  const { items } = await succeeded(cluster.insurer.get(`/insurer/ledger?sessionId=${trip.id}`));
  expect(items.map(({ kind }) => kind)).toEqual(['bill', 'payment', 'credit', 'refund']);
});

test.each([
  ['after', 'confirm'],
  ['before', 'cancel'],
  ['after', 'cancel'],
])('killed %s %s on a declined card, it is not tried again', async (moment, call) => {
  const declined = await cluster.rider();
  const trip = await startTrip(declined);
  await cluster.airwallex('script', trip.id, declinedWith('issuer_declined'));
  await killAt(call, moment, () => succeeded(end(declined, trip.id)));

  await recover();
  expect(await trip.intents()).toEqual(['CANCELLED']);
  expect((await trip.read()).chargeStatus).toBe('declined');
});

test('killed at one step after another, a trip is still charged once', async () => {
  const trip = await startTrip();
  await killAt('create', 'after', () => succeeded(end(rider, trip.id)));
  for (const moment of ['before', 'after']) {
    await killAt('confirm', moment, async () => {
      await cluster.startServer();
      // This waits for the held call, so it fails when the server dies.
      cluster.advance(HOUR_S).catch(() => undefined);
    });
  }
  await recover();
  expect(await trip.moved()).toEqual(['charge 5.00']);
  expect((await trip.read()).chargeStatus).toBe('paid');
});
