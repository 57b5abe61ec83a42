import { money, toDecimal } from '../../src/lib/domain/money';
import { DAY_MS } from '../../src/lib/domain/time';
import type { Account } from './account';
import { checkAmount, minorOf, requireStatus, type Gateway } from './gateway';
import { ApiError, newId, timestamp, type Dispute, type Intent, type Refund } from './objects';

// The two ways in which a payment goes back: the merchant's refund, and the bank's dispute.

const RESPONSE_TIME_MS = 15 * DAY_MS;

export type DisputeTurn = Pick<Dispute, 'stage' | 'status'> & { currency?: string };
export const LOST: DisputeTurn = { stage: 'CHARGEBACK', status: 'LOST' };
export const OPEN: DisputeTurn = { stage: 'CHARGEBACK', status: 'REQUIRES_RESPONSE' };

export function holdsMoney({ stage, status }: Dispute): boolean {
  if (stage === 'RFI' || status === 'WON' || status === 'REVERSED') return false;
  return stage !== 'PRE_CHARGEBACK' || status === 'ACCEPTED';
}

export const isOpenChargeback = (dispute: Dispute): boolean =>
  holdsMoney(dispute) && ['REQUIRES_RESPONSE', 'CHALLENGED'].includes(dispute.status);

/** `asked`, or all that is left of the payment. It refuses more than that. */
function amountToReturn(account: Account, intent: Intent, asked: number | undefined): number {
  requireStatus(intent, 'SUCCEEDED');
  const { currency } = intent;
  const leftMinor = [
    ...account.list('refund', intent.id).filter(({ status }) => status !== 'FAILED'),
    ...account.list('dispute', intent.id).filter(holdsMoney),
  ]
    .filter((gone) => gone.currency === currency)
    .reduce((left, gone) => left - minorOf(gone), minorOf(intent));
  const amount = asked ?? Number(toDecimal(money(Math.max(0, leftMinor), currency)));
  checkAmount(amount, currency);
  if (amount === 0 || minorOf({ amount, currency }) > leftMinor) {
    throw new ApiError(400, 'amount_above_limit');
  }
  return amount;
}

export function saveRefund({ account, webhooks }: Gateway, refund: Refund): Refund {
  account.put('refund', refund);
  webhooks.send(`refund.${refund.status.toLowerCase()}`, refund);
  return refund;
}

export function makeRefund(
  gateway: Gateway,
  request: { request_id: string; payment_intent_id: string; amount?: number },
): Refund {
  const intent = gateway.account.get('intent', request.payment_intent_id);
  if (gateway.account.list('dispute', intent.id).some(isOpenChargeback)) {
    throw new ApiError(400, 'invalid_status_for_operation');
  }
  const refund = saveRefund(gateway, {
    ...request,
    id: newId('rfd'),
    amount: amountToReturn(gateway.account, intent, request.amount),
    currency: intent.currency,
    status: 'RECEIVED',
    // Finer than Airwallex's seconds, since one second here can be hours on the sandbox's clock.
    created_at: new Date().toISOString().replace('Z', '+0000'),
  });
  saveRefund(gateway, { ...refund, status: gateway.refundsBecome });
  return refund;
}

export function saveDispute({ account, webhooks }: Gateway, dispute: Dispute): Dispute {
  const saved = account.put('dispute', { ...dispute, updated_at: timestamp() });
  webhooks.send(`payment_dispute.${saved.status.toLowerCase()}`, saved);
  return saved;
}

export function makeDispute(
  gateway: Gateway,
  intent: Intent,
  amount: number | undefined,
  turn: DisputeTurn,
): Dispute {
  return saveDispute(gateway, {
    ...turn,
    id: newId('dst'),
    payment_intent_id: intent.id,
    merchant_order_id: intent.merchant_order_id,
    transaction_type: 'PAYMENT',
    amount: amountToReturn(gateway.account, intent, amount),
    currency: turn.currency ?? intent.currency,
    reason: { type: 'FRAUDULENT' },
    due_at: timestamp(gateway.now() + RESPONSE_TIME_MS),
    created_at: timestamp(),
    updated_at: timestamp(),
  });
}
