import { and, eq, isNull } from 'drizzle-orm';
import type { PaymentMethod } from '../../src/lib/contract/account';
import { isCardExpired, isCardUsable } from '../../src/lib/domain/card';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { withRiderLock } from '../db/lock-rider';
import { paymentMethods, type PaymentMethodRow } from '../db/schema/cards';
import { insurersToday } from '../policy/policy';
import { found, Refusal } from '../refusal';
import { payerOf } from '../settlement/payer';
import { retryUnpaidTrips } from '../settlement/retry';
import { hasUnpaidTrips } from '../settlement/unsettled';

/** The rider's cards, oldest first. There are never more than a few. */
export function listCards(db: Db, userId: string): Promise<PaymentMethodRow[]> {
  return db
    .select()
    .from(paymentMethods)
    .where(and(eq(paymentMethods.userId, userId), isNull(paymentMethods.removedAt)))
    .orderBy(paymentMethods.seq);
}

export async function setCardStatus(
  tx: Db,
  id: string,
  status: PaymentMethodRow['status'],
): Promise<void> {
  await tx.update(paymentMethods).set({ status }).where(eq(paymentMethods.id, id));
}

export async function setDefault(tx: Db, card: PaymentMethodRow): Promise<void> {
  const owned = eq(paymentMethods.userId, card.userId);
  await tx.update(paymentMethods).set({ isDefault: false }).where(owned);
  await tx
    .update(paymentMethods)
    .set({ isDefault: true, status: card.status })
    .where(and(owned, eq(paymentMethods.id, card.id)));
}

/** Makes the card the default, and has everything that the rider owes tried with it once. */
export async function payWith(
  ctx: Context,
  tx: Db,
  card: PaymentMethodRow,
): Promise<PaymentMethodRow> {
  await setDefault(tx, card);
  await retryUnpaidTrips(ctx, tx, card);
  return { ...card, isDefault: true };
}

/** Choosing a failed card is how a rider retries it. It is valid again once it has paid. */
export async function chooseDefaultCard(
  ctx: Context,
  userId: string,
  id: string,
): Promise<PaymentMethodRow> {
  const readCard = async (db: Db): Promise<PaymentMethodRow> =>
    found((await listCards(db, userId)).find((card) => card.id === id));

  const chosen = await readCard(ctx.db);
  if (isCardExpired(chosen, await insurersToday(ctx, ctx.db))) throw new Refusal('card_expired');
  // With nothing to pay, it is judged as a new card would be: by its consent.
  const { status, consentId } = chosen;
  const byConsent = status === 'failed' && !(await hasUnpaidTrips(ctx.db, userId));
  if (byConsent && !(await ctx.processor.urgent().readConsent(consentId)).chargeable) {
    throw new Refusal('card_not_verified');
  }
  return withRiderLock(ctx.db, userId, async (tx) => {
    const card = await readCard(tx);
    return payWith(ctx, tx, byConsent ? { ...card, status: 'valid' } : card);
  });
}

export function retryDebts(ctx: Context, userId: string): Promise<void> {
  return withRiderLock(ctx.db, userId, async (tx) => {
    if (!(await hasUnpaidTrips(tx, userId))) return;
    const card = (await listCards(tx, userId)).find(({ isDefault }) => isDefault);
    if (!card || !(await payerOf(ctx, tx, { userId, retryCardId: card.id }))) {
      throw new Refusal('card_required');
    }
    await retryUnpaidTrips(ctx, tx, card);
  });
}

/** Whether the rider has cover that is yet to be billed. Only cover knows, and it imports this folder. */
export type IsCovered = (tx: Db, userId: string) => Promise<boolean>;

export function removeCard(
  ctx: Context,
  userId: string,
  id: string,
  isCovered: IsCovered,
): Promise<void> {
  return withRiderLock(ctx.db, userId, async (tx) => {
    const cards = await listCards(tx, userId);
    const card = found(cards.find((candidate) => candidate.id === id));
    const others = cards.filter((other) => other !== card);
    const today = await insurersToday(ctx, tx);
    const valid = others.findLast((other) => isCardUsable(other, today));
    const successor = valid ?? others.at(-1);
    // Failed and expired cards are no substitute for the last one that works.
    const isLast = isCardUsable(card, today) ? !valid : !successor;
    if (isLast && ((await isCovered(tx, userId)) || (await hasUnpaidTrips(tx, userId)))) {
      throw new Refusal('last_card');
    }

    await tx
      .update(paymentMethods)
      .set({ isDefault: false, removedAt: new Date(ctx.clock.now()) })
      .where(eq(paymentMethods.id, id));
    await ctx.jobs.enqueue(tx, 'disable-card', { paymentMethodId: id });
    if (card.isDefault && successor) {
      await (valid ? payWith(ctx, tx, valid) : setDefault(tx, successor));
    }
  });
}

/** The processor's ids stay on the server. */
export function toPaymentMethod(row: PaymentMethodRow): PaymentMethod {
  const { id, userId, brand, last4, isDefault, status, expiresOn } = row;
  return { id, userId, brand, last4, isDefault, status, expiresOn };
}
