import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import * as z from 'zod/mini';
import type { Page } from '../../src/lib/contract/common';

const MAX_PAGE_SIZE = 200;
const LIMIT_MESSAGE = `Use a whole number from 1 to ${MAX_PAGE_SIZE}.`;

/** Spread into a list's query schema. A cursor is the id of the last item of the page before. */
export const pageQuery = {
  cursor: z.optional(z.uuid('Use the nextCursor of the page before.')),
  limit: z._default(
    z.pipe(
      z.coerce.number(LIMIT_MESSAGE),
      z.int(LIMIT_MESSAGE).check(z.gte(1, LIMIT_MESSAGE), z.lte(MAX_PAGE_SIZE, LIMIT_MESSAGE)),
    ),
    50,
  ),
};

/** The rows after the cursor's, in a list ordered by `seq`. It costs the same on any page. */
export function afterCursor(
  table: PgTable & { seq: PgColumn },
  cursor: string | undefined,
  order: 'newest' | 'oldest',
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const position = sql`(select last.seq from ${table} last where last.id = ${cursor})`;
  return order === 'newest' ? sql`${table.seq} < ${position}` : sql`${table.seq} > ${position}`;
}

/** `items` was selected with `limit + 1`, and the extra one shows that a page follows. */
export function toPage<Item extends { id: string }>(items: Item[], limit: number): Page<Item> {
  const shown = items.slice(0, limit);
  return { items: shown, nextCursor: items.length > limit ? (shown.at(-1)?.id ?? null) : null };
}
