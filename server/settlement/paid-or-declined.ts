import type { SettlementContext } from './context';
import { lowerBill } from './amount-due';
import { NO_REQUEST, type LockedCharge } from './charge-record';
import { recordLostCredits } from './lost-credits';
import { payerOf } from './payer';
import type { Intent } from './processor';
import { hasDeclinedCharge } from './unsettled';

/** The decline code for a charge that no card was tried for. */
export const NO_USABLE_CARD = 'no_usable_card';

export async function recordPaid(
  ctx: SettlementContext,
  charge: LockedCharge,
  { id: intentId, amountMinor: minor, credits }: Intent,
): Promise<void> {
  const { tx, sessionId, userId, cardId, retryCardId } = charge;
  const card = cardId && intentId === charge.intentId ? charge.card : null;
  await charge.save({
    ...NO_REQUEST,
    intentId,
    status: 'paid',
    debtReason: null,
    cardId: null,
    retryCardId: null,
    failedTries: 0,
    retryAt: null,
  });
  await charge.post({ kind: 'payment', amountMinor: minor, providerId: intentId, card });
  // A card that covered one debt and not the next still needs the rider's attention.
  if (cardId && cardId === retryCardId && !(await hasDeclinedCharge(tx, userId))) {
    await ctx.setCardStatus(tx, cardId, 'valid');
  }
  await charge.addToTimeline('paid', minor, { intentId });
  await recordLostCredits(charge, credits, Math.max(0, charge.dueMinor - minor));
  if (minor >= charge.dueMinor) return;

  // Only a restored database bills more than was paid: it has forgotten the off that was charged.
  ctx.log.warn({ sessionId, intentId }, 'A trip had already been charged for less');
  await lowerBill(charge, minor);
}

/** The charge becomes a debt. It stays pending if the rider has meanwhile offered another card. */
export async function recordDeclined(
  ctx: SettlementContext,
  charge: LockedCharge,
  code: string,
): Promise<void> {
  const { tx, userId, intentId, cardId, dueMinor: minor } = charge;
  if (cardId) await ctx.setCardStatus(tx, cardId, 'failed');
  const retryCardId = charge.retryCardId === cardId ? null : charge.retryCardId;
  const waitsForRider = minor > 0 && !(await payerOf(ctx, tx, { userId, retryCardId }));
  const tried = code !== NO_USABLE_CARD;
  await charge.addToTimeline('declined', minor, { intentId, code });
  await charge.save({
    status: waitsForRider ? 'declined' : 'pending',
    debtReason: minor === 0 ? null : tried ? 'declined' : 'no_usable_card',
    retryCardId,
    cardId: null,
    ...(tried
      ? { declines: charge.declines + 1, declinedAt: new Date(ctx.clock.now()) }
      : { card: null }),
  });
}
