import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Endpoint, EndpointInput } from '../../src/lib/contract/configuration';
import { recordAudit } from '../audit/audit';
import type { Context } from '../context';
import { webhookEndpoint } from '../db/schema/insurer';
import { isLoopback } from '../loopback';
import { invalidField } from '../refusal';
import { OwnNetworkError, resolveEndpoint } from './webhook-address';

const SECRET_OWNER = 'webhook_endpoint.secret';
const SECRET_BYTES = 32;
const URL_MESSAGE = 'Use an https address with no user name or password in it.';

async function acceptUrl(ctx: Context, text: string): Promise<string> {
  const url = URL.canParse(text) ? new URL(text) : null;
  const isSandboxLoopback =
    ctx.config.mode === 'sandbox' && url?.protocol === 'http:' && isLoopback(url);
  if (!url || url.username || url.password || !(url.protocol === 'https:' || isSandboxLoopback)) {
    throw invalidField('url', URL_MESSAGE);
  }
  // A name that has no address yet is let through, because every delivery checks again.
  await resolveEndpoint(ctx.config, url).catch((error: unknown) => {
    if (error instanceof OwnNetworkError) throw invalidField('url', error.message);
  });
  return url.href;
}

export async function readEndpoint(ctx: Context): Promise<Endpoint | null> {
  const [row] = await ctx.db.select().from(webhookEndpoint);
  return row ? { url: row.url, secret: ctx.keyring.open(SECRET_OWNER, row.secretSealed) } : null;
}

/** Makes a new secret unless one is given. */
export async function setEndpoint(
  ctx: Context,
  input: EndpointInput,
  keyId: string,
): Promise<Endpoint> {
  const url = await acceptUrl(ctx, input.url);
  const secret = input.secret ?? `whsec_${randomBytes(SECRET_BYTES).toString('base64')}`;
  const row = { url, secretSealed: ctx.keyring.seal(SECRET_OWNER, secret) };
  await ctx.db.transaction(async (tx) => {
    await tx
      .insert(webhookEndpoint)
      .values(row)
      .onConflictDoUpdate({ target: webhookEndpoint.only, set: row });
    await recordAudit(tx, { at: new Date(ctx.clock.now()), keyId, action: 'webhook.set' });
  });
  return { url, secret };
}

export function removeEndpoint(ctx: Context, keyId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await tx.delete(webhookEndpoint);
    await recordAudit(tx, { at: new Date(ctx.clock.now()), keyId, action: 'webhook.removed' });
  });
}

/** Moves the secret to the current data key. Resolves to how many values it rewrote: 0 or 1. */
export async function resealWebhookSecret({
  db,
  keyring,
}: Pick<Context, 'db' | 'keyring'>): Promise<number> {
  const [row] = await db.select().from(webhookEndpoint);
  if (!row || row.secretSealed.startsWith(keyring.currentPrefix)) return 0;
  await db
    .update(webhookEndpoint)
    .set({ secretSealed: keyring.seal(SECRET_OWNER, keyring.open(SECRET_OWNER, row.secretSealed)) })
    .where(eq(webhookEndpoint.secretSealed, row.secretSealed));
  return 1;
}
