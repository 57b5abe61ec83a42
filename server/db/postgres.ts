import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Connection } from './database';

const POOL_SIZE = 16;
const JOB_POOL_SIZE = 4;
/** A request that cannot get a connection by then is told to try again, rather than left hanging. */
const CONNECT_TIMEOUT_MS = 10_000;
/** Frees a rider's lock when the instance that holds it has vanished without closing its socket. */
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 30_000;
const MIGRATION_LOCK = 0x70707576;

export async function connectPostgres(
  url: string,
  migrationsFolder: string,
  log: Logger,
): Promise<Connection> {
  const target = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };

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
    db: drizzle(pool, { casing: 'snake_case' }),
    jobOptions: { ...target, max: JOB_POOL_SIZE },
    close: () => pool.end(),
  };
}
