import { randomUUID } from 'node:crypto';
import * as z from 'zod/mini';
import { isProcessorError, type Processor } from '../../settlement/processor';
import type { Config } from '../../config';
import { createClient, type Call, type Client } from './client';
import { collect, disputePages, numberedPages, within } from './lists';
import { deniedEndpoints } from './probe';
import { consent, intent, refund, toMajor, toMetadata } from './replies';
import { readWebhook } from './webhook';

const PRODUCT = { name: 'Vehicle insurance for one trip', sku: 'trip-cover', type: 'service' };

const withId = z.object({ id: z.string() });

function processorOver(client: Client, webhookSecret: string, urgent: boolean): Processor {
  const call = <Reply>(request: Omit<Call<Reply>, 'urgent'>): Promise<Reply> =>
    client({ ...request, urgent });

  /** The status is refused when it is disabled already, and also while it is still being verified. */
  async function disable(collection: string, id: string): Promise<void> {
    const body = { request_id: randomUUID() };
    try {
      await call({ path: `/${collection}/:id/disable`, id, body, reply: withId });
    } catch (error) {
      if (!isProcessorError(error, 'conflict')) throw error;
      const reply = z.object({ status: z.string() });
      const { status } = await call({ path: `/${collection}/:id`, id, reply });
      if (status !== 'DISABLED' && !status.startsWith('REQUIRES_')) throw error;
    }
  }

  return {
    urgent: () => processorOver(client, webhookSecret, true),

    deniedEndpoints: () => deniedEndpoints(client),

    // Customers cannot be deleted, so Airwallex is told nothing but our own id for the rider.
    async ensureCustomer(userId) {
      const identity = { merchant_customer_id: userId };
      const body = { request_id: randomUUID(), ...identity };
      try {
        return (await call({ path: '/customers/create', body, reply: withId })).id;
      } catch (error) {
        if (!isProcessorError(error, 'conflict')) throw error;
        const [existing] = await collect(numberedPages(call, '/customers', identity, withId));
        if (!existing) throw error;
        return existing.id;
      }
    },
    async createSetupIntent({ setupId, customerId, currency }) {
      const created = await call({
        path: '/payment_intents/create',
        body: {
          request_id: setupId,
          merchant_order_id: `card-${setupId}`,
          customer_id: customerId,
          amount: 0,
          currency,
        },
        reply: z.object({ id: z.string(), client_secret: z.string() }),
      });
      return { intentId: created.id, clientSecret: created.client_secret };
    },
    readConsent: (id) => call({ path: '/payment_consents/:id', id, reply: consent }),
    disableConsent: (id) => disable('payment_consents', id),
    disableMethod: (id) => disable('payment_methods', id),

    createIntent: ({ requestId, sessionId, customerId, amount, credits }) =>
      call({
        path: '/payment_intents/create',
        body: {
          request_id: requestId,
          merchant_order_id: sessionId,
          customer_id: customerId,
          amount: toMajor(amount),
          currency: amount.currency,
          metadata: toMetadata(credits),
          // For Airwallex's fraud checks, which expect to be told what is bought.
          order: { products: [{ ...PRODUCT, quantity: 1, unit_price: toMajor(amount) }] },
        },
        reply: intent,
      }),
    findIntents: (sessionId) =>
      collect(numberedPages(call, '/payment_intents', { merchant_order_id: sessionId }, intent)),
    readIntent: (id) => call({ path: '/payment_intents/:id', id, reply: intent }),
    confirmIntent: ({ requestId, intentId, customerId, consentId, methodId }) =>
      call({
        path: '/payment_intents/:id/confirm',
        id: intentId,
        body: {
          request_id: requestId,
          customer_id: customerId,
          payment_consent_id: consentId,
          payment_method: { id: methodId },
          triggered_by: 'merchant',
        },
        reply: intent,
      }),
    cancelIntent: ({ requestId, intentId }) =>
      call({
        path: '/payment_intents/:id/cancel',
        id: intentId,
        body: { request_id: requestId },
        reply: intent,
      }),

    createRefund: ({ requestId, intentId, amount, credits }) =>
      call({
        path: '/refunds/create',
        body: {
          request_id: requestId,
          payment_intent_id: intentId,
          amount: toMajor(amount),
          metadata: toMetadata(credits),
        },
        reply: refund,
      }),
    findRefunds: (intentId) =>
      collect(numberedPages(call, '/refunds', { payment_intent_id: intentId }, refund)),
    findDisputes: (intentId) => collect(disputePages(call, { payment_intent_id: intentId })),

    intentsMadeIn: (span) =>
      numberedPages(call, '/payment_intents', within('created_at', span), intent),
    refundsMadeIn: (span) => numberedPages(call, '/refunds', within('created_at', span), refund),
    disputesChangedIn: (span) => disputePages(call, within('updated_at', span)),

    readWebhook: (headers, rawBody) => readWebhook(webhookSecret, headers, rawBody),
  };
}

export function createAirwallexProcessor(config: Config['airwallex']): Processor {
  return processorOver(createClient(config), config.webhookSecret, false);
}
