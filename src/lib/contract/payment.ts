import * as z from 'zod/mini';
import { currencyCode, decimal, id, instant } from './common';

export const PAYMENT_STATUSES = ['pending', 'paid', 'declined', 'charged_back'] as const;

/**
 * `declined`: a card was tried and refused. `no_usable_card`: none was tried, because the default
 * is missing, failed or expired. `not_collected`: Airwallex would not take the charge.
 */
export const DEBT_REASONS = ['declined', 'no_usable_card', 'not_collected'] as const;

const cardName = z.object({ brand: z.string(), last4: z.string() });
export type CardName = z.infer<typeof cardName>;

/** A field that a phone's stored Home may lack. */
const orNull = <Schema extends z.ZodMiniType>(
  schema: Schema,
): z.ZodMiniDefault<z.ZodMiniNullable<Schema>> => z._default(z.nullable(schema), null);

/** The money part of a session. Whatever says "paid" or "refunded" reads this, never `amount`. */
export const payment = z.object({
  chargeId: z.nullable(z.string()),
  /** Null until the session has ended. `paid` also when credits left nothing to pay. */
  chargeStatus: z.nullable(z.enum(PAYMENT_STATUSES)),
  /** The bill less credits. Null while nothing has been billed. */
  cost: orNull(decimal),
  /** What was taken from the card. Null while nothing has been. */
  paid: orNull(z.object({ amount: decimal, at: instant, card: z.nullable(cardName) })),
  /** `paid`, less the refunds that have been made and any chargeback. */
  netPaid: orNull(decimal),
  /** As they were given. A later, lower bill can leave `cost` above the bill less their sum. */
  credits: z._default(z.array(z.object({ amount: decimal, reason: z.string(), at: instant })), []),
  /** All that goes back to the card. It is `pending` until the last of it has been sent. */
  refund: z.nullable(z.object({ amount: decimal, status: z.enum(['pending', 'refunded']) })),
  /** The part of `refund` that has been sent. */
  refunded: orNull(decimal),
  /** What the rider's bank has taken back. */
  chargeback: orNull(decimal),
  /** Why the trip is a debt, while it is one. */
  debtReason: orNull(z.enum(DEBT_REASONS)),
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
  delayed: z._default(z.boolean(), false),
  reason: z._default(z.enum(DEBT_REASONS), 'declined'),
  /** The card last tried, how many tries have been refused, and when the last of them was. */
  card: orNull(cardName),
  declines: z._default(z.int(), 1),
  declinedAt: orNull(instant),
});
export type Debt = z.infer<typeof debt>;
