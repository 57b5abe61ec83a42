import { fromDecimal, times, type Money } from './money';
import { AUTO_OFF_AFTER_MS } from './session';
import { HOUR_MS } from './time';

export interface Rates {
  hourlyRate: Money;
  dailyCap: Money;
}

/** An amount with its working, so that a receipt can show how it came about. */
export interface Bill {
  billedHours: number;
  billedDays: number;
  byTheHour: Money;
  byTheDay: Money;
  amount: Money;
}

export function ratesOf(quote: { hourlyRate: string; dailyCap: string; currency: string }): Rates {
  return {
    hourlyRate: fromDecimal(quote.hourlyRate, quote.currency),
    dailyCap: fromDecimal(quote.dailyCap, quote.currency),
  };
}

export function billFor(rates: Rates, durationMs: number): Bill {
  const billedHours = Math.max(1, Math.ceil(durationMs / HOUR_MS));
  const billedDays = Math.ceil(billedHours / 24);
  const byTheHour = times(rates.hourlyRate, billedHours);
  const byTheDay = times(rates.dailyCap, billedDays);
  const amount = byTheHour.minor <= byTheDay.minor ? byTheHour : byTheDay;
  return { billedHours, billedDays, byTheHour, byTheDay, amount };
}

/** The next higher amount, owed once the trip is longer than `afterMs`. Null if auto-off is first. */
export function nextRise(
  rates: Rates,
  durationMs: number,
): { afterMs: number; amount: Money } | null {
  const current = billFor(rates, durationMs);
  for (
    let afterMs = current.billedHours * HOUR_MS;
    afterMs < AUTO_OFF_AFTER_MS;
    afterMs += HOUR_MS
  ) {
    const { amount } = billFor(rates, afterMs + 1);
    if (amount.minor > current.amount.minor) return { afterMs, amount };
  }
  return null;
}
