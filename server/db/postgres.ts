import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Connection, Db } from './database';

export const POOL_SIZE = 16;
const JOB_POOL_SIZE = 4;
/** A request that cannot get a connection by then is told to try again, rather than left hanging. */
const CONNECT_TIMEOUT_MS = 10_000;
/** Frees a rider's lock when the instance that holds it has vanished without closing its socket. */
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 30_000;
/** Probing a silent connection finds a database host that went away without closing it. */
const KEEP_ALIVE_MS = 10_000;
const MIGRATION_LOCK = 0x70707576;

/**
 * Drizzle never returns a connection whose `begin` fails, so each restart of the database would
 * shrink the pool for good. Transactions here borrow and return their own.
 */
function overPool(pool: pg.Pool): Db {
  const options = { casing: 'snake_case' } as const;
  const handles = new WeakMap<pg.PoolClient, Db>();
  const db: Db = drizzle(pool, options);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const handle = handles.get(client) ?? drizzle(client, options);
      handles.set(client, handle);
      return await handle.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

export async function connectPostgres(
  url: string,
  migrationsFolder: string,
  log: Logger,
): Promise<Connection> {
  const target = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
  };

  const migrator = new pg.Client(target);
  await migrator.connect();
  try {
    await migrator.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(migrator), { migrationsFolder });
  } finally {
    await migrator.end();
  }

  const pool = new pg.Pool({
    ...target,
    max: POOL_SIZE,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
  });
  // A connection that breaks emits an error, idle or in use, and an unheard one ends the process.
  const report = (err: Error): void => log.warn({ err }, 'A database connection broke');
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', report));

  return {
    db: overPool(pool),
    jobOptions: { ...target, max: JOB_POOL_SIZE },
    close: () => pool.end(),
  };
}
