import { overpaidMinorOf } from '../../src/lib/domain/ledger';
import { money } from '../../src/lib/domain/money';
import { HOUR_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import {
  NO_REQUEST,
  queueMoneyEmail,
  saveCharge,
  settleAt,
  withCharge,
  type Charge,
} from './charge-record';
import { recordRejection } from './failed-tries';
import { creditsOf } from './lost-credits';
import { requestIdOf, type ChargeUpdate, type Step } from './plan';
import { isProcessorError, ProcessorError, type Dispute } from './processor';
import { intentIdOf, readReturns, reviewPayment } from './read-returns';
import { recordRefund } from './refunds';

/** A bank takes weeks to decide, and a webhook usually brings its decision sooner than this. */
const DISPUTE_WATCH_MS = HOUR_MS;

/**
 * An id that is refused as used may belong to a refund that is not listed yet. By this many tries
 * they are an hour apart, so a list that still lacks it shows that a refusal used the id up.
 */
const TRIES_BEFORE_NEW_ID = 11;

const dropRequest: ChargeUpdate = (tx, charge) => saveCharge(tx, charge, NO_REQUEST);

/** The ledger cannot count a chargeback in another currency, so a refund could come on top of it. */
const stopsRefunds = (dispute: Dispute, { currency }: Charge): boolean =>
  dispute.state === 'taken' && (dispute.isOpen || dispute.currency !== currency);

function awaitDispute(ctx: Context): ChargeUpdate {
  return async (tx, charge) => {
    await settleAt(ctx, tx, charge, new Date(ctx.clock.now() + DISPUTE_WATCH_MS));
    if (charge.step !== 'await_dispute') await queueMoneyEmail(ctx, tx, charge);
    return saveCharge(tx, charge, { step: 'await_dispute', failedTries: 0, retryAt: null });
  };
}

/**
 * Part of a payment can be refunded twice, so a request id is not replaced unanswered. It is sent
 * again for whatever is overpaid by then, and Airwallex makes one refund of it at most.
 */
export const createRefund: Step = async (ctx, seen) => {
  const [requestId, intentId] = [requestIdOf(seen), intentIdOf(seen)];
  const { disputes, record } = await readReturns(ctx, intentId);
  const charge = await withCharge(ctx, seen, record);
  if (charge?.requestId !== requestId) return undefined;
  const amount = money(overpaidMinorOf(charge), charge.currency);
  if (amount.minor === 0) return dropRequest;
  if (disputes.some((dispute) => stopsRefunds(dispute, charge))) return awaitDispute(ctx);
  if (charge.step === 'await_dispute') {
    const unsettledSince = new Date(ctx.clock.now());
    return (tx, current) => saveCharge(tx, current, { step: 'refund', unsettledSince });
  }
  try {
    const request = { requestId, intentId, amount, credits: creditsOf(charge) };
    const refund = await ctx.processor.createRefund(request);
    return (tx, current) => recordRefund(ctx, tx, current, { ...refund, requestId });
  } catch (error) {
    if (!isProcessorError(error, 'conflict', 'rejected')) throw error;
    if ((await reviewPayment(ctx, charge))?.requestId !== requestId) return undefined;
    if (error.code === 'duplicate_request' && charge.failedTries < TRIES_BEFORE_NEW_ID) {
      throw new ProcessorError('rejected', error.code);
    }
    // The wait begins afresh, so that the refunds are read once more after all of it.
    return async (tx, current) => {
      const dropped = await saveCharge(tx, current, { ...NO_REQUEST, retryAt: null });
      return recordRejection(ctx, tx, dropped, error.code);
    };
  }
};
