import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { prepared, type Placeholders } from '../db/prepared';
import { users } from '../db/schema/riders';
import type { Authenticator } from '../http/access';
import { refuseOutage } from '../outage';
import type { VerifiedToken } from './identity';

/** Spares a signature check on each request. Revocation is not cached: it is read every time. */
const REMEMBER_MS = 5 * MINUTE_MS;
const REMEMBERED_TOKENS = 20_000;
const ID_TOKEN_LIFETIME_MS = HOUR_MS;

export type Claim = Pick<VerifiedToken, 'authId' | 'tokenGeneration'>;

/** Picks the token's user, unless the token has been revoked. */
export function signedInBy({ authId, tokenGeneration }: Placeholders<Claim>): SQL | undefined {
  // Compared as any number, so that one which the column cannot hold is a refusal and no error.
  return and(eq(users.authId, authId), eq(users.tokenGeneration, sql`${tokenGeneration}::numeric`));
}

export function claimOf({ principal }: FastifyRequest): Claim {
  if (principal?.kind !== 'rider-claim') throw new Error('This route takes no claim');
  return { authId: principal.authId, tokenGeneration: principal.tokenGeneration };
}

const findRider = prepared((db, claim: Placeholders<Claim>) =>
  db.select({ id: users.id }).from(users).where(signedInBy(claim)),
);

export function riderAuthenticators(ctx: Context): Record<'rider' | 'rider-claim', Authenticator> {
  const remembered = new LRUCache<string, VerifiedToken>({
    max: REMEMBERED_TOKENS,
    ttl: REMEMBER_MS,
  });

  async function verify(token: string): Promise<VerifiedToken | null> {
    // A restore may have lost a sign-out, which Firebase still knows of. So every token is judged
    // afresh, and Firebase is asked for as long as one from before the restore can last.
    const { restoreFoundAtMs } = ctx.heartbeat;
    const checkRevoked = ctx.clock.now() < restoreFoundAtMs + ID_TOKEN_LIFETIME_MS;
    const key = `${restoreFoundAtMs} ${token}`;
    const known = remembered.get(key);
    if (known && Date.now() < known.expiresAtMs) return known;
    const verified = await ctx.identity
      .verifyIdToken(token, checkRevoked)
      .catch(refuseOutage(ctx, 'firebase'));
    if (verified) remembered.set(key, verified);
    return verified;
  }

  return {
    async rider(token) {
      const verified = await verify(token);
      if (!verified) return null;
      const { authId, tokenGeneration, signedInAtMs } = verified;
      const [rider] = await findRider(ctx.db, { authId, tokenGeneration });
      return rider ? { kind: 'rider', userId: rider.id, signedInAtMs } : null;
    },
    async 'rider-claim'(token) {
      const verified = await verify(token);
      return verified && { kind: 'rider-claim', ...verified };
    },
  };
}
