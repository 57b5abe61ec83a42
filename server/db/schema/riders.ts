import { sql } from 'drizzle-orm';
import { bigint, date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The Firebase uid. It and `email` are null once the rider has been erased. */
  authId: text().unique('users_auth_id'),
  email: text().unique('users_email'),
  /** A claim that every token must match. Signing out everywhere sets it to the time, in ms. */
  tokenGeneration: bigint({ mode: 'number' }).notNull().default(0),
  /** No link to a document that was made until then opens. */
  linksClosedAt: moment(),
  createdAt: moment().notNull(),
});

/** A former address, held only until it has been told of the change. */
export const addressChanges = pgTable(
  'address_changes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    oldEmail: text().notNull(),
    changedBy: text({ enum: ['rider', 'insurer'] }).notNull(),
    changedAt: moment().notNull(),
  },
  (table) => [index('address_changes_user').on(table.userId)],
);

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
    /** When the name, birth date or national id last became another. */
    identityChangedAt: moment(),
    /** The licence expiry that the rider has been written to about. */
    warnedOfExpiry: date(),
  },
  (table) => [
    primaryKey({ columns: [table.userId] }),
    index('profiles_national_id').on(table.nationalIdDigest),
    index('profiles_unwarned')
      .on(table.licenceExpiry)
      .where(sql`${table.warnedOfExpiry} is distinct from ${table.licenceExpiry}`),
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
