import { lte, sql } from 'drizzle-orm';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { counters, signInCodes } from '../db/schema/sign-in';
import type { Sweep } from '../jobs/sweep';

const BATCH_SIZE = 1000;

export function authSweeps(ctx: Context): Sweep[] {
  const expiry = (name: string, table: typeof counters | typeof signInCodes): Sweep => ({
    name,
    everyMs: 5 * MINUTE_MS,
    async run() {
      const expired = lte(table.expiresAt, new Date(ctx.clock.now()));
      // Skipping locked rows keeps this from deadlocking with a sign-in that is counting.
      const batch = sql`select ctid from ${table} where ${expired} limit ${BATCH_SIZE} for update skip locked`;
      const removed = await ctx.db
        .delete(table)
        .where(sql`ctid = any(array(${batch}))`)
        .returning({ expiresAt: table.expiresAt });
      return removed.length === BATCH_SIZE;
    },
  });
  return [expiry('expired-codes', signInCodes), expiry('expired-counters', counters)];
}
