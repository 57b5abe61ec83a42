import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import type { Db } from '../../server/db/database';
import { connectionOf, overPool } from '../../server/db/pooled';

/** How many connections a transaction keeps from its pool when its `begin` is refused. */
async function leakedBy(open: (pool: pg.Pool) => Db): Promise<number> {
  const pool = new pg.Pool({ connectionString: process.env.TEST_DATABASE_URL });
  pool.on('connect', (client) => onTestFinished(() => client.end()));
  const refused = open(pool).transaction(() => Promise.resolve(), { isolationLevel: 'unknown' });
  await expect(refused).rejects.toThrow('begin');
  return pool.totalCount - pool.idleCount;
}

test('a transaction that cannot begin returns its connection', async () => {
  expect(await leakedBy(overPool)).toBe(0);
});

test('Drizzle’s own does not: when an upgrade fails this, see whether overPool can go', async () => {
  expect(await leakedBy((pool) => drizzle(pool))).toBe(1);
});

test('transactions on one connection share a handle, which runs inside each of them', async () => {
  const pool = new pg.Pool({ connectionString: process.env.TEST_DATABASE_URL });
  onTestFinished(() => pool.end());
  const db = overPool(pool);
  const handleOfTransaction = () =>
    db.transaction(async (tx) => {
      const idOn = async (on: Db) => (await on.execute('select txid_current()')).rows;
      expect(await idOn(connectionOf(tx))).toEqual(await idOn(tx));
      return connectionOf(tx);
    });
  expect((await handleOfTransaction()) === (await handleOfTransaction())).toBe(true);
});
