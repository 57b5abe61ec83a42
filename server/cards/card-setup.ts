import { randomUUID } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import type { CardSetup } from '../../src/lib/contract/account';
import {
  hasUsableDefault,
  isCardExpired,
  lastDayOf,
  MAX_CARDS,
  warningDayOf,
} from '../../src/lib/domain/card';
import { HOUR_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { withRiderLock } from '../db/lock-rider';
import { cardSetups, customers, paymentMethods, type PaymentMethodRow } from '../db/schema/cards';
import { deletionRequests } from '../db/schema/privacy';
import { users } from '../db/schema/riders';
import { insurersToday, readPolicy } from '../policy/policy';
import { found, Refusal } from '../refusal';
import { listCards, payWith, setDefault } from './cards';
import { hasDebt } from '../ledger/conditions';
import type { Processor } from '../settlement/processor';

/** The form's secret lasts an hour. Another is left for a phone to report that it has finished. */
const SETUP_LIFETIME_MS = 2 * HOUR_MS;

async function refuseUnlessCardFits(db: Db, userId: string): Promise<void> {
  const erasing = and(eq(deletionRequests.userId, userId), ne(deletionRequests.status, 'received'));
  if ((await db.$count(deletionRequests, erasing)) > 0) throw new Refusal('deletion_requested');
  if ((await listCards(db, userId)).length >= MAX_CARDS) throw new Refusal('card_limit');
}

async function customerOf(db: Db, userId: string): Promise<string | undefined> {
  const [row] = await db.select().from(customers).where(eq(customers.userId, userId));
  return row?.customerId;
}

/** The secret is handed out only once its set-up is on record, so no consent can go unnoticed. */
export async function beginCardSetup(
  ctx: Context,
  userId: string,
  paysDebts: boolean,
): Promise<CardSetup> {
  await refuseUnlessCardFits(ctx.db, userId);
  const processor = ctx.processor.urgent();
  const id = randomUUID();
  const { currency } = await readPolicy(ctx.db);
  const customerId = (await customerOf(ctx.db, userId)) ?? (await processor.ensureCustomer(userId));
  const intent = await processor.createSetupIntent({ setupId: id, customerId, currency });

  await withRiderLock(ctx.db, userId, async (tx) => {
    await refuseUnlessCardFits(tx, userId);
    await tx.insert(customers).values({ userId, customerId }).onConflictDoNothing();
    await tx.insert(cardSetups).values({ id, userId, intentId: intent.intentId, paysDebts });
    const withdrawAt = new Date(ctx.clock.now() + SETUP_LIFETIME_MS);
    await ctx.jobs.enqueue(tx, 'withdraw-card-setup', { setupId: id }, withdrawAt);
  });
  return { id, currency, ...intent };
}

type VerifiedCard = Pick<
  PaymentMethodRow,
  'consentId' | 'providerMethodId' | 'brand' | 'last4' | 'expiresOn' | 'reviewOn'
>;

/** Nothing that the browser says is trusted: the consent is read from the processor. */
async function verifyCard(
  db: Db,
  processor: Processor,
  { userId, intentId }: { userId: string; intentId: string },
): Promise<VerifiedCard> {
  const { consentId } = await processor.readIntent(intentId);
  if (consentId === null) throw new Refusal('card_not_verified');
  const { chargeable, customerId, card } = await processor.readConsent(consentId);
  if (!chargeable || !card || customerId !== (await customerOf(db, userId))) {
    throw new Refusal('card_not_verified');
  }
  const { methodId: providerMethodId, brand, last4 } = card;
  const expiresOn = card.expiry && lastDayOf(card.expiry);
  const reviewOn = expiresOn && warningDayOf(expiresOn);
  return { consentId, providerMethodId, brand, last4, expiresOn, reviewOn };
}

export async function completeCardSetup(
  ctx: Context,
  userId: string,
  id: string,
  processor: Processor = ctx.processor.urgent(),
): Promise<PaymentMethodRow> {
  const open = and(
    eq(cardSetups.id, id),
    eq(cardSetups.userId, userId),
    eq(cardSetups.withdrawn, false),
  );
  const [setup] = await ctx.db.select().from(cardSetups).where(open);
  const verified = setup && (await verifyCard(ctx.db, processor, setup));

  return withRiderLock(ctx.db, userId, async (tx) => {
    const cards = await listCards(tx, userId);
    const [claimed] = await tx.delete(cardSetups).where(open).returning();
    if (!claimed || !verified) return found(cards.find((card) => card.id === id));

    await refuseUnlessCardFits(tx, userId);
    const today = await insurersToday(ctx, tx);
    if (isCardExpired(verified, today)) throw new Refusal('card_expired');
    const [inserted] = await tx
      .insert(paymentMethods)
      .values({ ...verified, id, userId, isDefault: false, status: 'valid' })
      .returning();
    const card = found(inserted);
    const isNeeded = !hasUsableDefault(cards, today);
    const inDebt = (await tx.$count(users, and(eq(users.id, userId), hasDebt(userId)))) > 0;
    if (claimed.paysDebts && (isNeeded || inDebt)) return payWith(ctx, tx, card);
    if (isNeeded) await setDefault(tx, card);
    return { ...card, isDefault: isNeeded };
  });
}

/** Saves the card, if the bank has accepted one, though no phone has come back to say so. */
export async function finishCardSetup(ctx: Context, setupId: string): Promise<void> {
  const [setup] = await ctx.db.select().from(cardSetups).where(eq(cardSetups.id, setupId));
  if (!setup) return;
  try {
    await completeCardSetup(ctx, setup.userId, setupId, ctx.processor);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
