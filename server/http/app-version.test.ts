import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { isOutdated } from '../../src/lib/domain/app-version';
import { send, succeeded } from '../../tests/support/client';
import { activate, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';

let world;
beforeAll(async () => {
  world = await startWorld();
  world.ctx.config.minAppVersion = '1.10.0';
  await world.restartServer();
});
afterAll(() => world.close());

const appOf = ({ token }, headers) => ({
  post: (path, body) =>
    send('POST', `${world.url}/api/v1${path}`, body, {
      authorization: `Bearer ${token}`,
      ...headers,
    }),
});

test('versions are compared by number', () => {
  expect(isOutdated('1.9.9', '1.10.0')).toBe(true);
  expect(isOutdated('1.10.0', '1.10.0')).toBe(false);
  expect(isOutdated('10.0.0', '9.0.0')).toBe(false);
  expect(isOutdated('1.0.0', null)).toBe(false);
});

test('an app of an old release cannot start or renew cover, but can switch off', async () => {
  const rider = await world.rider();
  const vehicle = await approvedVehicle(world, rider);
  const old = appOf(rider, { 'app-version': '1.9.0' });
  const refusal = { code: 'app_outdated', detail: 'Update the app to switch cover on.' };
  expect((await activate(old, vehicle)).body).toMatchObject(refusal);
  expect((await old.post(`/sessions/${randomUUID()}/renewal`, {})).body).toMatchObject(refusal);

  const { id } = await succeeded(activate(appOf(rider, { 'app-version': '1.10.0' }), vehicle));
  expect(await succeeded(rider.get('/home'))).toMatchObject({ minAppVersion: '1.10.0' });
  expect(await succeeded(end(old, id))).toMatchObject({ state: 'ended' });
});

test('a program that is not the app is not held to its minimum', async () => {
  const rider = await world.rider();
  expect((await activate(rider, await approvedVehicle(world, rider))).status).toBe(201);
});
