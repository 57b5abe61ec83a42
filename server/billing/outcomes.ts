import { eq } from 'drizzle-orm';
import { HOUR_MS, SECOND_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { type ChargeRow } from '../db/schema/billing';
import { paymentMethods, type PaymentMethodRow } from '../db/schema/cards';
import { IDLE, note, saveCharge } from './charge-record';
import { payerOf } from './payer';
import { hasDeclinedCharge } from './unsettled';

const FIRST_RETRY_MS = 5 * SECOND_MS;
const LONGEST_RETRY_MS = HOUR_MS;
/** Airwallex answers in seconds, so money that has waited this long needs a person. */
const STUCK_AFTER_MS = HOUR_MS;

async function markCard(tx: Db, id: string, status: PaymentMethodRow['status']): Promise<void> {
  await tx.update(paymentMethods).set({ status }).where(eq(paymentMethods.id, id));
}

export async function recordPaid(
  ctx: Context,
  tx: Db,
  charge: ChargeRow,
  capturedMinor: number,
): Promise<ChargeRow> {
  const { sessionId, userId, intentId, cardId, retryCardId } = charge;
  const paid = await saveCharge(tx, charge, {
    ...IDLE,
    capturedMinor,
    status: 'paid',
    isDebt: false,
    cardId: null,
    retryCardId: null,
    setbacks: 0,
    retryAt: null,
  });
  // A card that covered one debt and not the next still needs the rider's attention.
  if (cardId && cardId === retryCardId && !(await hasDeclinedCharge(tx, userId))) {
    await markCard(tx, cardId, 'valid');
  }
  if (capturedMinor < charge.dueMinor) {
    ctx.log.error({ sessionId, intentId }, 'A trip had already been charged for less');
  }
  const detail = { intentId };
  await note(ctx, tx, charge, { subject: 'charge', event: 'paid', minor: capturedMinor, detail });
  if (charge.dueMinor > 0) await ctx.jobs.enqueue(tx, 'rider-mail', { kind: 'receipt', sessionId });
  return paid;
}

/** The charge becomes a debt. It stays pending if the rider has meanwhile offered another card. */
export async function recordDeclined(
  ctx: Context,
  tx: Db,
  charge: ChargeRow,
  code: string,
): Promise<ChargeRow> {
  const { sessionId, userId, intentId, cardId, dueMinor } = charge;
  if (cardId) await markCard(tx, cardId, 'failed');
  const retryCardId = charge.retryCardId === cardId ? null : charge.retryCardId;
  const isDebt = dueMinor > 0;
  const waitsForRider = isDebt && !(await payerOf(tx, { userId, retryCardId }));
  const detail = { intentId, code };
  await note(ctx, tx, charge, { subject: 'charge', event: 'declined', minor: dueMinor, detail });
  if (waitsForRider) await ctx.jobs.enqueue(tx, 'rider-mail', { kind: 'declined', sessionId });
  const status = waitsForRider ? 'declined' : 'pending';
  return saveCharge(tx, charge, { status, isDebt, retryCardId, cardId: null });
}

/** Puts the charge off, for twice as long each time. `reason` is a code, fit for the log. */
export async function recordSetback(
  ctx: Context,
  tx: Db,
  charge: ChargeRow,
  reason: string,
): Promise<ChargeRow> {
  const { sessionId, intentId, step, setbacks, unsettledSince } = charge;
  const nowMs = ctx.clock.now();
  // Jobs that webhooks start between two retries do not lengthen the wait.
  if (charge.retryAt && charge.retryAt.getTime() > nowMs) {
    return saveCharge(tx, charge, { checkAt: charge.retryAt });
  }
  const fields = { sessionId, intentId, step, reason };
  if (unsettledSince && nowMs - unsettledSince.getTime() >= STUCK_AFTER_MS) {
    ctx.log.error({ ...fields, unsettledSince }, 'A charge is stuck');
  } else {
    ctx.log.warn(fields, 'A charge will be tried again');
  }
  const waitMs = Math.min(FIRST_RETRY_MS * 2 ** setbacks, LONGEST_RETRY_MS);
  const retryAt = new Date(nowMs + waitMs);
  return saveCharge(tx, charge, { setbacks: setbacks + 1, retryAt, checkAt: retryAt });
}
