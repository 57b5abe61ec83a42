import { get } from 'node:http';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { send, succeeded } from '../tests/support/client';
import { freshEmail } from '../tests/support/controls';
import { activate, approvedVehicle, end } from '../tests/support/trips';
import { startWorld, type World } from '../tests/support/world';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterEach(() => world.faults({}));
afterAll(() => world.close());

const control = (method: string, path: string, body?: unknown, headers = {}) =>
  send(method, `${world.url}/sandbox${path}`, body, headers);
const sandboxNow = async () => Date.parse((await control('GET', '/info')).body.now);

describe('riders', () => {
  test('a sandbox rider can take a trip and is charged for it', async () => {
    const rider = await world.rider();
    const { id } = await succeeded(activate(rider, await approvedVehicle(world, rider)));
    await world.advance(90 * 60);
    await succeeded(end(rider, id));
    await world.advance(0);
    expect(await world.payments()).toContainEqual({
      kind: 'charge',
      sessionId: id,
      amount: '10.00',
      currency: 'USD',
    });
  });

  test('one address gives one rider with one card, however often it is asked for', async () => {
    const email = freshEmail();
    const riders = await Promise.all(Array.from({ length: 8 }, () => world.rider(email)));
    for (let again = 0; again < 25; again++) riders.push(await world.rider(email.toUpperCase()));
    expect(new Set(riders.map(({ userId }) => userId)).size).toBe(1);
    expect((await riders.at(-1)!.get('/payment-methods')).body.items).toHaveLength(1);
  });

  test.each(['decline', 'lose_reply'] as const)(
    'a rider can be made while the API is down and payments are set to %s',
    async (payments) => {
      await world.faults({ unavailable: true, payments });
      const rider = await world.rider();
      await world.faults({});
      expect((await rider.get('/payment-methods')).body.items).toMatchObject([{ status: 'valid' }]);
    },
  );
});

describe('the clock', () => {
  test('keeps its offset over a restart', async () => {
    const before = await sandboxNow();
    await world.advance(86_400);
    await world.restartServer();
    expect((await sandboxNow()) - before - 86_400_000).toBeGreaterThan(0);
    expect((await sandboxNow()) - before - 86_400_000).toBeLessThan(60_000);
  });

  test('brings a retry forward', async () => {
    const rider = await world.rider();
    const { id } = await succeeded(activate(rider, await approvedVehicle(world, rider)));
    await world.faults({ payments: 'unreachable' });
    await end(rider, id);
    for (let attempt = 0; attempt < 6; attempt++) await world.advance(3600);
    expect((await rider.get(`/sessions/${id}`)).body.chargeStatus).toBe('pending');
    await world.faults({});
    await world.advance(2 * 3600);
    expect((await rider.get(`/sessions/${id}`)).body.chargeStatus).toBe('paid');
  });

  test.each([-1, 1e18, '5', null])('refuses to move by %s', async (advanceSeconds) => {
    const { status, body } = await control('POST', '/clock', { advanceSeconds });
    expect([status, body.errors[0].field]).toEqual([422, 'advanceSeconds']);
  });
});

describe('faults', () => {
  test('unavailable answers 503 that a phone can read, and spares health checks', async () => {
    await world.faults({ unavailable: true });
    const origin = 'capacitor://localhost';
    const reply = await send('GET', `${world.url}/api/v1/config`, undefined, { origin });
    expect([reply.status, reply.body.code]).toEqual([503, 'unavailable']);
    expect(reply.headers.get('access-control-allow-origin')).toBe(origin);
    expect((await fetch(`${world.url}/healthz`)).status).toBe(200);
  });

  test('vehicleSuspended refuses activation and nothing else', async () => {
    const rider = await world.rider();
    const vehicle = await approvedVehicle(world, rider);
    await world.faults({ vehicleSuspended: true });
    const { status, body } = await activate(rider, vehicle);
    expect([status, body.code]).toEqual([409, 'vehicle_suspended']);
    expect((await rider.get('/sessions')).body.items).toEqual([]);
  });

  test('loseReplies lets the API act, then drops the connection', async () => {
    const rider = await world.rider();
    const vehicle = await approvedVehicle(world, rider);
    await world.faults({ loseReplies: true });
    await expect(activate(rider, vehicle)).rejects.toThrow('fetch failed');
    await expect(rider.get(vehicle.registrationPhotoUrl)).rejects.toThrow('fetch failed');
    await world.faults({});
    expect((await rider.get('/sessions')).body.items).toMatchObject([{ state: 'active' }]);
  });

  test('delayMs holds a request back', async () => {
    await world.faults({ delayMs: 300 });
    const startedMs = performance.now();
    expect((await world.anonymous.get('/config')).status).toBe(200);
    expect(performance.now() - startedMs).toBeGreaterThan(290);
  });

  test('a misspelt switch is refused', async () => {
    expect((await control('PUT', '/faults', { unavailible: true })).status).toBe(422);
  });
});

describe('reach', () => {
  test('another site cannot use the controls', async () => {
    const origin = 'https://elsewhere.example';
    expect((await control('PUT', '/faults', { unavailable: true }, { origin })).status).toBe(403);
    expect((await control('GET', '/faults')).body).toEqual({});
  });

  test('a request under another host name is refused', async () => {
    const status = await new Promise((resolve) => {
      const headers = { host: 'elsewhere.example' };
      get(`${world.url}/sandbox/info`, { headers }, (reply) => resolve(reply.resume().statusCode));
    });
    expect(status).toBe(403);
  });
});
