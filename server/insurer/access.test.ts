import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Scope } from '../../src/lib/contract/back-office';
import { succeeded } from '../../tests/support/client';
import { listOperations } from '../../tests/support/operations';
import { startTrip } from '../../tests/support/started-trip';
import { startWorld, type World } from '../../tests/support/world';
import { insurerKeys } from '../db/schema/insurer';
import { createInsurerKey, listInsurerKeys, revokeInsurerKey } from './keys';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

const newKey = () => createInsurerKey(world.ctx.db, 'test', new Date());

test('every insurer route refuses no key, a made-up key, a revoked key and a rider', async () => {
  const revoked = await newKey();
  await revokeInsurerKey(world.ctx.db, revoked.id, new Date());
  const strangers = [
    world.anonymous,
    world.client(`ppuv_${'A'.repeat(43)}`),
    world.client(revoked.key),
    await world.rider(),
  ];
  const { paths } = (await world.anonymous.get('/openapi.json')).body;
  const routes = Object.keys(paths)
    .filter((path) => path.includes('/insurer/'))
    .flatMap((path) =>
      Object.keys(paths[path]).map((method) => ({
        method,
        path: path.replace('/api/v1', '').replace(/{\w+}/g, () => randomUUID()),
      })),
    );
  expect(routes.length).toBeGreaterThanOrEqual(13);

  for (const { method, path } of routes) {
    for (const stranger of strangers) {
      const reply = await stranger[method](
        path,
        ['get', 'delete'].includes(method) ? undefined : {},
      );
      expect([method, path, reply.status]).toEqual([method, path, 401]);
    }
  }
});

test('a key is not a rider', async () => {
  expect((await world.insurer.get('/vehicles')).status).toBe(401);
  expect((await world.insurer.post('/deletion-requests', {})).status).toBe(401);
});

test('two keys work side by side, and revoking one stops only that one, at once', async () => {
  const [old, next] = [await newKey(), await newKey()];
  const statusWith = async ({ key }) => (await world.client(key).get('/insurer/config')).status;
  expect([await statusWith(old), await statusWith(next)]).toEqual([200, 200]);

  expect(await revokeInsurerKey(world.ctx.db, old.id, new Date())).toBe(true);
  expect([await statusWith(old), await statusWith(next)]).toEqual([401, 200]);
  const listed = await listInsurerKeys(world.ctx.db);
  expect(listed.find(({ id }) => id === old.id)?.revokedAt).toBeInstanceOf(Date);
  for (const id of [old.id, randomUUID(), 'nonsense']) {
    expect(await revokeInsurerKey(world.ctx.db, id, new Date())).toBe(false);
  }
});

test('making and revoking a key are audited, once each', async () => {
  const { id } = await createInsurerKey(world.ctx.db, 'Desk', new Date(), ['support']);
  for (let n = 0; n < 2; n += 1) await revokeInsurerKey(world.ctx.db, id, new Date());
  const { items } = await succeeded(world.insurer.get(`/insurer/audit?keyId=${id}`));
  expect(items).toMatchObject([
    { action: 'key.revoked', subjectId: id },
    { action: 'key.created', subjectId: id, detail: { scopes: 'read,support' } },
  ]);
});

test('a key is not stored', async () => {
  const { id, key } = await newKey();
  const stored = JSON.stringify(await world.ctx.db.select().from(insurerKeys));
  expect(stored).toContain(id);
  expect(stored).not.toContain(key.slice(5));
});

async function insurerOperations() {
  const operations = await listOperations(world.anonymous);
  return operations
    .filter(({ path }) => path.startsWith('/insurer/'))
    .map((operation) => ({
      ...operation,
      path: operation.path.replace(/{\w+}/g, () => randomUUID()),
    }));
}

