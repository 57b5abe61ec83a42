import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { cardSetups, customers, paymentMethods } from '../db/schema/cards';

// A webhook only starts a job that reads the processor, so a late or doubled one is harmless.

async function finishSetups(ctx: Context, which: SQL): Promise<void> {
  const open = await ctx.db
    .select({ setupId: cardSetups.id })
    .from(cardSetups)
    .innerJoin(customers, eq(customers.userId, cardSetups.userId))
    .where(and(which, eq(cardSetups.withdrawn, false)));
  for (const job of open) await ctx.jobs.enqueue(ctx.db, 'finish-card-setup', job);
}

/** A consent that is no card's yet may be what one of its customer's open forms has obtained. */
export async function followConsent(
  ctx: Context,
  { consentId, customerId }: { consentId: string; customerId: string },
): Promise<void> {
  const [card] = await ctx.db
    .select({ paymentMethodId: paymentMethods.id })
    .from(paymentMethods)
    .where(eq(paymentMethods.consentId, consentId));
  if (card) await ctx.jobs.enqueue(ctx.db, 'review-card', card);
  else await finishSetups(ctx, eq(customers.customerId, customerId));
}

/** Does nothing for an intent that is not a card's set-up. */
export function followSetupIntent(ctx: Context, intentId: string): Promise<void> {
  return finishSetups(ctx, eq(cardSetups.intentId, intentId));
}
