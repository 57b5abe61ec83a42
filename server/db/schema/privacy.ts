import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    /** False when staff have asked that the rider get no e-mail at all, as after a death. */
    notify: boolean().notNull().default(true),
    /** When the request became `done`. The retention period runs from here. */
    erasedAt: moment(),
    /** The rider had cover, and the records of it have not been purged yet. */
    recordsKept: boolean().notNull().default(false),
    /** Of a secret that the asking phone made, with which it can read the status when signed out. */
    receiptSha256: text(),
    /** The closed account's address, held only until it has been told that erasure is done. */
    lastEmailTo: text(),
  },
  (table) => [
    uniqueIndex('deletion_requests_user').on(table.userId),
    uniqueIndex('deletion_requests_seq').on(table.seq),
    index('deletion_requests_status').on(table.status, table.seq),
    index('deletion_requests_receipt').on(table.receiptSha256),
    index('deletion_requests_last_email')
      .on(table.erasedAt)
      .where(sql`${table.lastEmailTo} is not null`),
    index('deletion_requests_kept')
      .on(table.erasedAt)
      .where(sql`${table.recordsKept}`),
  ],
);
export type DeletionRequestRow = typeof deletionRequests.$inferSelect;
