import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { DOCUMENT_KINDS } from '../../../src/lib/contract/document';
import { moment } from './columns';
import { users } from './riders';

/** Lets whoever holds a link open one document. It stores nothing of what the document says. */
export const documentLinks = pgTable(
  'document_links',
  {
    /** SHA-256 of the link's secret. */
    digest: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    /** The trip of a certificate or a receipt. */
    sessionId: uuid(),
    /** The year of a statement. */
    year: integer(),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [
    index('document_links_user').on(table.userId),
    index('document_links_expiry').on(table.expiresAt),
  ],
);
export type DocumentLinkRow = typeof documentLinks.$inferSelect;
