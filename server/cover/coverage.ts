import { and, desc, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { Coverage } from '../../src/lib/contract/insured-session';
import { plateKey, platesDiffer, samePlate } from '../../src/lib/domain/plate';
import type { Context } from '../context';
import { sessions } from '../db/schema/sessions';
import { Refusal } from '../refusal';

/** The plates, as their riders wrote them, that have had a session and that `typed` can mean. */
export async function platesFitting(ctx: Context, typed: string, upTo?: Date): Promise<string[]> {
  const hadCover = upTo && and(lte(sessions.startedAt, upTo), ne(sessions.state, 'failed'));
  const rows = await ctx.db
    .selectDistinct({ plate: sessions.plate })
    .from(sessions)
    .where(and(eq(sessions.plateKey, plateKey(typed)), hadCover));
  return rows.map(({ plate }) => plate).filter((plate) => samePlate(plate, typed));
}

/** Whether a plate was covered at a moment. Cover includes its start but not its end. */
export async function lookUpCover(ctx: Context, plate: string, atMs: number): Promise<Coverage> {
  const notCovered = { covered: false, sessionId: null, matches: [] };
  // Running cover can be switched off at any time, so it promises nothing about the future.
  // The lower bound keeps out years that PostgreSQL would refuse.
  if (atMs > ctx.clock.now() || atMs < 0) return notCovered;
  const at = new Date(atMs);
  const rows = await ctx.db
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.plateKey, plateKey(plate)),
        gt(sessions.autoOffAt, at),
        lte(sessions.startedAt, at),
        ne(sessions.state, 'failed'),
        sql`coalesce(${gt(sessions.endedAt, at)}, true)`,
      ),
    )
    .orderBy(desc(sessions.startedAt));
  const matches = rows
    .filter((row) => samePlate(row.plate, plate))
    .map((row) => ({
      sessionId: row.id,
      plate: row.plate,
      confirmed: row.confirmation === 'confirmed',
    }));
  if (!matches[0]) return notCovered;

  // One that is not covered counts too: it may be the one that is meant.
  const fitting = await platesFitting(ctx, plate, at);
  if (platesDiffer(fitting)) {
    const message = `It fits ${fitting.sort().join(', ')}.`;
    throw new Refusal('plate_ambiguous', [{ field: 'plate', message }]);
  }
  return { covered: true, sessionId: matches[0].sessionId, matches };
}
