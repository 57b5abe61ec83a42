import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Session } from '../../src/lib/contract/session';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import type { Sequenced } from '../db/paging';
import { prepared, type Slots } from '../db/prepared';
import { charges } from '../db/schema/billing';
import { sessions, type SessionRow } from '../db/schema/sessions';
import { found } from '../refusal';
import { asOf, toSession } from './session-view';

/** A rider's sessions as the API shows them, newest first. */
export async function findSessions(
  ctx: Context,
  userId: string,
  where: SQL | undefined,
  limit: number,
): Promise<Sequenced<Session>[]> {
  const nowMs = ctx.clock.now();
  const rows = await ctx.db
    .select({ session: sessions, charge: charges })
    .from(sessions)
    .leftJoin(charges, eq(charges.sessionId, sessions.id))
    .where(and(eq(sessions.userId, userId), where))
    .orderBy(desc(sessions.seq))
    .limit(limit);
  return rows.map(({ session, charge }) => ({
    ...toSession(ctx, asOf(session, nowMs), charge),
    seq: session.seq,
  }));
}

export async function findSession(ctx: Context, userId: string, id: string): Promise<Session> {
  return found((await findSessions(ctx, userId, eq(sessions.id, id), 1))[0]);
}

const selectSession = prepared((db, { id, userId }: Slots<{ id: string; userId: string }>) =>
  db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, id), eq(sessions.userId, userId))),
);

/** Takes the rider's lock, then reads their session. */
export async function lockSession(
  tx: Db,
  userId: string,
  id: string,
): Promise<SessionRow | undefined> {
  await lockRider(tx, userId);
  return (await selectSession(tx, { id, userId }))[0];
}
