import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Db } from '../db/database';
import { Refusal } from '../refusal';

/** Probes come every few seconds, and would bury the requests in the log. */
const QUIET = { logLevel: 'warn' } as const;

export function healthRoutes(app: FastifyInstance, db: Db, draining: AbortSignal): void {
  // It checks nothing else, so that a database outage does not get every instance restarted.
  app.get('/healthz', QUIET, () => ({ status: 'ok' }));

  app.get('/readyz', QUIET, async () => {
    if (draining.aborted) throw new Refusal('unavailable');
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });
}
