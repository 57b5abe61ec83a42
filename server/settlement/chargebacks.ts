import { and, eq } from 'drizzle-orm';
import { money, toDecimal } from '../../src/lib/domain/money';
import { closeCase, holdForCase, openCase } from '../cases/cases';
import type { Db } from '../db/database';
import { disputes, ledgerEntries, type DisputeRow } from '../db/schema/billing';
import { recordEvent } from '../events/events';
import type { LockedCharge } from './charge-record';
import type { Dispute } from './processor';

export function isDisputeUnrecorded(known: DisputeRow | undefined, dispute: Dispute): boolean {
  if (!known) return true;
  const laterMs = dispute.updatedAt.getTime() - known.updatedAt.getTime();
  return laterMs > 0 || (laterMs === 0 && dispute.state !== known.state);
}

function timesTaken(db: Db, disputeId: string): PromiseLike<number> {
  const { kind, providerId } = ledgerEntries;
  return db.$count(ledgerEntries, and(eq(providerId, disputeId), eq(kind, 'chargeback')));
}

/** Records a dispute, or how it has moved on. The ledger follows the money that the bank holds. */
export async function recordDispute(charge: LockedCharge, dispute: Dispute): Promise<void> {
  const { id, state, updatedAt, minor, currency, stage, status, reason } = dispute;
  const { ctx, tx, sessionId, userId, intentId } = charge;
  // Money is never converted, so a dispute in another currency is left to its case.
  const booked = currency === charge.currency;
  const [known] = await tx.select().from(disputes).where(eq(disputes.id, id));
  if (!isDisputeUnrecorded(known, dispute)) return;
  await tx
    .insert(disputes)
    .values({ id, sessionId, state, updatedAt })
    .onConflictDoUpdate({ target: disputes.id, set: { state, updatedAt } });

  const taken = state === 'taken';
  const moved = taken !== (known?.state === 'taken');
  const amount = toDecimal(money(minor, currency));
  // Each time that the bank takes the money is a new case, with a deadline and a hold of its own.
  const caseAfter = (takings: number) =>
    ({ kind: 'chargeback', userId, sessionId, onceFor: `${id} ${takings}` }) as const;
  const before = booked
    ? await timesTaken(tx, id)
    : Number((known?.state ?? 'inquiry') !== 'inquiry');
  await openCase(ctx, tx, {
    ...caseAfter(moved && taken ? before + 1 : before),
    dueAt: dispute.dueAt,
    evidence: { disputeId: id, intentId, amount, currency, stage, status, reason, booked },
  });
  if (!moved) return;

  if (taken) {
    await holdForCase(ctx, tx, caseAfter(before + 1));
    // Only now, so that the rider is not released between the two holds.
    await closeCase(ctx, tx, caseAfter(before));
    await recordEvent(ctx, tx, { type: 'charge.charged_back', subjectId: sessionId });
  }
  const kind = taken ? 'chargeback' : 'chargeback_reversal';
  if (booked) await charge.post({ kind, amountMinor: minor, providerId: id });
  await charge.queueSettlement({ status: charge.chargedBackMinor > 0 ? 'charged_back' : 'paid' });
}
