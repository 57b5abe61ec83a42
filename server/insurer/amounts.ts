import * as z from 'zod/mini';
import { currencyCode } from '../../src/lib/contract/common';
import { exponentOf, parseDecimal } from '../../src/lib/domain/money';
import { Refusal } from '../refusal';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

export const isoCurrency = z.pipe(
  currencyCode,
  z.string().check(z.refine((code) => CURRENCIES.has(code), 'This is not an ISO 4217 currency.')),
);

export function readMinorUnits(field: string, amount: string, currency: string): number {
  const parsed = parseDecimal(amount, currency);
  if (parsed) return parsed.minor;
  const message = `Use at most ${exponentOf(currency)} decimals for ${currency}, and 14 digits in all.`;
  throw new Refusal('invalid_input', [{ field, message }]);
}
