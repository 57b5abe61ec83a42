import type { SettlementContext } from './context';
import type { Db } from '../db/database';
import { lowerBill } from './amount-due';
import { NO_REQUEST, postEntry, recordChargeEvent, saveCharge, type Charge } from './charge-record';
import { recordLostCredits } from './lost-credits';
import { payerOf } from './payer';
import type { Intent } from './processor';
import { hasDeclinedCharge } from './unsettled';

/** The decline code for a charge that no card was tried for. */
export const NO_USABLE_CARD = 'no_usable_card';

export async function recordPaid(
  ctx: SettlementContext,
  tx: Db,
  charge: Charge,
  { id: intentId, amountMinor: minor, credits }: Intent,
): Promise<Charge> {
  const { sessionId, userId, cardId, retryCardId } = charge;
  const card = cardId && intentId === charge.intentId ? charge.card : null;
  let paid = await saveCharge(tx, charge, {
    ...NO_REQUEST,
    intentId,
    status: 'paid',
    debtReason: null,
    cardId: null,
    retryCardId: null,
    failedTries: 0,
    retryAt: null,
  });
  const payment = { kind: 'payment', amountMinor: minor, providerId: intentId, card } as const;
  paid = await postEntry(ctx, tx, paid, payment);
  // A card that covered one debt and not the next still needs the rider's attention.
  if (cardId && cardId === retryCardId && !(await hasDeclinedCharge(tx, userId))) {
    await ctx.setCardStatus(tx, cardId, 'valid');
  }
  await recordChargeEvent(ctx, tx, paid, 'paid', minor, { intentId });
  paid = await recordLostCredits(ctx, tx, paid, credits, Math.max(0, paid.dueMinor - minor));
  if (minor >= paid.dueMinor) return paid;

  // Only a restored database bills more than was paid: it has forgotten the off that was charged.
  ctx.log.warn({ sessionId, intentId }, 'A trip had already been charged for less');
  return lowerBill(ctx, tx, paid, minor);
}

/** The charge becomes a debt. It stays pending if the rider has meanwhile offered another card. */
export async function recordDeclined(
  ctx: SettlementContext,
  tx: Db,
  charge: Charge,
  code: string,
): Promise<Charge> {
  const { userId, intentId, cardId, dueMinor: minor } = charge;
  if (cardId) await ctx.setCardStatus(tx, cardId, 'failed');
  const retryCardId = charge.retryCardId === cardId ? null : charge.retryCardId;
  const waitsForRider = minor > 0 && !(await payerOf(ctx, tx, { userId, retryCardId }));
  const tried = code !== NO_USABLE_CARD;
  await recordChargeEvent(ctx, tx, charge, 'declined', minor, { intentId, code });
  return saveCharge(tx, charge, {
    status: waitsForRider ? 'declined' : 'pending',
    debtReason: minor === 0 ? null : tried ? 'declined' : 'no_usable_card',
    retryCardId,
    cardId: null,
    ...(tried
      ? { declines: charge.declines + 1, declinedAt: new Date(ctx.clock.now()) }
      : { card: null }),
  });
}
