import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CHARGE_STATUSES } from '../../../src/lib/domain/session';
import { minorUnits, moment } from './columns';
import { users } from './riders';
import { sessions } from './sessions';

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export interface Refund {
  id: string;
  minor: number;
  status: 'accepted' | 'settled' | 'failed';
  /** When that status was learnt. */
  atMs: number;
}

/** One per session that has ended: what it should cost, and what has moved so far. */
export const charges = pgTable(
  'charges',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: userId(),
    currency: text().notNull(),
    dueMinor: minorUnits().notNull(),
    capturedMinor: minorUnits().notNull().default(0),
    refundedMinor: minorUnits().notNull().default(0),
    status: text({ enum: CHARGE_STATUSES }).notNull(),
    /** Declined and not yet paid, even while a retry is pending. It blocks activation. */
    isDebt: boolean().notNull().default(false),
    /** The latest intent. Another is made only once this one is known to be cancelled. */
    intentId: text(),
    /** The request that is out, or about to be. It is stored first, so it can be looked up. */
    step: text({ enum: ['idle', 'create', 'confirm', 'cancel', 'refund'] })
      .notNull()
      .default('idle'),
    requestId: uuid(),
    requestMinor: minorUnits().notNull().default(0),
    /** The card that the intent is confirmed with, until its answer has been recorded. */
    cardId: uuid(),
    /** A card that the rider asked to have tried, even though it may have failed before. */
    retryCardId: uuid(),
    refunds: jsonb().$type<Refund[]>().notNull().default([]),
    /** Since when money has been waiting to move. Null once paid, declined or refunded. */
    unsettledSince: moment(),
    /** When to look at the charge again. Null when there is nothing left to do or to watch. */
    checkAt: moment(),
    setbacks: integer().notNull().default(0),
    /** No new intent or refund is begun before this. */
    retryAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('charges_user').on(table.userId),
    index('charges_debts')
      .on(table.userId)
      .where(sql`${table.isDebt}`),
    index('charges_intent').on(table.intentId),
    index('charges_check')
      .on(table.checkAt)
      .where(sql`${table.checkAt} is not null`),
    index('charges_unsettled')
      .on(table.unsettledSince)
      .where(sql`${table.unsettledSince} is not null`),
  ],
);
export type ChargeRow = typeof charges.$inferSelect;
