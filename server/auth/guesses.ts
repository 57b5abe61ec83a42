import { and, eq, gt, gte, or, sql } from 'drizzle-orm';
import { HOUR_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { counters } from '../db/schema/sign-in';
import type { Db } from '../db/database';
import { countUse, Throttled, type RateRule } from '../http/rate-limit';
import { Refusal } from '../refusal';

/** Both are keyed digests. */
interface Guesser {
  address: string;
  network: string;
}

function limitsFor({ address, network }: Guesser): (RateRule & { subject: string })[] {
  const windowMs = HOUR_MS;
  return [
    { subject: address, name: `wrong-codes:${network}`, max: 5, windowMs, sliding: true },
    { subject: address, name: 'wrong-codes', max: 20, windowMs, sliding: true },
    // Stops one network from trying a few codes at each of many addresses. A carrier's riders
    // share an IP, so it is far above what their slips add up to.
    { subject: network, name: 'wrong-codes', max: 200, windowMs },
  ];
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
  const limits = limitsFor(guesser);
  const right = await ctx.db.transaction(async (tx) => {
    // Guesses at one address take turns, so that parallel ones cannot outrun the count.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${guesser.address}, 0))`);
    const nowMs = ctx.clock.now();
    const reached = limits.map(({ subject, name, max }) =>
      and(eq(counters.subject, subject), eq(counters.name, name), gte(counters.count, max)),
    );
    const [lock] = await tx
      .select({ until: counters.expiresAt })
      .from(counters)
      .where(and(or(...reached), gt(counters.expiresAt, new Date(nowMs))))
      .orderBy(sql`${counters.expiresAt} desc`);
    if (lock) throw new Throttled('code_locked', lock.until, nowMs);

    if (await isRight(tx)) return true;
    for (const limit of limits) await countUse(tx, limit.subject, limit, nowMs);
    return false;
  });
  if (!right) throw new Refusal('code_invalid');
}
