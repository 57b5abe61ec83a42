import { lte, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Sweep } from './sweep';

const BATCH_SIZE = 1000;

/** Deletes a table's rows once they have expired. */
export function expirySweep(
  ctx: Context,
  name: string,
  table: PgTable & { expiresAt: PgColumn },
): Sweep {
  return {
    name,
    everyMs: 5 * MINUTE_MS,
    async run() {
      const expired = lte(table.expiresAt, new Date(ctx.clock.now()));
      // Skipping locked rows keeps this from deadlocking with a request that is changing them.
      const batch = sql`select ctid from ${table} where ${expired} limit ${BATCH_SIZE} for update skip locked`;
      const removed = await ctx.db
        .delete(table)
        .where(sql`ctid = any(array(${batch}))`)
        .returning({ expiresAt: table.expiresAt });
      return removed.length === BATCH_SIZE;
    },
  };
}
