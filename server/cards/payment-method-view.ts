import type { PaymentMethod } from '../../src/lib/contract/account';
import type { PaymentMethodRow } from '../db/schema/cards';

/** The processor's ids stay on the server. */
export function toPaymentMethod(row: PaymentMethodRow): PaymentMethod {
  const { id, userId, brand, last4, isDefault, status, expiresOn } = row;
  return { id, userId, brand, last4, isDefault, status, expiresOn };
}
