import * as z from 'zod/mini';
import { ENTRY_KINDS } from '../domain/ledger';
import { currencyCode, decimal, id, instant } from './common';
import { line } from './fields';
import { debt } from './payment';

/** A sum of entries, which corrections can take below zero. */
const signedDecimal = z.string().check(z.regex(/^-?\d+(\.\d{1,3})?$/));

export const creditInput = z.object({ id, amount: decimal, reason: line('a reason', 500) });

export const ledgerEntry = z.object({
  id,
  at: instant,
  /** Null once the trip has been purged, as `reference`, `providerId` and `reason` then are. */
  sessionId: z.nullable(id),
  reference: z.nullable(z.string()),
  kind: z.enum(ENTRY_KINDS),
  amount: decimal,
  /** How much of `amount` is premium tax. Null unless it changes the cost of a taxed trip. */
  tax: z.nullable(decimal),
  currency: currencyCode,
  /** Airwallex's id for the payment, refund or dispute. */
  providerId: z.nullable(z.string()),
  reason: z.nullable(z.string()),
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;

/** A row of the bordereau: one change to a trip's cost. What it says of the trip is null once that is purged. */
export const premium = z.object({
  ...z.pick(ledgerEntry, { id: true, at: true, sessionId: true, reference: true, kind: true })
    .shape,
  type: z.enum(['original', 'additional', 'return']),
  holderName: z.nullable(z.string()),
  plate: z.nullable(z.string()),
  vin: z.nullable(z.string()),
  make: z.nullable(z.string()),
  model: z.nullable(z.string()),
  year: z.nullable(z.int()),
  /** The sum insured. */
  declaredValue: z.nullable(decimal),
  declaredValueCurrency: z.nullable(currencyCode),
  /** As they stand today: a late off moves `coverTo` on the trip's earlier rows too. */
  coverFrom: z.nullable(instant),
  coverTo: z.nullable(instant),
  termsVersion: z.nullable(z.string()),
  currency: currencyCode,
  /** Below zero for a return premium. `gross` is `tax` plus `net`. */
  gross: signedDecimal,
  tax: signedDecimal,
  net: signedDecimal,
  taxName: z.nullable(z.string()),
  taxPercent: z.nullable(z.string()),
});
export type Premium = z.infer<typeof premium>;

/** Each is net of its corrections. */
const currencyTotals = z.object({
  currency: currencyCode,
  billed: signedDecimal,
  credited: signedDecimal,
  /** Billed, less credited. */
  grossPremium: signedDecimal,
  /** What `grossPremium` includes. Null when no trip behind it was taxed. */
  tax: z.nullable(signedDecimal),
  netPremium: signedDecimal,
  paid: signedDecimal,
  refunded: signedDecimal,
  chargedBack: signedDecimal,
  /** Paid, less refunded and charged back. */
  netPaid: signedDecimal,
});

export const periodTotals = z.object({
  /** The period is over, so these figures will never change. */
  closed: z.boolean(),
  totals: z.array(currencyTotals),
});
export type PeriodTotals = z.infer<typeof periodTotals>;

export const riderDebt = z.object({
  ...debt.shape,
  userId: id,
  /** Null once the rider has been erased. */
  email: z.nullable(z.string()),
  /** Whole days since the trip was billed. */
  ageDays: z.int(),
});
export type RiderDebt = z.infer<typeof riderDebt>;

export const reconciliation = z.object({
  /** How many payments, refunds and chargebacks were compared. */
  compared: z.int(),
  /** Those of which the ledger and Airwallex hold different amounts today. */
  differences: z.array(
    z.object({
      kind: z.enum(['payment', 'refund', 'chargeback']),
      providerId: z.string(),
      sessionId: z.nullable(id),
      currency: currencyCode,
      ledger: decimal,
      airwallex: decimal,
    }),
  ),
});
export type Reconciliation = z.infer<typeof reconciliation>;
