import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';
import { type ChargeRow } from '../db/schema/billing';
import { customers, paymentMethods } from '../db/schema/cards';

export interface Payer {
  cardId: string;
  customerId: string;
  consentId: string;
  methodId: string;
}

const selectDefaultCard = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db
    .select({ card: paymentMethods, customerId: customers.customerId })
    .from(paymentMethods)
    .innerJoin(customers, eq(customers.userId, paymentMethods.userId))
    .where(and(eq(paymentMethods.userId, userId), sql`${paymentMethods.isDefault}`)),
);

/** The default card, unless it has failed and the rider has not asked for it to be tried again. */
export async function payerOf(
  db: Db,
  charge: Pick<ChargeRow, 'userId' | 'retryCardId'>,
): Promise<Payer | null> {
  const [row] = await selectDefaultCard(db, { userId: charge.userId });
  if (!row) return null;
  const { card, customerId } = row;
  if (card.status === 'failed' && card.id !== charge.retryCardId) return null;
  return {
    cardId: card.id,
    customerId,
    consentId: card.consentId,
    methodId: card.providerMethodId,
  };
}
