import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { CARD_STATUSES } from '../../../src/lib/contract/account';
import { moment, sequence } from './columns';
import { users } from './riders';

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const customers = pgTable('customers', {
  userId: userId().primaryKey(),
  customerId: text().notNull(),
});

/** A card form that was opened and not yet completed. Its id becomes the card's. */
export const cardSetups = pgTable(
  'card_setups',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userId(),
    intentId: text().notNull(),
    /** Being withdrawn at the processor, so it can no longer become a card. */
    withdrawn: boolean().notNull().default(false),
  },
  (table) => [index('card_setups_user').on(table.userId)],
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
