import { and, gte, not, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { databaseMark } from '../db/schema/sessions';

/** What the database says of itself now. Any role may read all of it. */
const PRESENT = {
  identity: sql<string>`(select system_identifier from pg_control_system())::text || '/' ||
    (select oid from pg_database where datname = current_database())::text`,
  // A promotion shows in the second until its first checkpoint, which can take minutes.
  timeline: sql<number>`greatest((select timeline_id from pg_control_checkpoint()),
    (select min_recovery_end_timeline from pg_control_recovery()))`,
  writtenIn: sql<string>`pg_current_xact_id()::xid::text`,
  synchronous: sql<boolean>`(current_setting('synchronous_standby_names') <> '' and
    current_setting('synchronous_commit') in ('on', 'remote_apply'))`,
};

const sameDatabase = sql`(${databaseMark.identity} = ${PRESENT.identity} and
  ${databaseMark.writtenIn} = ${databaseMark}.xmin::text)`;
const sameTimeline = sql`${databaseMark.timeline} = ${PRESENT.timeline}`;

/**
 * A new timeline is a failover or a recovery to an earlier moment. It has lost nothing if commits
 * were waiting for the standby and an instance that ran throughout finds its last beat there.
 */
function isIntact(lastBeat: number | null): SQL {
  if (lastBeat === null) return sql`(${sameDatabase} and ${sameTimeline})`;
  const noneLost = or(sameTimeline, sql`${databaseMark.synchronous}`);
  return sql`(${and(sameDatabase, noneLost, gte(databaseMark.beat, lastBeat))})`;
}

/** Whether the database is other than the one last marked, or on another timeline. */
export async function wasRestored(db: Db): Promise<boolean> {
  return (await db.$count(databaseMark, not(isIntact(null)))) > 0;
}

async function writeMark(db: Db, lastBeat: number | null, onlyIf?: SQL): Promise<number | null> {
  const beat = sql<number>`greatest(${databaseMark.beat}, ${lastBeat}::bigint) + 1`;
  const [mark] = await db
    .insert(databaseMark)
    .values({ ...PRESENT, beat: (lastBeat ?? 0) + 1 })
    .onConflictDoUpdate({ target: databaseMark.only, set: { ...PRESENT, beat }, setWhere: onlyIf })
    .returning({ beat: databaseMark.beat });
  return mark?.beat ?? null;
}

/** Resolves to the new beat, or to null, having written nothing, if time has been lost. */
export function markIfIntact(db: Db, lastBeat: number | null): Promise<number | null> {
  return writeMark(db, lastBeat, isIntact(lastBeat));
}

/** Accepts the database as it now is, once its loss has been dealt with. */
export function markAnew(db: Db, lastBeat: number | null): Promise<number | null> {
  return writeMark(db, lastBeat);
}
