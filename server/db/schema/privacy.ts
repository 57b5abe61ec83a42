import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { DELETION_STATUSES } from '../../../src/lib/contract/account';
import { moment, sequence } from './columns';
import { users } from './riders';

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: text({ enum: DELETION_STATUSES }).notNull(),
    requestedAt: moment().notNull(),
    processAfter: moment().notNull(),
  },
  (table) => [
    uniqueIndex('deletion_requests_user').on(table.userId),
    index('deletion_requests_due').on(table.status, table.processAfter),
  ],
);
export type DeletionRequestRow = typeof deletionRequests.$inferSelect;
