import { and, eq, gt, sql, type SQLWrapper } from 'drizzle-orm';
import { ALLOWANCE_WINDOW_MS } from '../../src/lib/domain/tour/allowance';
import type { CoverRecord } from '../../src/lib/domain/tour/record';
import type { Db } from '../db/database';
import { nestedRows } from '../db/nested-rows';
import { prepared, type Placeholders } from '../db/prepared';
import { policy } from '../db/schema/policy';
import { doubts, sessions, type SessionRow } from '../db/schema/sessions';
import { found } from '../refusal';
import { toTourSession } from './session-row';

/** Back from the session to its tour's first, then on through the renewals that were not cancelled. */
const idsToRead = (userId: SQLWrapper, sessionId: SQLWrapper | null) => sql`array(
  with recursive back as (
    select id, renewal_of from sessions where id = ${sessionId}
    union all select s.id, s.renewal_of from back join sessions s on s.id = back.renewal_of
  ), onward as (
    select id from back where renewal_of is null
    union all select s.id from onward join sessions s on s.renewal_of = onward.id and s.state <> 'failed'
  )
  select id from back union all select id from onward
  union all select id from sessions where user_id = ${userId} and state in ('active', 'scheduled'))`;

interface Subject {
  userId: string;
  sessionId: string | null;
}

const selectRecord = prepared(
  (db, { userId, sessionId, since }: Placeholders<Subject & { since: string }>) =>
    db
      .select({
        allowanceDays: policy.lateAllowanceDays,
        rows: nestedRows(sessions, sql`${sessions.id} = any(${idsToRead(userId, sessionId)})`),
        doubts: nestedRows(
          doubts,
          and(eq(doubts.userId, userId), sql`${doubts.counted}`, gt(doubts.at, sql`${since}`)),
        ),
      })
      .from(policy),
);

/** All that the rules need for a message about this session, or about none. Hold the rider's lock. */
export async function readRecord(
  tx: Db,
  { userId, sessionId }: Subject,
  nowMs: number,
): Promise<{ record: CoverRecord; rows: SessionRow[] }> {
  const since = new Date(nowMs - ALLOWANCE_WINDOW_MS).toISOString();
  const read = found((await selectRecord(tx, { userId, sessionId, since }))[0]);
  const rows = read.rows.filter((row) => row.userId === userId).sort((a, b) => a.seq - b.seq);
  const record = {
    sessions: rows.map(toTourSession),
    allowanceDays: read.allowanceDays,
    doubts: read.doubts.map((doubt) => ({ ...doubt, atMs: doubt.at.getTime() })),
  };
  return { record, rows };
}
