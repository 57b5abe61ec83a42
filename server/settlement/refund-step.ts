import { overpaidMinorOf } from '../../src/lib/domain/ledger';
import { money } from '../../src/lib/domain/money';
import { HOUR_MS } from '../../src/lib/domain/time';
import { NO_REQUEST, settleAt, withCharge, type Charge, type ChargeUpdate } from './charge-record';
import { recordRejection } from './failed-tries';
import { creditsOf } from './lost-credits';
import { dropRequest, requestIdOf, type Step } from './plan';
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

/** The ledger cannot count a chargeback in another currency, so a refund could come on top of it. */
const stopsRefunds = (dispute: Dispute, { currency }: Charge): boolean =>
  dispute.state === 'taken' && (dispute.isOpen || dispute.currency !== currency);

const awaitDispute: ChargeUpdate = async (charge) => {
  await settleAt(charge, new Date(charge.ctx.clock.now() + DISPUTE_WATCH_MS));
  if (charge.step !== 'await_dispute') await charge.emailRider();
  await charge.save({ step: 'await_dispute', failedTries: 0, retryAt: null });
};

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
  if (disputes.some((dispute) => stopsRefunds(dispute, charge))) return awaitDispute;
  if (charge.step === 'await_dispute') {
    const unsettledSince = new Date(ctx.clock.now());
    return (current) => current.save({ step: 'refund', unsettledSince });
  }
  try {
    const request = { requestId, intentId, amount, credits: creditsOf(charge) };
    const refund = await ctx.processor.createRefund(request);
    return (current) => recordRefund(current, { ...refund, requestId });
  } catch (error) {
    if (!isProcessorError(error, 'conflict', 'rejected')) throw error;
    if ((await reviewPayment(ctx, charge))?.requestId !== requestId) return undefined;
    if (error.code === 'duplicate_request' && charge.failedTries < TRIES_BEFORE_NEW_ID) {
      throw new ProcessorError('rejected', error.code);
    }
    // The wait begins afresh, so that the refunds are read once more after all of it.
    return async (current) => {
      await current.save({ ...NO_REQUEST, retryAt: null });
      await recordRejection(current, error.code);
    };
  }
};
