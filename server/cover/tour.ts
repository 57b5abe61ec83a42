import { and, eq, ne, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { prepared, type Slots } from '../db/prepared';
import { sessions, type SessionRow } from '../db/schema/sessions';
import { closeOverdue, isBehind } from './auto-off';

/** A session among those that it renews and that renew it, in order and without cancelled ones. */
export interface Tour {
  earlier: SessionRow[];
  row: SessionRow;
  later: SessionRow[];
}

export interface SessionKey {
  id: string;
  userId: string;
}

const selectSession = prepared((db, { id, userId }: Slots<SessionKey>) =>
  db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, id), eq(sessions.userId, userId))),
);

async function readTour(tx: Db, { id, userId }: SessionKey): Promise<Tour | undefined> {
  const [row] = await selectSession(tx, { id, userId });
  if (!row) return undefined;
  if (row.state === 'failed' || !(row.renewalOf ?? row.renewalId)) {
    return { earlier: [], row, later: [] };
  }
  const tourId = row.tourId ?? row.id;
  const all = await tx
    .select()
    .from(sessions)
    .where(
      and(or(eq(sessions.id, tourId), eq(sessions.tourId, tourId)), ne(sessions.state, 'failed')),
    )
    .orderBy(sessions.startedAt);
  const at = all.findIndex((each) => each.id === row.id);
  return { earlier: all.slice(0, at), row, later: all.slice(at + 1) };
}

/**
 * Takes the rider's lock and reads their session's tour. What time has done to it by `nowMs` is
 * written first, so that no outcome depends on how late the sweep is.
 */
export async function lockTour(
  ctx: Context,
  tx: Db,
  key: SessionKey,
  nowMs = ctx.clock.now(),
): Promise<Tour | undefined> {
  await lockRider(tx, key.userId);
  const tour = await readTour(tx, key);
  if (!tour || ![tour.row, ...tour.later].some((row) => isBehind(row, nowMs))) return tour;
  await closeOverdue(ctx, tx, key.userId, nowMs);
  return readTour(tx, key);
}

/** Every write by the insurer, who names a session without its rider, begins with this. */
export async function lockTourOf(ctx: Context, tx: Db, id: string): Promise<Tour | undefined> {
  const columns = { id: sessions.id, userId: sessions.userId };
  const [key] = await tx.select(columns).from(sessions).where(eq(sessions.id, id));
  return key && lockTour(ctx, tx, key);
}
