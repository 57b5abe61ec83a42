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
