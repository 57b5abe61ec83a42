import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';
import { users } from './riders';

/** Letters about the insurer's decisions that wait to be sent. A later one replaces its topic's. */
export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    topic: text().notNull(),
    kind: text({
      enum: ['approved', 'rejected', 'suspended', 'repriced', 'held', 'released', 'terms'],
    }).notNull(),
    vehicleId: uuid(),
  },
  (table) => [uniqueIndex('notices_topic').on(table.userId, table.topic)],
);
export type NoticeRow = typeof notices.$inferSelect;

/** How far the letters about new terms have got. At most one row, and none once all are queued. */
export const termsAnnouncement = pgTable(
  'terms_announcement',
  {
    only: boolean().primaryKey().default(true),
    publishedAt: moment().notNull(),
    afterUserId: uuid(),
  },
  (table) => [check('terms_announcement_one_row', sql`${table.only}`)],
);
