import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { EVENT_TYPES } from '../../../src/lib/contract/back-office';
import { moment, sequence } from './columns';

/** What the insurer is told. Ids only, so that an event outlives its subject's erasure. */
export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    /** Its place in the list, given once it has committed. `seq` is taken before that. */
    position: bigint({ mode: 'number' }),
    type: text({ enum: EVENT_TYPES }).notNull(),
    subjectId: uuid().notNull(),
    at: moment().notNull(),
  },
  (table) => [
    uniqueIndex('events_position')
      .on(table.position)
      .where(sql`${table.position} is not null`),
    index('events_unplaced')
      .on(table.seq)
      .where(sql`${table.position} is null`),
  ],
);
