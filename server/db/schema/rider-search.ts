import { customType, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

/** Sorted by its bytes, so that all terms with one beginning lie together in the index. */
const term = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/**
 * What a rider can be found by. Triggers on `users` and `profiles` keep it, so it follows every
 * change and erasure. The function `rider_search_terms_of` says which terms a rider has.
 */
export const riderSearchTerms = pgTable(
  'rider_search_terms',
  { term: term().notNull(), userId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.term, table.userId] }),
    index('rider_search_terms_user').on(table.userId, table.term),
  ],
);
