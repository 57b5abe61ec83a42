import { and, eq, sql } from 'drizzle-orm';
import type { CardName } from '../../src/lib/contract/payment';
import { isCardExpired } from '../../src/lib/domain/card';
import { calendarDateAt } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared, type Placeholders } from '../db/prepared';
import { type ChargeRow } from '../db/schema/billing';
import { customers, paymentMethods } from '../db/schema/cards';
import { policy } from '../db/schema/policy';

export interface Payer {
  cardId: string;
  card: CardName;
  customerId: string;
  consentId: string;
  methodId: string;
}

const selectDefaultCard = prepared((db, { userId }: Placeholders<{ userId: string }>) =>
  db
    .select({ card: paymentMethods, customerId: customers.customerId, timeZone: policy.timeZone })
    .from(paymentMethods)
    .innerJoin(customers, eq(customers.userId, paymentMethods.userId))
    .crossJoin(policy)
    .where(and(eq(paymentMethods.userId, userId), sql`${paymentMethods.isDefault}`)),
);

/** The default card, unless it has expired, or has failed and the rider has not asked for it again. */
export async function payerOf(
  { clock }: Context,
  db: Db,
  charge: Pick<ChargeRow, 'userId' | 'retryCardId'>,
): Promise<Payer | null> {
  const [row] = await selectDefaultCard(db, { userId: charge.userId });
  if (!row) return null;
  const { card, customerId, timeZone } = row;
  if (isCardExpired(card, calendarDateAt(clock.now(), timeZone))) return null;
  if (card.status === 'failed' && card.id !== charge.retryCardId) return null;
  return {
    cardId: card.id,
    card: { brand: card.brand, last4: card.last4 },
    customerId,
    consentId: card.consentId,
    methodId: card.providerMethodId,
  };
}
