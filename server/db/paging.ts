import { gt, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod/mini';
import type { Page } from '../../src/lib/contract/common';

const MAX_PAGE_SIZE = 200;
const LIMIT_MESSAGE = `Use a whole number from 1 to ${MAX_PAGE_SIZE}.`;

/** Spread into a list's query schema. A cursor is the `seq` of the last item of the page before. */
export const pageQuery = {
  cursor: z.optional(
    z.string().check(z.regex(/^\d{1,15}$/, 'Use the nextCursor of the page before.')),
  ),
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
  table: { seq: PgColumn },
  cursor: string | undefined,
  order: 'newest' | 'oldest',
): SQL | undefined {
  if (cursor === undefined) return undefined;
  return (order === 'newest' ? lt : gt)(table.seq, Number(cursor));
}

/** An item with its place in the list. The reply's schema leaves `seq` out. */
export type Sequenced<Item> = Item & { seq: number };

/** `items` was selected with `limit + 1`, and the extra one shows that a page follows. */
export function toPage<Item>(items: Sequenced<Item>[], limit: number): Page<Item> {
  const shown = items.slice(0, limit);
  return { items: shown, nextCursor: items.length > limit ? String(shown.at(-1)?.seq) : null };
}
