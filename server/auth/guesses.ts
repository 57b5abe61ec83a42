import { randomUUID } from 'node:crypto';
import { and, desc, eq, gt, like, sql } from 'drizzle-orm';
import { HOUR_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { counters } from '../db/schema/sign-in';
import { countUse, reachedUntilMs, Throttled, type RateRule } from '../http/rate-limit';
import { Refusal } from '../refusal';

interface Guesser {
  /** A keyed digest, as `network` is. */
  address: string;
  network: string;
  /** Names a phone that has signed in to this address before. */
  knownPhone?: string;
}

/**
 * An address has at most two live codes, so a guess has 2 chances in a million. In any hour a
 * network gets these 80, and 20 more with phones that an address knows: 100 × 2 is 1 in 5,000.
 */
const WRONG_CODES_PER_NETWORK = 80;
const NETWORK_ENTRY = 'wrong-code:';

const lockout = (name: string, max: number): RateRule => ({
  name,
  max,
  windowMs: HOUR_MS,
  sliding: true,
});

/** Known phones share no count with strangers, so no stranger can lock them out. */
function lockoutsOf({ network, knownPhone }: Guesser): RateRule[] {
  return knownPhone
    ? [lockout(`wrong-codes:${knownPhone}`, 5), lockout('wrong-codes-of-known-phones', 20)]
    : [lockout(`wrong-codes:${network}`, 5), lockout('wrong-codes', 20)];
}

/** Work on one address or network waits its turn, so parallel calls cannot outrun a count. */
export async function takeTurn(tx: Db, digest: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${digest}, 0))`);
}

/**
 * Each wrong code is an entry that lasts an hour. One count for the hour would allow twice the
 * limit around the moment that it starts again.
 */
async function networkLockedUntilMs(tx: Db, network: string, nowMs: number): Promise<number> {
  await takeTurn(tx, network);
  const entries = and(eq(counters.subject, network), like(counters.name, `${NETWORK_ENTRY}%`));
  const [nextToExpire] = await tx
    .select()
    .from(counters)
    .where(and(entries, gt(counters.expiresAt, new Date(nowMs))))
    .orderBy(desc(counters.expiresAt))
    .offset(WRONG_CODES_PER_NETWORK - 1)
    .limit(1);
  return nextToExpire?.expiresAt.getTime() ?? 0;
}

/**
 * Refuses a guess that is locked out or wrong, and counts a wrong one. A locked-out guess is not
 * counted, so one network cannot lock an address for everyone.
 */
export async function judgeGuess(
  ctx: Context,
  guesser: Guesser,
  isRight: (tx: Db) => Promise<boolean>,
): Promise<void> {
  const { address, network, knownPhone } = guesser;
  const lockouts = lockoutsOf(guesser);
  const right = await ctx.db.transaction(async (tx) => {
    await takeTurn(tx, address);
    const nowMs = ctx.clock.now();
    const untilMs = Math.max(
      await reachedUntilMs(tx, address, lockouts),
      knownPhone ? 0 : await networkLockedUntilMs(tx, network, nowMs),
    );
    if (untilMs > nowMs) throw new Throttled('code_locked', new Date(untilMs), nowMs);

    if (await isRight(tx)) return true;
    for (const rule of lockouts) await countUse(tx, address, rule, nowMs);
    if (!knownPhone) await countUse(tx, network, lockout(NETWORK_ENTRY + randomUUID(), 1), nowMs);
    return false;
  });
  if (!right) throw new Refusal('code_invalid');
}
