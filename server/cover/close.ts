import { eq } from 'drizzle-orm';
import { money, toDecimal } from '../../src/lib/domain/money';
import { queueEmail } from '../outbox/queue';
import { setAmountDue } from '../settlement/amount-due';
import { closeCase, openCase } from '../cases/cases';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { photoClaims, type SessionRow } from '../db/schema/sessions';
import { recordTransition } from '../db/transitions';
import { recordEvent } from '../events/events';
import { mayHaveBeenTold } from './email-schedule';
import { saveSession } from './save-session';
import { billUntil } from './session-state';

type Changes = Partial<Omit<SessionRow, 'seq'>>;
type Closing = Changes & Pick<SessionRow, 'state' | 'amountMinor'>;
type Failure = 'abandoned' | 'cancelled';
type ClosingEvent =
  'ended' | 'auto_off' | 'ended_by_insurer' | 'rebilled' | 'billed' | 'waived' | Failure;

/**
 * The one way that a session ends, fails or is billed anew: the row, its record, its charge, its
 * cases and the insurer's event change together or not at all. The caller holds the rider's lock.
 * Resolves to whether its bill changed.
 */
export async function closeSession(
  ctx: Context,
  tx: Db,
  row: SessionRow,
  event: ClosingEvent,
  closing: Closing,
): Promise<boolean> {
  const closed = { ...row, ...closing };
  const due = money(closed.amountMinor, row.currency);
  await saveSession(tx, row.id, { ...closing, nextLetterAt: null });
  await recordTransition(tx, {
    sessionId: row.id,
    at: new Date(ctx.clock.now()),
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
  const bill = { sessionId: row.id, userId: row.userId, due };
  const billChanged = !closed.unbilled && (await setAmountDue(ctx, tx, bill));
  const type = closed.state === 'failed' ? 'session.failed' : 'session.ended';
  await recordEvent(ctx, tx, { type, subjectId: row.id });
  await updateCases(ctx, tx, row, closed);
  return billChanged;
}

async function updateCases(ctx: Context, tx: Db, was: SessionRow, now: SessionRow): Promise<void> {
  const about = { userId: now.userId, sessionId: now.id };
  if (now.unbilled === 'withheld' && now.endedAt) {
    const evidence = {
      startedAt: now.startedAt?.toISOString() ?? null,
      endedAt: now.endedAt.toISOString(),
      endReason: now.endReason,
      afterRestore: now.restoredAt !== null,
      amount: toDecimal(billUntil(now, now.endedAt.getTime()).amount),
      currency: now.currency,
    };
    await openCase(ctx, tx, { kind: 'unconfirmed_cover', ...about, evidence });
  } else if (was.unbilled === 'withheld') {
    await closeCase(ctx, tx, { kind: 'unconfirmed_cover', ...about });
  }
  if (was.lateOffStatus === 'in_review' && !now.lateOffStatus) {
    await closeCase(ctx, tx, { kind: 'late_off', ...about });
  }
}

/** Makes a session one that was never cover, and takes back any word that it was. */
export async function failSession(
  ctx: Context,
  tx: Db,
  row: SessionRow,
  event: Failure,
  changes: Changes = {},
): Promise<void> {
  await closeSession(ctx, tx, row, event, {
    state: 'failed',
    endedAt: null,
    endReason: null,
    insurerReason: null,
    renewalId: null,
    lateOffAt: null,
    lateOffStatus: null,
    autoOffNoticeDue: false,
    unbilled: null,
    billedHours: 0,
    amountMinor: 0,
    ...changes,
  });
  // The rider may try again with the same photos.
  await tx.delete(photoClaims).where(eq(photoClaims.sessionId, row.id));
  if (row.renewalOf) await saveSession(tx, row.renewalOf, { renewalId: null });
  if (changes.insurerReason || mayHaveBeenTold(row, ctx.clock.now())) {
    await queueEmail(ctx, tx, { kind: 'voided', userId: row.userId, subjectId: row.id });
  }
}
