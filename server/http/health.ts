import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Db } from '../db/database';
import { Refusal } from '../refusal';

/** Probes come every few seconds, and would bury the requests in the log. */
const QUIET = { logLevel: 'warn' } as const;
/** A probe that is kept waiting learns nothing, so a slow database counts as an absent one. */
const READY_TIMEOUT_MS = 1500;

export function healthRoutes(app: FastifyInstance, db: Db, draining: AbortSignal): void {
  // It checks nothing else, so that a database outage does not get every instance restarted.
  app.get('/healthz', QUIET, () => ({ status: 'ok' }));

  app.get('/readyz', QUIET, async () => {
    if (draining.aborted) throw new Refusal('unavailable');
    const late = sleep(READY_TIMEOUT_MS, null, { ref: false });
    if (!(await Promise.race([db.execute(sql`select 1`), late]))) throw new Refusal('unavailable');
    return { status: 'ok' };
  });
}
