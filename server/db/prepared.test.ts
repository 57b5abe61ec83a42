import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startWorld, type World } from '../../tests/support/world';
import { preparedUpdate } from './prepared';
import { insurerKeys } from './schema/insurer';

let world: World;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

const update = preparedUpdate(insurerKeys, insurerKeys.sha256);
const MOMENT = new Date('2027-05-01T09:30:00.123Z');

async function addKey(sha256: string) {
  const { db } = world.ctx;
  await db
    .insert(insurerKeys)
    .values({ name: 'Before', sha256, scopes: ['read'], createdAt: MOMENT });
  return async () => (await db.select().from(insurerKeys).where(eq(insurerKeys.sha256, sha256)))[0];
}

test('one query sets a value, clears it with null, and leaves it when undefined', async () => {
  const read = await addKey('changed');
  await update(world.ctx.db, 'changed', { name: 'First', revokedAt: MOMENT });
  await update(world.ctx.db, 'changed', { name: 'Second', revokedAt: undefined });
  expect(await read()).toMatchObject({ name: 'Second', revokedAt: MOMENT });
  await update(world.ctx.db, 'changed', { name: 'Third', revokedAt: null });
  expect(await read()).toMatchObject({ name: 'Third', revokedAt: null });
});

test('a query that was first used outside a transaction still rolls back with one', async () => {
  const read = await addKey('rolled back');
  await update(world.ctx.db, 'rolled back', { name: 'Kept' });
  const undone = world.ctx.db.transaction(async (tx) => {
    await update(tx, 'rolled back', { name: 'Undone' });
    throw new Error('Changed my mind');
  });
  await expect(undone).rejects.toThrow('Changed my mind');
  expect(await read()).toMatchObject({ name: 'Kept' });
});
