import { randomBytes } from 'node:crypto';

// Airwallex's objects, as its API returns them.

export interface Customer {
  id: string;
  merchant_customer_id: string;
}

export interface Method {
  id: string;
  customer_id: string;
  type: 'card';
  status: 'CREATED' | 'DISABLED';
  card: { brand: string; bin: string; last4: string; expiry_month?: string; expiry_year?: string };
}

export interface Consent {
  id: string;
  customer_id: string;
  status: string;
  next_triggered_by: string;
  merchant_trigger_reason?: string;
  payment_method: Pick<Method, 'id' | 'type' | 'card'>;
}

export interface Attempt {
  id: string;
  payment_intent_id: string;
  status: string;
  failure_code?: string;
  failure_details?: { code: string };
  provider_original_response_code?: string;
}

export interface Intent {
  id: string;
  /** That of the last operation. */
  request_id: string;
  merchant_order_id: string;
  customer_id?: string;
  amount: number;
  captured_amount: number;
  currency: string;
  status: string;
  client_secret: string;
  created_at: string;
  payment_consent_id?: string;
  latest_payment_attempt?: Attempt;
  next_action?: { type: string; method: string; url: string };
}

export interface Refund {
  id: string;
  request_id: string;
  payment_intent_id: string;
  amount: number;
  currency: string;
  status: string;
  created_at: string;
}

export interface Dispute {
  id: string;
  payment_intent_id: string;
  merchant_order_id: string;
  transaction_type: 'PAYMENT';
  amount: number;
  currency: string;
  stage: string;
  status: string;
  reason: { type: string };
  due_at: string;
  created_at: string;
  updated_at: string;
}

export interface Answer {
  status: number;
  body: object;
}

export const newId = (prefix: string): string => `${prefix}_${randomBytes(12).toString('hex')}`;

export const timestamp = (ms = Date.now()): string =>
  new Date(ms).toISOString().replace(/\.\d+Z$/, '+0000');

/** An error reply. Thrown by an operation, it keeps whatever that has already changed. */
export class ApiError extends Error implements Answer {
  readonly body: object;

  constructor(
    readonly status: number,
    code: string,
    extra: object = {},
  ) {
    super(code);
    const message = code.replaceAll('_', ' ');
    this.body = { code, message, trace_id: randomBytes(16).toString('hex'), ...extra };
  }
}
