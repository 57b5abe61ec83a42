import type { Context } from '../context';
import type { Db } from '../db/database';
import type { SessionRow } from '../db/schema/sessions';
import { recordTransition } from '../db/transitions';
import { queueEmail } from '../outbox/queue';
import { found } from '../refusal';
import { closeSession } from './close';
import { saveSession } from './save-session';
import { billUntil, isConfirmed, isOpen } from './session-state';
import { lockTour, type SessionKey } from './tour';

/** Bills a session if it ended unconfirmed and is still waiting for that. */
export async function billIfWithheld(ctx: Context, tx: Db, row: SessionRow): Promise<void> {
  if (row.unbilled !== 'withheld' || !row.endedAt) return;
  const { billedHours, amount } = billUntil(row, row.endedAt.getTime());
  const billed = {
    state: 'ended',
    unbilled: null,
    billedHours,
    amountMinor: amount.minor,
  } as const;
  await closeSession(ctx, tx, row, 'billed', billed);
}

/** From here on each of these sessions is paid for, and no abandon changes it. */
export async function confirmSessions(ctx: Context, tx: Db, rows: SessionRow[]): Promise<void> {
  const at = new Date(ctx.clock.now());
  for (const row of rows) {
    if (row.state === 'failed' || isConfirmed(row)) continue;
    await saveSession(tx, row.id, { seenAt: at });
    await recordTransition(tx, { sessionId: row.id, at, subject: 'session', event: 'seen' });
    if (isOpen(row) && !row.restoredAt)
      await queueEmail(ctx, tx, { kind: 'started', userId: row.userId, subjectId: row.id });
    // The rider has said that it ended earlier, and the insurer has yet to decide when.
    if (row.lateOffStatus !== 'in_review') await billIfWithheld(ctx, tx, row);
  }
}

/** A phone that shows a renewal has kept the cover that led up to it. */
export function markSeen(ctx: Context, key: SessionKey): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { earlier, row } = found(await lockTour(ctx, tx, key));
    await confirmSessions(ctx, tx, [...earlier, row]);
  });
}

export function acknowledgeEndNotice(ctx: Context, key: SessionKey): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    found(await lockTour(ctx, tx, key));
    await saveSession(tx, key.id, { autoOffNoticeDue: false });
  });
}
