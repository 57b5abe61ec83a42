import { balanceOf, PREMIUM_KINDS, type EntryKind } from './ledger';

/** Premium tax. Rates include it, so it changes no amount that a rider pays. */
export interface TaxRate {
  name: string;
  /** A decimal, such as "12.5". */
  percent: string;
}

/**
 * The tax that a cost includes: cost × percent ÷ (100 + percent), rounded half up. A cost is below
 * zero between the two entries of one correction, and then rounds as its opposite does.
 */
export function taxMinorIn(costMinor: number, rate: TaxRate): number {
  if (costMinor < 0) return 0 - taxMinorIn(-costMinor, rate);
  const [whole = '', fraction = ''] = rate.percent.split('.');
  const share = BigInt(whole + fraction);
  const all = share + BigInt(100 * 10 ** fraction.length);
  return Number((2n * BigInt(costMinor) * share + all) / (2n * all));
}

/**
 * The tax that a ledger entry carries, on a trip that cost `costMinor` before it. It is the change
 * in the trip's tax, so that the entries add up to that exactly. Like the entry's amount, it is
 * never below zero. Null for an entry that only moves money.
 */
export function taxMinorOfEntry(
  costMinor: number,
  entry: { kind: EntryKind; minor: number },
  rate: TaxRate,
): number | null {
  if (!PREMIUM_KINDS.includes(entry.kind)) return null;
  const newCostMinor = costMinor + balanceOf([entry]).dueMinor;
  return Math.abs(taxMinorIn(newCostMinor, rate) - taxMinorIn(costMinor, rate));
}
