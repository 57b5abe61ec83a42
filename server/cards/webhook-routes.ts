import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { charges } from '../db/schema/billing';
import { cardSetups, customers, paymentMethods } from '../db/schema/cards';
import { route, type Api } from '../http/routes';
import { Refusal } from '../refusal';
import type { WebhookTopic } from '../settlement/processor';
import { queueReview } from '../settlement/review-trip';

async function finishSetups(ctx: Context, which: SQL): Promise<void> {
  const open = await ctx.db
    .select({ setupId: cardSetups.id })
    .from(cardSetups)
    .innerJoin(customers, eq(customers.userId, cardSetups.userId))
    .where(and(which, eq(cardSetups.withdrawn, false)));
  for (const job of open) await ctx.jobs.enqueue(ctx.db, 'finish-card-setup', job);
}

/** A webhook only starts a job that reads the processor, so a late or doubled one is harmless. */
async function actOn(ctx: Context, topic: WebhookTopic): Promise<void> {
  if (topic.about === 'consent') {
    const [card] = await ctx.db
      .select({ paymentMethodId: paymentMethods.id })
      .from(paymentMethods)
      .where(eq(paymentMethods.consentId, topic.consentId));
    if (card) return ctx.jobs.enqueue(ctx.db, 'review-card', card);
    // A consent that is no card's yet may be what one of its customer's open forms has obtained.
    return finishSetups(ctx, eq(customers.customerId, topic.customerId));
  }
  const [charge] = await ctx.db
    .select({ sessionId: charges.sessionId, step: charges.step })
    .from(charges)
    .where(eq(charges.intentId, topic.intentId));
  if (!charge) return finishSetups(ctx, eq(cardSetups.intentId, topic.intentId));
  const { sessionId, step } = charge;
  if (topic.about !== 'payment') await queueReview(ctx, sessionId);
  else if (step !== 'idle') await ctx.jobs.enqueue(ctx.db, 'settle-charge', { sessionId });
}

export function webhookRoutes(api: Api, ctx: Context): void {
  // A scope of its own, because the signature covers the bytes as they were sent.
  api.register((scope: Api, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, parsed) =>
      parsed(null, body),
    );
    route(scope, 'POST /webhooks/airwallex', {
      summary: 'Events from Airwallex, signed in x-signature and x-timestamp',
      access: 'public',
      async handle({ headers, body }) {
        const topic = Buffer.isBuffer(body) ? ctx.processor.readWebhook(headers, body) : 'forged';
        if (topic === 'forged') throw new Refusal('unauthorized');
        if (topic) await actOn(ctx, topic);
      },
    });
    done();
  });
}
