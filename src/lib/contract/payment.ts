import * as z from 'zod/mini';
import { currencyCode, decimal, id, instant } from './common';

export const PAYMENT_STATUSES = ['pending', 'paid', 'declined', 'charged_back'] as const;
export const REFUND_STATUSES = ['pending', 'refunded'] as const;

/**
 * `declined`: a card was tried and refused. `no_usable_card`: none was tried, because the default
 * is missing, failed or expired. `not_collected`: Airwallex would not take the charge.
 */
export const DEBT_REASONS = ['declined', 'no_usable_card', 'not_collected'] as const;

const cardName = z.object({ brand: z.string(), last4: z.string() });
export type CardName = z.infer<typeof cardName>;

/** The money part of a session. Whatever says "paid" or "refunded" reads this, never `amount`. */
export const payment = z.object({
  chargeId: z.nullable(z.string()),
  /** Null until the session has ended. `paid` also when credits left nothing to pay. */
  chargeStatus: z.nullable(z.enum(PAYMENT_STATUSES)),
  /** Its ledger, oldest first, with the kinds of the insurer's ledger. The amounts below add it up. */
  entries: z.array(z.object({ kind: z.string(), amount: decimal, at: instant })),
  /** The bill less credits. Null while nothing has been billed. */
  cost: z.nullable(decimal),
  /** What was taken from the card. Null while nothing has been. */
  paid: z.nullable(z.object({ amount: decimal, at: instant, card: z.nullable(cardName) })),
  /** `paid`, less the refunds that have been made and any chargeback. */
  netPaid: z.nullable(decimal),
  /** As they were given. A later, lower bill can leave `cost` above the bill less their sum. */
  credits: z.array(z.object({ amount: decimal, reason: z.string(), at: instant })),
  /** All that goes back to the card. It is `pending` until the last of it has been sent. */
  refund: z.nullable(z.object({ amount: decimal, status: z.enum(REFUND_STATUSES) })),
  /** The part of `refund` that has been sent. */
  refunded: z.nullable(decimal),
  /** What the rider's bank has taken back. */
  chargeback: z.nullable(decimal),
  /** Why the trip is a debt, while it is one. */
  debtReason: z.nullable(z.enum(DEBT_REASONS)),
});
export type Payment = z.infer<typeof payment>;

/** A trip that is unpaid and blocks activation. */
export const debt = z.object({
  sessionId: id,
  amount: decimal,
  currency: currencyCode,
  /** A card is being tried. */
  retrying: z.boolean(),
  /** That try is held up by an outage, not by the card. `POST /debts/retry` makes it again now. */
  delayed: z.boolean(),
  reason: z.enum(DEBT_REASONS),
  /** The card last tried, how many tries have been refused, and when the last of them was. */
  card: z.nullable(cardName),
  declines: z.int(),
  declinedAt: z.nullable(instant),
});
export type Debt = z.infer<typeof debt>;
