import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment, sequence } from './columns';
import { insurerKeys } from './insurer';

export const AUDIT_ACTIONS = [
  'vehicle.approved',
  'vehicle.rejected',
  'vehicle.suspended',
  'photo.read',
  'config.changed',
  'webhook.set',
  'webhook.removed',
] as const;

/** What the insurer's keys did. A trigger keeps it append-only, so it outlives every erasure. */
export const auditLog = pgTable(
  'audit_log',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    at: moment().notNull(),
    keyId: uuid()
      .notNull()
      .references(() => insurerKeys.id),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    /** The vehicle or the photo. */
    subjectId: uuid(),
    detail: jsonb().$type<Record<string, string | number | null>>().notNull().default({}),
  },
  (table) => [
    uniqueIndex('audit_log_seq').on(table.seq),
    index('audit_log_subject').on(table.subjectId, table.seq),
    index('audit_log_key').on(table.keyId, table.seq),
  ],
);
