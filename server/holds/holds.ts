import { and, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Hold } from '../../src/lib/contract/hold';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { holds } from '../db/schema/holds';
import { users } from '../db/schema/riders';
import { recordEvent } from '../events/events';
import { queueEmail } from '../outbox/queue';
import { Refusal } from '../refusal';

// Call whatever changes a hold under the rider's lock.

/** A column to select beside a rider: their holds, oldest first. */
export function holdsOf(userId: SQLWrapper): SQL<Hold[]> {
  return sql`${sql`(select coalesce(json_agg(json_build_object('id', h.id, 'cause', h.cause,
      'reason', h.reason, 'placedAt', h.placed_at, 'sessionId', c.session_id) order by h.seq), '[]')
    from holds h left join cases c on c.id = h.case_id where h.user_id = ${userId})`}`.mapWith(
    (rows: Hold[]) =>
      rows.map((hold) => ({ ...hold, placedAt: new Date(hold.placedAt).toISOString() })),
  );
}

/** A condition for other folders' queries. */
export function isOnHold(userId: SQLWrapper): SQL<boolean> {
  return sql`exists (select from holds h where ${sql`h.user_id = ${userId}`})`;
}

export async function readHolds(db: Db, userId: string): Promise<Hold[]> {
  const [row] = await db
    .select({ holds: holdsOf(users.id) })
    .from(users)
    .where(eq(users.id, userId));
  return row?.holds ?? [];
}

/** A case has one hold at most, and the insurer one for each reason. */
export async function placeHold(
  ctx: Context,
  tx: Db,
  hold: Pick<typeof holds.$inferInsert, 'userId' | 'cause' | 'reason' | 'caseId'>,
): Promise<void> {
  const { userId, reason, caseId } = hold;
  const same = caseId
    ? eq(holds.caseId, caseId)
    : and(isNull(holds.caseId), eq(holds.reason, reason));
  if ((await tx.$count(holds, and(eq(holds.userId, userId), same))) > 0) return;
  await tx.insert(holds).values({ ...hold, placedAt: new Date(ctx.clock.now()) });
  await queueEmail(ctx, tx, { kind: 'held', userId, subjectId: userId });
  await recordEvent(ctx, tx, { type: 'rider.held', subjectId: userId });
}

/** Does nothing if the rider has no such hold. They are released when their last one goes. */
export async function liftHold(
  ctx: Context,
  tx: Db,
  userId: string,
  which: { id: string } | { caseId: string },
): Promise<void> {
  const own = eq(holds.userId, userId);
  const named = 'id' in which ? eq(holds.id, which.id) : eq(holds.caseId, which.caseId);
  const lifted = await tx.delete(holds).where(and(own, named)).returning();
  if (lifted.length === 0 || (await tx.$count(holds, own)) > 0) return;
  await queueEmail(ctx, tx, { kind: 'released', userId, subjectId: userId });
  await recordEvent(ctx, tx, { type: 'rider.released', subjectId: userId });
}

/** Refuses to choose among several. */
export async function liftOnlyHold(ctx: Context, tx: Db, userId: string): Promise<void> {
  const [only, another] = await readHolds(tx, userId);
  if (another) throw new Refusal('several_holds');
  if (only) await liftHold(ctx, tx, userId, { id: only.id });
}

/** For the purge. Unlike lifting them, it tells nobody. */
export async function eraseHolds(tx: Db, userId: string): Promise<void> {
  await tx.delete(holds).where(eq(holds.userId, userId));
}
