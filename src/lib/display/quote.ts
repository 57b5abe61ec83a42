import type { Quote } from '../contract/session';
import type { Vehicle } from '../contract/vehicle';

/** Null unless the vehicle is approved. */
export function quoteOf({ hourlyRate, dailyCap, currency, termsVersion }: Vehicle): Quote | null {
  return hourlyRate && dailyCap && termsVersion
    ? { hourlyRate, dailyCap, currency, termsVersion }
    : null;
}

export function isSameQuote(first: Quote, second: Quote): boolean {
  return (Object.keys(first) as (keyof Quote)[]).every((key) => first[key] === second[key]);
}
