import type { Quote } from '../contract/session';
import { billFor, nextRise, ratesOf } from '../domain/billing';
import type { Money } from '../domain/money';
import { endWithin, type Period } from '../domain/period';

export interface Meter {
  elapsedMs: number;
  cost: Money;
  /** Null when auto-off comes before the cost rises again. */
  rise: { atMs: number; cost: Money } | null;
}

/** What a trip would cost if it ended at `untilMs`. */
export function meterOf(quote: Quote, period: Period, untilMs: number): Meter {
  const { startedAtMs, autoOffAtMs } = period;
  const rates = ratesOf(quote);
  const elapsedMs = endWithin(period, untilMs) - startedAtMs;
  const rise = nextRise(rates, elapsedMs);
  return {
    elapsedMs,
    cost: billFor(rates, elapsedMs).amount,
    rise:
      rise && startedAtMs + rise.afterMs < autoOffAtMs
        ? { atMs: startedAtMs + rise.afterMs, cost: rise.amount }
        : null,
  };
}
