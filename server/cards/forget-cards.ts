import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { withRiderLock } from '../db/lock-rider';
import { cardSetups, customers, paymentMethods } from '../db/schema/cards';
import { listCards } from './cards';
import { isProcessorError } from '../settlement/processor';

/** The processor may give one method to two consents for the same card. */
async function disableMethodIfUnused(ctx: Context, userId: string, id: string): Promise<void> {
  const cards = await listCards(ctx.db, userId);
  if (cards.every((card) => card.providerMethodId !== id)) await ctx.processor.disableMethod(id);
}

/** Disables a removed card at the processor, then deletes what is left of it here. */
export async function disableCard(ctx: Context, paymentMethodId: string): Promise<void> {
  const byId = eq(paymentMethods.id, paymentMethodId);
  const [card] = await ctx.db.select().from(paymentMethods).where(byId);
  if (!card) return;
  await ctx.processor.disableConsent(card.consentId);
  await disableMethodIfUnused(ctx, card.userId, card.providerMethodId);
  await ctx.db.delete(paymentMethods).where(byId);
}

/** Closes a set-up that was never completed, and disables any consent that its form obtained. */
export async function withdrawSetup(ctx: Context, setupId: string): Promise<void> {
  const { processor } = ctx;
  const byId = eq(cardSetups.id, setupId);
  const [setup] = await ctx.db.update(cardSetups).set({ withdrawn: true }).where(byId).returning();
  if (!setup) return;
  const { userId, intentId } = setup;
  // Cancelled first, so that a form which is still open cannot obtain a consent afterwards.
  const intent = await processor
    .cancelIntent({ requestId: randomUUID(), intentId })
    .catch((error: unknown) => {
      if (!isProcessorError(error, 'conflict')) throw error;
      return processor.readIntent(intentId);
    });
  if (intent.state !== 'cancelled' && intent.state !== 'paid') {
    throw new Error('The card set-up is still in progress');
  }
  if (intent.consentId !== null) {
    await processor.disableConsent(intent.consentId);
    const { card } = await processor.readConsent(intent.consentId);
    if (card) await disableMethodIfUnused(ctx, userId, card.methodId);
  }
  await ctx.db.delete(cardSetups).where(byId);
}

/** For erasure, once the deletion request is `processing` and no card can be added. Safe to repeat. */
export async function forgetCards(ctx: Context, userId: string): Promise<void> {
  const { cards, setups } = await withRiderLock(ctx.db, userId, async (tx) => {
    return {
      cards: await tx
        .update(paymentMethods)
        .set({ isDefault: false, removedAt: new Date(ctx.clock.now()) })
        .where(eq(paymentMethods.userId, userId))
        .returning(),
      setups: await tx.select().from(cardSetups).where(eq(cardSetups.userId, userId)),
    };
  });
  for (const card of cards) await disableCard(ctx, card.id);
  for (const setup of setups) await withdrawSetup(ctx, setup.id);
  await ctx.db.delete(customers).where(eq(customers.userId, userId));
}
