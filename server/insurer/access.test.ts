import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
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
        path: path.replace('/api/v1', '').replace('{id}', randomUUID()),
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

test('a key is not stored', async () => {
  const { id, key } = await newKey();
  const stored = JSON.stringify(await world.ctx.db.select().from(insurerKeys));
  expect(stored).toContain(id);
  expect(stored).not.toContain(key.slice(5));
});
