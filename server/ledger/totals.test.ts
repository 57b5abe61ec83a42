import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/lib/domain/time';
import { startWorld } from '../../tests/support/world';
import { ledgerEntries } from '../db/schema/billing';
import { readTotals } from './totals';

const world = await startWorld();
afterAll(() => world.close());
const { db } = world.ctx;

const HOURS = 6;
/** Often on an hour, or a millisecond to either side of one. */
const moment = fc
  .tuple(fc.nat(HOURS - 1), fc.oneof(fc.constantFrom(0, 1, HOUR_MS - 1), fc.nat(HOUR_MS - 1)))
  .map(([hour, ms]) => new Date(Date.UTC(2020, 0, 1, hour) + ms));
const entry = fc.record({
  at: moment,
  kind: fc.constantFrom('bill', 'payment'),
  amountMinor: fc.integer({ min: 1, max: 1e6 }),
  currency: fc.constantFrom('JPY', 'KRW'),
});
const bound = fc.option(moment, { nil: undefined });

test('any period’s totals are those of its entries', async () => {
  const entries = [];
  const step = fc.asyncProperty(
    fc.array(entry, { minLength: 1, maxLength: 3 }),
    fc.record({ from: bound, to: bound }),
    async (added, { from, to }) => {
      await db.insert(ledgerEntries).values(added);
      entries.push(...added);
      const { totals } = await readTotals(world.ctx, { from, to });

      const within = entries.filter(({ at }) => !(at < from) && !(at >= to));
      const sum = (currency, kind) =>
        within
          .filter((each) => each.currency === currency && each.kind === kind)
          .reduce((total, { amountMinor }) => total + amountMinor, 0);
      expect(totals).toMatchObject(
        [...new Set(within.map(({ currency }) => currency))].sort().map((currency) => ({
          currency,
          billed: String(sum(currency, 'bill')),
          paid: String(sum(currency, 'payment')),
        })),
      );
    },
  );
  await fc.assert(step, { seed: 1, numRuns: 60, endOnFailure: true });
});
