import { money, toDecimal } from '../../src/lib/domain/money';
import { setAmountDue } from '../billing/amount-due';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { SessionRow } from '../db/schema/sessions';
import { recordTransition } from '../db/transitions';
import { saveSession } from './save-session';

type Closing = Partial<Omit<SessionRow, 'seq'>> & Pick<SessionRow, 'state' | 'amountMinor'>;

/**
 * The one way that a session ends, fails or is billed anew: the row, its record, its charge and the
 * insurer's webhook change together or not at all. The caller holds the rider's lock.
 */
export async function closeSession(
  ctx: Context,
  tx: Db,
  row: SessionRow,
  event: 'ended' | 'auto_off' | 'rebilled' | 'abandoned',
  closing: Closing,
): Promise<void> {
  const at = new Date(ctx.clock.now());
  const closed = { ...row, ...closing };
  const due = money(closed.amountMinor, row.currency);
  await saveSession(tx, row.id, closing);
  await recordTransition(tx, {
    sessionId: row.id,
    at,
    subject: 'session',
    event,
    detail: {
      from: row.state,
      to: closed.state,
      endedAt: closed.endedAt?.toISOString() ?? null,
      deviceEndedAt: closed.deviceEndedAt?.toISOString() ?? null,
      byAbandon: closed.abandonedAt !== null,
      late: closed.late,
      billedHours: closed.billedHours,
      amount: toDecimal(due),
    },
  });
  await setAmountDue(ctx, tx, { sessionId: row.id, userId: row.userId, due });
  await ctx.jobs.enqueue(tx, 'insurer-webhook', {
    type: closed.state === 'failed' ? 'session.failed' : 'session.ended',
    subjectId: row.id,
    at: at.toISOString(),
  });
}
