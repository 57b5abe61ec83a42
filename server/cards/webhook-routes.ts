import { eq } from 'drizzle-orm';
import { empty } from '../../src/lib/contract/common';
import type { Context } from '../context';
import { charges } from '../db/schema/billing';
import type { Api } from '../http/routes';
import { Refusal } from '../refusal';
import { followConsent, followSetupIntent } from './card-events';
import type { WebhookTopic } from '../settlement/processor';
import { queueReview } from '../settlement/review-trip';

/** A webhook only starts a job that reads the processor, so a late or doubled one is harmless. */
async function actOn(ctx: Context, topic: WebhookTopic): Promise<void> {
  if (topic.about === 'consent') return followConsent(ctx, topic);
  const [charge] = await ctx.db
    .select({ sessionId: charges.sessionId, step: charges.step })
    .from(charges)
    .where(eq(charges.intentId, topic.intentId));
  if (!charge) return followSetupIntent(ctx, topic.intentId);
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
    scope.post(
      '/webhooks/airwallex',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Events from Airwallex, signed in x-signature and x-timestamp',
          response: { 200: empty },
        },
      },
      async ({ headers, body }) => {
        const topic = Buffer.isBuffer(body) ? ctx.processor.readWebhook(headers, body) : 'forged';
        if (topic === 'forged') throw new Refusal('unauthorized');
        if (topic) await actOn(ctx, topic);
        return {};
      },
    );
    done();
  });
}
