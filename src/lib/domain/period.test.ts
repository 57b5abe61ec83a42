import fc from 'fast-check';
import { expect, test } from 'vitest';
import { billFor, ratesOf } from './billing';
import { canRenew, endWithin, isOver, warningsFor } from './period';
import { HOUR_MS } from './time';

const seeded = { seed: 7, numRuns: 500 };
const periods = fc
  .tuple(fc.integer({ min: 0, max: 4e12 }), fc.integer({ min: 25, max: 72 }))
  .map(([startedAtMs, hours]) => ({ startedAtMs, autoOffAtMs: startedAtMs + hours * HOUR_MS }));
const offsets = fc
  .tuple(fc.integer({ min: -2, max: 75 }), fc.integer({ min: -1, max: 1 }))
  .map(([hours, ms]) => hours * HOUR_MS + ms);

test('an off ends cover at its own time, but never outside the stored period', () => {
  fc.assert(
    fc.property(periods, offsets, (period, offset) => {
      const offAtMs = period.startedAtMs + offset;
      const expected = isOver(period, offAtMs)
        ? period.autoOffAtMs
        : period.startedAtMs + Math.max(0, offset);
      expect(endWithin(period, offAtMs)).toBe(expected);
    }),
    seeded,
  );
});

test.each([
  [-24 * HOUR_MS - 1, false],
  [-24 * HOUR_MS, true],
  [-1, true],
  [0, false],
])('%i ms from the deadline, renewing is open: %s', (offset, open) => {
  const period = { startedAtMs: 0, autoOffAtMs: 72 * HOUR_MS };
  expect(canRenew(period, period.autoOffAtMs + offset)).toBe(open);
});

test('each warning comes over an hour ahead of a real rise or of the deadline', () => {
  const rates = ratesOf({ hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD' });
  fc.assert(
    fc.property(periods, (period) => {
      const warnings = warningsFor(period);
      expect(warnings.at(-1)).toMatchObject({ kind: 'auto_off', happensAtMs: period.autoOffAtMs });
      expect(canRenew(period, warnings.at(-1).warnAtMs)).toBe(true);
      for (const { warnAtMs, happensAtMs } of warnings)
        expect(happensAtMs - warnAtMs).toBeGreaterThan(HOUR_MS);
      const cost = (atMs: number) => billFor(rates, atMs - period.startedAtMs).amount.minor;
      const rises = warnings
        .slice(0, -1)
        .map(({ happensAtMs }) => cost(happensAtMs + 1) - cost(happensAtMs));
      expect(rises).toEqual(Array(Math.ceil(cost(period.autoOffAtMs) / 6000) - 1).fill(6000));
    }),
    seeded,
  );
});
