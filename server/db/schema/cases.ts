import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { CASE_KINDS, CASE_STATUSES, type Evidence } from '../../../src/lib/contract/case';
import { moment, sequence } from './columns';
import { users } from './riders';

/** All that needs a person at the insurer. */
export const cases = pgTable(
  'cases',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    kind: text({ enum: CASE_KINDS }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Not a foreign key: a case outlives a failed trip that erasure deletes. */
    sessionId: uuid(),
    /** What tells it from the rider's other cases of its kind. */
    about: text().notNull(),
    status: text({ enum: CASE_STATUSES }).notNull().default('open'),
    openedAt: moment().notNull(),
    dueAt: moment(),
    evidence: jsonb().$type<Evidence>().notNull(),
    outcome: text(),
    note: text(),
    resolvedAt: moment(),
  },
  (table) => [
    uniqueIndex('cases_one_open')
      .on(table.userId, table.kind, table.about)
      .where(sql`${table.status} = 'open'`),
    uniqueIndex('cases_seq').on(table.seq),
    index('cases_status').on(table.status, table.seq),
    index('cases_kind').on(table.kind, table.seq),
    index('cases_kind_status').on(table.kind, table.status, table.seq),
    index('cases_user').on(table.userId, table.seq),
    index('cases_session').on(table.sessionId),
  ],
);
export type CaseRow = typeof cases.$inferSelect;
