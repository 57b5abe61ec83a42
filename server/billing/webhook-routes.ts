import { and, eq, gt, isNotNull, or } from 'drizzle-orm';
import { empty } from '../../src/lib/contract/common';
import type { Context } from '../context';
import { charges } from '../db/schema/billing';
import type { Api } from '../http/routes';
import { Refusal } from '../refusal';
import type { WebhookTopic } from './processor';

/** A cue only starts a job that reads the processor, so a late, doubled or stale one is harmless. */
async function actOn(ctx: Context, topic: WebhookTopic): Promise<void> {
  if (topic.about === 'consent') return;
  const { intentId, about } = topic;
  const outstanding = isNotNull(charges.checkAt);
  const refunded = gt(charges.refundedMinor, 0);
  const [charge] = await ctx.db
    .select({ sessionId: charges.sessionId })
    .from(charges)
    .where(
      and(
        eq(charges.intentId, intentId),
        about === 'refund' ? or(outstanding, refunded) : outstanding,
      ),
    );
  if (charge) await ctx.jobs.enqueue(ctx.db, 'settle-charge', charge);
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
        const cue = Buffer.isBuffer(body) ? ctx.processor.readWebhook(headers, body) : 'forged';
        if (cue === 'forged') throw new Refusal('unauthorized');
        if (cue) await actOn(ctx, cue);
        return {};
      },
    );
    done();
  });
}
