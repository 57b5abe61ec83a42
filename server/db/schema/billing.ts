import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { DEBT_REASONS, PAYMENT_STATUSES, type CardName } from '../../../src/lib/contract/payment';
import { ENTRY_KINDS } from '../../../src/lib/domain/ledger';
import { minorUnits, moment, sequence } from './columns';
import { users } from './riders';
import { sessions } from './sessions';

/**
 * Every amount that billing knows. A trigger keeps it append-only. An entry outlives its session's
 * purge, so that a closed period keeps its totals, and then holds only a date, a kind and amounts.
 */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    at: moment().notNull(),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    amountMinor: minorUnits().notNull(),
    /** How much of the amount is premium tax. Null unless it changes the cost of a taxed trip. */
    taxMinor: minorUnits(),
    currency: text().notNull(),
    /** Airwallex's id for the intent, refund or dispute. */
    providerId: text(),
    reason: text(),
    card: jsonb().$type<CardName>(),
    /** When a credit was given without reading Airwallex. In real time, to compare with its own. */
    unreviewedAt: moment(),
  },
  (table) => [
    uniqueIndex('ledger_entries_seq').on(table.seq),
    index('ledger_entries_at').on(table.at, table.seq),
    index('ledger_entries_session').on(table.sessionId),
    index('ledger_entries_provider')
      .on(table.providerId)
      .where(sql`${table.providerId} is not null`),
    check('ledger_entries_positive', sql`${table.amountMinor} > 0`),
  ],
);

/** What a charge is doing. It has a job in every step but `idle`. */
const CHARGE_STEPS = [
  // Nothing is left to do. A declined charge rests here until its rider acts.
  'idle',
  // Money may have to move, and the next request has yet to be chosen.
  'plan',
  // That request to Airwallex is out, or about to be.
  'create',
  'confirm',
  'cancel',
  'refund',
  // A refund is due, and Airwallex makes none until a chargeback has been decided.
  'await_dispute',
  // A refund has been accepted, and can fail until it has settled.
  'watch_refund',
] as const;

/** The state of the work that moves a billed session's money. Its amounts are in the ledger. */
export const charges = pgTable(
  'charges',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    currency: text().notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    /** Set from a decline until payment, even while a retry is pending. It blocks activation. */
    debtReason: text({ enum: DEBT_REASONS }),
    declines: integer().notNull().default(0),
    declinedAt: moment(),
    /** The latest intent. Another is made only once this one is known to be cancelled. */
    intentId: text(),
    step: text({ enum: CHARGE_STEPS }).notNull().default('idle'),
    /** The step's request. It is stored before it is sent, so that it can be looked up. */
    requestId: uuid(),
    /** What the intent is for. */
    requestMinor: minorUnits().notNull().default(0),
    /** The card that the intent is confirmed with, until its answer has been recorded. */
    cardId: uuid(),
    /** The card last tried, as the rider knows it. It may since have been removed. */
    card: jsonb().$type<CardName>(),
    /** A card that the rider asked to have tried, even though it may have failed before. */
    retryCardId: uuid(),
    /** Since when money has been waiting to move. Null once paid, declined or refunded. */
    unsettledSince: moment(),
    /** How often in a row Airwallex gave no answer, or would not act. A decline is not counted. */
    failedTries: integer().notNull().default(0),
    /** No new intent or refund is begun before this. */
    retryAt: moment(),
    /** Why Airwallex would not take the charge or the refund, until it has. */
    rejectionCode: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('charges_user').on(table.userId),
    index('charges_debts')
      .on(table.userId)
      .where(sql`${table.debtReason} is not null`),
    index('charges_debts_seq')
      .on(table.seq)
      .where(sql`${table.debtReason} is not null`),
    index('charges_not_paid')
      .on(table.status, table.seq)
      .where(sql`${table.status} <> 'paid'`),
    index('charges_intent').on(table.intentId),
    index('charges_at_work')
      .on(table.unsettledSince)
      .where(sql`${table.step} <> 'idle'`),
  ],
);
export type ChargeRow = typeof charges.$inferSelect;

const ofCharge = () =>
  uuid()
    .notNull()
    .references(() => charges.sessionId, { onDelete: 'cascade' });

/** How far each of Airwallex's refunds has got, whoever made it. */
export const refunds = pgTable(
  'refunds',
  {
    id: text().primaryKey(),
    sessionId: ofCharge(),
    status: text({ enum: ['accepted', 'settled', 'failed'] }).notNull(),
    statusLearntAt: moment().notNull(),
  },
  (table) => [index('refunds_session').on(table.sessionId)],
);
export type RefundRow = typeof refunds.$inferSelect;

export const disputes = pgTable(
  'disputes',
  {
    id: text().primaryKey(),
    sessionId: ofCharge(),
    /** `inquiry`: the bank has only asked. `taken`: it has the money. `returned`: it gave way. */
    state: text({ enum: ['inquiry', 'taken', 'returned'] }).notNull(),
    /** By Airwallex's clock, so that an older reading never replaces a newer one. */
    updatedAt: moment().notNull(),
  },
  (table) => [index('disputes_session').on(table.sessionId)],
);
export type DisputeRow = typeof disputes.$inferSelect;

/** One row: how far Airwallex's lists have been read for what the ledger lacks. */
export const processorScan = pgTable('processor_scan', {
  id: integer().primaryKey().default(1),
  /** By Airwallex's clock. */
  readUpTo: moment(),
  dueAt: moment(),
});
