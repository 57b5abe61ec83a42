import { queueEmail } from '../outbox/queue';
import { hurryScan } from '../settlement/scan';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { sessions } from '../db/schema/sessions';
import { recordTransition } from '../db/transitions';
import { markAnew, markIfIntact } from './database-mark';
import { UNCONFIRMED_AFTER_MS } from './email-schedule';
import { readOpenSessions } from './open-sessions';
import { saveSession } from './save-session';
import { IS_OPEN } from './session-state';

/** Any of these trips may have been switched off in the time that was lost. Hold the rider's lock. */
export async function unconfirmOpenSessions(ctx: Context, tx: Db, userId: string): Promise<void> {
  const at = new Date(ctx.clock.now());
  for (const { id, seenAt, restoredAt } of await readOpenSessions(tx, userId)) {
    if (restoredAt && !seenAt) continue;
    await saveSession(tx, id, { seenAt: null, restoredAt: at });
    await recordTransition(tx, { sessionId: id, at, subject: 'session', event: 'restored' });
    await queueEmail(
      ctx,
      tx,
      { kind: 'may_be_on', userId, subjectId: id },
      new Date(at.getTime() + UNCONFIRMED_AFTER_MS),
    );
  }
}

/** Gives a check for one instance to repeat. It may be cut short, or run on several at once. */
export function watchForRestores(ctx: Context): () => Promise<void> {
  let lastBeat: number | null = null;
  return async () => {
    const beat = await markIfIntact(ctx.db, lastBeat);
    if (beat === null) await unconfirmAll(ctx);
    lastBeat = beat ?? (await markAnew(ctx.db, lastBeat));
  };
}

async function unconfirmAll(ctx: Context): Promise<void> {
  const riders = await ctx.db
    .selectDistinct({ userId: sessions.userId })
    .from(sessions)
    .where(IS_OPEN);
  ctx.log.warn(
    { riders: riders.length },
    'The database was restored or may have lost time, so running trips are unconfirmed again',
  );
  for (const { userId } of riders) {
    await ctx.db.transaction(async (tx) => {
      await lockRider(tx, userId);
      await unconfirmOpenSessions(ctx, tx, userId);
    });
  }
  await hurryScan(ctx.db);
}
