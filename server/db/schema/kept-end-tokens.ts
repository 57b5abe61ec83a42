import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './sessions';

/** End tokens that phones may still hold from a retired secret, as hashes that end nothing. */
export const keptEndTokens = pgTable(
  'kept_end_tokens',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    sha256: text().primaryKey(),
  },
  (table) => [index('kept_end_tokens_session').on(table.sessionId)],
);
