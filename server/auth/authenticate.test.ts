import { eq } from 'drizzle-orm';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { claimsOf, unsignedToken } from '../../sandbox/firebase/tokens';
import { startWorld } from '../../tests/support/world';
import { users } from '../db/schema/riders';

const world = await startWorld();
afterAll(() => world.close());
afterEach(() => vi.restoreAllMocks());

/** Home checks a token inside its own query, and must agree with every other route. */
async function statusWith(token) {
  const { status } = await world.client(token).get('/vehicles');
  if (status !== 503) expect((await world.client(token).get('/home')).status).toBe(status);
  return status;
}
const changed = (rider, claims) => unsignedToken({ ...claimsOf(rider.token), ...claims });

test.each([
  ['revoked', { tokenGeneration: 1 }],
  ['erased', { authId: null, email: null }],
])('a %s rider is refused at once, without asking Firebase', async (_, change) => {
  const rider = await world.signIn();
  const asked = vi.spyOn(world.ctx.identity, 'verifyIdToken');
  expect(await statusWith(rider.token)).toBe(200);
  await world.ctx.db.update(users).set(change).where(eq(users.id, rider.userId));
  expect(await statusWith(rider.token)).toBe(401);
  expect(asked).not.toHaveBeenCalled();
});

test('signing in again after a revocation works, and the old token stays refused', async () => {
  const rider = await world.signIn();
  await world.ctx.db.update(users).set({ tokenGeneration: 1 }).where(eq(users.id, rider.userId));
  expect(await statusWith((await world.signIn(rider.email)).token)).toBe(200);
  expect(await statusWith(rider.token)).toBe(401);
});

test('a remembered token is refused once it expires', async () => {
  const exp = Math.floor(Date.now() / 1000) + 60;
  const token = changed(await world.signIn(), { exp });
  expect(await statusWith(token)).toBe(200);
  vi.spyOn(Date, 'now').mockReturnValue(exp * 1000 + 20);
  expect(await statusWith(token)).toBe(401);
});

test('a token that is not a rider’s is a 401', async () => {
  const rider = await world.signIn();
  const strangers = [
    changed(rider, { sub: 'nobody' }),
    changed(rider, { sub: '\0' }),
    changed(rider, { tokenGeneration: 0.5 }),
    changed(rider, { tokenGeneration: 1e12 }),
  ];
  for (const token of [...strangers, 'nonsense', 'a.b.c', world.insurerKey]) {
    expect(await statusWith(token)).toBe(401);
  }
});

test('a Firebase outage is a 503, which signs nobody out', async () => {
  const token = changed(await world.signIn(), { iat: 1 });
  vi.spyOn(world.ctx.identity, 'verifyIdToken').mockRejectedValueOnce(new Error('Down'));
  expect(await statusWith(token)).toBe(503);
  expect(await statusWith(token)).toBe(200);
});
