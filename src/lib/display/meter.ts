import type { Quote } from '../contract/session';
import { billFor, nextRise, ratesOf } from '../domain/billing';
import type { Money } from '../domain/money';
import { endOfCover } from '../domain/session';

export interface Meter {
  elapsedMs: number;
  cost: Money;
  /** Null when auto-off comes before the cost rises again. */
  rise: { atMs: number; cost: Money } | null;
}

/** What a trip would cost if it ended at `untilMs`. */
export function meterOf(quote: Quote, startedAtMs: number, untilMs: number): Meter {
  const rates = ratesOf(quote);
  const elapsedMs = endOfCover(startedAtMs, untilMs) - startedAtMs;
  const rise = nextRise(rates, elapsedMs);
  return {
    elapsedMs,
    cost: billFor(rates, elapsedMs).amount,
    rise: rise && { atMs: startedAtMs + rise.afterMs, cost: rise.amount },
  };
}
