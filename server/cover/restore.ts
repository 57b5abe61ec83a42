import { and, between, eq, gte, isNull, lt, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { RestoreRow } from '../db/schema/restores';
import { sessions } from '../db/schema/sessions';
import { applyToEach } from './apply-message';
import { IS_OPEN } from './session-row';

/** Resolves to false if some rider's could not be written. Running it again does only the rest. */
export async function unconfirmOpenTrips(ctx: Context, foundAt: Date): Promise<boolean> {
  const riders = await ctx.db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(and(IS_OPEN, or(isNull(sessions.restoredAt), lt(sessions.restoredAt, foundAt))));
  return !(await applyToEach(ctx, riders, { kind: 'time_lost' })).includes(false);
}

/**
 * The ids of the trips that a restore made unconfirmed, and of those that reached auto-off and were
 * billed before the loss was found, as can happen while the photo store is down.
 */
export async function tripsOfRestore(
  db: Db,
  { lostFrom, foundAt }: RestoreRow,
): Promise<{ unconfirmed: string[]; billedAtAutoOff: string[] }> {
  const idsOf = async (...conditions: Parameters<typeof and>): Promise<string[]> => {
    const rows = db
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(...conditions));
    return (await rows.orderBy(sessions.seq)).map(({ id }) => id);
  };
  return {
    unconfirmed: await idsOf(gte(sessions.restoredAt, lostFrom)),
    billedAtAutoOff: await idsOf(
      eq(sessions.endReason, 'auto_off'),
      between(sessions.endedAt, lostFrom, foundAt),
      eq(sessions.confirmation, 'confirmed'),
      isNull(sessions.restoredAt),
    ),
  };
}
