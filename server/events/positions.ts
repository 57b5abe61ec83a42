import { isNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { events } from '../db/schema/events';

const EVENTS_PER_BATCH = 1000;
const POSITIONS_PER_MS = 100;

/**
 * Puts committed events at the end of the list, one caller at a time. A transaction that commits
 * late is placed late, so nothing ever appears behind a reader's cursor. Positions also rise with
 * the clock, so the same holds after a restore from a backup. Resolves to true if more wait.
 */
export async function placeEvents(ctx: Context): Promise<boolean> {
  const unplaced = isNull(events.position);
  const [waiting] = await ctx.db
    .select({ seq: events.seq })
    .from(events)
    .where(unplaced)
    .orderBy(events.seq)
    .limit(1);
  if (!waiting) return false;

  return ctx.db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('events.position'))`);
    const batch = tx
      .select({ id: events.id, rank: sql`row_number() over (order by ${events.seq})`.as('rank') })
      .from(events)
      .where(unplaced)
      .orderBy(events.seq)
      .limit(EVENTS_PER_BATCH)
      .as('batch');
    const floor = Math.floor(ctx.clock.now()) * POSITIONS_PER_MS;
    const last = sql`(select greatest(max(placed.position), ${floor}::bigint) from ${events} placed)`;
    const placed = await tx
      .update(events)
      .set({ position: sql`${last} + ${batch.rank}` })
      .from(batch)
      .where(sql`${events.id} = ${batch.id}`)
      .returning({ id: events.id });
    return placed.length === EVENTS_PER_BATCH;
  });
}
