import { fromDecimal } from '../../src/lib/domain/money';
import type { Account } from './account';
import { DECIMALS } from './currencies';
import { ApiError, newId, type Intent } from './objects';
import type { Webhooks } from './webhooks';

/** How an attempt to pay ends. */
export interface Verdict {
  /** The intent's status afterwards. */
  status: string;
  attemptStatus: string;
  failureCode?: string;
  /** Answers the confirm with a 400 of this code. */
  error?: string;
}

export const APPROVED: Verdict = { status: 'SUCCEEDED', attemptStatus: 'AUTHORIZED' };

export function declinedWith(code: string): Verdict {
  return {
    status: 'REQUIRES_PAYMENT_METHOD',
    attemptStatus: 'FAILED',
    failureCode: code,
    error: code,
  };
}

/** What every operation works on. */
export interface Gateway {
  account: Account;
  webhooks: Webhooks;
  /** The sandbox's clock, which deadlines follow. Other times are real, as the server expects. */
  now(): number;
  declining: boolean;
  /** Verdicts waiting for an order's next attempts, by its `merchant_order_id`. */
  scripts: Map<string, Verdict[]>;
  /** The status that a refund reaches as soon as it has been received. */
  refundsBecome: 'SETTLED' | 'ACCEPTED' | 'FAILED';
}

export function checkAmount(amount: number, currency: string): void {
  const decimals = DECIMALS.get(currency);
  if (decimals === undefined) throw new ApiError(400, 'currency_not_supported');
  if (amount < 0 || Number(amount.toFixed(decimals)) !== amount) {
    throw new ApiError(400, 'validation_error', { source: 'amount' });
  }
}

export function minorOf({ amount, currency }: Pick<Intent, 'amount' | 'currency'>): number {
  return fromDecimal(String(amount), currency).minor;
}

export function saveIntent({ account, webhooks }: Gateway, intent: Intent): Intent {
  account.put('intent', intent);
  webhooks.send(`payment_intent.${intent.status.toLowerCase()}`, intent);
  return intent;
}

export function requireStatus(intent: Intent, ...statuses: string[]): void {
  if (!statuses.includes(intent.status)) throw new ApiError(400, 'invalid_status_for_operation');
}

/** An attempt names these as they are, and gives any other reason only in its details. */
const OWN_FAILURE_CODES = ['provider_unavailable', 'system_unavailable'];

export function recordAttempt(gateway: Gateway, intent: Intent, verdict: Verdict): Intent {
  const { status, attemptStatus, failureCode, error } = verdict;
  const paid = status === 'SUCCEEDED';
  const responseCode = paid ? '00' : failureCode === 'issuer_declined' ? '05' : undefined;
  const attempt = {
    id: newId('att'),
    payment_intent_id: intent.id,
    status: attemptStatus,
    ...(failureCode && {
      failure_code: OWN_FAILURE_CODES.includes(failureCode) ? failureCode : 'authorization_failed',
      failure_details: { code: failureCode },
    }),
    provider_original_response_code: responseCode,
  };
  const challenge = { type: 'redirect_iframe', method: 'POST', url: 'https://bank.example/3ds' };
  const after = saveIntent(gateway, {
    ...intent,
    status,
    captured_amount: paid ? intent.amount : 0,
    latest_payment_attempt: attempt,
    next_action: status === 'REQUIRES_CUSTOMER_ACTION' ? challenge : undefined,
  });
  if (failureCode) {
    gateway.webhooks.send('payment_attempt.authorization_failed', attempt);
    gateway.webhooks.send('payment_intent.payment_failed', after);
  }
  if (error) throw new ApiError(400, error, { provider_original_response_code: responseCode });
  return after;
}
