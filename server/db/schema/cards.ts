import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { CARD_STATUSES } from '../../../src/lib/contract/account';
import { moment, sequence } from './columns';
import { users } from './riders';

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const customers = pgTable(
  'customers',
  { userId: userId().primaryKey(), customerId: text().notNull() },
  (table) => [index('customers_customer').on(table.customerId)],
);

/** A card form that was opened and not yet completed. Its id becomes the card's. */
export const cardSetups = pgTable(
  'card_setups',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userId(),
    intentId: text().notNull(),
    /** Being withdrawn at the processor, so it can no longer become a card. */
    withdrawn: boolean().notNull().default(false),
    /** False when the rider was told that nothing would be charged. */
    paysDebts: boolean().notNull().default(true),
  },
  (table) => [
    index('card_setups_user').on(table.userId),
    index('card_setups_intent').on(table.intentId),
  ],
);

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
    /** The card's last good day. Null until it has been read from the processor. */
    expiresOn: date(),
    /** When to read the processor's record of it again. */
    reviewOn: date(),
    /** The expiry that the rider has been written to about. */
    warnedOfExpiryOn: date(),
    removedAt: moment(),
  },
  (table) => [
    index('payment_methods_user').on(table.userId),
    index('payment_methods_review')
      .on(table.reviewOn)
      .where(sql`${table.reviewOn} is not null`),
    uniqueIndex('payment_methods_one_default')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
  ],
);
export type PaymentMethodRow = typeof paymentMethods.$inferSelect;
