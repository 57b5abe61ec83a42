import { and, desc, eq, gt, isNull, lte, ne, or } from 'drizzle-orm';
import { AUTO_OFF_AFTER_MS } from '../../src/lib/domain/session';
import { comparisonKey } from '../../src/lib/domain/text';
import type { Context } from '../context';
import { sessions } from '../db/schema/sessions';

/** The id of the session that covered a plate at a moment. Cover includes its start but not its end. */
export async function coveringSessionId(
  ctx: Context,
  plate: string,
  atMs: number,
): Promise<string | null> {
  // Running cover can be switched off at any time, so it promises nothing about the future.
  // The lower bound keeps out years that PostgreSQL would refuse.
  if (atMs > ctx.clock.now() || atMs < 0) return null;
  const at = new Date(atMs);
  const [session] = await ctx.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.plateKey, comparisonKey(plate)),
        lte(sessions.startedAt, at),
        gt(sessions.startedAt, new Date(atMs - AUTO_OFF_AFTER_MS)),
        ne(sessions.state, 'failed'),
        or(isNull(sessions.endedAt), gt(sessions.endedAt, at)),
      ),
    )
    .orderBy(desc(sessions.startedAt))
    .limit(1);
  return session?.id ?? null;
}
