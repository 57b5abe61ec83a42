import fc from 'fast-check';
import { expect, test } from 'vitest';
import { billFor, nextRise, ratesOf } from './billing';
import { money, toDecimal } from './money';
import { endWithin } from './period';
import { AUTO_OFF_AFTER_MS } from './session';
import { HOUR_MS, MINUTE_MS } from './time';

const seeded = { seed: 2, numRuns: 1000 };
const minor = fc.integer({ min: 1, max: 1e9 });
const rates = fc
  .tuple(minor, fc.integer({ min: 1, max: 3000 }), fc.constantFrom('JPY', 'USD', 'KWD'))
  .map(([hourly, hundredthsOfHours, currency]) => ({
    hourlyRate: money(hourly, currency),
    dailyCap: money(Math.ceil((hourly * hundredthsOfHours) / 100), currency),
  }));
const nearAnHour = fc
  .tuple(fc.integer({ min: 0, max: 72 }), fc.integer({ min: -1, max: 1 }))
  .map(([hours, ms]) => Math.min(Math.max(0, hours * HOUR_MS + ms), AUTO_OFF_AFTER_MS));
const duration = fc.oneof(nearAnHour, fc.integer({ min: 0, max: AUTO_OFF_AFTER_MS }));

test.each([
  ['5.00', '60.00', 'USD', 0, 1, '5.00'],
  ['5.00', '60.00', 'USD', 20 * MINUTE_MS, 1, '5.00'],
  ['5.00', '60.00', 'USD', HOUR_MS, 1, '5.00'],
  ['5.00', '60.00', 'USD', HOUR_MS + 1, 2, '10.00'],
  ['5.00', '60.00', 'USD', 24 * HOUR_MS, 24, '60.00'],
  ['5.00', '60.00', 'USD', 24 * HOUR_MS + 1, 25, '120.00'],
  ['5.00', '60.00', 'USD', 30 * HOUR_MS, 30, '120.00'],
  ['5.00', '60.00', 'USD', 72 * HOUR_MS, 72, '180.00'],
  ['0.10', '60.00', 'USD', 3 * HOUR_MS, 3, '0.30'],
  ['700', '8000', 'JPY', 11 * HOUR_MS + 1, 12, '8000'],
  ['1.505', '20.000', 'KWD', 3 * HOUR_MS, 3, '4.515'],
])(
  'at %s an hour and %s %s a day, %i ms is %i hours and %s',
  (hourlyRate, dailyCap, currency, ms, hours, amount) => {
    const bill = billFor(ratesOf({ hourlyRate, dailyCap, currency }), ms);
    expect([bill.billedHours, toDecimal(bill.amount)]).toEqual([hours, amount]);
  },
);

test('the bill equals a count of the hours and days begun', () => {
  fc.assert(
    fc.property(rates, duration, (own, ms) => {
      let [hours, days] = [1n, 1n];
      while (hours * 3_600_000n < BigInt(ms)) hours += 1n;
      while (days * 24n < hours) days += 1n;
      const options = [hours * BigInt(own.hourlyRate.minor), days * BigInt(own.dailyCap.minor)];
      const cheapest = options.reduce((a, b) => (a < b ? a : b));
      expect(billFor(own, ms).amount).toEqual(money(Number(cheapest), own.hourlyRate.currency));
    }),
    seeded,
  );
});

test('a longer trip never costs less', () => {
  fc.assert(
    fc.property(rates, duration, duration, (own, a, b) => {
      const [short, long] = [Math.min(a, b), Math.max(a, b)];
      expect(billFor(own, short).amount.minor).toBeLessThanOrEqual(billFor(own, long).amount.minor);
    }),
    seeded,
  );
});

test('the cost holds until the next rise, and rises right after it', () => {
  fc.assert(
    fc.property(rates, duration, (own, ms) => {
      const { amount } = billFor(own, ms);
      const rise = nextRise(own, ms);
      expect(billFor(own, rise?.afterMs ?? AUTO_OFF_AFTER_MS).amount).toEqual(amount);
      if (!rise) return;
      expect(billFor(own, rise.afterMs + 1).amount).toEqual(rise.amount);
      expect(rise.amount.minor).toBeGreaterThan(amount.minor);
    }),
    seeded,
  );
});

test.each([
  [-1, 0],
  [5, 5],
  [AUTO_OFF_AFTER_MS + 1, AUTO_OFF_AFTER_MS],
])('an off %i ms after the start ends cover %i ms after it', (off, end) => {
  expect(endWithin({ startedAtMs: 1000, autoOffAtMs: 1000 + AUTO_OFF_AFTER_MS }, 1000 + off)).toBe(
    1000 + end,
  );
});
