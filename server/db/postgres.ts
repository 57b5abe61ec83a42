import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Connection } from './database';
import { MIGRATIONS, refuseNewerRelease } from './newer-release';
import { overPool } from './pooled';
import {
  keepsItsBackend,
  SESSION_POOLING,
  SILENCE_TIMEOUT_MS,
  targetAt,
  withClient,
} from './postgres-target';

export const POOL_SIZE = 16;
const JOB_POOL_SIZE = 4;
const MIGRATION_LOCK = 0x70707576;

function migrateInTurn(url: string): Promise<void> {
  // A migration, or the wait for another instance's, may be silent for as long as it needs.
  const patient = { ...targetAt(url), stream: undefined, keepAlive: true };
  return withClient(patient, async (client) => {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    const db = drizzle(client);
    await refuseNewerRelease(db);
    await migrate(db, MIGRATIONS);
  });
}

export async function connectPostgres(url: string, log: Logger): Promise<Connection> {
  if (!(await keepsItsBackend(url))) {
    throw new Error(`DATABASE_URL is behind transaction pooling. ${SESSION_POOLING}`);
  }
  await migrateInTurn(url);

  // A connection that breaks emits an error, idle or in use, and an unheard one ends the process.
  const report = (err: Error): void => log.warn({ err }, 'A database connection broke');
  const pool = new pg.Pool({
    ...targetAt(url),
    max: POOL_SIZE,
    // Frees a rider's lock when the connection that holds it has gone mute.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it, though its types say void.
    onConnect: (client) =>
      client
        .on('error', report)
        .query(`set idle_in_transaction_session_timeout = ${SILENCE_TIMEOUT_MS}`),
  }).on('error', () => undefined);

  return {
    db: overPool(pool),
    jobOptions: { ...targetAt(url), max: JOB_POOL_SIZE },
    close: () => pool.end(),
  };
}
