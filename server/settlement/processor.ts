import type { IncomingHttpHeaders } from 'node:http';
import type { Money } from '../../src/lib/domain/money';
import type { DisputeRow, RefundRow } from '../db/schema/billing';

/** A credit in our ledger, as a payment or a refund carries it. */
export interface Credit {
  id: string;
  minor: number;
}

export interface Intent {
  id: string;
  /** The session's id, for a trip's intent. */
  orderId: string | null;
  amountMinor: number;
  currency: string;
  /**
   * `open`: nothing has been tried. `processing`: money may yet move, so it can only be watched.
   * `failed`: an attempt ended without payment, or waits for a cardholder who is not there.
   */
  state: 'open' | 'processing' | 'paid' | 'failed' | 'cancelled';
  /** Set when the last attempt failed because of the card, rather than an outage. */
  declineCode: string | null;
  consentId: string | null;
  credits: Credit[];
}

export interface Consent {
  customerId: string;
  /** Verified, and given for charges that the merchant starts. */
  chargeable: boolean;
  card: {
    methodId: string;
    brand: string;
    last4: string;
    /** The last month in which it works, as `YYYY-MM`. Null when the processor does not say. */
    expiry: string | null;
  } | null;
}

/** Part of a payment that has gone back, or may. */
interface Return {
  id: string;
  intentId: string;
  minor: number;
  currency: string;
}

export interface ProcessorRefund extends Return, Pick<RefundRow, 'status'> {
  requestId: string | null;
  /** By the processor's clock. */
  madeAt: Date;
  credits: Credit[];
}

export interface Dispute extends Return, Pick<DisputeRow, 'state' | 'updatedAt'> {
  dueAt: Date | null;
  /** It waits for the merchant's answer or the bank's decision. */
  isOpen: boolean;
  /** In the processor's own words, for whoever answers it there. */
  stage: string;
  status: string;
  reason: string | null;
}

/** By the processor's clock. */
export interface Span {
  from: Date;
  to?: Date;
}

/** What a verified webhook is about. It is only ever a reason to read the processor's record. */
export type WebhookTopic =
  | { about: 'payment' | 'refund' | 'dispute'; intentId: string }
  | { about: 'consent'; consentId: string; customerId: string };

/**
 * `unknown`: no verdict has come yet, so the request may or may not have taken effect.
 * `conflict`: the request id was used before, or the object has moved on.
 * `rejected`: the processor will not take this request, which an operator must look into.
 */
export class ProcessorError extends Error {
  /** The HTTP status of a refusal. */
  readonly status?: number;

  constructor(
    readonly kind: 'unknown' | 'conflict' | 'declined' | 'rejected',
    readonly code: string,
    options?: ErrorOptions & { status?: number },
  ) {
    super(`The payment processor gave ${code}`, options);
    this.status = options?.status;
  }
}

export function isProcessorError(
  error: unknown,
  ...kinds: ProcessorError['kind'][]
): error is ProcessorError {
  return error instanceof ProcessorError && kinds.includes(error.kind);
}

/** Every call rejects with a `ProcessorError`, and none is retried unasked. */
export interface Processor {
  /** The same processor, with its calls put ahead of background work because a rider is waiting. */
  urgent(): Processor;
  /** Signs in, and resolves to the endpoints that we need and the key may not call. It changes nothing. */
  deniedEndpoints(): Promise<string[]>;
  /** Finds or makes the rider's customer, and resolves to its id. */
  ensureCustomer(userId: string): Promise<string>;
  createSetupIntent(setup: {
    setupId: string;
    customerId: string;
    currency: string;
  }): Promise<{ intentId: string; clientSecret: string }>;
  readConsent(consentId: string): Promise<Consent>;
  /** Both are safe to repeat. */
  disableConsent(consentId: string): Promise<void>;
  disableMethod(methodId: string): Promise<void>;

  createIntent(request: {
    requestId: string;
    sessionId: string;
    customerId: string;
    amount: Money;
    credits: Credit[];
  }): Promise<Intent>;
  findIntents(sessionId: string): Promise<Intent[]>;
  readIntent(intentId: string): Promise<Intent>;
  confirmIntent(request: {
    requestId: string;
    intentId: string;
    customerId: string;
    consentId: string;
    methodId: string;
  }): Promise<Intent>;
  cancelIntent(request: { requestId: string; intentId: string }): Promise<Intent>;

  createRefund(request: {
    requestId: string;
    intentId: string;
    amount: Money;
    credits: Credit[];
  }): Promise<ProcessorRefund>;
  findRefunds(intentId: string): Promise<ProcessorRefund[]>;
  findDisputes(intentId: string): Promise<Dispute[]>;

  /** All of the account's, a page at a time. */
  intentsMadeIn(span: Span): AsyncIterable<Intent[]>;
  refundsMadeIn(span: Span): AsyncIterable<ProcessorRefund[]>;
  disputesChangedIn(span: Span): AsyncIterable<Dispute[]>;

  /** `forged` when the signature or the age is wrong, null for an event that needs no action. */
  readWebhook(headers: IncomingHttpHeaders, rawBody: Buffer): WebhookTopic | 'forged' | null;
}
