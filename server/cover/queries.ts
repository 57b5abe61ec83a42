import {
  and,
  desc,
  eq,
  gt,
  isNotNull,
  not,
  notExists,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { UNCONFIRMED_AFTER_MS } from '../../src/lib/domain/tour/allowance';
import { moneyMovedFor } from '../ledger/conditions';
import type { Db } from '../db/database';
import { prepared, type Placeholders } from '../db/prepared';
import { doubts, earlyAbandons, sessions, type SessionRow } from '../db/schema/sessions';
import { IS_OPEN } from './session-row';

// What other folders may ask about sessions, so that none has to know cover's tables.

async function anySession(db: Db, ...conditions: (SQL | undefined)[]): Promise<boolean> {
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(...conditions))
    .limit(1);
  return rows.length > 0;
}

/** Running or renewed. Cover that has run out counts until it has been closed, and so billed. */
export function hasOpenCover(db: Db, userId: string): Promise<boolean> {
  return anySession(db, eq(sessions.userId, userId), IS_OPEN);
}

const selectOpen = prepared((db, { userId }: Placeholders<{ userId: string }>) =>
  db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, userId), IS_OPEN))
    .orderBy(sessions.startedAt),
);

/** As stored, so some may have run out. Each comes before its renewal. */
export function readOpenSessions(db: Db, userId: string): Promise<SessionRow[]> {
  return selectOpen(db, { userId });
}

/** Cover that has run out does not count, even before the sweep has closed its session. */
export function isVehicleCovered(db: Db, vehicleId: string, nowMs: number): Promise<boolean> {
  const timeIsLeft = gt(sessions.autoOffAt, new Date(nowMs));
  return anySession(db, eq(sessions.vehicleId, vehicleId), IS_OPEN, timeIsLeft);
}

/** Whether the vehicle has had a session: any, or one begun with this registration photo. */
export function vehicleHasSessions(db: Db, vehicleId: string, photoId?: string): Promise<boolean> {
  const withPhoto = photoId === undefined ? undefined : eq(sessions.registrationPhotoId, photoId);
  return anySession(db, eq(sessions.vehicleId, vehicleId), withPhoto);
}

export function riderHasSessions(db: Db, userId: string): Promise<boolean> {
  return anySession(db, eq(sessions.userId, userId));
}

/** The place of the rider's newest session among all sessions. */
export async function lastSessionSeq(db: Db, userId: string): Promise<number | undefined> {
  const [last] = await db
    .select({ seq: sessions.seq })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.seq))
    .limit(1);
  return last?.seq;
}

/** A condition: the rider has a session whose place is above `afterSeq` and at most `lastSeq`. */
export function hasSessionWithin(userId: string, afterSeq: SQLWrapper, lastSeq: SQLWrapper): SQL {
  return sql`exists (select from ${sessions}
    where ${sessions.userId} = ${userId} and ${sessions.seq} between ${afterSeq} + 1 and ${lastSeq})`;
}

const ofSessions = (userId: string, column: PgColumn): SQL =>
  sql`select ${column} from ${sessions} where ${and(eq(sessions.userId, userId), isNotNull(column))}`;

/** A subquery: the ids of the vehicles that the rider's sessions are for. */
export function vehiclesWithSessions(userId: string): SQL {
  return sql`(${ofSessions(userId, sessions.vehicleId)})`;
}

/** A subquery: the ids of the photos that evidence the rider's sessions. */
export function photosOfSessions(userId: string): SQL {
  const columns = [sessions.photoFrontId, sessions.photoRearId, sessions.registrationPhotoId];
  const each = columns.map((column) => ofSessions(userId, column));
  return sql`(${sql.join(each, sql` union all `)})`;
}

/** A condition: the rider has had a doubt, whether or not it still counts. */
export function hasDoubt(userId: SQLWrapper): SQL<boolean> {
  return sql`exists (select from ${doubts} where ${doubts.userId} = ${userId})`;
}

/**
 * For erasure. A failed session was never cover, but it stays if someone may have ridden on it before
 * it was voided, if it raised a doubt, or if money moved.
 */
export async function deleteAllButCover(tx: Db, userId: string): Promise<void> {
  const { id, startedAt, abandonedAt, endReceivedAt } = sessions;
  const ranFor = sql`coalesce(least(${abandonedAt}, ${endReceivedAt}) - ${startedAt}, interval '0')`;
  await tx
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        eq(sessions.state, 'failed'),
        sql`${ranFor} <= ${UNCONFIRMED_AFTER_MS}::int * interval '1 millisecond'`,
        notExists(tx.select().from(doubts).where(eq(doubts.sessionId, id))),
        not(moneyMovedFor(id)),
      ),
    );
  await tx.delete(earlyAbandons).where(eq(earlyAbandons.userId, userId));
}

/** For the purge. All that hangs on a session goes with it. */
export async function deleteSessions(tx: Db, userId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.userId, userId));
}
