import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { sessions } from '../db/schema/sessions';
import { found } from '../refusal';
import { applyMessage } from './apply-message';

// The insurer names a session without its rider.

async function findSession(
  db: Db,
  id: string,
): Promise<{ id: string; userId: string; currency: string }> {
  const columns = { id: sessions.id, userId: sessions.userId, currency: sessions.currency };
  return found((await db.select(columns).from(sessions).where(eq(sessions.id, id)))[0]);
}

/** Takes the lock of the session's rider, and bills whatever of theirs has run out. */
export async function lockSession(
  ctx: Context,
  tx: Db,
  id: string,
): ReturnType<typeof findSession> {
  const session = await findSession(tx, id);
  await applyMessage(ctx, tx, session.userId, { kind: 'deadline' });
  return session;
}

/**
 * Ends a session now, with any renewal, also one that has taken over from it. Resolves to whether
 * there was cover to end.
 */
export async function endByInsurer(
  ctx: Context,
  tx: Db,
  id: string,
  reason: string,
): Promise<boolean> {
  const { id: sessionId, userId } = await findSession(tx, id);
  const { changes } = await applyMessage(ctx, tx, userId, {
    kind: 'insurer_end',
    sessionId,
    reason,
  });
  return changes.some((change) => change.kind === 'session' && change.cause === 'insurer_end');
}
