import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';

/** The codes mailed to each address, one live for each use. Both are held as keyed digests. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    addressDigest: text().notNull(),
    codeDigest: text().notNull(),
    /** With the server's secret it gives the code, so that the same one can be mailed again. */
    seed: uuid().notNull().defaultRandom(),
    /** A hash of the attempt that spent the code, which alone may repeat it. */
    usedBy: text(),
    expiresAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.addressDigest, table.codeDigest] }),
    index('sign_in_codes_expiry').on(table.expiresAt),
  ],
);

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
