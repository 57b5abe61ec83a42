import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { AUDIT_ACTIONS } from '../../../src/lib/contract/back-office';
import { moment, sequence } from './columns';
import { insurerKeys } from './insurer';

/** What the insurer's keys did. A trigger keeps it append-only, so it outlives every erasure. */
export const auditLog = pgTable(
  'audit_log',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    at: moment().notNull(),
    /** Null for what was done without a key: all that concerns the review code. */
    keyId: uuid().references(() => insurerKeys.id),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    /** Of what the action begins with. An identity goes by its rider's id. */
    subjectId: uuid(),
    detail: jsonb().$type<Record<string, string | number | null>>().notNull().default({}),
  },
  (table) => [
    uniqueIndex('audit_log_seq').on(table.seq),
    index('audit_log_subject').on(table.subjectId, table.seq),
    index('audit_log_key').on(table.keyId, table.seq),
  ],
);
