import { sql } from 'drizzle-orm';
import { bigint, boolean, check, pgTable } from 'drizzle-orm/pg-core';
import { moment } from './columns';

/** One row. The photo store holds a copy, which a restore of the database does not take back. */
export const heartbeat = pgTable(
  'heartbeat',
  {
    only: boolean().primaryKey().default(true),
    /** The latest beat, by the database's clock, so that instances need not agree. It only rises. */
    atMs: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [check('heartbeat_one_row', sql`${table.only}`)],
);

/** Each time that the database was found, or said, to have lost time. */
export const restores = pgTable('restores', {
  /** The last beat that the database kept, and the last one that we know it had. */
  lostFrom: moment().primaryKey(),
  lostUntil: moment().notNull(),
  foundAt: moment().notNull(),
  /** Every trip that was open has been made unconfirmed. */
  mended: boolean().notNull().default(false),
});
export type RestoreRow = typeof restores.$inferSelect;
