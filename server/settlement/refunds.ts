import { and, eq, gt, notInArray } from 'drizzle-orm';
import { overpaidMinorOf } from '../../src/lib/domain/ledger';
import { DAY_MS, MINUTE_MS } from '../../src/lib/domain/time';
import { ledgerEntries, refunds, type RefundRow } from '../db/schema/billing';
import { NO_REQUEST, type LockedCharge } from './charge-record';
import { recordLostCredits } from './lost-credits';
import type { ProcessorRefund } from './processor';
import { openRejectionCase } from './rejections';

/** After this only a webhook is heeded, so that a refund left unsettled cannot hold up an erasure. */
const WATCH_LIMIT_MS = 14 * DAY_MS;
const FAILURES_BEFORE_CASE = 3;
const OUTSIDE_REFUND_REASON = 'Refunded by the insurer';

/** A refund that keeps failing is to a closed card, so its retries slow to one a day. */
const retryDelayMs = (failures: number): number =>
  Math.min(MINUTE_MS * 4 ** (failures - 1), DAY_MS);

/** A refund only ever moves on through these, whatever a stale reading says. */
const ORDER: (RefundRow['status'] | undefined)[] = [undefined, 'accepted', 'settled', 'failed'];

export async function hasRefundToWatch({ ctx, tx, sessionId }: LockedCharge): Promise<boolean> {
  const recent = gt(refunds.statusLearntAt, new Date(ctx.clock.now() - WATCH_LIMIT_MS));
  const open = and(eq(refunds.sessionId, sessionId), eq(refunds.status, 'accepted'), recent);
  return (await tx.$count(refunds, open)) > 0;
}

/** What was credited after the refund, by an insurer who could not be shown Airwallex's refunds. */
async function creditedUnawareMinor(
  { tx, sessionId }: LockedCharge,
  { madeAt, credits }: ProcessorRefund,
): Promise<number> {
  const { id, amountMinor, unreviewedAt } = ledgerEntries;
  // One that the refund itself names came before it, and has been sent again since a restore.
  const named = credits.map((credit) => credit.id);
  const unaware = and(gt(unreviewedAt, madeAt), notInArray(id, named));
  const later = await tx
    .select({ minor: amountMinor })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.sessionId, sessionId), unaware));
  return later.reduce((sum, { minor }) => sum + minor, 0);
}

/** A refund first returns what was overpaid when it was made. Any more is the insurer's credit. */
async function postRefund(
  charge: LockedCharge,
  refund: ProcessorRefund,
  isOurs: boolean,
): Promise<void> {
  const { id: providerId, minor, credits } = refund;
  // Ours can follow its credit by less than two clocks differ.
  const laterMinor = isOurs ? 0 : await creditedUnawareMinor(charge, refund);
  const overpaidMinor = Math.max(0, overpaidMinorOf(charge) - laterMinor);
  const creditMinor = Math.min(Math.max(0, minor - overpaidMinor), charge.dueMinor);
  const amountMinor = creditMinor - (await recordLostCredits(charge, credits, creditMinor));
  await charge.post({ kind: 'credit', amountMinor, providerId, reason: OUTSIDE_REFUND_REASON });
  await charge.post({ kind: 'refund', amountMinor: minor, providerId });
}

async function putOffAfterFailure(charge: LockedCharge, refundId: string): Promise<void> {
  const { ctx, tx, sessionId, intentId } = charge;
  ctx.log.error({ sessionId, intentId, refundId }, 'A refund failed');
  const failed = and(eq(refunds.sessionId, sessionId), eq(refunds.status, 'failed'));
  const failures = await tx.$count(refunds, failed);
  const retryAt = new Date(ctx.clock.now() + retryDelayMs(failures));
  await charge.emailRider();
  if (failures < FAILURES_BEFORE_CASE || overpaidMinorOf(charge) === 0) {
    return charge.queueSettlement({ retryAt, failedTries: charge.failedTries + 1 });
  }
  await charge.queueSettlement({ retryAt, rejectionCode: 'refund_failed' });
  await openRejectionCase(charge);
}

/** Records a new refund, or the new status of a known one. Only a failed one is ever made again. */
export async function recordRefund(charge: LockedCharge, refund: ProcessorRefund): Promise<void> {
  const { ctx, tx, sessionId } = charge;
  const { id, minor, status } = refund;
  const answersRequest = refund.requestId !== null && refund.requestId === charge.requestId;
  if (answersRequest) await charge.save(NO_REQUEST);
  const [known] = await tx.select().from(refunds).where(eq(refunds.id, id));
  if (ORDER.indexOf(status) <= ORDER.indexOf(known?.status)) return;

  const learnt = { status, statusLearntAt: new Date(ctx.clock.now()) };
  await tx
    .insert(refunds)
    .values({ id, sessionId, ...learnt })
    .onConflictDoUpdate({ target: refunds.id, set: learnt });
  await charge.addToTimeline(status, minor, { refundId: id });

  if (status === 'failed') {
    if (known) await charge.post({ kind: 'refund_reversal', amountMinor: minor, providerId: id });
    return putOffAfterFailure(charge, id);
  }
  if (known) return;
  await postRefund(charge, refund, answersRequest);
  if (!answersRequest) await charge.queueSettlement();
}
