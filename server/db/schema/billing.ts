import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { CARD_STATUSES } from '../../../src/lib/contract/account';
import { CHARGE_STATUSES } from '../../../src/lib/domain/session';
import { minorUnits, moment, sequence } from './columns';
import { users } from './riders';
import { sessions } from './sessions';

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    userId: userId(),
    consentId: text().notNull().unique('payment_methods_consent'),
    providerMethodId: text().notNull(),
    brand: text().notNull(),
    last4: text().notNull(),
    isDefault: boolean().notNull(),
    status: text({ enum: CARD_STATUSES }).notNull(),
    removedAt: moment(),
  },
  (table) => [
    index('payment_methods_user').on(table.userId),
    uniqueIndex('payment_methods_one_default')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
  ],
);
export type PaymentMethodRow = typeof paymentMethods.$inferSelect;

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
    intentId: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('charges_user').on(table.userId),
    index('charges_debts')
      .on(table.userId)
      .where(sql`${table.isDebt}`),
  ],
);
export type ChargeRow = typeof charges.$inferSelect;
