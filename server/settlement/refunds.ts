import { and, eq, gt, notInArray } from 'drizzle-orm';
import { overpaidMinorOf } from '../../src/lib/domain/ledger';
import { DAY_MS, MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { ledgerEntries, refunds, type RefundRow } from '../db/schema/billing';
import {
  NO_REQUEST,
  postEntry,
  queueMoneyEmail,
  queueSettlement,
  recordChargeEvent,
  saveCharge,
  type Charge,
} from './charge-record';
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

function isRefundUnrecorded(known: RefundRow | undefined, { status }: ProcessorRefund): boolean {
  return ORDER.indexOf(status) > ORDER.indexOf(known?.status);
}

export async function hasRefundToWatch(ctx: Context, db: Db, sessionId: string): Promise<boolean> {
  const recent = gt(refunds.statusLearntAt, new Date(ctx.clock.now() - WATCH_LIMIT_MS));
  const open = and(eq(refunds.sessionId, sessionId), eq(refunds.status, 'accepted'), recent);
  return (await db.$count(refunds, open)) > 0;
}

/** What was credited after the refund, by an insurer who could not be shown Airwallex's refunds. */
async function creditedUnawareMinor(
  tx: Db,
  { sessionId }: Charge,
  { madeAt, credits }: ProcessorRefund,
): Promise<number> {
  const { id, amountMinor, unreviewedAt } = ledgerEntries;
  // One that the refund itself names came before it, and has been sent again since a restore.
  const unnamed = notInArray(
    id,
    credits.map((credit) => credit.id),
  );
  const later = await tx
    .select({ minor: amountMinor })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.sessionId, sessionId), gt(unreviewedAt, madeAt), unnamed));
  return later.reduce((sum, { minor }) => sum + minor, 0);
}

/** A refund first returns what was overpaid when it was made. Any more is the insurer's credit. */
async function postRefund(
  ctx: Context,
  tx: Db,
  charge: Charge,
  refund: ProcessorRefund & { isOurs: boolean },
): Promise<Charge> {
  const { id: providerId, minor, credits, isOurs } = refund;
  // Ours can follow its credit by less than two clocks differ.
  const laterMinor = isOurs ? 0 : await creditedUnawareMinor(tx, charge, refund);
  const overpaidMinor = Math.max(0, overpaidMinorOf(charge) - laterMinor);
  const creditMinor = Math.min(Math.max(0, minor - overpaidMinor), charge.dueMinor);
  const restored = await recordLostCredits(ctx, tx, charge, credits, creditMinor);
  const credited = await postEntry(ctx, tx, restored, {
    kind: 'credit',
    amountMinor: creditMinor - (charge.dueMinor - restored.dueMinor),
    providerId,
    reason: OUTSIDE_REFUND_REASON,
  });
  return postEntry(ctx, tx, credited, { kind: 'refund', amountMinor: minor, providerId });
}

async function putOffAfterFailure(
  ctx: Context,
  tx: Db,
  charge: Charge,
  refundId: string,
): Promise<Charge> {
  const { sessionId, intentId } = charge;
  ctx.log.error({ sessionId, intentId, refundId }, 'A refund failed');
  const failed = and(eq(refunds.sessionId, sessionId), eq(refunds.status, 'failed'));
  const failures = await tx.$count(refunds, failed);
  const retryAt = new Date(ctx.clock.now() + retryDelayMs(failures));
  await queueMoneyEmail(ctx, tx, charge);
  if (failures < FAILURES_BEFORE_CASE || overpaidMinorOf(charge) === 0) {
    return queueSettlement(ctx, tx, charge, { retryAt, failedTries: charge.failedTries + 1 });
  }
  const later = await queueSettlement(ctx, tx, charge, { retryAt, rejectionCode: 'refund_failed' });
  await openRejectionCase(ctx, tx, later);
  return later;
}

/** Records a new refund, or the new status of a known one. Only a failed one is ever made again. */
export async function recordRefund(
  ctx: Context,
  tx: Db,
  current: Charge,
  refund: ProcessorRefund,
): Promise<Charge> {
  const { id, minor, status } = refund;
  const answersRequest = refund.requestId !== null && refund.requestId === current.requestId;
  let charge = answersRequest ? await saveCharge(tx, current, NO_REQUEST) : current;
  const [known] = await tx.select().from(refunds).where(eq(refunds.id, id));
  if (!isRefundUnrecorded(known, refund)) return charge;

  const learnt = { status, statusLearntAt: new Date(ctx.clock.now()) };
  await tx
    .insert(refunds)
    .values({ id, sessionId: charge.sessionId, ...learnt })
    .onConflictDoUpdate({ target: refunds.id, set: learnt });
  await recordChargeEvent(ctx, tx, charge, status, minor, { refundId: id });

  if (status === 'failed') {
    const amountMinor = known ? minor : 0;
    charge = await postEntry(ctx, tx, charge, {
      kind: 'refund_reversal',
      amountMinor,
      providerId: id,
    });
    return putOffAfterFailure(ctx, tx, charge, id);
  }
  if (known) return charge;
  charge = await postRefund(ctx, tx, charge, { ...refund, isOurs: answersRequest });
  return answersRequest ? charge : queueSettlement(ctx, tx, charge);
}
