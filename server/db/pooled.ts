import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Db } from './database';

const OPTIONS = { casing: 'snake_case' } as const;
const connections = new WeakMap<Db, Db>();

/** A handle on the connection that `db` runs on. Unlike a transaction's own, it is used again. */
export const connectionOf = (db: Db): Db => connections.get(db) ?? db;

/**
 * The one place that replaces a part of Drizzle. Its `transaction` never returns a connection whose
 * `begin` fails, so each restart of the database would shrink the pool for good. It also makes a
 * new handle each time, on which every prepared query would have to be built again.
 */
export function overPool(pool: pg.Pool): Db {
  const handles = new WeakMap<pg.PoolClient, Db>();
  const db: Db = drizzle(pool, OPTIONS);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const handle = handles.get(client) ?? drizzle(client, OPTIONS);
      handles.set(client, handle);
      return await handle.transaction((tx) => {
        connections.set(tx, handle);
        return work(tx);
      }, config);
    } finally {
      client.release();
    }
  };
  return db;
}
