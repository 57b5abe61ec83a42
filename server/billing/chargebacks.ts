import { eq } from 'drizzle-orm';
import { money, toDecimal } from '../../src/lib/domain/money';
import { openCase } from '../cases/cases';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { disputes, type DisputeRow } from '../db/schema/billing';
import { recordEvent } from '../events/events';
import { placeHold } from '../holds/holds';
import { postEntry, queueSettlement, type Charge } from './charge-record';
import type { Dispute } from './processor';

export function isDisputeNews(known: DisputeRow | undefined, dispute: Dispute): boolean {
  if (!known) return true;
  const laterMs = dispute.updatedAt.getTime() - known.updatedAt.getTime();
  return laterMs > 0 || (laterMs === 0 && dispute.state !== known.state);
}

/** Records a dispute, or how it has moved on. The ledger follows the money that the bank holds. */
export async function recordDispute(
  ctx: Context,
  tx: Db,
  charge: Charge,
  dispute: Dispute,
): Promise<Charge> {
  const { id, state, updatedAt, minor, stage, status, reason } = dispute;
  const { sessionId, userId, currency, intentId } = charge;
  const [known] = await tx.select().from(disputes).where(eq(disputes.id, id));
  if (!isDisputeNews(known, dispute)) return charge;
  await tx
    .insert(disputes)
    .values({ id, sessionId, state, updatedAt })
    .onConflictDoUpdate({ target: disputes.id, set: { state, updatedAt } });

  const taken = state === 'taken';
  const moved = taken !== (known?.state === 'taken');
  const amount = toDecimal(money(minor, currency));
  await openCase(ctx, tx, {
    kind: 'chargeback',
    userId,
    sessionId,
    // An inquiry that was answered can still become a chargeback, which has a deadline of its own.
    onceFor: stage === 'RFI' ? `${id} inquiry` : id,
    dueAt: dispute.dueAt,
    evidence: { disputeId: id, intentId, amount, currency, stage, status, reason },
  });
  if (!moved) return charge;

  if (taken) {
    await placeHold(ctx, tx, { userId, cause: 'chargeback' });
    await recordEvent(ctx, tx, { type: 'charge.charged_back', subjectId: sessionId });
  }
  const posted = await postEntry(ctx, tx, charge, {
    kind: taken ? 'chargeback' : 'chargeback_reversal',
    amountMinor: minor,
    providerId: id,
  });
  return queueSettlement(ctx, tx, posted, {
    status: posted.chargedBackMinor > 0 ? 'charged_back' : 'paid',
  });
}
