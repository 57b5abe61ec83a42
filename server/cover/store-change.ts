import { eq } from 'drizzle-orm';
import { money } from '../../src/lib/domain/money';
import { isLate } from '../../src/lib/domain/session';
import type { Message, SessionChange } from '../../src/lib/domain/tour/record';
import { dueMinorOf, isOffInReview, isOpen, isWithheld } from '../../src/lib/domain/tour/tour';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { photoClaims, type SessionRow } from '../db/schema/sessions';
import { recordTransition } from '../db/transitions';
import { recordEvent } from '../events/events';
import { queueEmail } from '../outbox/queue';
import { setAmountDue } from '../settlement/amount-due';
import { emailsAbout } from './email-schedule';
import { saveSession, toColumns } from './session-row';
import { timelineEntriesOf } from './timeline';

interface Step {
  row: SessionRow;
  change: SessionChange;
  message: Message;
  nowMs: number;
}

const EVENT_TYPES = {
  active: 'session.started',
  ended: 'session.ended',
  failed: 'session.failed',
} as const;

/** The phone's time and ours, which no rule reads and the insurer may need. */
function evidenceOf({ row, change, message, nowMs }: Step): Partial<SessionRow> {
  const { cause, before, after } = change;
  const now = new Date(nowMs);
  const { startedAtMs } = after.period;
  if (cause === 'seen' || cause === 'renewal') return { seenAt: row.seenAt ?? now };
  if (after.abandonedAtMs !== before.abandonedAtMs) return { late: isLate(startedAtMs, nowMs) };
  const hasMoved = after.status !== before.status;
  if (cause === 'outcome' && hasMoved && isOffInReview(before)) {
    return { deviceEndedAt: row.lateOffAt };
  }
  if (cause !== 'off' || message.kind !== 'off') return {};

  const { sessionId, deviceEndedAtMs: dateMs } = message;
  const offAtMs = after.status.state === 'ended' ? after.status.endedAtMs : (dateMs ?? nowMs);
  const late = row.late || isOffInReview(after) || (hasMoved && isLate(offAtMs, nowMs));
  if (!hasMoved && (row.endReceivedAt || sessionId !== row.id)) return { late };
  return { late, deviceEndedAt: dateMs === null ? null : new Date(dateMs), endReceivedAt: now };
}

/**
 * Writes a session with all that goes with it, or none of it: its timeline, its bill, the insurer's
 * event and the rider's e-mails. Resolves to the row as it now is.
 */
export async function storeSessionChange(ctx: Context, tx: Db, step: Step): Promise<SessionRow> {
  const { change, nowMs } = step;
  const { before, after } = change;
  const { state } = after.status;
  const columns = {
    ...toColumns(after),
    ...evidenceOf(step),
    ...(!isOpen(after.status) && { nextEmailAt: null }),
  };
  const row = { ...step.row, ...columns };
  const { id: sessionId, userId } = row;
  await saveSession(tx, sessionId, columns);
  for (const entry of timelineEntriesOf(change, row)) {
    await recordTransition(tx, { sessionId, at: new Date(nowMs), subject: 'session', ...entry });
  }

  const hasMoved = after.status !== before.status || isWithheld(after) !== isWithheld(before);
  const due = money(dueMinorOf(after), row.currency);
  const isBillable = hasMoved && !isOpen(after.status) && !isWithheld(after);
  const billChanged = isBillable && (await setAmountDue(ctx, tx, { sessionId, userId, due }));
  if (hasMoved && state !== 'scheduled') {
    await recordEvent(ctx, tx, { type: EVENT_TYPES[state], subjectId: sessionId });
  }
  // The rider may try again with the same photos.
  if (state === 'failed') await tx.delete(photoClaims).where(eq(photoClaims.sessionId, sessionId));
  for (const { atMs, ...email } of emailsAbout(change, { row, billChanged, nowMs })) {
    const startAfter = atMs ? new Date(atMs) : undefined;
    await queueEmail(ctx, tx, { userId, subjectId: sessionId, ...email }, startAfter);
  }
  return row;
}
