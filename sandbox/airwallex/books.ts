import { money, toDecimal } from '../../src/lib/domain/money';
import type { Account } from './account';
import { minorOf } from './gateway';
import type { Intent } from './objects';
import { holdsMoney, isOpenChargeback } from './returns';

export interface Movement {
  kind: 'charge' | 'refund' | 'chargeback';
  sessionId: string;
  amount: string;
  currency: string;
  /** Set on a chargeback that the bank has yet to decide. */
  open?: true;
}

function movement(
  kind: Movement['kind'],
  intent: Intent,
  moved: Pick<Intent, 'amount' | 'currency'>,
): Movement {
  const { currency } = moved;
  const amount = toDecimal(money(minorOf(moved), currency));
  return { kind, sessionId: intent.merchant_order_id, amount, currency };
}

/** The money that has moved, oldest first. A saved card, a failed refund and a won dispute move none. */
export function booksOf(account: Account): Movement[] {
  const books: Movement[] = [];
  for (const [kind, object] of account.everything()) {
    if (kind === 'intent' && object.captured_amount > 0) {
      books.push(movement('charge', object, object));
    } else if (kind === 'refund' && object.status !== 'FAILED') {
      books.push(movement('refund', account.get('intent', object.payment_intent_id), object));
    } else if (kind === 'dispute' && holdsMoney(object)) {
      const taken = movement('chargeback', account.get('intent', object.payment_intent_id), object);
      books.push(isOpenChargeback(object) ? { ...taken, open: true } : taken);
    }
  }
  return books;
}
