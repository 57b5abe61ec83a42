import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import * as z from 'zod/mini';
import { MINUTE_MS } from '../../../src/lib/domain/time';
import type { WebhookTopic } from '../../settlement/processor';
import { parseJson } from './client';

/** Allows for slow delivery and for clocks that differ, and no more. */
const MAX_AGE_MS = 5 * MINUTE_MS;

/** Our own requests cause these, and every outcome has an event of its own besides. */
const ECHOES = /^(payment_intent\.(created|updated|requires_payment_method)|refund\.received)$/;

const event = z.object({
  name: z.string(),
  data: z.object({
    object: z.object({
      id: z.string(),
      payment_intent_id: z.nullish(z.string()),
      customer_id: z.nullish(z.string()),
    }),
  }),
});

function isGenuine(secret: string, headers: IncomingHttpHeaders, rawBody: Buffer): boolean {
  const timestamp = String(headers['x-timestamp']);
  const expected = createHmac('sha256', secret).update(timestamp).update(rawBody).digest();
  const given = Buffer.from(String(headers['x-signature']), 'hex');
  return (
    given.length === expected.length &&
    timingSafeEqual(given, expected) &&
    Math.abs(Date.now() - Number(timestamp)) <= MAX_AGE_MS
  );
}

export function readWebhook(
  secret: string,
  headers: IncomingHttpHeaders,
  rawBody: Buffer,
): WebhookTopic | 'forged' | null {
  if (!isGenuine(secret, headers, rawBody)) return 'forged';
  const parsed = parseJson(event, rawBody.toString());
  if (!parsed || ECHOES.test(parsed.name)) return null;
  const { id, payment_intent_id: parentId, customer_id: customerId } = parsed.data.object;
  const [resource] = parsed.name.split('.');
  if (resource === 'payment_intent') return { about: 'payment', intentId: id };
  if (resource === 'payment_consent') {
    return customerId ? { about: 'consent', consentId: id, customerId } : null;
  }
  if (!parentId) return null;
  if (resource === 'payment_dispute') return { about: 'dispute', intentId: parentId };
  return { about: resource === 'refund' ? 'refund' : 'payment', intentId: parentId };
}
