import { expect, it } from 'vitest';
import { meterOf } from '../cover/meter';
import { formatDuration, HOUR_MS, MINUTE_MS } from '../domain/time';
import { formatSumInsured } from './quote';
import { formatClock } from './time';

const quote = { hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD', termsVersion: '1' };
const from = (startedAtMs) => ({ startedAtMs, autoOffAtMs: startedAtMs + 72 * HOUR_MS });

it('counts hours past a day on the clock', () => {
  expect(formatClock(30 * HOUR_MS + 5 * MINUTE_MS + 9999)).toBe('30:05:09');
});

it('never shows a whole hour for a trip that is billed two', () => {
  expect(formatDuration(HOUR_MS)).toBe('1 h');
  expect(formatDuration(HOUR_MS + 1)).toBe('1 h 1 min');
});

it('says that a capped day next costs more in its 25th hour', () => {
  expect(meterOf(quote, from(1000), 1000 + 13 * HOUR_MS)).toMatchObject({
    cost: { minor: 6000 },
    rise: { atMs: 1000 + 24 * HOUR_MS, cost: { minor: 12_000 } },
  });
});

it('stops the meter at auto-off, and never runs it backwards', () => {
  expect(meterOf(quote, from(0), 80 * HOUR_MS)).toMatchObject({
    elapsedMs: 72 * HOUR_MS,
    rise: null,
  });
  expect(meterOf(quote, from(5000), 0).elapsedMs).toBe(0);
});

it('says so when a trip’s sum insured is not known', () => {
  expect(formatSumInsured({ declaredValue: null, declaredValueCurrency: null })).toBe('Unknown');
});
