import fc from 'fast-check';
import { expect, test } from 'vitest';
import { balanceOf, PREMIUM_KINDS } from './ledger';
import { taxMinorIn, taxMinorOfEntry } from './tax';

/** In ten-thousandths of a per cent. */
const MILLION = 1_000_000;
const share = fc.oneof(fc.constantFrom(0, 120_000, 200_000, MILLION), fc.nat(MILLION));
const rateOf = (parts: number) => ({ name: 'Tax', percent: String(parts / 10_000) });

test.each([
  [11_200, '12', 1200],
  [500, '12', 54],
  [3, '20', 1],
  [1, '100', 1],
  [14, '12.0000', 2],
  [4, '12.5', 0],
  [500, '0', 0],
])('a cost of %i at %s%% includes %i', (costMinor, percent, taxMinor) => {
  expect(taxMinorIn(costMinor, { name: 'Tax', percent })).toBe(taxMinor);
});

test('the tax is the nearest whole unit to its exact share, and a half goes up', () => {
  const cost = fc.oneof(fc.nat(1000), fc.maxSafeNat());
  const nearest = fc.property(cost, share, (costMinor, parts) => {
    const whole = BigInt(MILLION + parts);
    const over =
      BigInt(taxMinorIn(costMinor, rateOf(parts))) * whole - BigInt(costMinor) * BigInt(parts);
    return -whole < 2n * over && 2n * over <= whole;
  });
  fc.assert(nearest, { seed: 1, numRuns: 5000 });
});

test('a trip’s entries add up to the tax in its cost, and none is more tax than amount', () => {
  const entry = fc.record({
    kind: fc.constantFrom(...PREMIUM_KINDS),
    minor: fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 1e9 })),
  });
  const addUp = fc.property(fc.array(entry), share, (entries, parts) => {
    const rate = rateOf(parts);
    const taxes = entries.map((each, at) => {
      const minor = taxMinorOfEntry(balanceOf(entries.slice(0, at)).dueMinor, each, rate);
      expect(minor).toBeLessThanOrEqual(each.minor);
      return { ...each, minor };
    });
    expect(balanceOf(taxes).dueMinor).toBe(taxMinorIn(balanceOf(entries).dueMinor, rate));
  });
  fc.assert(addUp, { seed: 1, numRuns: 500 });
});
