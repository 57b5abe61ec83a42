import type { Context } from '../context';
import type { ChargeRow } from '../db/schema/billing';
import { readCharge, withCharge, type Charge } from './charge-record';
import { cancelIntent, confirmIntent, createIntent } from './intent-steps';
import { advance, NotYet, type Progress, type Step } from './plan';
import { isProcessorError, ProcessorError } from './processor';
import { createRefund } from './refund-steps';
import { findPayment } from './restore';
import { reviewPayment } from './review';
import { recordRejection, recordSetback } from './setbacks';

const STEPS: Record<Exclude<ChargeRow['step'], 'idle'>, Step> = {
  create: createIntent,
  confirm: confirmIntent,
  cancel: cancelIntent,
  refund: createRefund,
};

/** More than any honest run needs. It stops a processor whose lists lag from holding a worker. */
const MAX_STEPS = 16;

async function converge(ctx: Context, stored: Charge, review: boolean): Promise<void> {
  if (review && stored.capturedMinor === 0 && !stored.checkAt) return findPayment(ctx, stored);
  // The refund step reviews for itself.
  const toReview = stored.capturedMinor > 0 && stored.step === 'idle' && (review || stored.checkAt);
  const first = toReview ? await reviewPayment(ctx, stored) : stored;
  if (!first?.checkAt) return;
  let progress: Progress =
    first.step === 'idle' ? await advance(ctx, first) : { charge: first, unsent: false };

  for (let steps = 0; progress; steps += 1) {
    const { charge, unsent } = progress;
    const { step, requestId } = charge;
    if (step === 'idle' || requestId === null) return;
    if (steps === MAX_STEPS) throw new NotYet('too_many_steps');
    const change = await STEPS[step](ctx, { ...charge, requestId }, unsent);
    progress = await advance(ctx, charge, change);
  }
}

/**
 * Moves money until the net taken for a session equals what is due, or until it has to wait. Any
 * number of workers may run this at once, and any of them may die at any point. With `review`,
 * it reads Airwallex's record even of a charge that has settled.
 */
export async function settleCharge(ctx: Context, sessionId: string, review = false): Promise<void> {
  const charge = await readCharge(ctx.db, sessionId);
  if (!charge) return;
  try {
    await converge(ctx, charge, review);
  } catch (error) {
    if (!(error instanceof ProcessorError || error instanceof NotYet)) throw error;
    const reason = error instanceof NotYet ? error.message : error.code;
    const record = isProcessorError(error, 'rejected') ? recordRejection : recordSetback;
    await withCharge(ctx, charge, async (tx, current) => {
      const givenUpMeanwhile = current.capturedMinor === 0 && current.checkAt === null;
      return givenUpMeanwhile ? current : record(ctx, tx, current, reason);
    });
  }
}
