import { sql } from 'drizzle-orm';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';
import { users } from './riders';

/** A row is written before its file and removed after it, so no file is ever unaccounted for. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Set while nothing refers to the photo. A sweep removes it after this moment. */
    discardAt: moment(),
  },
  (table) => [
    index('photos_user').on(table.userId),
    index('photos_discard')
      .on(table.discardAt)
      .where(sql`${table.discardAt} is not null`),
  ],
);
