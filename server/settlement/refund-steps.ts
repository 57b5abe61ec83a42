import { overpaidMinorOf } from '../../src/lib/domain/ledger';
import { money } from '../../src/lib/domain/money';
import { IDLE, saveCharge } from './charge-record';
import type { Change, Step } from './plan';
import { isProcessorError, ProcessorError } from './processor';
import { recordRefund } from './refunds';
import { intentIdOf, reviewPayment } from './review';
import { recordRejection } from './setbacks';

const toIdle: Change = (tx, charge) => saveCharge(tx, charge, IDLE);

/**
 * Part of a payment can be refunded twice, so a request id is never replaced unanswered. It is sent
 * again for whatever is overpaid by then, and Airwallex makes one refund of it at most.
 */
export const createRefund: Step = async (ctx, charge) => {
  const { requestId } = charge;
  const reviewed = await reviewPayment(ctx, charge);
  if (reviewed?.requestId !== requestId) return undefined;
  const amount = money(overpaidMinorOf(reviewed), charge.currency);
  if (amount.minor === 0) return toIdle;
  try {
    const intentId = intentIdOf(charge);
    const refund = await ctx.processor.createRefund({ requestId, intentId, amount });
    return (tx, current) => recordRefund(ctx, tx, current, { ...refund, requestId });
  } catch (error) {
    if (!isProcessorError(error, 'conflict', 'rejected')) throw error;
    if ((await reviewPayment(ctx, charge))?.requestId !== requestId) return undefined;
    // Only a rejection is an answer. An id refused as used may belong to a refund not yet listed.
    if (error.kind === 'conflict') throw new ProcessorError('rejected', error.code);
    return async (tx, current) => toIdle(tx, await recordRejection(ctx, tx, current, error.code));
  }
};
