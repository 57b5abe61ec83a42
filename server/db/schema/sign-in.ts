import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';
import { users } from './riders';

/** The codes e-mailed to each address. Both are held as keyed digests. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    addressDigest: text().notNull(),
    codeDigest: text().notNull(),
    purpose: text().notNull(),
    /** A hash of the attempt that spent the code, which alone may repeat it. */
    usedBy: text(),
    expiresAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.addressDigest, table.codeDigest] }),
    index('sign_in_codes_expiry').on(table.expiresAt),
  ],
);

/** The reusable sign-in code for the app stores' reviewers. It holds one row, or none. */
export const reviewCodes = pgTable('review_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeSha256: text().notNull(),
  createdAt: moment().notNull(),
});

/** What rate limits and sign-in locks count, shared by every instance. */
export const counters = pgTable(
  'counters',
  {
    /** A keyed digest of an e-mail address, a network or a rider's id. */
    subject: text().notNull(),
    name: text().notNull(),
    count: integer().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subject, table.name] }),
    index('counters_expiry').on(table.expiresAt),
  ],
);
