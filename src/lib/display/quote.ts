import type { Quote, Session } from '../contract/session';
import type { Vehicle } from '../contract/vehicle';
import { formatAmount } from './words';

/** Null unless the vehicle is approved. */
export function quoteOf({ hourlyRate, dailyCap, currency, termsVersion }: Vehicle): Quote | null {
  return hourlyRate && dailyCap && termsVersion
    ? { hourlyRate, dailyCap, currency, termsVersion }
    : null;
}

export function formatRates({ hourlyRate, dailyCap, currency }: Quote): string {
  return `${formatAmount(hourlyRate, currency)} an hour, at most ${formatAmount(dailyCap, currency)} a day`;
}

/** Of a trip, or of a vehicle that is about to start one. */
export function formatSumInsured({
  declaredValue,
  declaredValueCurrency,
}: Pick<Session, 'declaredValue' | 'declaredValueCurrency'>): string {
  return declaredValue && declaredValueCurrency
    ? formatAmount(declaredValue, declaredValueCurrency)
    : 'Unknown';
}

export function isSameQuote(first: Quote, second: Quote): boolean {
  return (Object.keys(first) as (keyof Quote)[]).every((key) => first[key] === second[key]);
}
