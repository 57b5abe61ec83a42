import { and, eq, gt, or, sql } from 'drizzle-orm';
import { HOUR_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { counters } from '../db/schema/sign-in';
import { countUse, Throttled, type RateRule } from '../http/rate-limit';
import { Refusal } from '../refusal';

/** Both are keyed digests. */
interface Guesser {
  address: string;
  network: string;
}

type Limit = RateRule & { subject: string };

/**
 * A network past its own limit may be trying a few codes at each of many addresses. It may also be
 * a carrier with thousands of riders behind it, so it is left this many tries at each, not none.
 */
const TRIES_FROM_NOISY_NETWORK = 2;

function limitsFor({ address, network }: Guesser): Record<'here' | 'anywhere' | 'noise', Limit> {
  const windowMs = HOUR_MS;
  return {
    here: { subject: address, name: `wrong-codes:${network}`, max: 5, windowMs, sliding: true },
    anywhere: { subject: address, name: 'wrong-codes', max: 20, windowMs, sliding: true },
    noise: { subject: network, name: 'wrong-codes', max: 200, windowMs },
  };
}

/** Work on one address's codes takes turns, so that parallel guesses cannot outrun the count. */
export async function lockAddress(tx: Db, address: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${address}, 0))`);
}

/** When this guesser may next try. A time that has passed means now. */
async function lockedUntilMs(tx: Db, guesser: Guesser, nowMs: number): Promise<number> {
  const { here, anywhere, noise } = limitsFor(guesser);
  const named = [here, anywhere, noise].map(({ subject, name }) =>
    and(eq(counters.subject, subject), eq(counters.name, name)),
  );
  const counts = await tx
    .select()
    .from(counters)
    .where(and(or(...named), gt(counters.expiresAt, new Date(nowMs))));
  const reachedUntilMs = ({ subject, name, max }: Limit): number =>
    counts
      .find((row) => row.subject === subject && row.name === name && row.count >= max)
      ?.expiresAt.getTime() ?? 0;

  return Math.max(
    reachedUntilMs(here),
    reachedUntilMs(anywhere),
    Math.min(reachedUntilMs(noise), reachedUntilMs({ ...here, max: TRIES_FROM_NOISY_NETWORK })),
  );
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
  const right = await ctx.db.transaction(async (tx) => {
    await lockAddress(tx, guesser.address);
    const nowMs = ctx.clock.now();
    const untilMs = await lockedUntilMs(tx, guesser, nowMs);
    if (untilMs > nowMs) throw new Throttled('code_locked', new Date(untilMs), nowMs);

    if (await isRight(tx)) return true;
    for (const limit of Object.values(limitsFor(guesser))) {
      await countUse(tx, limit.subject, limit, nowMs);
    }
    return false;
  });
  if (!right) throw new Refusal('code_invalid');
}
