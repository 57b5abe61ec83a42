import { money } from '../../src/lib/domain/money';
import { DAY_MS, MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { ChargeRow } from '../db/schema/billing';
import { IDLE, note, saveCharge, withCharge } from './charge-record';
import { intentIdOf } from './intent-steps';
import type { Change, Step } from './plan';
import { isProcessorError, type ProcessorRefund } from './processor';

/** A refund that keeps failing is to a closed card, so its retries slow to one a day. */
const retryDelayMs = (failures: number): number =>
  Math.min(MINUTE_MS * 4 ** (failures - 1), DAY_MS);

/** Records a new refund, or the new status of a known one. Only a failed one is ever made again. */
async function recordRefund(
  ctx: Context,
  tx: Db,
  charge: ChargeRow,
  { id, minor, status }: ProcessorRefund,
): Promise<ChargeRow> {
  const nowMs = ctx.clock.now();
  const others = charge.refunds.filter((known) => known.id !== id);
  const refunds = [...others, { id, minor, status, atMs: nowMs }];
  const standing = refunds.filter((refund) => refund.status !== 'failed');
  const refundedMinor = standing.reduce((sum, refund) => sum + refund.minor, 0);
  await note(ctx, tx, charge, {
    subject: 'refund',
    event: status,
    minor,
    detail: { refundId: id },
  });
  if (status !== 'failed') return saveCharge(tx, charge, { refunds, refundedMinor });

  const { sessionId, intentId } = charge;
  ctx.log.error({ sessionId, intentId, refundId: id }, 'A refund failed');
  const retryAt = new Date(nowMs + retryDelayMs(refunds.length - standing.length));
  const unsettledSince = charge.unsettledSince ?? new Date(nowMs);
  return saveCharge(tx, charge, {
    refunds,
    refundedMinor,
    unsettledSince,
    retryAt,
    checkAt: retryAt,
  });
}

function toRefunded(ctx: Context, refund: ProcessorRefund): Change {
  return async (tx, charge) => {
    // The rider has already been told of a refund that is only being made again.
    const repeated = charge.refunds.some(
      ({ status, minor }) => status === 'failed' && minor === refund.minor,
    );
    if (refund.status !== 'failed' && !repeated) {
      await ctx.jobs.enqueue(tx, 'rider-mail', { kind: 'refunded', sessionId: charge.sessionId });
    }
    return recordRefund(ctx, tx, await saveCharge(tx, charge, IDLE), refund);
  };
}

/** The stored request's refund, or one of the same amount that an operator has made in its place. */
async function findRefund(ctx: Context, charge: ChargeRow): Promise<ProcessorRefund | undefined> {
  const all = await ctx.processor.findRefunds(intentIdOf(charge));
  const unknown = all.filter(({ id }) => !charge.refunds.some((known) => known.id === id));
  return (
    unknown.find(({ requestId }) => requestId === charge.requestId) ??
    unknown.find(({ minor, status }) => minor === charge.requestMinor && status !== 'failed')
  );
}

/** Part of a payment can be refunded twice, so a refund's request id is never replaced unanswered. */
export const createRefund: Step = async (ctx, charge) => {
  const earlier = await findRefund(ctx, charge);
  if (earlier) return toRefunded(ctx, earlier);
  try {
    const refund = await ctx.processor.createRefund({
      requestId: charge.requestId,
      intentId: intentIdOf(charge),
      amount: money(charge.requestMinor, charge.currency),
    });
    return toRefunded(ctx, refund);
  } catch (error) {
    const made = isProcessorError(error, 'conflict') && (await findRefund(ctx, charge));
    if (!made) throw error;
    return toRefunded(ctx, made);
  }
};

/** Reads what has become of the refunds made so far. One that a lagging list omits still stands. */
export async function reviewRefunds(ctx: Context, seen: ChargeRow): Promise<ChargeRow | undefined> {
  const listed = await ctx.processor.findRefunds(intentIdOf(seen));
  return withCharge(ctx, seen, async (tx, current) => {
    let charge = current;
    for (const { id, status } of current.refunds) {
      const refund = listed.find((candidate) => candidate.id === id);
      const movedOn = status !== 'failed' && refund?.status !== 'accepted';
      if (refund && movedOn && refund.status !== status) {
        charge = await recordRefund(ctx, tx, charge, refund);
      }
    }
    return charge;
  });
}
