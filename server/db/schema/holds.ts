import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { HOLD_CAUSES } from '../../../src/lib/contract/hold';
import { cases } from './cases';
import { moment, sequence } from './columns';
import { users } from './riders';

/** A rider with any row here cannot switch cover on or renew it. */
export const holds = pgTable(
  'holds',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    cause: text({ enum: HOLD_CAUSES }).notNull(),
    /** The rider reads it. */
    reason: text().notNull(),
    /** The case whose outcome can lift it. None for a hold that the insurer placed. */
    caseId: uuid().references(() => cases.id),
    placedAt: moment().notNull(),
  },
  (table) => [index('holds_user').on(table.userId), uniqueIndex('holds_case').on(table.caseId)],
);
