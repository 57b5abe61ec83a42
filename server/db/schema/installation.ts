import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, written at the first migration. */
export const installation = pgTable(
  'installation',
  {
    only: boolean().primaryKey().default(true),
    mode: text({ enum: ['sandbox', 'production'] }).notNull(),
  },
  (table) => [check('installation_one_row', sql`${table.only}`)],
);
