import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The Firebase uid. It and `email` are null once the rider has been erased. */
  authId: text().unique('users_auth_id'),
  email: text().unique('users_email'),
  /** A claim in every token. Raising it revokes them all without asking Firebase. */
  tokenGeneration: integer().notNull().default(0),
  createdAt: moment().notNull(),
});

export const profiles = pgTable(
  'profiles',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    fullName: text().notNull(),
    nationalIdSealed: text().notNull(),
    /** A keyed digest, for matching an applicant against kept debts. */
    nationalIdDigest: text().notNull(),
    birthDate: date().notNull(),
    /** Null once the rider has been erased. */
    phone: text(),
    licenceNumberSealed: text().notNull(),
    licenceExpiry: date().notNull(),
  },
  (table) => [index('profiles_national_id').on(table.nationalIdDigest)],
);
