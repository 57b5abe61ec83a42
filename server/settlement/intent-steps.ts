import { money } from '../../src/lib/domain/money';
import type { SettlementContext } from './context';
import { NO_REQUEST, readCharge, type Charge, type ChargeUpdate } from './charge-record';
import { recordDeclined, recordPaid } from './paid-or-declined';
import { creditsOf } from './lost-credits';
import { payerOf, type Payer } from './payer';
import { dropRequest, requestIdOf, storeRequest, type Step } from './plan';
import { isProcessorError, ProcessorError, type Intent } from './processor';
import { intentIdOf, toFoundPayment } from './read-returns';
import { recordFailedTry } from './failed-tries';

// Why a session is never charged twice: only the stored intent is ever confirmed, an intent can be
// paid only once, and it is replaced only after the processor has shown it cancelled. Each intent
// gets one attempt, so any attempt found on it is the answer to our one confirm.

/**
 * An id that is refused as used, with nothing to show for it, may be another worker's in flight or
 * be missing from a lagging list. If that lasts, a request that failed has used it up.
 */
const TRIES_BEFORE_NEW_ID = 2;

const toCancel: ChargeUpdate = (charge) => storeRequest(charge, 'cancel');

function toDeclined(ctx: SettlementContext, code: string): ChargeUpdate {
  return (charge) => recordDeclined(ctx, charge, code).then(() => toCancel(charge));
}

/** What follows from an intent that has been tried or closed. */
async function concluded(ctx: SettlementContext, intent: Intent): Promise<ChargeUpdate> {
  if (intent.state === 'paid') return toFoundPayment(ctx, intent);
  if (intent.state !== 'failed' && intent.state !== 'cancelled')
    throw new ProcessorError('unknown', intent.state);
  return async (charge) => {
    if (charge.cardId && intent.declineCode) await recordDeclined(ctx, charge, intent.declineCode);
    else if (charge.step === 'confirm') await recordFailedTry(charge, 'attempt_interrupted');
    if (intent.state === 'failed') return toCancel(charge);
    await charge.addToTimeline('intent_cancelled', intent.amountMinor, { intentId: intent.id });
    await charge.save({ ...NO_REQUEST, cardId: null });
  };
}

function adopt({ id: intentId, amountMinor, state }: Intent): ChargeUpdate {
  return async (charge) => {
    const payer = await payerOf(charge.ctx, charge.tx, charge);
    await storeRequest(charge, state === 'open' ? 'confirm' : 'cancel', {
      intentId,
      requestMinor: amountMinor,
      cardId: payer?.cardId ?? null,
      card: payer?.card ?? null,
    });
    await charge.addToTimeline('intent_created', amountMinor, { intentId });
  };
}

/** A list may lag, and show as live an intent that has been cancelled. Each is read to be sure. */
export async function findLiveIntent(
  { processor }: SettlementContext,
  sessionId: string,
): Promise<Intent | undefined> {
  const isLive = ({ state }: Intent): boolean => state !== 'cancelled';
  const listed = (await processor.findIntents(sessionId)).filter(isLive);
  const live = (await Promise.all(listed.map(({ id }) => processor.readIntent(id)))).filter(isLive);
  return live.find(({ state }) => state !== 'open') ?? live[0];
}

export const createIntent: Step = async (ctx, charge) => {
  const { sessionId, requestMinor, currency } = charge;
  // Even a first request looks: a database restored from a backup has forgotten what it charged.
  const earlier = await findLiveIntent(ctx, sessionId);
  if (earlier?.state === 'paid') return toFoundPayment(ctx, earlier);
  if (earlier) return adopt(earlier);

  const payer = await payerOf(ctx, ctx.db, charge);
  // Starting over is safe: should the request still arrive, its intent is never confirmed.
  if (!payer || requestMinor !== charge.dueMinor) return dropRequest;
  const { customerId } = payer;
  const amount = money(requestMinor, currency);
  try {
    const request = { requestId: requestIdOf(charge), amount, credits: creditsOf(charge) };
    return adopt(await ctx.processor.createIntent({ ...request, sessionId, customerId }));
  } catch (error) {
    if (!isProcessorError(error, 'conflict')) throw error;
    const made = await findLiveIntent(ctx, sessionId);
    if (made) return adopt(made);
    if (charge.failedTries < TRIES_BEFORE_NEW_ID) throw error;
    return (current) => recordFailedTry(current, error.code).then(() => dropRequest(current));
  }
};

/** The payer, if the stored confirm is still for the right amount and the right card. */
async function payerIfCurrent(ctx: SettlementContext, charge: Charge): Promise<Payer | null> {
  const current = await readCharge(ctx.db, charge.sessionId);
  if (current?.requestId !== charge.requestId || current.dueMinor !== charge.requestMinor) {
    return null;
  }
  const payer = await payerOf(ctx, ctx.db, current);
  return payer?.cardId === charge.cardId ? payer : null;
}

export const confirmIntent: Step = async (ctx, charge, unsent) => {
  const { processor } = ctx;
  const intentId = intentIdOf(charge);
  if (!unsent) {
    const intent = await processor.readIntent(intentId);
    if (intent.state !== 'open') return concluded(ctx, intent);
  }
  const payer = await payerIfCurrent(ctx, charge);
  if (!payer) return toCancel;
  try {
    const requestId = requestIdOf(charge);
    const intent = await processor.confirmIntent({ requestId, intentId, ...payer });
    if (intent.state === 'paid') return (current) => recordPaid(ctx, current, intent);
    return concluded(ctx, intent);
  } catch (error) {
    if (isProcessorError(error, 'declined')) return toDeclined(ctx, error.code);
    if (!isProcessorError(error, 'conflict', 'rejected')) throw error;

    const intent = await processor.readIntent(intentId);
    if (intent.state !== 'open') return concluded(ctx, intent);
    // No code is documented for a disabled consent, so the consent itself is asked.
    const { chargeable } = await processor.readConsent(payer.consentId);
    if (!(await payerIfCurrent(ctx, charge))) return toCancel;
    if (!chargeable) return toDeclined(ctx, 'consent_unusable');
    if (error.kind === 'rejected' || charge.failedTries < TRIES_BEFORE_NEW_ID) throw error;
    return (current) => recordFailedTry(current, error.code).then(() => toCancel(current));
  }
};

export const cancelIntent: Step = async (ctx, charge, unsent) => {
  const { processor } = ctx;
  const intentId = intentIdOf(charge);
  try {
    const intent = await processor.cancelIntent({ requestId: requestIdOf(charge), intentId });
    return concluded(ctx, intent);
  } catch (error) {
    if (!isProcessorError(error, 'conflict', 'rejected')) throw error;
    const intent = await processor.readIntent(intentId);
    if (intent.state !== 'open' && intent.state !== 'failed') return concluded(ctx, intent);
    // Cancelling twice does no harm, so an id that was used up is simply replaced.
    if (error.kind === 'conflict' && !unsent) return toCancel;
    throw error;
  }
};