/** The calls that a key gets past the door with, apart from those that every key may make. */
async function powersOf(scopes?: Scope[]): Promise<string[]> {
  const client = world.client(
    (await createInsurerKey(world.ctx.db, 'test', new Date(), scopes)).key,
  );
  const powers = [];
  for (const { name, method, path } of await insurerOperations()) {
    const { status } = await client[method](
      path,
      ['get', 'delete'].includes(method) ? undefined : {},
    );
    if (method === 'get' && !path.endsWith('/export')) expect(status, name).not.toBe(403);
    else if (status !== 403) powers.push(name.replace('/insurer', ''));
  }
  return powers.sort();
}

test('each scope gives its own writes and no others, and money is never a default', async () => {
  const underwrite = ['POST /vehicles/{id}/decision', 'POST /vehicles/{id}/rates'];
  const administer = ['DELETE /webhook', 'PATCH /config', 'PUT /webhook'];
  expect(await powersOf(['read'])).toEqual([]);
  expect(await powersOf(['underwrite'])).toEqual(underwrite);
  expect(await powersOf(['administer'])).toEqual(administer);
  expect(await powersOf()).toEqual([...underwrite, ...administer].sort());
  expect(await powersOf(['support'])).toEqual([
    'DELETE /riders/{id}/deletion',
    'DELETE /riders/{id}/hold',
    'DELETE /riders/{id}/holds/{holdId}',
    'GET /riders/{id}/export',
    'POST /cases/{id}/resolution',
    'POST /riders/{id}/deletion',
    'POST /riders/{id}/sign-out',
    'POST /sessions/{id}/credits',
    'POST /sessions/{id}/end',
    'PUT /riders/{id}/email',
    'PUT /riders/{id}/hold',
  ]);
});

test('every insurer route refuses a query parameter that it does not know', async () => {
  for (const { name, method, path } of await insurerOperations()) {
    const { status, body } = await world.insurer[method](`${path}?userid=1`);
    expect([name, status, body.errors?.[0].field]).toEqual([name, 422, 'userid']);
  }
});

test('each reply that says who a rider is gets an audit entry for that rider and key', async () => {
  const trip = await startTrip({ on: world });
  const { id: keyId, key } = await newKey();
  const calls = {
    [`/vehicles?userId=${trip.userId}`]: '/vehicles',
    [`/vehicles/${trip.vehicleId}`]: '/vehicles/:id',
    [`/sessions?userId=${trip.userId}`]: '/sessions',
    [`/sessions/${trip.id}`]: '/sessions/:id',
    [`/riders?q=${trip.rider.email}`]: '/riders',
    [`/riders/${trip.userId}`]: '/riders/:id',
    '/events': '/events',
    '/config': null,
    '/cases': null,
  };
  for (const path in calls) await succeeded(world.client(key).get(`/insurer${path}`));
  const { items } = await succeeded(world.insurer.get(`/insurer/audit?keyId=${keyId}`));
  const [created, ...reads] = items.reverse();
  expect(created.action).toBe('key.created');
  expect(reads).toMatchObject(
    Object.values(calls)
      .filter(Boolean)
      .map((route) => ({
        action: 'identity.read',
        subjectId: trip.userId,
        detail: { call: `GET /api/v1/insurer${route}` },
      })),
  );
});

test('a finance key, made by the sandbox, reads money and can do nothing else', async () => {
  const made = await fetch(`${world.url}/sandbox/keys`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ scopes: ['finance'] }),
  });
  const { key, scopes } = await made.json();
  expect(scopes).toEqual(['finance']);
  const finance = world.client(key);
  const allowed = [];
  for (const { name, method, path } of await insurerOperations()) {
    const { status } = await finance[method](
      path,
      ['get', 'delete'].includes(method) ? undefined : {},
    );
    if (status !== 403) allowed.push(name);
  }
  expect(allowed.sort()).toEqual([
    'GET /insurer/debts',
    'GET /insurer/ledger',
    'GET /insurer/ledger/reconciliation',
    'GET /insurer/ledger/totals',
    'GET /insurer/premiums',
  ]);
  const { photoFrontUrl } = await startTrip({ on: world });
  expect((await finance.get(photoFrontUrl)).status).toBe(403);
});
