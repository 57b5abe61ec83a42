import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { sessions, type SessionRow } from '../db/schema/sessions';
import { found } from '../refusal';
import { applyMessage } from './apply-message';

// The insurer names a session without its rider.

async function readRow(db: Db, id: string): Promise<SessionRow> {
  return found((await db.select().from(sessions).where(eq(sessions.id, id)))[0]);
}

/**
 * Takes the lock of the session's rider, and bills whatever of theirs has run out. Resolves to the
 * session as it was before that.
 */
export async function lockSession(ctx: Context, tx: Db, id: string): Promise<SessionRow> {
  const session = await readRow(tx, id);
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
  const { id: sessionId, userId } = await readRow(tx, id);
  const end = { kind: 'insurer_end', sessionId, reason } as const;
  const { changes } = await applyMessage(ctx, tx, userId, end);
  return changes.some((change) => change.kind === 'session' && change.cause === 'insurer_end');
}
