import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tripWith } from '../../../tests/support/trip-ledger';
import { breakdownsOf } from './breakdown';
import { balanceOf, ENTRY_KINDS } from './ledger';
import { addSums, figuresOf } from './trip-figures';

/** Entries of any kinds in any order, each cut down so that it takes back no more than there is. */
const ledgers = fc
  .array(fc.tuple(fc.constantFrom(...ENTRY_KINDS), fc.integer({ min: 1, max: 200 })), {
    maxLength: 20,
    size: 'max',
  })
  .map((wanted) => {
    const entries = [];
    for (const [kind, asked] of wanted) {
      const before = balanceOf(entries);
      const most = {
        bill_reduction: before.dueMinor,
        credit: before.dueMinor,
        credit_reversal: before.creditedMinor,
        refund: before.capturedMinor - before.refundedMinor,
        refund_reversal: before.refundedMinor,
        chargeback: before.capturedMinor - before.chargedBackMinor,
        chargeback_reversal: before.chargedBackMinor,
      };
      const minor = Math.min(asked, most[kind] ?? asked);
      if (minor > 0) entries.push({ kind, minor });
    }
    return entries.map(({ kind, minor }) => `${kind} ${minor}`).join(', ');
  });

/** Adds up the text as a reader would, and checks each total on the way. */
function addUp(lines) {
  let sum = 0;
  for (const { text, isTotal } of lines) {
    const shown = Number(text.replace('−', '-'));
    if (isTotal) expect(shown).toBe(sum);
    else sum += shown;
  }
  return sum;
}

test('for any ledgers, each breakdown of a trip or of a year adds up to the net cost', () => {
  fc.assert(
    fc.property(fc.array(ledgers, { minLength: 1, maxLength: 3 }), (year) => {
      const trips = year.map((ledger) => figuresOf(tripWith(ledger, { currency: 'JPY' })));
      const sums = trips.reduce((total, trip) => addSums(trip.sums, total), undefined);
      const netCost = trips.reduce((total, trip) => total + trip.netCost.minor, 0);
      const { cost, payment } = breakdownsOf(sums, 'JPY', ({ minor }) => String(minor));
      expect([addUp(cost), addUp(payment)]).toEqual([netCost, netCost]);
    }),
    { seed: 20, numRuns: 2000 },
  );
});
