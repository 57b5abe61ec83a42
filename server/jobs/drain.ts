import { sql } from 'drizzle-orm';
import type { Clock, PgBoss } from 'pg-boss';
import type { Db } from '../db/database';
import { JOB_NAMES } from './queues';

/** Each queue with jobs that are due or running, and a mark that changes when those do. */
function readBusyQueues(db: Db, nowMs: number): Promise<{ name: string; mark: string }[]> {
  const now = sql`${new Date(nowMs).toISOString()}::timestamptz`;
  return db
    .select({
      name: sql<string>`name`,
      mark: sql<string>`md5(string_agg(concat(id, state, retry_count), '' order by id))`,
    })
    .from(sql`pgboss.job`)
    .where(sql`name in ${JOB_NAMES} and state < 'completed' and start_after <= ${now}`)
    .groupBy(sql`name`)
    .orderBy(sql`name`);
}

/**
 * Runs due jobs, and those that they queue. Resolves to false if some are left with another
 * instance, which may be dead. Draining every queue would wake each idle worker after each batch.
 */
export async function drainDueJobs(boss: PgBoss, db: Db, clock: Clock): Promise<boolean> {
  for (let before = ''; ;) {
    const busy = await readBusyQueues(db, clock.now());
    const marks = busy.map(({ mark }) => mark).join();
    if (marks === before || busy.length === 0) return busy.length === 0;
    before = marks;
    await Promise.all(busy.map(({ name }) => boss.drain(name)));
  }
}
