import { sql } from 'drizzle-orm';
import type { Clock } from 'pg-boss';
import type { Logger } from 'pino';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Db } from '../db/database';
import type { JobName } from './catalogue';
import { GIVEN_UP, JOB_NAMES } from './queues';
import type { Sweep } from './sweep';

export interface QueueBacklog {
  queue: JobName;
  /** Jobs that are due and not done, whether or not they have been tried. */
  waiting: number;
  oldestWaitSeconds: number;
  givenUp: number;
  /** What the latest failure said. */
  lastError: string | null;
}

/** A passing fault is over well within this. */
const TOO_LONG_SECONDS = 3600;

/** Read from pg-boss's documented job table: its own figures restart a job's age at each retry. */
export async function readBacklog(db: Db, nowMs: number): Promise<QueueBacklog[]> {
  const now = sql`${new Date(nowMs).toISOString()}::timestamptz`;
  const rows = await db
    .select({
      queue: sql<string>`queue`,
      waiting: sql<number>`count(*) filter (where not given_up)::int`,
      oldestWaitSeconds: sql<number>`coalesce(extract(epoch from ${now} - min(due) filter (where not given_up)), 0)::int`,
      givenUp: sql<number>`count(*) filter (where given_up)::int`,
      lastError: sql<
        string | null
      >`(array_agg(error order by tried desc) filter (where error is not null))[1]`,
    })
    .from(
      sql`(select
        case when name = ${GIVEN_UP} then source_name else name end as queue,
        name = ${GIVEN_UP} as given_up,
        case when started_on is null then start_after
          else coalesce((data->>'notBefore')::timestamptz, created_on) end as due,
        coalesce(started_on, created_on) as tried,
        coalesce(output, source_output)->>'message' as error
      from pgboss.job where state < 'completed') as job`,
    )
    .where(sql`given_up or due <= ${now}`)
    .groupBy(sql`queue`);
  const none = { waiting: 0, oldestWaitSeconds: 0, givenUp: 0, lastError: null };
  return JOB_NAMES.map((queue) => ({ ...none, ...rows.find((row) => row.queue === queue), queue }));
}

export const isStuck = ({ oldestWaitSeconds, givenUp }: QueueBacklog): boolean =>
  oldestWaitSeconds > TOO_LONG_SECONDS || givenUp > 0;

/** Logs an error for as long as a queue needs a person. */
export function backlogAlarm(db: Db, clock: Clock, log: Logger): Sweep {
  return {
    name: 'stuck-jobs',
    everyMs: 10 * MINUTE_MS,
    async run() {
      for (const backlog of (await readBacklog(db, clock.now())).filter(isStuck)) {
        log.error(backlog, 'Jobs have waited too long or given up');
      }
      return false;
    },
  };
}
