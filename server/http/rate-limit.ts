import { and, eq, gte, inArray, max, or, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { SECOND_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared, type Placeholders } from '../db/prepared';
import { counters } from '../db/schema/sign-in';
import { expirySweep } from '../jobs/expiry';
import type { Sweep } from '../jobs/sweep';
import { found, Refusal } from '../refusal';
import { riderId } from './access';
import { networkOf } from './client-address';

export interface RateRule {
  name: string;
  max: number;
  windowMs: number;
  /** The window starts again with each use, so reaching `max` blocks for the whole of it. */
  sliding?: boolean;
}

interface Count {
  count: number;
  expiresAt: Date;
}

interface Use {
  subject: string;
  name: string;
  now: Date;
  expiresAt: Date;
  sliding: boolean;
}

const addUse = prepared((db, { subject, name, now, expiresAt, sliding }: Placeholders<Use>) => {
  const live = sql`${counters.expiresAt} > ${now}`;
  return db
    .insert(counters)
    .values({ subject, name, count: 1, expiresAt })
    .onConflictDoUpdate({
      target: [counters.subject, counters.name],
      set: {
        count: sql`case when ${live} then ${counters.count} + 1 else 1 end`,
        expiresAt: sql`case when ${live} and not ${sliding} then ${counters.expiresAt} else excluded.expires_at end`,
      },
    })
    .returning({ count: counters.count, expiresAt: counters.expiresAt });
});

/** Adds one use in a single query, so that parallel calls each get a count of their own. */
export async function countUse(
  db: Db,
  subject: string,
  { name, windowMs, sliding = false }: RateRule,
  nowMs: number,
): Promise<Count> {
  const [now, expiresAt] = [new Date(nowMs), new Date(nowMs + windowMs)];
  return found((await addUse(db, { subject, name, now, expiresAt, sliding }))[0]);
}

/** A 429, with the time that the caller has to wait. */
export class Throttled extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(code: 'rate_limited' | 'code_locked', until: Date, nowMs: number) {
    super(code);
    this.retryAfterSeconds = Math.ceil((until.getTime() - nowMs) / SECOND_MS);
  }
}

export async function spend(
  ctx: Context,
  subject: string,
  rule: RateRule,
  db = ctx.db,
): Promise<void> {
  const nowMs = ctx.clock.now();
  const { count, expiresAt } = await countUse(db, subject, rule, nowMs);
  if (count > rule.max) throw new Throttled('rate_limited', expiresAt, nowMs);
}

/** Until when one of these rules is at its `max`. A time that has passed means that none is. */
export async function reachedUntilMs(db: Db, subject: string, rules: RateRule[]): Promise<number> {
  const reached = rules.map((rule) =>
    and(eq(counters.name, rule.name), gte(counters.count, rule.max)),
  );
  const [row] = await db
    .select({ until: max(counters.expiresAt) })
    .from(counters)
    .where(and(eq(counters.subject, subject), or(...reached)));
  return row?.until?.getTime() ?? 0;
}

export async function forgetCounts(tx: Db, subjects: string[]): Promise<void> {
  await tx.delete(counters).where(inArray(counters.subject, subjects));
}

export function counterSweeps(ctx: Context): Sweep[] {
  return [expirySweep(ctx, 'expired-counters', counters)];
}

export function networkDigest(ctx: Context, ip: string): string {
  return ctx.keyring.digest('network', networkOf(ip));
}

export function spendAsRider(
  ctx: Context,
  userId: string,
  rule: RateRule,
  db = ctx.db,
): Promise<void> {
  return spend(ctx, ctx.keyring.digest('rider', userId), rule, db);
}

/** A hook for a rider's route. */
export function limitRate(
  ctx: Context,
  rule: RateRule,
): (request: FastifyRequest) => Promise<void> {
  return (request) => spendAsRider(ctx, riderId(request), rule);
}
