import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { SCOPES } from '../../../src/lib/contract/back-office';
import { moment } from './columns';

/** A revoked key keeps its row, because the audit log names it. */
export const insurerKeys = pgTable('insurer_keys', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  sha256: text().notNull().unique('insurer_keys_sha256'),
  scopes: text({ enum: SCOPES }).array().notNull(),
  createdAt: moment().notNull(),
  revokedAt: moment(),
});

/** Where the insurer's webhooks go. At most one row. */
export const webhookEndpoint = pgTable(
  'webhook_endpoint',
  {
    only: boolean().primaryKey().default(true),
    url: text().notNull(),
    secretSealed: text().notNull(),
  },
  (table) => [check('webhook_endpoint_one_row', sql`${table.only}`)],
);
