import { sql } from 'drizzle-orm';
import { boolean, check, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { charges, type ChargeRow } from './billing';
import { moment } from './columns';

/** What the rider's last e-mail about a trip's money said, so that each change is told once. */
export const moneyEmails = pgTable('money_emails', {
  sessionId: uuid()
    .primaryKey()
    .references(() => charges.sessionId, { onDelete: 'cascade' }),
  lastSaid: jsonb().$type<EmailedMoney>().notNull(),
});

export interface EmailedMoney {
  status: ChargeRow['status'];
  billedMinor: number;
  dueMinor: number;
  refundedMinor: number;
  chargedBackMinor: number;
  credits: number;
  declines: number;
  debtReason: ChargeRow['debtReason'];
}

/** How far the e-mails about new terms have got. At most one row, and none once all are queued. */
export const termsAnnouncement = pgTable(
  'terms_announcement',
  {
    only: boolean().primaryKey().default(true),
    publishedAt: moment().notNull(),
    afterUserId: uuid(),
  },
  (table) => [check('terms_announcement_one_row', sql`${table.only}`)],
);
