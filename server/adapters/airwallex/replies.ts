import * as z from 'zod/mini';
import { fromDecimal, toDecimal, type Money } from '../../../src/lib/domain/money';
import type { Consent, Credit, Dispute, Intent, ProcessorRefund } from '../../settlement/processor';
import { OUTAGES } from './errors';

// Airwallex counts in major units, as JSON numbers. Going through the decimal text, never through
// multiplication, keeps every amount exact.
export const toMajor = (amount: Money): number => Number(toDecimal(amount));
const toMinor = (major: number, currency: string): number =>
  fromDecimal(String(major), currency).minor;

/** Airwallex takes 50 keys of 50 characters. An older credit was carried by an earlier refund. */
const MAX_METADATA_KEYS = 50;
const CREDIT_KEY = /^credit_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export const toMetadata = (credits: Credit[]): Record<string, string> =>
  Object.fromEntries(
    credits.slice(-MAX_METADATA_KEYS).map(({ id, minor }) => [`credit_${id}`, String(minor)]),
  );

/** Whoever else uses the account may put anything in metadata. */
const creditsInMetadata = z.pipe(
  z.nullish(z.record(z.string(), z.unknown())),
  z.transform((metadata): Credit[] =>
    Object.entries(metadata ?? {}).flatMap(([key, value]) => {
      const [id, minor] = [CREDIT_KEY.exec(key)?.[1], Number(value)];
      return id && Number.isSafeInteger(minor) && minor > 0 ? [{ id, minor }] : [];
    }),
  ),
);

const rawIntent = z.object({
  id: z.string(),
  status: z.string(),
  amount: z.number(),
  currency: z.string(),
  merchant_order_id: z.nullish(z.string()),
  payment_consent_id: z.nullish(z.string()),
  metadata: z.optional(creditsInMetadata),
  latest_payment_attempt: z.nullish(
    // A list gives only the attempt's id. Such an intent reads as processing until it is read alone.
    z.object({
      status: z.nullish(z.string()),
      failure_code: z.nullish(z.string()),
      failure_details: z.nullish(z.object({ code: z.nullish(z.string()) })),
    }),
  ),
});

function outcomeOf(raw: z.infer<typeof rawIntent>): Pick<Intent, 'state' | 'declineCode'> {
  const attempt = raw.latest_payment_attempt;
  const failed = attempt?.status === 'FAILED' || attempt?.status === 'EXPIRED';
  // `failure_code` has only six values, and an issuer's outage is not one of them.
  const codes = [attempt?.failure_details?.code, attempt?.failure_code].flatMap(
    (code) => code ?? [],
  );
  const outage = codes.some((code) => OUTAGES.has(code));
  const declineCode = failed && !outage ? (codes[0] ?? 'attempt_failed') : null;
  switch (raw.status) {
    case 'SUCCEEDED':
      return { state: 'paid', declineCode: null };
    case 'CANCELLED':
      return { state: 'cancelled', declineCode };
    case 'REQUIRES_CUSTOMER_ACTION':
      return { state: 'failed', declineCode: 'customer_action_required' };
    case 'REQUIRES_PAYMENT_METHOD':
      if (!attempt) return { state: 'open', declineCode };
      return {
        state: failed || attempt.status === 'CANCELLED' ? 'failed' : 'processing',
        declineCode,
      };
    default:
      // The list of statuses is open, and one that we do not know may still end in payment.
      return { state: 'processing', declineCode: null };
  }
}

export const intent = z.pipe(
  rawIntent,
  z.transform((raw): Intent => ({
    id: raw.id,
    orderId: raw.merchant_order_id ?? null,
    amountMinor: toMinor(raw.amount, raw.currency),
    currency: raw.currency,
    consentId: raw.payment_consent_id ?? null,
    credits: raw.metadata ?? [],
    ...outcomeOf(raw),
  })),
);

const card = z.pipe(
  z.object({
    brand: z.string(),
    last4: z.string(),
    expiry_month: z.nullish(z.string()),
    expiry_year: z.nullish(z.string()),
  }),
  z.transform(({ brand, last4, expiry_month: month, expiry_year: year }) => ({
    brand,
    last4,
    expiry: month && year ? `${year}-${month.padStart(2, '0')}` : null,
  })),
);

export const consent = z.pipe(
  z.object({
    status: z.string(),
    customer_id: z.string(),
    next_triggered_by: z.string(),
    payment_method: z.nullish(
      z.object({
        id: z.nullish(z.string()),
        card: z.nullish(card),
      }),
    ),
  }),
  z.transform(({ payment_method: method, ...raw }): Consent => ({
    customerId: raw.customer_id,
    chargeable: raw.status === 'VERIFIED' && raw.next_triggered_by === 'merchant',
    card: method?.id && method.card ? { methodId: method.id, ...method.card } : null,
  })),
);

const REFUND_ENDS: Record<string, ProcessorRefund['status']> = {
  SETTLED: 'settled',
  SUCCEEDED: 'settled',
  FAILED: 'failed',
};

const time = z.pipe(
  z.string(),
  z.transform((text) => new Date(text)),
);

const rawReturn = z.object({
  id: z.string(),
  payment_intent_id: z.string(),
  status: z.string(),
  amount: z.number(),
  currency: z.string(),
});

function returnOf(
  raw: z.infer<typeof rawReturn>,
): Pick<Dispute, 'id' | 'intentId' | 'minor' | 'currency'> {
  const { id, payment_intent_id: intentId, amount, currency } = raw;
  return { id, intentId, minor: toMinor(amount, currency), currency };
}

export const refund = z.pipe(
  z.extend(rawReturn, {
    request_id: z.nullish(z.string()),
    created_at: z.nullish(time),
    metadata: z.optional(creditsInMetadata),
  }),
  z.transform((raw): ProcessorRefund => ({
    ...returnOf(raw),
    requestId: raw.request_id ?? null,
    credits: raw.metadata ?? [],
    madeAt: raw.created_at ?? new Date(),
    status: REFUND_ENDS[raw.status] ?? 'accepted',
  })),
);

/**
 * A request for information takes no money: accepting one makes a refund. Before the chargeback
 * stage the money goes only once the dispute is accepted, and from that stage on it has gone.
 */
function disputeStateOf(stage: string, status: string): Dispute['state'] {
  if (status === 'WON' || status === 'REVERSED') return 'returned';
  if (stage === 'RFI') return 'inquiry';
  return stage === 'PRE_CHARGEBACK' && status !== 'ACCEPTED' ? 'inquiry' : 'taken';
}

const UNDECIDED = ['REQUIRES_RESPONSE', 'CHALLENGED', 'PENDING_CLOSURE', 'PENDING_DECISION'];

export const dispute = z.pipe(
  z.extend(rawReturn, {
    stage: z.string(),
    due_at: z.nullish(time),
    updated_at: time,
    reason: z.nullish(z.object({ type: z.nullish(z.string()) })),
  }),
  z.transform(({ stage, ...raw }): Dispute => ({
    ...returnOf(raw),
    state: disputeStateOf(stage, raw.status),
    isOpen: UNDECIDED.includes(raw.status),
    stage,
    status: raw.status,
    reason: raw.reason?.type ?? null,
    dueAt: raw.due_at ?? null,
    updatedAt: raw.updated_at,
  })),
);
