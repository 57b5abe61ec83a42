import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { HOLD_CAUSES } from '../../../src/lib/contract/hold';
import { moment } from './columns';
import { users } from './riders';

/** A rider with a row here cannot switch cover on or renew it. */
export const holds = pgTable('holds', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  cause: text({ enum: HOLD_CAUSES }).notNull(),
  /** The rider reads it. */
  reason: text().notNull(),
  placedAt: moment().notNull(),
});
export type HoldRow = typeof holds.$inferSelect;
