import { and, desc, eq, ne, or, type SQL } from 'drizzle-orm';
import type { Session } from '../../src/lib/contract/session';
import type { Context } from '../context';
import { afterCursor, type Sequenced } from '../db/paging';
import { prepared, type Placeholders } from '../db/prepared';
import { sessions } from '../db/schema/sessions';
import { found } from '../refusal';
import type { SessionKey } from './rider-messages';
import { hasBegun } from './session-filters';
import { SESSION_VIEW, toSession } from './session-view';

/** A rider's sessions as the API shows them, newest first. */
export async function findSessions(
  ctx: Context,
  userId: string,
  where: SQL | undefined,
  limit: number,
): Promise<Sequenced<Session>[]> {
  const nowMs = ctx.clock.now();
  const rows = await ctx.db
    .select(SESSION_VIEW)
    .from(sessions)
    .where(and(eq(sessions.userId, userId), where))
    .orderBy(desc(sessions.seq))
    .limit(limit);
  return rows.map((view) => ({ ...toSession(ctx, view, nowMs), seq: view.row.seq }));
}

/** A page of the rider's trips. A renewal joins them when it starts. */
export function listSessions(
  ctx: Context,
  userId: string,
  { vehicleId, cursor }: { vehicleId?: string; cursor?: string },
  limit: number,
): Promise<Sequenced<Session>[]> {
  const where = and(
    vehicleId ? eq(sessions.vehicleId, vehicleId) : undefined,
    or(ne(sessions.state, 'scheduled'), hasBegun(ctx.clock.now())),
    afterCursor(sessions, cursor, 'newest'),
  );
  return findSessions(ctx, userId, where, limit);
}

const selectSession = prepared((db, { id, userId }: Placeholders<SessionKey>) =>
  db
    .select(SESSION_VIEW)
    .from(sessions)
    .where(and(eq(sessions.id, id), eq(sessions.userId, userId))),
);

export async function findSessionIfAny(
  ctx: Context,
  userId: string,
  id: string,
): Promise<Session | null> {
  const [row] = await selectSession(ctx.db, { id, userId });
  return row ? toSession(ctx, row) : null;
}

export async function findSession(ctx: Context, userId: string, id: string): Promise<Session> {
  return found(await findSessionIfAny(ctx, userId, id));
}
