import { bigint, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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

const identity = () => ({
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  fullName: text().notNull(),
  nationalIdSealed: text().notNull(),
  /** A keyed digest, for matching an applicant against kept debts. */
  nationalIdDigest: text().notNull(),
  birthDate: date().notNull(),
  licenceNumberSealed: text().notNull(),
  licenceExpiry: date().notNull(),
});

export const profiles = pgTable(
  'profiles',
  {
    ...identity(),
    /** Null once the rider has been erased. */
    phone: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId] }),
    index('profiles_national_id').on(table.nationalIdDigest),
  ],
);

/** Who the rider said they were for their sessions up to `lastSessionSeq`, since the row before. */
export const pastProfiles = pgTable(
  'past_profiles',
  { ...identity(), lastSessionSeq: bigint({ mode: 'number' }).notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.lastSessionSeq] }),
    index('past_profiles_national_id').on(table.nationalIdDigest),
  ],
);
