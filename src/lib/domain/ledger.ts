/** Amounts are always positive: a correction is an entry of the opposite kind. */
export const ENTRY_KINDS = [
  'bill',
  'bill_reduction',
  'credit',
  'credit_reversal',
  'payment',
  'refund',
  'refund_reversal',
  'chargeback',
  'chargeback_reversal',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** The kinds that change what a trip costs. The others move money. */
export const PREMIUM_KINDS: EntryKind[] = ['bill', 'bill_reduction', 'credit', 'credit_reversal'];

export interface Balance {
  billedMinor: number;
  creditedMinor: number;
  /** The bill less credits. */
  dueMinor: number;
  capturedMinor: number;
  refundedMinor: number;
  chargedBackMinor: number;
  /** What was captured and has not gone back. */
  netPaidMinor: number;
}

/** Entries of one currency, added up. */
export function balanceOf(entries: readonly { kind: string; minor: number }[]): Balance {
  const total = (wanted: EntryKind): number =>
    entries.reduce((sum, { kind, minor }) => (kind === wanted ? sum + minor : sum), 0);
  const billedMinor = total('bill') - total('bill_reduction');
  const creditedMinor = total('credit') - total('credit_reversal');
  const capturedMinor = total('payment');
  const refundedMinor = total('refund') - total('refund_reversal');
  const chargedBackMinor = total('chargeback') - total('chargeback_reversal');
  return {
    billedMinor,
    creditedMinor,
    dueMinor: billedMinor - creditedMinor,
    capturedMinor,
    refundedMinor,
    chargedBackMinor,
    netPaidMinor: capturedMinor - refundedMinor - chargedBackMinor,
  };
}

/** What has still to go back to the card. Whatever a bank has taken back counts towards it. */
export function overpaidMinorOf({ netPaidMinor, dueMinor }: Balance): number {
  return Math.max(0, netPaidMinor - dueMinor);
}

/** What the trip costs the rider in the end, which is also the most that can still be credited. */
export function netCostMinorOf(balance: Balance): number {
  const { dueMinor, capturedMinor, netPaidMinor } = balance;
  return capturedMinor > 0 ? Math.max(0, Math.min(dueMinor, netPaidMinor)) : dueMinor;
}
