import type { LookupAddress } from 'node:dns';
import http from 'node:http';
import https from 'node:https';
import type { LookupFunction } from 'node:net';
import { eq } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';
import * as z from 'zod/mini';
import { insurerEvent } from '../../src/lib/contract/event';
import type { Context } from '../context';
import { events } from '../db/schema/events';
import { withSubjects } from './events';
import { resolveEndpoint } from './webhook-address';
import { readEndpoint } from './webhook-endpoint';

/** The shortest wait that Standard Webhooks recommends, and well inside a job's two minutes. */
const DELIVERY_TIMEOUT_MS = 15_000;

/** Resolves to the status. It follows no redirect, and connects to `addresses` alone. */
function post(
  url: URL,
  addresses: LookupAddress[],
  { headers, body }: { headers: Record<string, string>; body: string },
): Promise<number> {
  const options = {
    method: 'POST',
    headers,
    signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    autoSelectFamily: true,
    lookup: ((_host, _options, done) => done(null, addresses)) satisfies LookupFunction,
  };
  return new Promise((resolve, reject) => {
    (url.protocol === 'https:' ? https : http)
      .request(url, options, (response) => resolve(response.resume().statusCode ?? 500))
      .on('error', reject)
      .end(body);
  });
}

/** Throws to have it tried again. */
export async function deliverEvent(ctx: Context, id: string): Promise<void> {
  const endpoint = await readEndpoint(ctx);
  if (!endpoint) return;
  const stored = await ctx.db.select().from(events).where(eq(events.id, id));
  const [event] = await withSubjects(ctx, stored);
  // These two say that their subject has gone, so they are sent without it.
  const saysGone = event?.type === 'deletion.withdrawn' || event?.type === 'vehicle.deleted';
  if (!event?.data && !saysGone) return;

  const url = new URL(endpoint.url);
  const addresses = await resolveEndpoint(ctx.config, url);
  const body = JSON.stringify(z.parse(insurerEvent, event));
  // Real time even in the sandbox, because the receiver checks it against its own clock.
  const sentAt = new Date();
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'pay-per-use-vehicle',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(endpoint.secret).sign(id, sentAt, body),
  };
  const status = await post(url, addresses, { headers, body });
  if (status >= 300) throw new Error(`The insurer’s endpoint answered ${status}`);
}
