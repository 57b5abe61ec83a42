/** An amount in a currency's smallest unit: cents for USD, yen for JPY, fils for KWD. */
export interface Money {
  readonly minor: number;
  readonly currency: string;
}

// ISO 4217's exponents, fixed here because Intl's differ between runtimes and a stored amount must
// mean the same on every one of them.
const CURRENCIES_BY_EXPONENT: Record<number, string> = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

/** Leaves room to multiply by a session's 72 hours without leaving the safe integers. */
const MAX_MINOR = 10 ** 14 - 1;

export function exponentOf(currency: string): number {
  return [0, 3].find((exponent) => CURRENCIES_BY_EXPONENT[exponent]?.includes(currency)) ?? 2;
}

/** For 0 and 3. Every other currency has 2. */
export function currenciesWithExponent(exponent: number): string[] {
  return CURRENCIES_BY_EXPONENT[exponent]?.split(' ') ?? [];
}

export function money(minor: number, currency: string): Money {
  if (!Number.isSafeInteger(minor) || minor < 0) throw new RangeError('Not an amount of money');
  return { minor, currency };
}

/** Reads the API's decimal form, such as "5.00". Null when it is not an amount in this currency. */
export function parseDecimal(text: string, currency: string): Money | null {
  const [, whole, fraction = ''] = /^(\d+)(?:\.(\d+))?$/.exec(text) ?? [];
  const exponent = exponentOf(currency);
  // "500.00" yen is plainly 500, but "15.000" dollars may well mean fifteen thousand.
  if (whole === undefined || (fraction.length > exponent && !/^00?$/.test(fraction))) return null;
  const minor = Number(whole + fraction.slice(0, exponent).padEnd(exponent, '0'));
  return minor <= MAX_MINOR ? money(minor, currency) : null;
}

/** As `parseDecimal`, for an amount that our own server wrote. */
export function fromDecimal(text: string, currency: string): Money {
  const amount = parseDecimal(text, currency);
  if (!amount) throw new RangeError(`Not an amount in ${currency}`);
  return amount;
}

export function toDecimal({ minor, currency }: Money): string {
  const exponent = exponentOf(currency);
  if (exponent === 0) return String(minor);
  const digits = String(minor).padStart(exponent + 1, '0');
  return `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

export function times(amount: Money, count: number): Money {
  return money(amount.minor * count, amount.currency);
}

/** Making a formatter takes far longer than using one. */
const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(amount: Money, locale?: string): string {
  const digits = exponentOf(amount.currency);
  const key = `${amount.currency} ${locale}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: amount.currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, formatter);
  return formatter.format(toDecimal(amount) as `${number}`);
}
