import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { users } from '../db/schema/riders';
import type { Authenticator } from '../http/access';
import { refuseOutage } from '../outage';
import type { VerifiedToken } from './identity';

/** Spares a signature check on each request. Revocation is not cached: it is read every time. */
const REMEMBER_MS = 5 * MINUTE_MS;
const REMEMBERED_TOKENS = 20_000;

export function riderAuthenticator(ctx: Context): Authenticator {
  const remembered = new LRUCache<string, VerifiedToken>({
    max: REMEMBERED_TOKENS,
    ttl: REMEMBER_MS,
  });
  const findRider = ctx.db
    .select({ id: users.id, tokenGeneration: users.tokenGeneration })
    .from(users)
    .where(eq(users.authId, sql.placeholder('authId')))
    .prepare('rider_by_auth_id');

  async function verify(token: string): Promise<VerifiedToken | null> {
    const known = remembered.get(token);
    if (known && Date.now() < known.expiresAtMs) return known;
    const verified = await ctx.identity.verifyIdToken(token).catch(refuseOutage(ctx, 'firebase'));
    if (verified) remembered.set(token, verified);
    return verified;
  }

  return async (token) => {
    const verified = await verify(token);
    if (!verified) return null;
    const [rider] = await findRider.execute({ authId: verified.authId });
    if (rider?.tokenGeneration !== verified.tokenGeneration) return null;
    return { kind: 'rider', userId: rider.id };
  };
}
